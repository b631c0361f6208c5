import {type Figure, fold, LIMITS, ZERO} from '@feed-erp/domain';
import type {Flag, Hundredths} from './tables';

export function toFigure(hundredths: Hundredths): Figure {
    if (hundredths === 0n) {
        return ZERO;
    }
    const digits = String(hundredths < 0n ? -hundredths : hundredths).padStart(3, '0');
    return `${hundredths < 0n ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}` as Figure;
}

export function toHundredths(figure: Figure): Hundredths {
    return BigInt(figure.replace('.', ''));
}

export function toFigureOrNull(hundredths: Hundredths | null): Figure | null {
    return hundredths === null ? null : toFigure(hundredths);
}

export function toHundredthsOrNull(figure: Figure | null | undefined): Hundredths | null {
    return figure ? toHundredths(figure) : null;
}

export function toFlag(value: boolean): Flag {
    return value ? 1n : 0n;
}

/** Folding can lengthen text many times over, and PostgreSQL limits the size of an index entry. */
export function sortKeyOf(text: string): string {
    return [...fold(text)].slice(0, LIMITS.textLength).join('');
}

export function named(name: string): {name: string; sortKey: string} {
    return {name, sortKey: sortKeyOf(name)};
}
