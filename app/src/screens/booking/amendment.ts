import {
    amendedTotals,
    atLeastZero,
    type BillTerms,
    bookedLineOf,
    type Figure,
    formatAmountForTyping,
    formatForTyping,
    freeBeside,
    isMovable,
    isPositive,
    type OrderDetail,
    type OrderLine,
    subtract,
    type Totals,
    ZERO,
} from '@feed-erp/domain';
import type {Draft, DraftLine} from '../../services/draft';
import {countAmount, countLine, countQuantity, lineFrom} from '../drafts/pricing';

const FIELDS = ['warehouseId', 'discount', 'freight', 'note', 'deliverOn'] as const;

export interface LineEdit extends DraftLine {
    /** It changes a line that the order had, rather than adding one. */
    booked?: boolean;
}

/** Only what the user has touched, so that the rest of the form follows a colleague's change to the order. */
export interface Edits extends Partial<Pick<Draft, (typeof FIELDS)[number]>> {
    /** By product, in the order of adding. Null is a removal. */
    lines: Partial<Record<string, LineEdit | null>>;
    /** The bill is being corrected, so each line's whole quantity stays. */
    billOnly?: boolean;
}

/** With no `edit`, the line is as the order has it. */
export function withLine(edits: Edits, productId: string, edit?: LineEdit): Edits {
    return {...edits, lines: {...edits.lines, [productId]: edit}};
}

function editedLine(line: OrderLine, {quantity, rate, free}: DraftLine, {billOnly}: Edits): DraftLine {
    const typed = {...lineFrom(line), rate, free};
    return billOnly
        ? {...typed, quantity: formatForTyping(atLeastZero(subtract(line.quantity, countLine(typed).freeQty)))}
        : {...typed, quantity, freeQty: freeBeside(line, countQuantity(quantity))};
}

function editedLines(order: OrderDetail, edits: Edits): DraftLine[] {
    const kept = order.lines.flatMap(line => {
        const edit = edits.lines[line.productId];
        if (edit && (!edit.booked || isPositive(line.quantity))) {
            return editedLine(line, edit, edits);
        }
        // A line that has come back whole stays on the order at 0, and one with goods out cannot be removed.
        return isPositive(edit === null ? line.dispatchedQty : line.quantity) ? lineFrom(line) : [];
    });
    const added = Object.values(edits.lines).flatMap(line =>
        line && !line.booked && !bookedLineOf(order, line.productId) ? line : [],
    );
    return [...kept, ...added];
}

export function billTermsOf({discount, freight}: Edits): BillTerms {
    return {
        ...(discount !== undefined && {discount: countAmount(discount)}),
        ...(freight !== undefined && {freight: countAmount(freight)}),
    };
}

export function editedTotals(order: OrderDetail, edits: Edits): Totals {
    return amendedTotals(order, editedLines(order, edits).map(countLine), billTermsOf(edits));
}

/** The order as the form shows it, without the edits that `conflictsOf` names. */
export function applyEdits(order: OrderDetail, edits: Edits): Draft {
    const {discount, freight} = editedTotals(order, edits);
    const typed = (amount: Figure): string => (isPositive(amount) ? formatAmountForTyping(amount) : '');
    return {
        customer: {
            id: order.customerId,
            name: order.customerName,
            phone: order.customerPhone,
            locality: order.customerLocality,
        },
        warehouseId: (isMovable(order) && edits.warehouseId) || order.warehouseId,
        lines: editedLines(order, edits),
        discount: edits.discount ?? typed(discount),
        freight: edits.freight ?? typed(freight),
        note: edits.note ?? order.note ?? '',
        deliverOn: edits.deliverOn === undefined ? order.deliverOn : edits.deliverOn,
    };
}

/** The edits, with whatever the user has done to turn `before` into `after`. */
export function recordEdits(order: OrderDetail, edits: Edits, before: Draft, after: Draft): Edits {
    const lines = {...edits.lines};
    const isBooked = (productId: string): boolean => isPositive(bookedLineOf(order, productId)?.quantity ?? ZERO);
    for (const {productId} of before.lines.filter(line => !after.lines.includes(line))) {
        lines[productId] = isBooked(productId) ? null : undefined;
    }
    for (const line of after.lines.filter(each => !before.lines.includes(each))) {
        const own = bookedLineOf(order, line.productId);
        lines[line.productId] = {...(own ? editedLine(own, line, edits) : line), booked: isBooked(line.productId)};
    }
    const touched = FIELDS.filter(field => before[field] !== after[field]).map(field => [field, after[field]]);
    return {...edits, ...Object.fromEntries(touched), lines};
}
