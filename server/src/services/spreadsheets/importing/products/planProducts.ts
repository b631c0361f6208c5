import {type Figure, formatMeasure, formatMoney, isNegative, isPositive, type ValidInput} from '@feed-erp/domain';
import {type ProductToSave, saveProducts} from '../../../catalogue/saveProducts';
import type {WriteCall} from '../../../core/call';
import {noteOn} from '../notes';
import {outcomeOf, type Plan, type PlannedRecord, resultOf} from '../plan';
import {readProductTable, type Row} from './columns';
import type {Fields} from './fields';
import {type OpeningStock, openingStockAt} from './openingStock';
import {soundRecordsOf} from './records';

function describe(
    product: ProductToSave,
    stock: Figure | undefined,
    currency: string,
): ReturnType<PlannedRecord['describe']> {
    const {name, sku, unit, bagWeightKg, price} = product;
    const weight = unit === 'bag' && bagWeightKg && `${formatMeasure(bagWeightKg, 'kg')} bag`;
    const opening = stock && `opening stock ${formatMeasure(stock, unit, currency)}`;
    return {name, details: [sku, weight, `${formatMoney(price, currency)} a ${unit}`, opening]};
}

export async function planProducts(call: WriteCall, input: ValidInput<'importProducts'>): Promise<Plan> {
    const table = await readProductTable(input);
    const planned: PlannedRecord[] = [];
    const toSave: ProductToSave[] = [];
    const belowZero: Row[] = [];
    const stockIgnored: Row[] = [];
    let opening: OpeningStock | undefined;

    for (const {rows, stored, fields, product, stock: counted} of await soundRecordsOf(call, table)) {
        let stock: Figure | undefined;
        if (isNegative(counted)) {
            belowZero.push(...rows);
        } else if (isPositive(counted)) {
            opening ??= await openingStockAt(call, input.warehouseId);
            if (!stored?.archived && opening.add(product.id, counted)) {
                stock = counted;
            } else {
                stockIgnored.push(...rows);
            }
        }
        const outcome = outcomeOf<Fields>(stored, fields);
        if (outcome !== 'unchanged') {
            toSave.push(product);
        }
        planned.push({
            rows,
            outcome: stored && stock ? 'updated' : outcome,
            describe: () => describe(product, stock, call.company.currency),
        });
    }

    table.notes.push(
        ...noteOn('Stock below 0 is taken as none', belowZero),
        ...noteOn(
            'The stock is ignored for products that are archived or already have a history in this warehouse',
            stockIgnored,
        ),
    );
    return {
        result: resultOf(table, planned),
        async save() {
            await saveProducts(call, toSave);
            await opening?.receive();
        },
    };
}
