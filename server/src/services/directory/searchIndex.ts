import {
    createMatchers,
    customerSearchKey,
    type DirectoryChanges,
    type DirectoryEntry,
    nationalNumber,
} from '@feed-erp/domain';
import {sortKeyOf} from '../../db/values';
import type {NamedRow} from '../core/paging';
import {Signatures} from './signatures';

/** More changes than this are sorted in among the rest. */
const MOST_RECENT = 256;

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
    /** About how many customers the company has. */
    outOf: number;
}

export function compareByName(a: NamedRow, b: NamedRow): number {
    const [left, right] = a.sortKey === b.sortKey ? [a.id, b.id] : [a.sortKey, b.sortKey];
    return left < right ? -1 : Number(left > right);
}

/** The first place in a sorted list from which `reached` holds, or the list's length. */
function firstPlace<Item>(list: readonly Item[], reached: (item: Item) => boolean): number {
    let [low, high] = [0, list.length];
    while (low < high) {
        const middle = Math.floor((low + high) / 2);
        [low, high] = reached(list[middle] as Item) ? [low, middle] : [middle + 1, high];
    }
    return low;
}

function toEntry(customer: DirectoryEntry): Entry {
    const {id, name, phone} = customer;
    return {id, sortKey: sortKeyOf(name), searchKey: customerSearchKey(customer), phone: nationalNumber(phone)};
}

/** Customers by name, made ready for searching, which takes too long to do after every change. */
class Sorted {
    readonly byId: ReadonlyMap<string, Entry>;
    readonly matcherFor: ReturnType<typeof createMatchers>;
    private readonly signatures: Signatures;

    constructor(readonly entries: Entry[]) {
        const keys = entries.sort(compareByName).map(entry => entry.searchKey);
        const signatures = (this.signatures = new Signatures(keys));
        this.byId = new Map(entries.map(entry => [entry.id, entry]));
        this.matcherFor = createMatchers(keys, function* (terms) {
            for (const place of signatures.candidates(terms)) {
                yield keys[place] as string;
            }
        });
    }

    *candidates(terms: readonly string[], follows: (entry: Entry) => boolean): Generator<Entry, void> {
        for (const place of this.signatures.candidates(terms, firstPlace(this.entries, follows))) {
            yield this.entries[place] as Entry;
        }
    }
}

/** A company's customers as of one position in the directory. It is never changed, so snapshots can share it. */
export class SearchIndex {
    constructor(
        readonly since?: string,
        private readonly sorted = new Sorted([]),
        /** Changes that override `sorted`. A deleted customer has no entry. */
        private readonly recent: ReadonlyMap<string, Entry | undefined> = new Map(),
    ) {}

    with({items, removedIds, restart, since}: DirectoryChanges): SearchIndex {
        const before = restart ? new SearchIndex() : this;
        const recent = new Map(before.recent);
        removedIds.forEach(id => recent.set(id, undefined));
        items.forEach(item => recent.set(item.id, toEntry(item)));
        if (recent.size <= MOST_RECENT) {
            return new SearchIndex(since, before.sorted, recent);
        }
        const unchanged = before.sorted.entries.filter(entry => !recent.has(entry.id));
        return new SearchIndex(since, new Sorted(unchanged.concat([...recent.values()].flatMap(entry => entry ?? []))));
    }

    search(typed: string): Search {
        const {sorted, recent} = this;
        const changed = [...recent.values()].flatMap(entry => entry ?? []);
        const fits = sorted.matcherFor(
            typed,
            changed.map(entry => entry.searchKey),
        );
        return {
            *matches(after) {
                const follows = (entry: Entry): boolean => !after || compareByName(entry, after) > 0;
                const newer = changed.filter(entry => follows(entry) && fits(entry.searchKey)).sort(compareByName);
                for (const entry of sorted.candidates(fits.foundTerms, follows)) {
                    if (fits(entry.searchKey) && !recent.has(entry.id)) {
                        while (newer[0] && compareByName(newer[0], entry) < 0) {
                            yield newer.shift() as Entry;
                        }
                        yield entry;
                    }
                }
                yield* newer;
            },
            finds(id) {
                const entry = (recent.has(id) ? recent : sorted.byId).get(id);
                return entry !== undefined && fits(entry.searchKey);
            },
            outOf: sorted.entries.length + recent.size,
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
