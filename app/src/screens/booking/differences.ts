import {
    bookedLineOf,
    type Figure,
    isPositive,
    type OrderDetail,
    type OrderLine,
    rateOf,
    toldApart,
    type Totals,
} from '@feed-erp/domain';
import type {Fact} from '../../components/Layout';
import type {Draft} from '../../services/draft';
import {dotted, type Formats} from '../../utils/formats';
import {describeBilled, describeBilledChange} from '../../utils/terms';
import {type CountedLine, countLine} from '../drafts/pricing';

function describeChange(booked: OrderLine | undefined, line: CountedLine, formats: Formats): string {
    const rate = `${formats.money(rateOf(line))} a ${line.unit}`;
    if (!booked || !isPositive(booked.quantity)) {
        return dotted(`${describeBilled(line, formats)} added`, isPositive(line.unitDiscount) && rate);
    }
    return dotted(
        (booked.quantity !== line.quantity || booked.freeQty !== line.freeQty) &&
            describeBilledChange(booked, line, formats),
        booked.unitDiscount !== line.unitDiscount && `${formats.money(rateOf(booked))} to ${rate}`,
    );
}

/** A fact for each line whose quantity or terms differ from the order's. */
export function lineDifferences(order: OrderDetail, {lines}: Draft, formats: Formats): Fact[] {
    const kept = lines
        .map(countLine)
        .map(line => ({...line, value: describeChange(bookedLineOf(order, line.productId), line, formats)}));
    const removed = order.lines
        .filter(booked => isPositive(booked.quantity) && !lines.some(line => line.productId === booked.productId))
        .map(booked => ({...booked, value: `${describeBilled(booked, formats)} removed`}));
    return toldApart([...kept, ...removed]).flatMap(({productName, value}) =>
        value ? {label: productName, value} : [],
    );
}

/** All that the draft would change on the order, as before and after. */
export function differences(
    order: OrderDetail,
    draft: Draft,
    totals: Totals,
    formats: Formats,
    warehouseName: (id: string | null) => string | undefined,
): Fact[] {
    const day = (date: string | null): string => (date ? formats.date(date) : 'Any day');
    const note = (text: string | null): string => (text?.trim() ? `“${text.trim()}”` : 'None');
    const amount = (label: string, before: Figure, after: Figure): Fact | false =>
        before !== after && {label, value: `${formats.money(before)} to ${formats.money(after)}`};
    const pairs = [
        order.warehouseId !== draft.warehouseId && {
            label: 'Warehouse',
            value: `${warehouseName(order.warehouseId)} to ${warehouseName(draft.warehouseId)}`,
        },
        order.deliverOn !== draft.deliverOn && {
            label: 'Delivery day',
            value: `${day(order.deliverOn)} to ${day(draft.deliverOn)}`,
        },
        amount('Discount', order.discount, totals.discount),
        amount('Freight', order.freight, totals.freight),
    ];
    const notes = [
        {label: 'Note before', value: note(order.note)},
        {label: 'New note', value: note(draft.note)},
    ];
    return [
        ...lineDifferences(order, draft, formats),
        ...pairs.filter(pair => !!pair),
        ...(note(order.note) === note(draft.note) ? [] : notes),
    ];
}
