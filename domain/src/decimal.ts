import Decimal from 'decimal.js';

/** Money or a quantity, written with two places: `"40.00"`. */
export type Figure = string;

export const ZERO: Figure = '0.00';

// The largest quantity times the largest price has 22 digits, past the library's default of 20.
const Exact = Decimal.clone({precision: 40, rounding: Decimal.ROUND_HALF_UP});

export function add(a: Figure, b: Figure): Figure {
    return new Exact(a).plus(b).toFixed(2);
}

export function subtract(a: Figure, b: Figure): Figure {
    // Most orders are paid in full or not at all, and a list works out hundreds of balances.
    if (a === b) {
        return ZERO;
    }
    if (b === ZERO) {
        return a;
    }
    return new Exact(a).minus(b).toFixed(2);
}

export function sum(figures: readonly Figure[]): Figure {
    return Exact.sum(0, ...figures).toFixed(2);
}

/** Rounds half up. */
export function multiply(a: Figure, b: Figure): Figure {
    return new Exact(a).times(b).toFixed(2);
}

/** `figure × part ÷ whole`, rounded half up once. A share of nothing is 0. */
export function share(figure: Figure, part: Figure, whole: Figure): Figure {
    return isPositive(whole) ? new Exact(figure).times(part).dividedBy(whole).toFixed(2) : ZERO;
}

/** Rounding to a float never reverses two figures, so only those that it makes equal need the exact comparison. */
export function exceeds(a: Figure, b: Figure): boolean {
    const gap = Number(a) - Number(b);
    return gap === 0 ? a !== b && new Exact(a).greaterThan(b) : gap > 0;
}

export function isNegative(figure: Figure): boolean {
    return figure.startsWith('-');
}

export function isPositive(figure: Figure): boolean {
    return !isNegative(figure) && /[1-9]/.test(figure);
}

export function least(a: Figure, b: Figure): Figure {
    return exceeds(a, b) ? b : a;
}

export function atLeastZero(figure: Figure): Figure {
    return isNegative(figure) ? ZERO : figure;
}
