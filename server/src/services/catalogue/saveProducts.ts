import {Problem, type ValidInput} from '@feed-erp/domain';
import {anyOf} from '../../db/fragments';
import {preparedInsert} from '../../db/prepared';
import type {Tables} from '../../db/tables';
import {named, toFlag, toHundredths, toHundredthsOrNull} from '../../db/values';
import {announce} from '../core/announce';
import {type Call, requireInCompany, type WriteCall} from '../core/call';
import {countRows, requireCapacity} from '../core/capacity';
import {duplicate} from '../core/validation';
import {selectProducts} from './productRecords';

/** A whole product. An id that is stored replaces that product, and any other adds one. */
export type ProductToSave = ValidInput<'createProduct'> & {id: string};

interface ProductFault {
    /** The place in the batch. */
    index: number;
    field: 'sku' | 'unit';
    problem: Problem;
}

const EDITABLE = [
    'name',
    'sortKey',
    'sku',
    'skuKey',
    'unit',
    'bagWeightKg',
    'price',
    'reorderLevel',
    'archived',
] as const;

const upsertProducts = preparedInsert('products', insert =>
    insert.onConflict(conflict =>
        conflict
            .column('id')
            .doUpdateSet(({ref}) => Object.fromEntries(EDITABLE.map(column => [column, ref(`excluded.${column}`)]))),
    ),
);

/** The same for SKUs that differ only in case. It goes through upper case, so that σ and ς meet. */
export function skuKeyOf(sku: string): string {
    return sku.normalize('NFC').toUpperCase().toLowerCase();
}

function toRow(companyId: string, product: ProductToSave): Tables['products'] {
    const {id, name, sku, unit, archived = false} = product;
    return {
        id,
        companyId,
        sku,
        skuKey: skuKeyOf(sku),
        unit,
        bagWeightKg: unit === 'bag' ? toHundredthsOrNull(product.bagWeightKg) : null,
        price: toHundredths(product.price),
        reorderLevel: toHundredths(product.reorderLevel),
        archived: toFlag(archived),
        ...named(name),
    };
}

/** Why each product of a batch could not be saved, in four queries. Throws if the company has no room for them. */
export async function findProductFaults(call: Call, products: readonly ProductToSave[]): Promise<ProductFault[]> {
    const {db, company} = call;
    const stored = await selectProducts(db)
        .where('id', 'in', anyOf(products.map(({id}) => id)))
        .execute();
    const storedById = new Map(stored.map(row => [row.id, requireInCompany(call, 'product', row)]));
    const inCompany = db.selectFrom('products').where('companyId', '=', company.id);
    if (stored.length < products.length) {
        requireCapacity('products', (await countRows(inCompany)) + products.length - stored.length);
    }
    const holders = await inCompany
        .select(['id', 'name', 'skuKey'])
        .where('skuKey', 'in', anyOf(products.map(({sku}) => skuKeyOf(sku))))
        .execute();
    const holderOf = new Map(holders.map(({id, name, skuKey}) => [skuKey, {id, name}]));
    const withNewUnit = products.filter(({id, unit}) => unit !== (storedById.get(id)?.unit ?? unit));
    const listed = await db
        .selectFrom('priceListLines')
        .select('productId')
        .where('productId', 'in', anyOf(withNewUnit.map(({id}) => id)))
        .execute();
    const listedInOldUnit = new Set(listed.map(line => line.productId));

    const faults: ProductFault[] = [];
    products.forEach(({id, name, sku, unit}, index) => {
        const before = storedById.get(id);
        if (before?.used && unit !== before.unit) {
            const problem = new Problem('in_use', `${before.name} has been used, so its unit cannot change.`);
            faults.push({index, field: 'unit', problem});
        } else if (listedInOldUnit.has(id)) {
            const problem = new Problem('in_use', `Take ${name} off its price lists before changing its unit.`);
            faults.push({index, field: 'unit', problem});
        }
        const skuKey = skuKeyOf(sku);
        const holder = holderOf.get(skuKey) ?? {id, name};
        holderOf.set(skuKey, holder);
        if (holder.id !== id) {
            faults.push({index, field: 'sku', problem: duplicate('sku', `${holder.name} already has this SKU`)});
        }
    });
    return faults;
}

/** The one way to add or change products, each at most once. It saves all or none, and sends one event. */
export async function saveProducts(call: WriteCall, products: readonly ProductToSave[]): Promise<void> {
    const [first, second] = products;
    if (!first) {
        return;
    }
    const [fault] = await findProductFaults(call, products);
    if (fault) {
        throw fault.problem;
    }
    await upsertProducts(
        call.db,
        products.map(product => toRow(call.company.id, product)),
    );
    announce(call, {type: 'product.changed', ...(!second && {id: first.id})});
}
