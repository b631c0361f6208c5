import Decimal from 'decimal.js';
import type {z} from 'zod';

/** Money or a quantity, written with two places: `"40.00"`. Branded, so that typed text cannot pass for one. */
export type Figure = string & z.$brand<'Figure'>;

export const ZERO = '0.00' as Figure;
export const ONE = '1.00' as Figure;

// The largest quantity times the largest price has 22 digits, past the library's default of 20.
const Exact = Decimal.clone({precision: 40, rounding: Decimal.ROUND_HALF_UP});

function rounded(exact: Decimal): Figure {
    return exact.toFixed(2) as Figure;
}

export function add(a: Figure, b: Figure): Figure {
    return sum([a, b]);
}

export function subtract(a: Figure, b: Figure): Figure {
    // Most orders are paid in full or not at all, and a list works out hundreds of balances.
    if (a === b) {
        return ZERO;
    }
    if (b === ZERO) {
        return a;
    }
    return rounded(new Exact(a).minus(b));
}

export function sum(figures: readonly Figure[]): Figure {
    const [first = ZERO, ...rest] = figures.filter(figure => figure !== ZERO);
    return rest.length === 0 ? first : rounded(Exact.sum(first, ...rest));
}

/** Rounds half up. */
export function multiply(a: Figure, b: Figure): Figure {
    return rounded(new Exact(a).times(b));
}

/** `figure × part ÷ whole`, rounded half up once. A share of nothing is 0. */
export function share(figure: Figure, part: Figure, whole: Figure): Figure {
    return isPositive(whole) ? rounded(new Exact(figure).times(part).dividedBy(whole)) : ZERO;
}

/** The same, to the nearest whole unit. */
export function wholeShare(figure: Figure, part: Figure, whole: Figure): Figure {
    return rounded(new Exact(figure).times(part).dividedBy(whole).round());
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

export function greatest(a: Figure, b: Figure): Figure {
    return exceeds(a, b) ? a : b;
}

export function atLeastZero(figure: Figure): Figure {
    return isNegative(figure) ? ZERO : figure;
}

export function negate(figure: Figure): Figure {
    return subtract(ZERO, figure);
}

export function absolute(figure: Figure): Figure {
    return isNegative(figure) ? negate(figure) : figure;
}
