import {isPositive, type StockRow} from '@feed-erp/domain';
import {DateTime} from 'luxon';
import type {TagProps} from '../components/Tag';
import type {Formats} from './formats';

type FormatsToday = Formats & {today: string};

/** `today`, `tomorrow`, `Friday`, or the date once a weekday could mean either of two. */
function describeDay(day: string, {today, date}: FormatsToday): string {
    const due = DateTime.fromISO(day, {zone: 'utc', locale: 'en-US'});
    const {days} = due.diff(DateTime.fromISO(today, {zone: 'utc'}), 'days');
    if (days < 2) {
        return date(day).toLowerCase();
    }
    return days < 7 ? due.toFormat('cccc') : date(day);
}

/** `200 coming Friday`. A day is given only for as much as is expected on it. */
export function incomingTag(stock: StockRow | undefined, formats: FormatsToday): TagProps | undefined {
    if (!stock || !isPositive(stock.incoming)) {
        return undefined;
    }
    const {unit, incoming, incomingOn, incomingThen} = stock;
    const coming = `${unit === 'bag' ? formats.quantity(incoming) : formats.measure(incoming, unit)} coming`;
    if (!incomingOn) {
        return {label: `${coming}, no day set`, tone: 'info'};
    }
    const part = incomingThen === incoming ? '' : `, ${formats.quantity(incomingThen)} of them`;
    return incomingOn < formats.today
        ? {label: `${coming}${part || ','} overdue since ${formats.date(incomingOn)}`, tone: 'attention'}
        : {label: `${coming}${part} ${describeDay(incomingOn, formats)}`, tone: 'info'};
}
