import {
    type Company,
    currencySymbol,
    type Figure,
    formatMeasure,
    formatMoney,
    formatQuantity,
    type Unit,
} from '@feed-erp/domain';
import {DateTime} from 'luxon';

/** Figures in the company's currency, and times in its zone. */
export interface Formats {
    symbol: string;
    money(amount: Figure): string;
    quantity(quantity: Figure): string;
    measure(quantity: Figure, unit: Unit): string;
    time(at: string | number): string;
    /** "Today", "Yesterday" or the date. */
    day(at: string | number): string;
    moment(at: string | number): string;
}

export function createFormats({currency, timeZone}: Pick<Company, 'currency' | 'timeZone'>): Formats {
    const local = (at: string | number): DateTime =>
        DateTime.fromMillis(new Date(at).getTime(), {zone: timeZone, locale: 'en-US'});
    const time: Formats['time'] = at => local(at).toFormat('h:mm\u00a0a');
    // Working a date out in a zone is slow, and a list asks for every row's day on every change.
    let last = {from: 0, until: 0, name: '', expires: 0};

    const day: Formats['day'] = at => {
        const ms = new Date(at).getTime();
        if (ms < last.from || ms > last.until || Date.now() > last.expires) {
            const [date, today] = [local(ms), local(Date.now())];
            const relative = ['Today', 'Yesterday'].find((_, days) => date.hasSame(today.minus({days}), 'day'));
            last = {
                from: date.startOf('day').toMillis(),
                until: date.endOf('day').toMillis(),
                name: relative ?? date.toFormat('ccc d LLL yyyy'),
                expires: today.endOf('day').toMillis(),
            };
        }
        return last.name;
    };

    return {
        symbol: currencySymbol(currency).trim(),
        money: amount => formatMoney(amount, currency),
        quantity: quantity => formatQuantity(quantity, currency),
        measure: (quantity, unit) => formatMeasure(quantity, unit, currency),
        time,
        day,
        moment: at => `${day(at)}, ${time(at)}`,
    };
}

/** Joins the parts of a row's second line, leaving out those that are missing. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(' · ');
}

export function counted(count: number, noun: string): string {
    return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** How long something has waited: "12 min", "3 hours", "2 days". */
export function describeWait(ms: number): string {
    const minutes = Math.max(0, Math.floor(ms / 60_000));
    if (minutes < 60) {
        return `${minutes} min`;
    }
    const hours = Math.floor(minutes / 60);
    return hours < 24 ? counted(hours, 'hour') : counted(Math.floor(hours / 24), 'day');
}

/** Five places of a degree are about a metre. */
export function describePoint(lat: number, lng: number): string {
    return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
