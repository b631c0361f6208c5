import {createMatchers, customerSearchKey, type DirectoryChanges, nationalNumber} from '@feed-erp/domain';
import {sortKeyOf} from '../../db/values';
import type {NamedRow} from '../core/paging';

interface Entry extends NamedRow {
    searchKey: string;
    /** Its last ten digits. */
    phone: string;
}

/** One search over a company's customers. */
export interface Search {
    /** Customers that match, by name. They are found as they are asked for, so a common word costs little. */
    matches(after?: NamedRow): Generator<Entry, void>;
    finds(customerId: string): boolean;
    /** How many customers the company has. */
    outOf: number;
}

export function compareByName(a: NamedRow, b: NamedRow): number {
    const [left, right] = a.sortKey === b.sortKey ? [a.id, b.id] : [a.sortKey, b.sortKey];
    return left < right ? -1 : Number(left > right);
}

/** A company's customers as of one position in the directory. It is never changed, so snapshots can share it. */
export class SearchIndex {
    private readonly keyOf: ReadonlyMap<string, string>;
    private readonly matcherFor: ReturnType<typeof createMatchers>;

    constructor(
        readonly since?: string,
        private readonly byName: readonly Entry[] = [],
    ) {
        this.keyOf = new Map(byName.map(entry => [entry.id, entry.searchKey]));
        this.matcherFor = createMatchers(byName.map(entry => entry.searchKey));
    }

    with({items, removedIds, restart, since}: DirectoryChanges): SearchIndex {
        const changed = new Set([...removedIds, ...items.map(item => item.id)]);
        const kept = restart ? [] : this.byName.filter(entry => !changed.has(entry.id));
        const added = items.map(item => ({
            id: item.id,
            sortKey: sortKeyOf(item.name),
            searchKey: customerSearchKey(item),
            phone: nationalNumber(item.phone),
        }));
        return new SearchIndex(since, kept.concat(added).sort(compareByName));
    }

    search(typed: string): Search {
        const {byName, keyOf} = this;
        const fits = this.matcherFor(typed);
        return {
            *matches(after) {
                for (const entry of byName) {
                    if ((!after || compareByName(entry, after) > 0) && fits(entry.searchKey)) {
                        yield entry;
                    }
                }
            },
            finds(id) {
                const key = keyOf.get(id);
                return key !== undefined && fits(key);
            },
            outOf: byName.length,
        };
    }
}

export function take<Item>(items: Iterable<Item>, count: number, keeps: (item: Item) => boolean = () => true): Item[] {
    const taken: Item[] = [];
    for (const item of items) {
        if (keeps(item) && taken.push(item) >= count) {
            break;
        }
    }
    return taken;
}
