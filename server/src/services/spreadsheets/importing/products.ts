import {
    type Figure,
    fold,
    formatMeasure,
    formatMoney,
    isPositive,
    newProduct,
    type Product,
    quantityOrZero,
    type Unit,
    ZERO,
} from '@feed-erp/domain';
import {newId} from '../../../db/ids';
import {selectProducts, toProduct} from '../../catalogue/productRecords';
import {findProductFaults, type ProductToSave, saveProducts, skuKeyOf} from '../../catalogue/saveProducts';
import type {WriteCall} from '../../core/call';
import {withChanges} from '../../core/changes';
import {type OpeningStock, openingStockAt} from './openingStock';
import {outcomeOf, type Plan, type PlannedRow, resultOf} from './plan';
import type {RowReader} from './RowReader';
import {nameRows, readTable} from './table';

const HEADERS = {
    name: ['Name', 'Product', 'Item', 'Item Name', 'Product Name'],
    sku: ['SKU', 'Code', 'Item Code'],
    unit: ['Unit', 'Base Unit', 'Usage Unit'],
    bagWeightKg: ['Bag Weight', 'Weight'],
    price: ['Price', 'Rate', 'Sale Price', 'Sales Price', 'Selling Price'],
    reorderLevel: ['Reorder Level', 'Reorder Point', 'Minimum Stock Quantity'],
    stock: ['Opening Stock', 'Opening Stock Quantity', 'Stock', 'Stock Quantity', 'Stock On Hand'],
} as const;
type Field = keyof typeof HEADERS;
type Row = RowReader<Field>;
type Fields = Partial<Pick<Product, Exclude<Field, 'stock'>>>;

const UNIT_WORDS: Record<Unit, RegExp> = {bag: /^(bags?|bgs?)$/, kg: /^(kgs?|kilos?|kilogram(me)?s?)$/};
/** `50 kg`, `400 Bags` or `1,450.00/Bag`. */
const WITH_UNIT = /^(.*\d) ?(?:\/|per )? ?([a-z]+)\.?$/i;

function unitOf(word: string): Unit | undefined {
    const plain = fold(word).replace(/ ?\(.*\)|\.$/, '');
    return (['bag', 'kg'] as const).find(unit => UNIT_WORDS[unit].test(plain));
}

/** The figure without its unit, which has to be the one that it is counted in. */
function figureIn(row: Row, field: Field, unit: Unit): string | undefined {
    const written = row.figure(field);
    const [, figure, word = ''] = WITH_UNIT.exec(written?.slice(0, 60) ?? '') ?? [];
    const writtenUnit = unitOf(word);
    if (writtenUnit && writtenUnit !== unit) {
        return row.refuse(field, `This is counted by the ${unit}`);
    }
    return writtenUnit ? figure : written;
}

/** Finds each row's product by its SKU or, with none, by its name. */
function productFinder(stored: Product[]): (row: Row, name?: string, sku?: string) => Product | undefined {
    const bySku = new Map(stored.map(product => [skuKeyOf(product.sku), product]));
    const byName = new Map<string, Product | 'several'>();
    stored.forEach(product => byName.set(fold(product.name), byName.has(fold(product.name)) ? 'several' : product));
    const rowOf = new Map<string, number>();

    return (row, name = '', sku) => {
        const field = sku ? 'sku' : 'name';
        const found = sku ? bySku.get(skuKeyOf(sku)) : byName.get(fold(name));
        if (found === 'several') {
            return row.refuse(field, 'Two products have this name. Give the SKU');
        }
        const key = skuKeyOf(found?.sku ?? sku ?? name);
        const earlier = rowOf.get(key);
        rowOf.set(key, earlier ?? row.number);
        return earlier ? (row.refuse(field, `Row ${earlier} is the same product`) ?? found) : found;
    };
}

