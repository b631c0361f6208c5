import {type Figure, multiply, sum} from './decimal';
import type {Unit} from './entities/catalogue';
import type {Cargo} from './entities/dispatches';
import {formatQuantity} from './format';
import {fold} from './text';

export interface Goods {
    unit: Unit;
    bagWeightKg: Figure | null;
    quantity: Figure;
}

export interface Named {
    productId: string;
    productName: string;
    sku?: string;
    bagWeightKg?: Figure | null;
}

/** Goods as far as they can be weighed. */
export interface Weighed extends Omit<Cargo, 'weightKg'> {
    knownWeightKg: Figure;
    /** The bags that the weight leaves out. */
    unweighedBags: Figure;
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

export function weigh(lines: readonly Goods[]): Weighed {
    const unweighed = lines.filter(line => line.bagWeightKg === null);
    return {
        bags: totalIn('bag', lines),
        kg: totalIn('kg', lines),
        knownWeightKg: sum(lines.flatMap(line => weightOf(line) ?? [])),
        unweighedBags: totalIn('bag', unweighed),
    };
}

/** `DP-50 · 50 kg bag`: what tells two products of one name apart. It goes under the name in every list and picker. */
export function productNote({sku, bagWeightKg}: Pick<Named, 'sku' | 'bagWeightKg'>): string {
    return [sku, bagWeightKg && `${formatQuantity(bagWeightKg)} kg bag`].filter(Boolean).join(' · ');
}

/** `Dairy Pellet (DP-50 · 50 kg bag)`, for where there is no room under the name. */
export function withProductNote<Line extends Named>(line: Line): Line {
    const note = productNote(line);
    const noted = note === '' || line.productName.endsWith(`${note})`);
    return noted ? line : {...line, productName: `${line.productName} (${note})`};
}

/** Adds its note to the name of each product that has a namesake among the lines. */
export function toldApart<Line extends Named>(lines: readonly Line[]): Line[] {
    const names = lines.map(line => fold(line.productName));
    const hasNamesake = ({productId}: Line, index: number): boolean =>
        lines.some((other, place) => names[place] === names[index] && other.productId !== productId);
    return lines.map((line, index) => (hasNamesake(line, index) ? withProductNote(line) : line));
}
