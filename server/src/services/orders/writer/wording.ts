import {
    billedQuantity,
    type Figure,
    fitsIn,
    formatMeasure,
    formatMoney,
    formatQuantity,
    isPositive,
    type Named,
    type OrderDetail,
    type OrderLine,
    rateOf,
    toldApart,
    ZERO,
} from '@feed-erp/domain';
import {DateTime} from 'luxon';

type Bill = Pick<OrderDetail, 'lines' | 'discount' | 'freight' | 'total'>;
type Amendable = Bill & Pick<OrderDetail, 'note' | 'deliverOn'>;

/** Keeps a page of a statement small, however long its orders. */
const LONGEST_TERMS = 400;

type Goods = Named & Pick<OrderLine, 'quantity' | 'unit'>;

function describeLine({quantity, unit, productName}: Goods, currency: string): string {
    return `${formatMeasure(quantity, unit, currency)} ${productName}`;
}

/** `40 bags Dairy Pellet, 12.5 kg Mineral Mix`. */
export function describeGoods(lines: readonly Goods[], currency: string): string {
    return toldApart(lines)
        .map(line => describeLine(line, currency))
        .join(', ');
}

export function noteOf(...parts: (string | null | undefined)[]): string {
    return parts.filter(Boolean).join(' · ');
}

function hasTerms(line: OrderLine): boolean {
    return isPositive(line.unitDiscount) || isPositive(line.freeQty);
}

/** `100 + 10 free`. */
function describeFree(line: OrderLine, currency: string): string {
    return isPositive(line.freeQty)
        ? `${formatQuantity(billedQuantity(line), currency)} + ${formatQuantity(line.freeQty, currency)} free`
        : 'none free';
}

function inBrackets(...parts: (string | false | undefined)[]): string {
    const said = parts.filter(Boolean).join(', ');
    return said && ` (${said})`;
}

/** ` (100 + 10 free, rate ₹1,420)`, or nothing. `listed` are the products whose rate came from a price list. */
function describeLineTerms(line: OrderLine, currency: string, listed?: ReadonlySet<string>): string {
    const rate = listed?.has(line.productId) ? 'listed rate' : 'rate';
    return inBrackets(
        isPositive(line.freeQty) && describeFree(line, currency),
        isPositive(line.unitDiscount) && `${rate} ${formatMoney(rateOf(line), currency)}`,
    );
}

/** ` (100 + 10 free → 55 + 5 free, rate ₹1,420 → ₹1,400)`, or nothing. */
function describeTermChanges(before: OrderLine, after: OrderLine, currency: string): string {
    const [was, is] = [describeFree(before, currency), describeFree(after, currency)];
    return inBrackets(
        was !== is && `${was} → ${is}`,
        describeChange('rate', rateOf(before), rateOf(after), rate => formatMoney(rate, currency)),
    );
}

/** `Dairy Pellet 40 → 50 bags`, for each line that differs. A line that is added or removed is 0 on one side. */
function describeLineChanges(
    before: OrderLine[],
    after: OrderLine[],
    currency: string,
    listed?: ReadonlySet<string>,
): string {
    const byId = (lines: OrderLine[]): Map<string, OrderLine> => new Map(lines.map(line => [line.id, line]));
    const [earlier, later] = [byId(before), byId(after)];
    const lines = toldApart([...before, ...after.filter(line => !earlier.has(line.id))]);
    const changes = lines.flatMap(({id, productName, unit}) => {
        const [was, is] = [earlier.get(id), later.get(id)];
        const [from, to] = [was?.quantity ?? ZERO, is?.quantity ?? ZERO];
        const goods = from === to ? '' : ` ${formatQuantity(from, currency)} → ${formatMeasure(to, unit, currency)}`;
        const terms = is && (was ? describeTermChanges(was, is, currency) : describeLineTerms(is, currency, listed));
        return goods || terms ? `${productName}${goods}${terms ?? ''}` : [];
    });
    return changes.join(', ');
}

/** `110 bags Dairy Pellet (100 + 10 free, rate ₹1,420) · Freight ₹900`. */
export function describeBooking(
    {lines, freight}: Pick<Bill, 'lines' | 'freight'>,
    currency: string,
    listed?: ReadonlySet<string>,
): string {
    const goods = toldApart(lines).map(
        line => describeLine(line, currency) + describeLineTerms(line, currency, listed),
    );
    return noteOf(goods.join(', '), isPositive(freight) ? `Freight ${formatMoney(freight, currency)}` : undefined);
}

/** What a return or a closing did to the lines that had goods free. */
export function describeFreeChanges(before: OrderLine[], after: OrderLine[], currency: string): string {
    const hadFree = new Set(before.filter(line => isPositive(line.freeQty)).map(line => line.id));
    const those = (lines: OrderLine[]): OrderLine[] => lines.filter(line => hadFree.has(line.id));
    return describeLineChanges(those(before), those(after), currency);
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

function describeBillChanges(before: Bill, after: Bill, currency: string, listed?: ReadonlySet<string>): string {
    const money = (amount: Figure): string => formatMoney(amount, currency);
    return noteOf(
        describeLineChanges(before.lines, after.lines, currency, listed),
        describeChange('Discount', before.discount, after.discount, money),
        describeChange('Freight', before.freight, after.freight, money),
    );
}

/** What the statement says under a bill that is new or has changed. It says nothing of an order with no terms. */
export function describeTerms(before: Bill | undefined, after: Bill, currency: string): string {
    const isOnTerms = (bill?: Bill): boolean => !!bill && (isPositive(bill.freight) || bill.lines.some(hasTerms));
    if (before?.total === after.total || ![before, after].some(isOnTerms)) {
        return '';
    }
    const terms = before ? describeBillChanges(before, after, currency) : describeBooking(after, currency);
    return fitsIn(terms, LONGEST_TERMS) ? terms : `${terms.slice(0, terms.lastIndexOf(' ', LONGEST_TERMS))} …`;
}

/** All that differs, before and after, or nothing if nothing does. `move` names the two warehouses. */
export function describeAmendment(
    before: Amendable,
    after: Amendable,
    move: [string, string] | undefined,
    currency: string,
    listed: ReadonlySet<string>,
): string {
    const billed = describeBillChanges(before, after, currency, listed);
    return noteOf(
        billed,
        billed && describeTotalChange(before.total, after.total, currency),
        move && `Warehouse ${move.join(' → ')}`,
        describeChange('Delivery', before.deliverOn, after.deliverOn, describeDay),
        describeChange('Note', before.note, after.note, note => (note ? `“${note}”` : 'none')),
    );
}
