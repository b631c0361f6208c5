import {
    type Figure,
    fold,
    newProduct,
    type Product,
    quantityOrZero,
    signedAmount,
    type Unit,
    ZERO,
} from '@feed-erp/domain';
import type {Field, Row} from './columns';

export type Fields = Partial<Pick<Product, Exclude<Field, 'stock'>>>;

const UNIT_WORDS: Record<Unit, RegExp> = {bag: /^(bags?|bgs?)$/, kg: /^(kgs?|kilos?|kilogram(me)?s?)$/};
/** They tell a unit from a currency beside a price, and from any other note in a header's brackets. */
const OTHER_UNITS =
    /^(g|gm|gram|mt|ton|tonne|qtl|quintal|lb|no|pc|piece|l|ml|ltr|litre|liter|box|boxe|btl|bottle|pkt|packet)s?$/;
/** `50 kg`, `400 Bags` or `1,450.00/Bag`. */
const WITH_UNIT = /^(.*\p{Nd}\)?) ?(\/|per )? ?(\p{L}[\p{L}\p{M}]*)\.?$/iu;
/** `kg`, `in bags` or `₹ per kg`. */
const NOTED_UNIT = /(?:^|^in |(\/ ?|per ))([a-z]+)\.?$/;
const NO_SUCH_UNIT = 'The unit must be bags or kg';

function unitOf(word = ''): Unit | undefined {
    const plain = fold(word).replace(/ ?\(.*\)|\.$/, '');
    return (['bag', 'kg'] as const).find(unit => UNIT_WORDS[unit].test(plain));
}

/** The unit that a figure's text, number format or header gives. */
function unitWord(row: Row, field: Field): string | undefined {
    const isUnit = (word = ''): boolean => !!unitOf(word) || OTHER_UNITS.test(fold(word));
    const cell = row.peek(field);
    const [, , per, own] = WITH_UNIT.exec((cell?.shown ?? cell?.text ?? '').slice(0, 60)) ?? [];
    if (own && (field !== 'price' || per || isUnit(own))) {
        return own;
    }
    const [, notedPer, noted] = NOTED_UNIT.exec(row.columnOf(field)?.note ?? '') ?? [];
    return noted && (isUnit(noted) || (notedPer && noted !== 'unit')) ? noted : undefined;
}

/** The figure without its unit, which has to be the one that it is counted in. */
function figureIn(row: Row, field: Field, unit: Unit): string | undefined {
    const word = unitWord(row, field);
    if (word && unitOf(word) !== unit) {
        return row.refuse(field, unitOf(word) ? `This is counted by the ${unit}` : `${NO_SUCH_UNIT}, not ${word}`);
    }
    const written = row.figure(field);
    return word ? written?.replace(WITH_UNIT, '$1') : written;
}

/** All but the name and the SKU. `known` is the unit that the product has so far. */
export function readFigures(row: Row, known: Unit | undefined): Fields & {stock?: Figure} {
    const {shape} = newProduct;
    const word = row.text('unit');
    const settled = (word ? (unitOf(word) ?? row.refuse('unit', NO_SUCH_UNIT)) : undefined) ?? known;
    const weight =
        settled === 'kg' ? undefined : row.check('bagWeightKg', quantityOrZero, figureIn(row, 'bagWeightKg', 'kg'));
    // Programs write a weight of 0 for one that was never entered.
    const bagWeightKg = weight === ZERO ? undefined : weight;
    const unit = settled ?? (bagWeightKg ? 'bag' : unitOf(unitWord(row, 'stock'))) ?? 'bag';
    return {
        unit,
        bagWeightKg,
        price: row.check('price', shape.price, figureIn(row, 'price', unit)),
        reorderLevel: row.check('reorderLevel', shape.reorderLevel, figureIn(row, 'reorderLevel', unit)),
        stock: row.check('stock', signedAmount, figureIn(row, 'stock', unit)),
    };
}
