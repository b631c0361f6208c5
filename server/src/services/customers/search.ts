import {customerSearchKey, searchTerms} from '@feed-erp/domain';
import {LruMap} from 'toad-cache';
import type {Store} from '../../db/store';
import {sortKeyOf} from '../../db/values';
import type {Call} from '../core/call';
import type {NamedRow} from '../core/paging';
import {changesSince} from './directory';

interface Entry extends NamedRow {
    searchKey: string;
}

/** A company's customers, by name, as of one position in the directory. Never changed, only replaced. */
interface Index {
    since?: string;
    entries: readonly Entry[];
}

const INDEXED_COMPANIES = 100;
const BATCH_SIZE = 5_000;

/**
 * No index that both engines have can find text inside a word, so searches run over a copy in memory. Every search
 * first brings the copy up to its own snapshot through the directory's feed, so it is never stale on any server.
 */
const indexes = new WeakMap<Store, LruMap<Index>>();

export function compareByName(a: NamedRow, b: NamedRow): number {
    const [left, right] = a.sortKey === b.sortKey ? [a.id, b.id] : [a.sortKey, b.sortKey];
    return left < right ? -1 : Number(left > right);
}

async function caughtUp(call: Call, index: Index): Promise<Index> {
    const {items, removedIds, restart, since, more} = await changesSince(call, index.since, BATCH_SIZE);
    if (since === index.since) {
        return index;
    }
    const outdated = new Set([...removedIds, ...items.map(item => item.id)]);
    const entries = (restart ? [] : index.entries.filter(entry => !outdated.has(entry.id)))
        .concat(items.map(item => ({id: item.id, sortKey: sortKeyOf(item.name), searchKey: customerSearchKey(item)})))
        .sort(compareByName);
    return more ? caughtUp(call, {since, entries}) : {since, entries};
}

/** The customers that match, by name, and how many the company has in all. */
export async function searchCustomers(call: Call, search: string): Promise<{matches: NamedRow[]; outOf: number}> {
    const companies = indexes.get(call.store) ?? new LruMap<Index>(INDEXED_COMPANIES);
    indexes.set(call.store, companies);
    const index = await caughtUp(call, companies.get(call.company.id) ?? {entries: []});
    companies.set(call.company.id, index);

    const matches = searchTerms(search).reduce(
        (entries, term) => entries.filter(entry => entry.searchKey.includes(term)),
        index.entries as Entry[],
    );
    return {matches, outOf: index.entries.length};
}
