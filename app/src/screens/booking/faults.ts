import {
    type Amender,
    bookedLineOf,
    type FieldError,
    isPastDay,
    lineRefusal,
    type OrderDetail,
    orderForm,
    type Product,
} from '@feed-erp/domain';
import type {z} from 'zod';
import type {Draft, DraftLine} from '../../services/draft';
import type {Formats} from '../../utils/formats';
import {countLine, lineFor} from '../drafts/pricing';
import type {Offer} from './useOffer';

/** Why a line cannot be sent as it is, whatever the stock. */
interface LineFault {
    message: string;
    /** The line as one tap would put it right. */
    fix?: {label: string; line: DraftLine};
}

type Viewer = Amender & {formats: Formats};

function describeBag({bagWeightKg}: Pick<Product, 'bagWeightKg'>, {measure}: Formats): string {
    return bagWeightKg ? `${measure(bagWeightKg, 'kg')} a bag` : 'no stated weight';
}

function faultOfNewLine(line: DraftLine, product: Product | null, formats: Formats): LineFault | undefined {
    if (!product || product.archived) {
        return {message: `This product has been ${product ? 'archived' : 'deleted'}. Remove it to book the rest.`};
    }
    const current = lineFor(product, line.quantity);
    const price = `${formats.money(product.price)} a ${product.unit}`;
    if (product.unit !== line.unit) {
        return {
            message: `It is now sold by the ${product.unit}, at ${price}, and no longer by the ${line.unit}.`,
            fix: {label: `Use ${formats.measure(countLine(line).quantity, product.unit)}`, line: current},
        };
    }
    if (product.bagWeightKg !== line.bagWeightKg) {
        const [now, before] = [describeBag(product, formats), describeBag(line, formats)];
        return {
            message: `Its weight has changed from ${before} to ${now}. The price is ${price}.`,
            fix: {label: 'Use the new weight', line: current},
        };
    }
    return undefined;
}

/** `order` is the one being changed, whose own lines keep their price and weight. */
export function faultOfLine(
    line: DraftLine,
    offer: Offer,
    order: OrderDetail | undefined,
    viewer: Viewer,
): LineFault | undefined {
    const [product, booked] = [offer.productOf(line.productId), bookedLineOf(order, line.productId)];
    if (!booked) {
        return product === undefined ? undefined : faultOfNewLine(line, product, viewer.formats);
    }
    const refusal = line.quantity.trim() && lineRefusal(viewer, booked, countLine(line), product);
    return refusal ? {message: refusal.message} : undefined;
}

/** What the draft names that has since been deleted, deactivated or changed. It is marked without waiting for a tap. */
export function faultsOfDraft(
    draft: Draft,
    offer: Offer,
    order: OrderDetail | undefined,
    viewer: Viewer,
): FieldError[] {
    const {customerDeleted, warehouseDeactivated, warehouseId, warehouses} = offer;
    const dayPassed = isPastDay(draft.deliverOn, viewer.formats.dayKey(Date.now()), order?.deliverOn);
    const faults = {
        customerId: customerDeleted && `${draft.customer?.name} has been deleted. Choose another customer.`,
        warehouseId:
            warehouseDeactivated && `${warehouses.nameOf(warehouseId)} has been deactivated. Choose another warehouse.`,
        ...Object.fromEntries(
            draft.lines.map((line, index) => [`lines.${index}`, faultOfLine(line, offer, order, viewer)?.message]),
        ),
        deliverOn: dayPassed && 'The delivery day has passed. Choose another.',
    };
    return Object.entries(faults).flatMap(([path, message]) => (message ? [{path, message}] : []));
}

/** A draft that has passed the server's own schema. */
export type CheckedOrder = z.output<typeof orderForm>;

export function checkDraft(draft: Draft, warehouseId?: string): ReturnType<typeof orderForm.safeParse> {
    const {customer, lines, discount, note, deliverOn} = draft;
    return orderForm.safeParse({
        customerId: customer?.id,
        warehouseId,
        lines: lines.map(({productId, quantity, unit, bagWeightKg, unitPrice}) => ({
            productId,
            quantity,
            expectedUnitPrice: unitPrice,
            expectedUnit: unit,
            expectedBagWeightKg: bagWeightKg,
        })),
        discount,
        note,
        deliverOn,
    });
}

/** The error in words that stand alone beside the button, as its field may be scrolled out of sight. */
export function summarise({path, message}: FieldError, {customer, warehouseId, lines}: Draft): string {
    const [field, index, part] = path.split('.');
    const line = lines[Number(index)];
    if (line) {
        return message.includes(line.productName)
            ? message
            : `${part ? 'Quantity of ' : ''}${line.productName}: ${message}`;
    }
    if (field === 'customerId' && !customer) {
        return 'Choose the customer.';
    }
    if (field === 'warehouseId' && !warehouseId) {
        return 'Choose the warehouse.';
    }
    return field === 'note' ? `Note: ${message}` : message;
}
