import {absolute, type Figure, isNegative, isPositive, type StatementEntry, subtract} from '@feed-erp/domain';
import type {Fact} from '../../components/Layout';
import type {Formats} from '../../utils/formats';
import {paragraphs} from '../../utils/message';

const LATEST_ROWS = 10;

/** The balance, and the latest of `entries`, which come newest first. Rows that end on another balance are left out. */
export function statementText(
    name: string,
    owed: Figure,
    entries: readonly StatementEntry[],
    formats: Formats,
): string {
    const {money, fullDate, dayKey} = formats;
    const balance: Fact = {label: isNegative(owed) ? 'In credit' : 'Balance due', value: money(absolute(owed))};
    const rows = entries[0]?.balance === owed ? entries.slice(0, LATEST_ROWS).reverse() : [];
    const [oldest] = rows;
    const days = [...new Set(rows.map(({at}) => dayKey(at)))].map(day => [
        fullDate(day),
        ...rows
            .filter(({at}) => dayKey(at) === day)
            .map(({title, amount}) => `${title}: ${isPositive(amount) ? '+' : ''}${money(amount)}`),
    ]);
    return paragraphs(
        [`Statement for ${name}`, balance],
        [oldest && `Brought forward: ${money(subtract(oldest.balance, oldest.amount))}`],
        ...days,
    );
}
