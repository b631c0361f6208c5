import {bookedLineOf, isMovable, isPositive, loweredLine, type OrderDetail} from '@feed-erp/domain';
import type {Formats} from '../../utils/formats';
import {describeBilled} from '../../utils/terms';
import {countLine, lineFrom} from '../drafts/pricing';
import {type Edits, type LineEdit, withLine} from './amendment';

/** An edit that a colleague's change has overtaken. Nothing is sent until the user has taken one of its ways out. */
export interface Conflict {
    message: string;
    waysOut: {label: string; spoken?: string; edits: Edits}[];
}

function lineConflict(order: OrderDetail, edits: Edits, productId: string, formats: Formats): Conflict | undefined {
    const {measure} = formats;
    const [edit, booked] = [edits.lines[productId], bookedLineOf(order, productId)];
    const way = (label: string, becomes?: LineEdit): Conflict['waysOut'][number] => ({
        label,
        spoken: `${label} of ${(booked ?? edit)?.productName}`,
        edits: withLine(edits, productId, becomes),
    });
    if (edit === null && booked && isPositive(booked.dispatchedQty)) {
        const {productName, quantity, dispatchedQty, unit} = booked;
        const out = measure(dispatchedQty, unit);
        const lowered = way(`Lower to ${out}`, {...lineFrom(loweredLine(booked, dispatchedQty)), booked: true});
        return {
            message: `You removed ${productName}, but ${out} of it went out meanwhile.`,
            waysOut: [way(`Keep ${measure(quantity, unit)}`), ...(quantity === dispatchedQty ? [] : [lowered])],
        };
    }
    if (edit?.booked && !(booked && isPositive(booked.quantity))) {
        const typed = describeBilled(countLine(edit), formats);
        return {
            message: `You changed ${edit.productName} to ${typed}, but it has since ${booked ? 'all been returned' : 'been taken off the order'}.`,
            waysOut: [way('Order none'), way(`Add ${typed}`, {...edit, booked: false})],
        };
    }
    return undefined;
}

export function conflictsOf(
    order: OrderDetail,
    edits: Edits,
    formats: Formats,
    warehouseName: (id: string) => string | undefined,
): Conflict[] {
    const conflicts = Object.keys(edits.lines).flatMap(id => lineConflict(order, edits, id, formats) ?? []);
    const {warehouseId, ...staying} = edits;
    if (warehouseId && warehouseId !== order.warehouseId && !isMovable(order)) {
        const [chosen, actual] = [warehouseId, order.warehouseId].map(warehouseName);
        conflicts.push({
            message: `You switched to ${chosen}, but goods have since left ${actual}, so the order has to stay there.`,
            waysOut: [{label: `Stay at ${actual}`, edits: staying}],
        });
    }
    return conflicts;
}
