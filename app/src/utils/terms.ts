import {
    amountOrZero,
    billedQuantity,
    exceeds,
    type Figure,
    isPositive,
    type OrderDetail,
    type OrderLine,
    type PricedLine,
    type Unit,
    ZERO,
} from '@feed-erp/domain';
import type {Fact} from '../components/Layout';
import type {Formats} from './formats';

type SoldLine = PricedLine & {unit: Unit};

/** A rate or an amount off, as typed. An empty field has neither a value nor a fault. */
export function readUpToPrice(typed: string, price: Figure, {money}: Formats): {value?: Figure; fault?: string} {
    if (!typed.trim()) {
        return {};
    }
    const {data: value, error} = amountOrZero.safeParse(typed);
    return value && exceeds(value, price)
        ? {fault: `Cannot be above the price, ${money(price)}`}
        : {value, fault: error?.issues[0]?.message};
}

/** `+ 10 free`, or nothing. */
export function describeFree({freeQty = ZERO}: PricedLine, {quantity}: Formats): string {
    return isPositive(freeQty) ? `+ ${quantity(freeQty)} free` : '';
}

/** `100 bags + 10 free`. */
export function describeBilled(line: SoldLine, formats: Formats): string {
    return `${formats.measure(billedQuantity(line), line.unit)} ${describeFree(line, formats)}`.trim();
}

/** `100 + 10 free to 55 bags + 5 free`. */
export function describeBilledChange(before: PricedLine, after: SoldLine, formats: Formats): string {
    const was = `${formats.quantity(billedQuantity(before))} ${describeFree(before, formats)}`.trim();
    return `${was} to ${describeBilled(after, formats)}`;
}

/** What becomes of an order's free bags and freight when its lines are `lowered`, by a return or by closing. */
export function loweredTerms(order: OrderDetail, lowered: readonly OrderLine[], formats: Formats): (Fact | false)[] {
    const free = order.lines.map((line, index) => {
        const after = lowered[index] ?? line;
        return (
            isPositive(line.freeQty) &&
            after.quantity !== line.quantity && {
                label: `${line.productName}, billed`,
                value: describeBilledChange(line, after, formats),
            }
        );
    });
    return [...free, isPositive(order.freight) && {label: 'Freight stays', value: formats.money(order.freight)}];
}
