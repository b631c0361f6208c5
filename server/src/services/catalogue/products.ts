import {Problem, type Product, type ValidInput} from '@feed-erp/domain';
import {type SelectQueryBuilder, sql, type SqlBool} from 'kysely';
import type {Db} from '../../db/store';
import type {Tables} from '../../db/tables';
import {named, toFigure, toFigureOrNull, toFlag, toHundredths, toHundredthsOrNull} from '../../db/values';
import {announce} from '../core/announce';
import {type Call, type Command, nothing, requireInCompany, type Query, type WriteCall} from '../core/call';
import {withChanges} from '../core/changes';
import {mapPage, pageByName} from '../core/paging';
import {duplicate} from '../core/validation';

type ProductRow = Tables['products'] & {used: SqlBool};

function selectProducts(db: Db): SelectQueryBuilder<Tables, 'products', ProductRow> {
    const used = sql<SqlBool>`exists (select 1 from "stockLevels" where "productId" = products.id)`;
    return db.selectFrom('products').selectAll().select(used.as('used'));
}

function toProduct(row: ProductRow): Product {
    const {id, companyId, name, sku, unit} = row;
    return {
        id,
        companyId,
        name,
        sku,
        unit,
        bagWeightKg: toFigureOrNull(row.bagWeightKg),
        price: toFigure(row.price),
        reorderLevel: toFigure(row.reorderLevel),
        archived: Boolean(row.archived),
        used: Boolean(row.used),
    };
}

export async function findProduct(call: Call, id: string): Promise<Product> {
    return toProduct(
        requireInCompany(call, 'product', await selectProducts(call.db).where('id', '=', id).executeTakeFirst()),
    );
}

async function save(call: WriteCall, id: string, fields: ValidInput<'createProduct'>): Promise<Product> {
    const {db, company} = call;
    const {sku, unit} = fields;
    // Through upper case, so that letters with two lower cases (σ and ς) meet.
    const skuKey = sku.normalize('NFC').toUpperCase().toLowerCase();
    const holder = await db
        .selectFrom('products')
        .select(['id', 'name'])
        .where(where => where.and({companyId: company.id, skuKey}))
        .executeTakeFirst();
    if (holder && holder.id !== id) {
        throw duplicate('sku', `${holder.name} already has this SKU`);
    }
    const columns = {
        ...named(fields.name),
        sku,
        skuKey,
        unit,
        bagWeightKg: unit === 'bag' ? toHundredthsOrNull(fields.bagWeightKg) : null,
        price: toHundredths(fields.price),
        reorderLevel: toHundredths(fields.reorderLevel),
        archived: toFlag(fields.archived ?? false),
    };
    await db
        .insertInto('products')
        .values({id, companyId: company.id, ...columns})
        .onConflict(conflict => conflict.column('id').doUpdateSet(columns))
        .execute();
    announce(call, {type: 'product.changed', id});
    return findProduct(call, id);
}

export const listProducts: Query<'listProducts'> = async ({db, company}, paging) =>
    mapPage(await pageByName(selectProducts(db).where('companyId', '=', company.id), paging), toProduct);

export const createProduct: Command<'createProduct'> = {
    replay: findProduct,
    apply: (call, fields) => save(call, call.newRecordId, fields),
};

export const changeProduct: Command<'changeProduct'> = {
    replay: findProduct,
    async apply(call, change) {
        const before = await findProduct(call, change.id);
        const after = withChanges(before, change);
        if (before.used && after.unit !== before.unit) {
            throw new Problem('in_use', `${before.name} has been used, so its unit cannot change.`);
        }
        return save(call, before.id, after);
    },
};

export const deleteProduct: Command<'deleteProduct'> = {
    replay: nothing,
    async apply(call, {id}) {
        const {name, used} = await findProduct(call, id);
        if (used) {
            throw new Problem('in_use', `${name} has been used, so it cannot be deleted. Archive it instead.`);
        }
        await call.db.deleteFrom('products').where('id', '=', id).execute();
        announce(call, {type: 'product.changed', id});
    },
};
