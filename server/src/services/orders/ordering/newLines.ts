/** The lines that a booking or an amendment adds to an order. */
import {
    agreementOf,
    bookedLineOf,
    type Customer,
    formatMoney,
    least,
    lineError,
    type OrderLine,
    priced,
    Problem,
    rateOf,
    type ValidInput,
    ZERO,
} from '@feed-erp/domain';
import {newId} from '../../../db/ids';
import {toFigure, toFigureOrNull} from '../../../db/values';
import {listedDiscounts} from '../../catalogue/priceListRecords';
import type {Call} from '../../core/call';
import {zip} from '../../core/lists';
import {invalid} from '../../core/validation';
import {requireUnarchived, type WithStock} from '../../stock/levels';
import type {OrderWithLines} from '../records/orders';

export type WantedLine = WithStock<ValidInput<'bookOrder'>['lines'][number]>;

/** A new line is checked against the price that the user saw, so that a price which has fallen is reported as such. */
export function requireValidTerms(wanted: WantedLine[], order?: OrderWithLines): void {
    wanted.forEach(({productId, quantity, unitDiscount, expectedUnitPrice, stock}, index) => {
        const unitPrice = bookedLineOf(order, productId)?.unitPrice ?? expectedUnitPrice ?? toFigure(stock.price);
        const error = unitDiscount && lineError({quantity, unitPrice, unitDiscount});
        if (error) {
            throw invalid({...error, path: `lines.${index}.${error.path}`});
        }
    });
}

function requireShownPacking(lines: WantedLine[]): void {
    for (const {productId, stock, expectedUnit = stock.unit, expectedBagWeightKg} of lines) {
        const reweighed =
            expectedBagWeightKg !== undefined && expectedBagWeightKg !== toFigureOrNull(stock.bagWeightKg);
        if (expectedUnit !== stock.unit || reweighed) {
            const changed = expectedUnit === stock.unit ? 'bag weight' : 'unit';
            const detail = `The ${changed} of ${stock.name} has changed. Check its quantity to continue.`;
            throw new Problem('wrong_state', detail, {productId, productName: stock.name});
        }
    }
}

function requireShownRates(lines: [WantedLine, OrderLine][], currency: string): void {
    const changed = lines.flatMap(([seen, line]) => {
        const {productId, productName, unitPrice} = line;
        const listedSeen = seen.unitDiscount ? undefined : (seen.expectedUnitDiscount ?? undefined);
        const unitDiscount = listedSeen && line.unitDiscount;
        if ((seen.expectedUnitPrice ?? unitPrice) === unitPrice && listedSeen === unitDiscount) {
            return [];
        }
        const change = {productId, unitPrice, unitDiscount};
        return {change, news: `${productName} now costs ${formatMoney(rateOf(change), currency)}`};
    });
    if (changed.length > 0) {
        const priceChanges = changed.map(each => each.change);
        const detail = changed.map(each => each.news).join('; ');
        throw new Problem('price_changed', detail, {...priceChanges[0], priceChanges});
    }
}

/** The products whose new lines take their unit discount from the customer's price list. */
export function leftToList(wanted: WantedLine[]): Set<string> {
    return new Set(wanted.filter(line => !line.unitDiscount).map(line => line.productId));
}

/** Lines on today's terms, provided that those are what the user saw. */
export async function newLines(
    call: Call,
    orderId: string,
    customer: Customer,
    wanted: WantedLine[],
): Promise<OrderLine[]> {
    requireUnarchived(wanted);
    requireShownPacking(wanted);
    const listed = await listedDiscounts(call, customer.priceListId, [...leftToList(wanted)]);
    const lines = wanted.map(({productId, quantity, unitDiscount, freeQty, stock}) => {
        const unitPrice = toFigure(stock.price);
        return priced({
            id: newId(call.now),
            orderId,
            productId,
            productName: stock.name,
            unit: stock.unit,
            bagWeightKg: toFigureOrNull(stock.bagWeightKg),
            quantity,
            unitPrice,
            unitDiscount: unitDiscount ?? least(listed.get(productId) ?? ZERO, unitPrice),
            freeQty: freeQty ?? ZERO,
            agreed: freeQty ? agreementOf({quantity, freeQty}) : undefined,
            dispatchedQty: ZERO,
            returnedQty: ZERO,
        });
    });
    requireShownRates(zip(wanted, lines), call.company.currency);
    return lines;
}
