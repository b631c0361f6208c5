import {LIMITS} from '@feed-erp/domain';
import {type Search, take} from './searchIndex';

/** From this share of the customers up, reading rows in turn fills a page sooner than gathering each customer's. */
const COMMON_SHARE = 0.02;
/** Small at first, for a word that most customers match. The sum is twice what fills a page at the common share. */
const READING_BATCHES = [128, 256, 512, 512, 512, 1024, 1024, 1024];

interface Key {
    id: string;
    customerId: string;
}

/** Two ways to read a list of customers' records, such as orders or payments, both in the list's own order. */
export interface History<Row extends Key> {
    readAfter(lastId: string | undefined, limit: number): Promise<Row[]>;
    readOf(customerIds: string[], limit: number): Promise<Row[]>;
}

/** Gives up, with nothing, when the matching customers have far less than their share of the rows. */
async function readUntilFull<Row extends Key>(
    history: History<Row>,
    search: Search,
    limit: number,
): Promise<Row[] | undefined> {
    const found: Row[] = [];
    let lastId: string | undefined;
    for (const size of READING_BATCHES) {
        const batchSize = size * Math.max(1, Math.round(limit / LIMITS.defaultPageSize));
        const batch = await history.readAfter(lastId, batchSize);
        found.push(...batch.filter(row => search.finds(row.customerId)));
        if (found.length >= limit || batch.length < batchSize) {
            return found.slice(0, limit);
        }
        lastId = batch.at(-1)?.id;
    }
    return undefined;
}

/** The first rows of a history that belong to the customers whom a search finds. */
export async function rowsOfMatches<Row extends Key>(
    history: History<Row>,
    search: Search,
    limit: number,
): Promise<Row[]> {
    const commonFrom = Math.ceil(search.outOf * COMMON_SHARE);
    const few = take(search.matches(), commonFrom);
    const common = few.length === commonFrom;
    const read = common && (await readUntilFull(history, search, limit));
    if (read) {
        return read;
    }
    return history.readOf(
        Array.from(common ? search.matches() : few, match => match.id),
        limit,
    );
}
