import {
    type Company,
    currencySymbol,
    DAY_MS,
    type Figure,
    formatMeasure,
    formatMoney,
    formatQuantity,
    type Unit,
} from '@feed-erp/domain';
import {DateTime, FixedOffsetZone, type Zone} from 'luxon';
import {zoneNamed} from './timeZone';

const LOCALE = 'en-US';
const FULL_DATE = 'ccc d LLL yyyy';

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
    /** With the date written out, for what is photographed and read on another day. */
    fullMoment(at: string | number): string;
    /** The company's date at that moment: `2027-01-08`. */
    dayKey(at: string | number): string;
    /** Such a date as "Today", "Tomorrow" or "Fri 8 Jan". */
    date(dayKey: string): string;
    /** Such a date with its year, for what is read on another day. */
    fullDate(dayKey: string): string;
    /** How long the company's day still lasts. */
    msToMidnight(): number;
}

interface Day {
    from: number;
    until: number;
    /** A fixed offset, unless the clocks change within a day of it. */
    zone: Zone;
    date: string;
    key: string;
}

const REMEMBERED_DAYS = 100;

function dayAround(ms: number, named: Zone): Day {
    const offset = named.offset(ms - DAY_MS);
    const zone = offset === named.offset(ms + DAY_MS) ? FixedOffsetZone.instance(offset) : named;
    const date = DateTime.fromMillis(ms, {zone, locale: LOCALE});
    return {
        from: date.startOf('day').toMillis(),
        until: date.endOf('day').toMillis(),
        zone,
        date: date.toFormat(FULL_DATE),
        key: date.toFormat('yyyy-MM-dd'),
    };
}

export function createFormats({currency, timeZone}: Pick<Company, 'currency' | 'timeZone'>): Formats {
    // Looking a moment up in a named zone is slow, and a list asks about the same few days again and again.
    let known: Day[] = [];
    const zone = zoneNamed(timeZone);
    function dayOf(at: string | number): Day {
        const ms = new Date(at).getTime();
        let found = known.find(({from, until}) => from <= ms && ms <= until);
        if (!found) {
            found = dayAround(ms, zone);
            known = [found, ...known.slice(0, REMEMBERED_DAYS)];
        }
        return found;
    }
    const day: Formats['day'] = at => {
        const [{from, until, date: written}, today] = [dayOf(at), dayOf(Date.now())];
        if (from === today.from) {
            return 'Today';
        }
        return until + 1 === today.from ? 'Yesterday' : written;
    };
    const time: Formats['time'] = at =>
        DateTime.fromJSDate(new Date(at), {zone: dayOf(at).zone}).toFormat('h:mm\u00a0a', {locale: LOCALE});

    const date: Formats['date'] = dayKey => {
        const today = dayOf(Date.now());
        if (dayKey === today.key) {
            return 'Today';
        }
        return dayKey === dayOf(today.until + 1).key
            ? 'Tomorrow'
            : DateTime.fromISO(dayKey, {zone: 'utc', locale: LOCALE}).toFormat('ccc d LLL');
    };
    return {
        symbol: currencySymbol(currency).trim(),
        money: amount => formatMoney(amount, currency),
        quantity: quantity => formatQuantity(quantity, currency),
        measure: (quantity, unit) => formatMeasure(quantity, unit, currency),
        time,
        day,
        moment: at => `${day(at)}, ${time(at)}`,
        fullMoment: at => `${dayOf(at).date}, ${time(at)}`,
        dayKey: at => dayOf(at).key,
        date,
        fullDate: dayKey => DateTime.fromISO(dayKey, {zone: 'utc', locale: LOCALE}).toFormat(FULL_DATE),
        msToMidnight: () => dayOf(Date.now()).until + 1 - Date.now(),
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
