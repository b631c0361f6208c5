import {type Figure, multiply, sum} from './decimal';
import type {Unit} from './entities/catalogue';
import type {Cargo} from './entities/dispatches';

export interface Goods {
    unit: Unit;
    bagWeightKg: Figure | null;
    quantity: Figure;
}

/** Null when a bag's weight is not in the catalogue. */
export function weightOf({unit, bagWeightKg, quantity}: Goods): Figure | null {
    if (unit === 'kg') {
        return quantity;
    }
    return bagWeightKg === null ? null : multiply(quantity, bagWeightKg);
}

/** Null unless every line's weight is known, since a part of the load would pass for the whole. */
export function totalWeight(lines: readonly Goods[]): Figure | null {
    const weights = lines.map(weightOf);
    return weights.every(weight => weight !== null) ? sum(weights) : null;
}

/** The quantities of the lines that are sold in `unit`, added up. */
export function totalIn(unit: Unit, lines: readonly Pick<Goods, 'unit' | 'quantity'>[]): Figure {
    return sum(lines.filter(line => line.unit === unit).map(line => line.quantity));
}

export function cargoOf(lines: readonly Goods[]): Cargo {
    return {bags: totalIn('bag', lines), kg: totalIn('kg', lines), weightKg: totalWeight(lines)};
}
