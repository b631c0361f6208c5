import {
    amendedTotals,
    formatAmountForTyping,
    isPositive,
    type OrderDetail,
    standingDispatches,
    type Totals,
} from '@feed-erp/domain';
import type {Draft, DraftLine} from '../../services/draft';
import {bookedLineOf} from './faults';
import {countDiscount, countLine, lineFrom} from './pricing';

const FIELDS = ['warehouseId', 'discount', 'note', 'deliverOn'] as const;

/** Only what the user has touched, so that the rest of the form follows a colleague's change to the order. */
export interface Edits extends Partial<Pick<Draft, (typeof FIELDS)[number]>> {
    /** By product, in the order of adding. Null is a removal. */
    lines: Record<string, DraftLine | null>;
}

export const NO_EDITS: Edits = {lines: {}};

export function isMovable(order: OrderDetail): boolean {
    return standingDispatches(order.dispatches).length === 0;
}

function editedLines(order: OrderDetail, edits: Edits): DraftLine[] {
    const kept = order.lines.flatMap(line => {
        const edit = edits.lines[line.productId];
        if (edit) {
            return {...lineFrom(line), quantity: edit.quantity};
        }
        // A line that has come back whole stays on the order at 0, and one with goods out cannot be removed.
        return isPositive(edit === null ? line.dispatchedQty : line.quantity) ? lineFrom(line) : [];
    });
    const added = Object.values(edits.lines).flatMap(line =>
        line && !bookedLineOf(order, line.productId) ? line : [],
    );
    return [...kept, ...added];
}

export function editedTotals(order: OrderDetail, edits: Edits): Totals {
    const discount = edits.discount === undefined ? undefined : countDiscount({discount: edits.discount});
    return amendedTotals(order, editedLines(order, edits).map(countLine), discount);
}

/** The order as the form shows it. */
export function applyEdits(order: OrderDetail, edits: Edits): Draft {
    const {discount} = editedTotals(order, edits);
    return {
        customer: {
            id: order.customerId,
            name: order.customerName,
            phone: order.customerPhone,
            locality: order.customerLocality,
        },
        warehouseId: (isMovable(order) && edits.warehouseId) || order.warehouseId,
        lines: editedLines(order, edits),
        discount: edits.discount ?? (isPositive(discount) ? formatAmountForTyping(discount) : ''),
        note: edits.note ?? order.note ?? '',
        deliverOn: edits.deliverOn === undefined ? order.deliverOn : edits.deliverOn,
    };
}

/** The edits, with whatever the user has done to turn `before` into `after`. */
export function recordEdits(edits: Edits, before: Draft, after: Draft): Edits {
    const lines = {...edits.lines};
    for (const {productId} of before.lines.filter(line => !after.lines.includes(line))) {
        lines[productId] = null;
    }
    for (const line of after.lines.filter(each => !before.lines.includes(each))) {
        lines[line.productId] = line;
    }
    const touched = FIELDS.filter(field => before[field] !== after[field]).map(field => [field, after[field]]);
    return {...edits, ...Object.fromEntries(touched), lines};
}
