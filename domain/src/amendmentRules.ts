import {orderTotals, type PricedLine, shrunkTotals, type Totals} from './billing';
import type {Figure} from './decimal';
import type {Role} from './entities/accounts';
import type {OrderLine} from './entities/orders';
import {hasGoodsOut, type ProgressLine} from './orderRules';

/** The totals once an order has `lines`. Unless a `discount` is set, the order's own stays, or shrinks if goods are out. */
export function amendedTotals(
    order: Totals & {lines: readonly ProgressLine[]},
    lines: readonly PricedLine[],
    discount?: Figure,
): Totals {
    return discount === undefined && hasGoodsOut(order.lines)
        ? shrunkTotals(lines, order)
        : orderTotals(lines, discount ?? order.discount);
}

/** The highest discount that this role may set in an amendment, where there is a bound other than the subtotal. */
export function discountCeiling(
    role: Role,
    order: Totals & {lines: readonly ProgressLine[]},
    lines: readonly PricedLine[],
): Figure | undefined {
    return role !== 'admin' && hasGoodsOut(order.lines) ? shrunkTotals(lines, order).discount : undefined;
}

/** Why a line cannot be raised, if it cannot: more of it would be sold on terms that no longer hold. */
export function whyNotRaisable(
    line: Pick<OrderLine, 'productName' | 'unitPrice' | 'bagWeightKg'>,
    product: {price: Figure; bagWeightKg: Figure | null},
): string | undefined {
    if (product.price === line.unitPrice && product.bagWeightKg === line.bagWeightKg) {
        return undefined;
    }
    const changed = product.price === line.unitPrice ? 'bag weight' : 'price';
    return `The ${changed} of ${line.productName} has changed since this was booked, so the extra needs an order of its own.`;
}
