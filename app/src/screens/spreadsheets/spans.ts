import {DateTime} from 'luxon';

export const SPAN_NAMES = {
    today: 'Today',
    yesterday: 'Yesterday',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    financialYear: 'This financial year',
} as const;
export type SpanName = keyof typeof SPAN_NAMES;

/** India's financial year begins in April. */
const FIRST_MONTHS: Record<string, number> = {INR: 4};

/** The first and the last day, given the company's date. */
export function daysOf(span: SpanName, today: string, currency: string): [from: DateTime, to: DateTime] {
    const day = DateTime.fromISO(today, {zone: 'utc', locale: 'en-US'});
    const month = day.startOf('month');
    switch (span) {
        case 'today':
            return [day, day];
        case 'yesterday':
            return [day.minus({days: 1}), day.minus({days: 1})];
        case 'thisMonth':
            return [month, day];
        case 'lastMonth':
            return [month.minus({months: 1}), month.minus({days: 1})];
        case 'financialYear':
            return [month.minus({months: (12 + day.month - (FIRST_MONTHS[currency] ?? 1)) % 12}), day];
    }
}
