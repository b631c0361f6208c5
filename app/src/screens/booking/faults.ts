import {
    type Amender,
    bookedLineOf,
    type FieldError,
    isPastDay,
    lineError,
    lineRefusal,
    type OrderDetail,
    orderForm,
    type Product,
    quantityOrZero,
} from '@feed-erp/domain';
import {z} from 'zod';
import type {Draft, DraftLine} from '../../services/draft';
import type {Formats} from '../../utils/formats';
import {describeBilled, readUpToPrice} from '../../utils/terms';
import {countLine, hasTypedRate, lineFor} from '../drafts/pricing';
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

function faultOfNewLine(
    line: DraftLine,
    product: Product | null,
    {listed}: Offer,
    formats: Formats,
): LineFault | undefined {
    if (!product || product.archived) {
        return {message: `This product has been ${product ? 'archived' : 'deleted'}. Remove it to book the rest.`};
    }
    const current = {...line, ...lineFor(product, listed), quantity: line.quantity, rate: undefined};
    const price = `${formats.money(product.price)} a ${product.unit}`;
    const replaced = hasTypedRate(line) ? ' The rate that you typed will be cleared.' : '';
    if (product.unit !== line.unit) {
        return {
            message: `It is now sold by the ${product.unit}, at ${price}, and no longer by the ${line.unit}.${replaced}`,
            fix: {label: `Use ${describeBilled(countLine(current), formats)}`, line: current},
        };
    }
    if (product.bagWeightKg !== line.bagWeightKg) {
        const [now, before] = [describeBag(product, formats), describeBag(line, formats)];
        return {
            message: `Its weight has changed from ${before} to ${now}. The price is ${price}.${replaced}`,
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
        return product === undefined ? undefined : faultOfNewLine(line, product, offer, viewer.formats);
    }
    const refusal = line.quantity.trim() && lineRefusal(viewer, booked, countLine(line), product);
    return refusal ? {message: refusal.message} : undefined;
}

/** What is wrong with a typed rate or free quantity, by its path. */
function faultsOfTerms(
    line: DraftLine,
    path: string,
    order: OrderDetail | undefined,
    formats: Formats,
): [string, string | undefined][] {
    const gone = order?.status === 'dispatched' ? bookedLineOf(order, line.productId) : undefined;
    const unreadable = line.free?.trim() ? quantityOrZero.safeParse(line.free).error?.issues[0] : undefined;
    const tooMany = gone && lineError({...gone, freeQty: countLine(line).freeQty});
    return [
        [`${path}.unitDiscount`, readUpToPrice(line.rate ?? '', line.unitPrice, formats).fault],
        [`${path}.freeQty`, (unreadable ?? tooMany)?.message],
    ];
}

/** What is marked without waiting for a tap: terms that cannot hold, and what has been deleted or changed since. */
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
            draft.lines.flatMap((line, index) => [
                ...faultsOfTerms(line, `lines.${index}`, order, viewer.formats),
                [`lines.${index}`, faultOfLine(line, offer, order, viewer)?.message] as const,
            ]),
        ),
        deliverOn: dayPassed && 'The delivery day has passed. Choose another.',
    };
    return Object.entries(faults).flatMap(([path, message]) => (message ? [{path, message}] : []));
}

/** A draft that has passed the server's own schema. */
export type CheckedOrder = z.output<typeof orderForm>;

function lineToSend(line: DraftLine): object {
    const {productId, unit, bagWeightKg, unitPrice} = line;
    const {quantity, unitDiscount, freeQty} = countLine(line);
    return {
        productId,
        quantity: quantityOrZero.safeParse(line.quantity).success ? quantity : line.quantity,
        freeQty,
        [hasTypedRate(line) ? 'unitDiscount' : 'expectedUnitDiscount']: unitDiscount,
        expectedUnitPrice: unitPrice,
        expectedUnit: unit,
        expectedBagWeightKg: bagWeightKg,
    };
}

/** An order that has all come back has no line left, but its freight can still be corrected. */
const returnedOrderForm = orderForm.extend({lines: z.array(z.never())});

export function checkDraft(
    draft: Draft,
    warehouseId?: string,
    order?: OrderDetail,
): z.ZodSafeParseResult<CheckedOrder> {
    const {customer, lines, discount, freight, note, deliverOn} = draft;
    const schema = order?.status === 'dispatched' && lines.length === 0 ? returnedOrderForm : orderForm;
    return schema.safeParse({
        customerId: customer?.id,
        warehouseId,
        lines: lines.map(lineToSend),
        discount,
        freight,
        note,
        deliverOn,
    });
}

const FIELD_NAMES: Partial<Record<string, string>> = {
    quantity: 'Quantity of ',
    unitDiscount: 'Rate for ',
    freeQty: 'Free quantity of ',
    freight: 'Freight: ',
    note: 'Note: ',
};

/** The error in words that stand alone beside the button, as its field may be scrolled out of sight. */
export function summarise({path, message}: FieldError, {customer, warehouseId, lines}: Draft): string {
    const [field = '', index, part = ''] = path.split('.');
    const line = lines[Number(index)];
    if (line) {
        return message.includes(line.productName)
            ? message
            : `${FIELD_NAMES[part] ?? ''}${line.productName}: ${message}`;
    }
    if (field === 'customerId' && !customer) {
        return 'Choose the customer.';
    }
    if (field === 'warehouseId' && !warehouseId) {
        return 'Choose the warehouse.';
    }
    return `${FIELD_NAMES[field] ?? ''}${message}`;
}
