import type {Figure} from './decimal';
import type {Unit} from './entities/catalogue';

/** Indian grouping (1,00,000) for a company that counts in rupees, and groups of three for any other. */
function groupDigits(figure: Figure, currency?: string): string {
    return figure.replace(currency === 'INR' ? /\B(?=(?:\d{2})*\d{3}\.)/g : /\B(?=(?:\d{3})+\.)/g, ',');
}

const symbols = new Map<string, string>();

export function currencySymbol(currency: string): string {
    let symbol = symbols.get(currency);
    if (symbol === undefined) {
        symbol = new Intl.NumberFormat('en', {style: 'currency', currency}).format(0).replace(/[\d.]/g, '');
        symbols.set(currency, symbol);
    }
    return symbol;
}

/** `₹1,00,000` or `₹12.50`: the two places show only when they are not both zero. */
export function formatMoney(amount: Figure, currency: string): string {
    const digits = groupDigits(amount, currency).replace(/\.00$/, '');
    return digits.replace(/^-?/, sign => sign + currencySymbol(currency));
}

/** `55` or `1,200.5`. */
export function formatQuantity(quantity: Figure, currency?: string): string {
    return groupDigits(quantity, currency).replace(/\.00$|(\.\d)0$/, '$1');
}

/** A quantity as a person would type it into a field: `1200.5`, or nothing. */
export function formatForTyping(figure: Figure | null | undefined): string {
    return figure ? formatQuantity(figure).replace(/,/g, '') : '';
}

/** An amount as a person would type it into a field: `1200` or `1200.50`, or nothing. */
export function formatAmountForTyping(amount: Figure | null | undefined): string {
    return amount?.replace(/\.00$/, '') ?? '';
}

export function unitName(unit: Unit, quantity?: Figure): string {
    return unit === 'bag' && quantity !== '1.00' ? 'bags' : unit;
}

/** `40 bags`, `1 bag` or `12.5 kg`. */
export function formatMeasure(quantity: Figure, unit: Unit, currency?: string): string {
    return `${formatQuantity(quantity, currency)} ${unitName(unit, quantity)}`;
}
