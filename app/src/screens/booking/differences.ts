import {bookedLineOf, isPositive, type OrderDetail, toldApart, type Totals} from '@feed-erp/domain';
import type {Fact} from '../../components/Layout';
import type {Draft} from '../../services/draft';
import type {Formats} from '../../utils/formats';
import {countLine} from '../drafts/pricing';

/** A fact for each line whose quantity differs from the order's. */
export function lineDifferences(order: OrderDetail, {lines}: Draft, {measure, quantity}: Formats): Fact[] {
    const kept = lines.map(countLine).map(line => {
        const before = bookedLineOf(order, line.productId)?.quantity;
        const after = measure(line.quantity, line.unit);
        const value = before && isPositive(before) ? `${quantity(before)} to ${after}` : `${after} added`;
        return {...line, value: before !== line.quantity && value};
    });
    const removed = order.lines
        .filter(booked => isPositive(booked.quantity) && !lines.some(line => line.productId === booked.productId))
        .map(booked => ({...booked, value: `${measure(booked.quantity, booked.unit)} removed`}));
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
    const pairs = [
        order.warehouseId !== draft.warehouseId && {
            label: 'Warehouse',
            value: `${warehouseName(order.warehouseId)} to ${warehouseName(draft.warehouseId)}`,
        },
        order.deliverOn !== draft.deliverOn && {
            label: 'Delivery day',
            value: `${day(order.deliverOn)} to ${day(draft.deliverOn)}`,
        },
        order.discount !== totals.discount && {
            label: 'Discount',
            value: `${formats.money(order.discount)} to ${formats.money(totals.discount)}`,
        },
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
