import {
    createMatchers,
    customerSearchKey,
    type DirectoryChanges,
    type DirectoryEntry,
    nationalNumber,
} from '@feed-erp/domain';
import {sortKeyOf} from '../../db/values';
import type {NamedRow} from '../core/paging';

interface Entry extends NamedRow {
    searchKey: string;
    /** Its last ten digits. */
    phone: string;
}

export interface FoundCustomers {
    /** By name. */
    entries: Entry[];
    ids: string[];
    correctedFrom?: string;
}

export function compareByName(a: NamedRow, b: NamedRow): number {
    const [left, right] = a.sortKey === b.sortKey ? [a.id, b.id] : [a.sortKey, b.sortKey];
    return left < right ? -1 : Number(left > right);
}

function toEntry(customer: DirectoryEntry): Entry {
    const {id, name, phone} = customer;
    return {id, sortKey: sortKeyOf(name), searchKey: customerSearchKey(customer), phone: nationalNumber(phone)};
}

/** A company's customers as of one position in the directory. It is never changed, so snapshots can share it. */
export class SearchIndex {
    private readonly matcherFor: ReturnType<typeof createMatchers>;

    constructor(
        readonly since?: string,
        private readonly byName: Entry[] = [],
    ) {
        this.matcherFor = createMatchers(byName.map(entry => entry.searchKey));
    }

    with({items, removedIds, restart, since}: DirectoryChanges): SearchIndex {
        const changed = new Set([...removedIds, ...items.map(item => item.id)]);
        const unchanged = restart ? [] : this.byName.filter(entry => !changed.has(entry.id));
        return new SearchIndex(since, unchanged.concat(items.map(toEntry)).sort(compareByName));
    }

    search(typed: string): FoundCustomers {
        const {matches, corrected} = this.matcherFor(typed);
        const entries = this.byName.filter(entry => matches(entry.searchKey));
        const correctedFrom = corrected && entries.length > 0 ? typed : undefined;
        return {entries, ids: entries.map(entry => entry.id), correctedFrom};
    }
}
