import {
    type Figure,
    formatMeasure,
    formatMoney,
    formatQuantity,
    type Named,
    type OrderDetail,
    type OrderLine,
    toldApart,
    ZERO,
} from '@feed-erp/domain';
import {DateTime} from 'luxon';

type Amendable = Pick<OrderDetail, 'lines' | 'discount' | 'total' | 'note' | 'deliverOn'>;

/** `40 bags Dairy Pellet, 12.5 kg Mineral Mix`. */
export function describeGoods(
    lines: readonly (Named & Pick<OrderLine, 'quantity' | 'unit'>)[],
    currency: string,
): string {
    return toldApart(lines)
        .map(line => `${formatMeasure(line.quantity, line.unit, currency)} ${line.productName}`)
        .join(', ');
}

export function noteOf(...parts: (string | null | undefined)[]): string {
    return parts.filter(Boolean).join(' · ');
}

/** `Dairy Pellet 40 → 50 bags`, for each line that differs. A line that is added or removed is 0 on one side. */
function describeLineChanges(before: OrderLine[], after: OrderLine[], currency: string): string {
    const quantitiesIn = (lines: OrderLine[]): Map<string, Figure> =>
        new Map(lines.map(line => [line.id, line.quantity]));
    const [was, now] = [quantitiesIn(before), quantitiesIn(after)];
    const lines = toldApart([...before, ...after.filter(line => !was.has(line.id))]);
    const changes = lines.flatMap(({id, productName, unit}) => {
        const [from = ZERO, to = ZERO] = [was.get(id), now.get(id)];
        return from === to
            ? []
            : `${productName} ${formatQuantity(from, currency)} → ${formatMeasure(to, unit, currency)}`;
    });
    return changes.join(', ');
}

function describeDay(day: string | null): string {
    return day ? DateTime.fromISO(day, {zone: 'utc', locale: 'en'}).toFormat('ccc d LLL yyyy') : 'none';
}

function describeChange<Value>(
    label: string,
    from: Value,
    to: Value,
    show: (value: Value) => string,
): string | undefined {
    return from === to ? undefined : `${label} ${show(from)} → ${show(to)}`;
}

export function describeTotalChange(before: Figure, after: Figure, currency: string): string {
    const money = (amount: Figure): string => formatMoney(amount, currency);
    return describeChange('Total', before, after, money) ?? `Total stays ${money(after)}`;
}

/** All that differs, before and after, or nothing if nothing does. `move` names the two warehouses. */
export function describeAmendment(
    before: Amendable,
    after: Amendable,
    move: [string, string] | undefined,
    currency: string,
): string {
    const billed = noteOf(
        describeLineChanges(before.lines, after.lines, currency),
        describeChange('Discount', before.discount, after.discount, amount => formatMoney(amount, currency)),
    );
    return noteOf(
        billed,
        billed && describeTotalChange(before.total, after.total, currency),
        move && `Warehouse ${move.join(' → ')}`,
        describeChange('Delivery', before.deliverOn, after.deliverOn, describeDay),
        describeChange('Note', before.note, after.note, note => (note ? `“${note}”` : 'none')),
    );
}
