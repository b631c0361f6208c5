import {LruMap} from 'toad-cache';
import type {Store} from '../../db/store';
import type {Call} from '../core/call';
import {changesSince} from './changeLog';
import {type FoundCustomers, SearchIndex} from './searchIndex';

const INDEXED_COMPANIES = 100;
const BATCH_SIZE = 20_000;

const indexes = new WeakMap<Store, LruMap<SearchIndex>>();

async function caughtUp(call: Call, index: SearchIndex): Promise<SearchIndex> {
    const changes = await changesSince(call, index.since, BATCH_SIZE);
    const next = changes.since === index.since ? index : index.with(changes);
    return changes.more ? caughtUp(call, next) : next;
}

/**
 * No index that both engines have can find text inside a word, so searches run over a copy in memory. Every search
 * first brings the copy to its own snapshot through the directory's feed, so it is never stale on any server.
 */
export async function searchCustomers(call: Call, typed: string): Promise<FoundCustomers> {
    const companies = indexes.get(call.store) ?? new LruMap<SearchIndex>(INDEXED_COMPANIES);
    indexes.set(call.store, companies);
    const index = await caughtUp(call, companies.get(call.company.id) ?? new SearchIndex());
    companies.set(call.company.id, index);
    return index.search(typed);
}
