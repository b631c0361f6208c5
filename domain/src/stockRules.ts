import {atLeastZero, exceeds, type Figure, least, subtract} from './decimal';
import {formatQuantity} from './format';

/** Available is negative when an adjustment has taken on-hand below what is reserved. */
export function availability(
    onHand: Figure,
    reserved: Figure,
    reorderLevel: Figure,
): {available: Figure; low: boolean} {
    const available = subtract(onHand, reserved);
    return {available, low: exceeds(reorderLevel, available)};
}

/** The most of an order line that can leave the warehouse now. */
export function dispatchable(remaining: Figure, onHand: Figure): Figure {
    return least(remaining, onHand);
}

/** `55 available`. */
export function describeAvailable(available: Figure): string {
    return `${formatQuantity(atLeastZero(available))} available`;
}
