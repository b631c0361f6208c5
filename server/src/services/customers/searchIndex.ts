import {customerSearchKey, type DirectoryChanges, searchTerms} from '@feed-erp/domain';
import {sortKeyOf} from '../../db/values';
import type {NamedRow} from '../core/paging';

interface Entry extends NamedRow {
    searchKey: string;
}

/** One search over a company's customers. */
export interface Search {
    /** Customers that match, by name. They are found as they are asked for, so a common word costs little. */
    matches(after?: NamedRow): Generator<NamedRow, void>;
    finds(customerId: string): boolean;
    /** How many customers the company has. */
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

/** A company's customers as of one position in the directory. It is never changed, so snapshots can share it. */
export class SearchIndex {
    readonly since: string | undefined;
    private readonly entries: readonly Entry[];
    private readonly byId = new Map<string, Entry>();
    /** Every search key on a line of its own, as one string is scanned far faster than thousands. */
    private readonly text: string;
    /** Where each entry's line ends, which is where the next one starts. */
    private readonly ends: number[] = [];

    constructor(entries: readonly Entry[] = [], since?: string) {
        this.since = since;
        this.entries = entries;
        this.text = entries.map(entry => entry.searchKey).join('\n');
        for (const entry of entries) {
            this.byId.set(entry.id, entry);
            this.ends.push((this.ends.at(-1) ?? 0) + entry.searchKey.length + 1);
        }
    }

    with({items, removedIds, restart, since}: DirectoryChanges): SearchIndex {
        const outdated = new Set([...removedIds, ...items.map(item => item.id)]);
        const kept = restart ? [] : this.entries.filter(entry => !outdated.has(entry.id));
        const added = items.map(item => ({
            id: item.id,
            sortKey: sortKeyOf(item.name),
            searchKey: customerSearchKey(item),
        }));
        return new SearchIndex(kept.concat(added).sort(compareByName), since);
    }

    search(typed: string): Search {
        const terms = searchTerms(typed).sort((a, b) => b.length - a.length);
        const fits = (entry: Entry): boolean => terms.every(term => entry.searchKey.includes(term));
        return {
            matches: after => this.scan(terms[0] ?? '', fits, after),
            finds: id => {
                const entry = this.byId.get(id);
                return entry !== undefined && fits(entry);
            },
            outOf: this.entries.length,
        };
    }

    private *scan(term: string, fits: (entry: Entry) => boolean, after?: NamedRow): Generator<Entry, void> {
        let place = after ? firstPlace(this.entries, entry => compareByName(entry, after) > 0) : 0;
        for (; place < this.entries.length; place += 1) {
            const hit = this.text.indexOf(term, this.ends[place - 1] ?? 0);
            if (hit < 0) {
                return;
            }
            place = firstPlace(this.ends, end => end > hit);
            const entry = this.entries[place];
            if (entry && fits(entry)) {
                yield entry;
            }
        }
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
