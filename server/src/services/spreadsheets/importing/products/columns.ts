import {IMPORT_FIELDS, type ValidInput} from '@feed-erp/domain';
import {latestOf, overrule, readGrid} from '../grid';
import {shorten} from '../notes';
import type {RowReader} from '../RowReader';
import {type Table, tableOf} from '../table';

const HEADERS = {
    name: ['Name', 'Product', 'Item', 'Item Name', 'Product Name', 'Particulars'],
    sku: ['SKU', 'Code', 'Item Code'],
    unit: ['Unit', 'Base Unit', 'Usage Unit'],
    bagWeightKg: ['Bag Weight', 'Weight'],
    price: ['Price', 'Rate', 'Sale Price', 'Sales Price', 'Selling Price'],
    reorderLevel: ['Reorder Level', 'Reorder Point', 'Minimum Stock Quantity'],
    stock: [
        'Opening Stock',
        'Opening Stock Quantity',
        'Stock',
        'Stock Quantity',
        'Stock On Hand',
        'Quantity',
        'Qty',
        'Closing',
        'Closing Stock',
        'Current Stock Quantity',
    ],
};
export type Field = keyof typeof HEADERS;
export type Row = RowReader<Field>;

export async function readProductTable(input: ValidInput<'importProducts'>): Promise<Table<Field>> {
    const grid = await readGrid(input, HEADERS);
    const stocks = grid.columns.filter(({field}) => field === 'stock');
    const isValued =
        grid.columns.some(({field, said}) => field === 'stock' || said === 'stock') &&
        grid.columns.some(({key}) => /(value|amount|total)$/.test(key));
    const costs = grid.columns.filter(({key, said}) => isValued && /^(rate|price)$/.test(key) && said === undefined);
    const details = grid.columns.filter(column => !stocks.includes(column) && !costs.includes(column));
    const stock = latestOf(
        grid,
        stocks.map(column => [column]),
    );
    const columns = overrule(grid, [...details, ...stock]);
    const table = tableOf(grid, {columns, labels: IMPORT_FIELDS.products, headers: HEADERS, keys: ['name', 'sku']});
    const cost = costs.at(-1);
    if (cost && !columns.some(({field}) => field === 'price')) {
        table.notes.push(
            `"${shorten(cost.header)}" is not taken as the price: beside a quantity and a value, it is a cost or a past sale.`,
        );
    }
    return table;
}
