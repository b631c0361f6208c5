import {add, type Figure, fold, isPositive, newProduct, type Product, quantity, ZERO} from '@feed-erp/domain';
import {newId} from '../../../../db/ids';
import {selectProducts, toProduct} from '../../../catalogue/productRecords';
import {findProductFaults, type ProductToSave, skuKeyOf} from '../../../catalogue/saveProducts';
import type {Call} from '../../../core/call';
import {withChanges} from '../../../core/changes';
import {groupBy} from '../../../core/lists';
import type {Table} from '../table';
import type {Field, Row} from './columns';
import {type Fields, readFigures} from './fields';

/** A product that exists or that the file adds, with its rows and what those say. */
interface ProductRecord {
    stored?: Product;
    rows: [Row, ...Row[]];
    fields: Fields;
    stock: Figure;
}

const isSound = ({rows}: ProductRecord): boolean => !rows.some(row => row.faulty);

/** Gathers the rows by SKU or, with none, by name. A product's second row is at fault, unless the rows are batches. */
function gather({rows, itemised}: Table<Field>, catalogue: Product[]): ProductRecord[] {
    const bySku = groupBy(catalogue, ({sku}) => skuKeyOf(sku));
    const byName = groupBy(catalogue, ({name}) => fold(name));
    const records = new Map<string | Row, ProductRecord>();

    for (const row of rows) {
        const name = row.check('name', newProduct.shape.name, row.words('name'));
        const sku = row.check('sku', newProduct.shape.sku, row.code('sku'));
        const [found, another] = (sku ? bySku.get(skuKeyOf(sku)) : byName.get(fold(name ?? ''))) ?? [];
        const stored = another ? row.refuse('name', 'Two products have this name. Give the SKU') : found;
        const key = skuKeyOf(stored?.sku ?? sku ?? name ?? '') || row;
        const earlier = records.get(key);
        const {stock = ZERO, price, ...figures} = readFigures(row, earlier?.fields.unit ?? stored?.unit);
        // Neither a SKU in another letter case nor a price of 0 is a change.
        const fields = {
            ...figures,
            name,
            sku: stored ? undefined : sku,
            price: stored && price === ZERO ? undefined : price,
        };
        if (!earlier) {
            records.set(key, {stored, rows: [row], fields, stock});
            continue;
        }
        const same = `Row ${earlier.rows[0].number} is the same product`;
        earlier.rows.push(row);
        if (!itemised || earlier.stored !== stored) {
            row.refuse(sku ? 'sku' : 'name', same);
        } else if (earlier.fields.unit !== fields.unit) {
            row.refuse('unit', `${same}, in another unit`);
        } else {
            earlier.fields = withChanges(earlier.fields, fields);
            earlier.stock = add(earlier.stock, stock);
        }
    }
    return [...records.values()];
}

function productOf({stored, rows: [row], fields, stock}: ProductRecord, now: Date): ProductToSave | undefined {
    row.check('stock', quantity, isPositive(stock) ? stock : undefined);
    if (stored) {
        return withChanges(stored, fields);
    }
    const {name, sku, unit = 'bag', bagWeightKg, price, reorderLevel = ZERO} = fields;
    for (const field of (['name', 'price'] as const).filter(each => !fields[each])) {
        row.fault(
            field,
            sku ? `Required, as no product has the SKU ${sku} yet` : `Required, as ${name} is a new product`,
        );
    }
    return name && price ? {id: newId(now), name, sku: sku ?? name, unit, bagWeightKg, price, reorderLevel} : undefined;
}

/** The products with no fault on any of their rows, each as it will be saved. */
export async function soundRecordsOf(
    call: Call,
    table: Table<Field>,
): Promise<(ProductRecord & {product: ProductToSave})[]> {
    const catalogue = await selectProducts(call.db).where('companyId', '=', call.company.id).execute();
    const records = gather(table, catalogue.map(toProduct))
        .filter(({rows: [first]}) => !first.faulty)
        .flatMap(record => {
            const product = productOf(record, call.now);
            return product ? {...record, product} : [];
        });
    const products = records.map(({product}) => product);
    for (const {index, field, problem} of await findProductFaults(call, products)) {
        records[index]?.rows[0].fault(field, problem.message.replace(/\.$/, ''));
    }
    return records.filter(isSound);
}
