import {customerSearchKey, type DirectoryChanges, type DirectoryEntry, searchTerms} from '@feed-erp/domain';
import {sortKeyOf} from '../../db/values';
import type {NamedRow} from '../core/paging';
import {Signatures} from './signatures';

interface Entry extends NamedRow {
    searchKey: string;
}

/** In the order of their names. */
interface Sorted {
    entries: readonly Entry[];
    signatures: Signatures;
    byId: ReadonlyMap<string, Entry>;
}

/** More changes than this are sorted in among the rest. */
const MOST_RECENT = 256;

/** One search over a company's customers. */
export interface Search {
    /** Customers that match, by name. They are found as they are asked for, so a common word costs little. */
    matches(after?: NamedRow): Generator<NamedRow, void>;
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

function sortEntries(unsorted: Entry[]): Sorted {
    const entries = unsorted.sort(compareByName);
    return {
        entries,
        signatures: new Signatures(entries.map(entry => entry.searchKey)),
        byId: new Map(entries.map(entry => [entry.id, entry])),
    };
}

function toEntry(customer: DirectoryEntry): Entry {
    return {id: customer.id, sortKey: sortKeyOf(customer.name), searchKey: customerSearchKey(customer)};
}

function fits(entry: Entry | undefined, terms: string[]): entry is Entry {
    return entry !== undefined && terms.every(term => entry.searchKey.includes(term));
}

/** A company's customers as of one position in the directory. It is never changed, so snapshots can share it. */
export class SearchIndex {
    readonly since: string | undefined;
    private readonly sorted: Sorted;
    /** Overrides `sorted`, so that one change does not cost a rebuild. A deleted customer has no entry. */
    private readonly recent: ReadonlyMap<string, Entry | undefined>;

    constructor(since?: string, sorted = sortEntries([]), recent = new Map<string, Entry | undefined>()) {
        this.since = since;
        this.sorted = sorted;
        this.recent = recent;
    }

    with({items, removedIds, restart, since}: DirectoryChanges): SearchIndex {
        const before = restart ? new SearchIndex() : this;
        const recent = new Map(before.recent);
        removedIds.forEach(id => recent.set(id, undefined));
        items.forEach(item => recent.set(item.id, toEntry(item)));
        if (recent.size <= MOST_RECENT) {
            return new SearchIndex(since, before.sorted, recent);
        }
        const unchanged = before.sorted.entries.filter(entry => !recent.has(entry.id));
        return new SearchIndex(
            since,
            sortEntries(unchanged.concat([...recent.values()].flatMap(entry => entry ?? []))),
        );
    }

    search(typed: string): Search {
        const {sorted, recent} = this;
        const terms = searchTerms(typed);
        return {
            matches: after => this.scan(terms, after),
            finds: id => fits((recent.has(id) ? recent : sorted.byId).get(id), terms),
            outOf: sorted.entries.length + recent.size,
        };
    }

    private *scan(terms: string[], after?: NamedRow): Generator<Entry, void> {
        const {entries, signatures} = this.sorted;
        const follows = (entry: Entry): boolean => !after || compareByName(entry, after) > 0;
        const newer = [...this.recent.values()]
            .filter(entry => fits(entry, terms))
            .filter(follows)
            .sort(compareByName);
        const next = signatures.candidates(terms);
        for (let place = next(firstPlace(entries, follows)); place >= 0; place = next(place + 1)) {
            const entry = entries[place];
            if (fits(entry, terms) && !this.recent.has(entry.id)) {
                while (newer[0] && compareByName(newer[0], entry) < 0) {
                    yield newer.shift() as Entry;
                }
                yield entry;
            }
        }
        yield* newer;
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
