import {
    exceeds,
    type FieldError,
    type OrderDetail,
    type OrderLine,
    type Product,
    whyNotRaisable,
} from '@feed-erp/domain';
import type {Draft, DraftLine} from '../../services/draft';
import type {Formats} from '../../utils/formats';
import {countLine, lineFor} from './pricing';
import type {Offer} from './useOffer';

/** Why a line cannot be sent as it is, whatever the stock. */
export interface LineFault {
    message: string;
    /** The line as one tap would put it right. */
    fix?: {label: string; line: DraftLine};
}

export function bookedLineOf(order: OrderDetail | undefined, productId: string): OrderLine | undefined {
    return order?.lines.find(line => line.productId === productId);
}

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

function whyNoMore(booked: OrderLine, product: Product): string | undefined {
    return product.archived
        ? 'This product has been archived, so no more can be added.'
        : whyNotRaisable(booked, product);
}

/** `order` is the one being changed, whose own lines keep their price and weight. */
export function faultOfLine(
    line: DraftLine,
    offer: Offer,
    order: OrderDetail | undefined,
    formats: Formats,
): LineFault | undefined {
    const [product, booked] = [offer.productOf(line.productId), bookedLineOf(order, line.productId)];
    if (!booked) {
        return product === undefined ? undefined : faultOfNewLine(line, product, formats);
    }
    const {quantity} = countLine(line);
    if (line.quantity.trim() && exceeds(booked.dispatchedQty, quantity)) {
        return {
            message: `It cannot go below the ${formats.measure(booked.dispatchedQty, line.unit)} already dispatched.`,
        };
    }
    const message = product && exceeds(quantity, booked.quantity) && whyNoMore(booked, product);
    return message ? {message} : undefined;
}

/** What the draft names that has since been deleted, deactivated or changed. It is marked without waiting for a tap. */
export function faultsOfDraft(
    draft: Draft,
    offer: Offer,
    order: OrderDetail | undefined,
    formats: Formats,
): FieldError[] {
    const {customerDeleted, warehouseDeactivated, warehouseId, warehouses} = offer;
    const dayPassed = !!draft.deliverOn && draft.deliverOn < formats.dayKey(Date.now());
    const faults = {
        customerId: customerDeleted && `${draft.customer?.name} has been deleted. Choose another customer.`,
        warehouseId:
            warehouseDeactivated && `${warehouses.nameOf(warehouseId)} has been deactivated. Choose another warehouse.`,
        ...Object.fromEntries(
            draft.lines.map((line, index) => [`lines.${index}`, faultOfLine(line, offer, order, formats)?.message]),
        ),
        deliverOn: dayPassed && draft.deliverOn !== order?.deliverOn && 'The delivery day has passed. Choose another.',
    };
    return Object.entries(faults).flatMap(([path, message]) => (message ? [{path, message}] : []));
}
