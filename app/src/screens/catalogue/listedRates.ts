import {type Figure, isPositive, type PriceList, type Product, subtract, ZERO} from '@feed-erp/domain';
import type {Formats} from '../../utils/formats';
import {readUpToPrice} from '../../utils/terms';

/** The last of a product's two fields to be typed in. The other follows from it. */
export interface TypedRate {
    field: 'rate' | 'off';
    text: string;
}

/** By product. Only what was typed is kept, so that a colleague's change to the rest of the list shows through. */
export type TypedRates = Partial<Record<string, TypedRate>>;

export interface ListedRate {
    unitDiscount: Figure;
    fault?: string;
}

/** The list's rates by product, with what has been typed over them. An empty field takes nothing off. */
export function listedRates(
    list: PriceList | undefined,
    products: Product[],
    typed: TypedRates,
    formats: Formats,
): Map<string, ListedRate> {
    const rates = new Map<string, ListedRate>(list?.lines.map(line => [line.productId, line]));
    for (const {id, price} of products) {
        const entry = typed[id];
        if (entry) {
            const {value, fault} = readUpToPrice(entry.text, price, formats);
            const unitDiscount = value && entry.field === 'rate' ? subtract(price, value) : value;
            rates.set(id, {unitDiscount: unitDiscount ?? ZERO, fault});
        }
    }
    return rates;
}

export function linesOf(rates: Map<string, ListedRate>): PriceList['lines'] {
    return [...rates].flatMap(([productId, {unitDiscount}]) =>
        isPositive(unitDiscount) ? {productId, unitDiscount} : [],
    );
}
