import {Problem, type Product} from '@feed-erp/domain';
import {announce} from '../core/announce';
import {type Call, type Command, nothing, requireInCompany, type Query, type WriteCall} from '../core/call';
import {withChanges} from '../core/changes';
import {mapPage, pageByName} from '../core/paging';
import {removeFromPriceLists} from './priceLists';
import {selectProducts, toProduct} from './productRecords';
import {type ProductToSave, saveProducts} from './saveProducts';

export async function findProduct(call: Call, id: string): Promise<Product> {
    return toProduct(
        requireInCompany(call, 'product', await selectProducts(call.db).where('id', '=', id).executeTakeFirst()),
    );
}

async function saveProduct(call: WriteCall, row: ProductToSave): Promise<Product> {
    await saveProducts(call, [row]);
    return findProduct(call, row.id);
}

export const listProducts: Query<'listProducts'> = async ({db, company}, paging) =>
    mapPage(await pageByName(selectProducts(db).where('companyId', '=', company.id), paging), toProduct);

export const createProduct: Command<'createProduct'> = {
    replay: findProduct,
    apply: (call, fields) => saveProduct(call, {...fields, id: call.newRecordId}),
};

export const changeProduct: Command<'changeProduct'> = {
    replay: findProduct,
    apply: async (call, change) => saveProduct(call, withChanges(await findProduct(call, change.id), change)),
};

export const deleteProduct: Command<'deleteProduct'> = {
    replay: nothing,
    async apply(call, {id}) {
        const {name, used} = await findProduct(call, id);
        if (used) {
            throw new Problem('in_use', `${name} has been used, so it cannot be deleted. Archive it instead.`);
        }
        await removeFromPriceLists(call, id);
        await call.db.deleteFrom('products').where('id', '=', id).execute();
        announce(call, {type: 'product.changed', id});
    },
};