function readFields(row: Row, stored: Product | undefined): Fields & {stock?: Figure} {
    const {shape} = newProduct;
    const word = row.text('unit');
    const given = word ? (unitOf(word) ?? row.refuse('unit', 'The unit must be bags or kg')) : undefined;
    const unit = given ?? stored?.unit ?? 'bag';
    // Programs write a weight of 0 for one that was never entered.
    const weight = row.check(
        'bagWeightKg',
        quantityOrZero,
        unit === 'bag' ? figureIn(row, 'bagWeightKg', 'kg') : undefined,
    );
    return {
        unit: given,
        bagWeightKg: weight === ZERO ? undefined : weight,
        price: row.check('price', shape.price, figureIn(row, 'price', unit)),
        reorderLevel: row.check('reorderLevel', shape.reorderLevel, figureIn(row, 'reorderLevel', unit)),
        stock: row.check('stock', quantityOrZero, figureIn(row, 'stock', unit)),
    };
}

function newFrom(
    row: Row,
    id: string,
    {name, sku, unit = 'bag', bagWeightKg, price, reorderLevel = ZERO}: Fields,
): ProductToSave | undefined {
    for (const field of row.faulty ? [] : (['name', 'price'] as const).filter(each => !row.has(each))) {
        row.fault(field, sku ? `Required, as no product has the SKU ${sku} yet` : 'Required for a new product');
    }
    return name && price ? {id, name, sku: sku ?? name, unit, bagWeightKg, price, reorderLevel} : undefined;
}

function describe(
    product: ProductToSave,
    stock: Figure | undefined,
    currency: string,
): ReturnType<PlannedRow['describe']> {
    const {name, sku, unit, bagWeightKg, price} = product;
    const weight = unit === 'bag' && bagWeightKg && `${formatMeasure(bagWeightKg, 'kg')} bag`;
    const opening = stock && `opening stock ${formatMeasure(stock, unit, currency)}`;
    return {name, details: [sku, weight, `${formatMoney(price, currency)} a ${unit}`, opening]};
}

export async function planProducts(call: WriteCall, file: string, warehouseId?: string | null): Promise<Plan> {
    const {db, company, now} = call;
    const table = await readTable<Field>(file, {headers: HEADERS, keys: ['name', 'sku']});
    const find = productFinder((await selectProducts(db).where('companyId', '=', company.id).execute()).map(toProduct));
    const planned: PlannedRow[] = [];
    const toSave: {row: Row; product: ProductToSave}[] = [];
    const stockIgnored: number[] = [];
    let opening: OpeningStock | undefined;

    for (const row of table.rows) {
        const name = row.check('name', newProduct.shape.name, row.text('name'));
        const sku = row.check('sku', newProduct.shape.sku, row.code('sku'));
        const stored = name || sku ? find(row, name, sku) : undefined;
        // A SKU that was found in another letter case is not a change to it.
        const {stock: counted, ...fields} = {...readFields(row, stored), name, sku: stored ? undefined : sku};
        const product = stored ? withChanges(stored, fields) : newFrom(row, newId(now), fields);
        if (!product || row.faulty) {
            continue;
        }
        let stock = counted && isPositive(counted) ? counted : undefined;
        if (stock) {
            opening ??= await openingStockAt(call, warehouseId);
            if (stored?.archived || !opening.add(product.id, stock)) {
                stockIgnored.push(row.number);
                stock = undefined;
            }
        }
        const outcome = outcomeOf<Fields>(stored, fields);
        if (outcome !== 'unchanged') {
            toSave.push({row, product});
        }
        planned.push({
            row: row.number,
            outcome: stored && stock ? 'updated' : outcome,
            describe: () => describe(product, stock, company.currency),
        });
    }

    const products = toSave.map(({product}) => product);
    for (const {index, field, problem} of await findProductFaults(call, products)) {
        toSave[index]?.row.fault(field, problem.message.replace(/\.$/, ''));
    }
    if (stockIgnored.length > 0) {
        table.notes.push(
            `The stock is ignored for products that are archived or already have a history in this warehouse: ${nameRows(stockIgnored)}.`,
        );
    }
    return {
        result: resultOf(table, HEADERS, planned),
        async save() {
            await saveProducts(call, products);
            await opening?.receive();
        },
    };
}
