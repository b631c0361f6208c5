/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
    const groups = new Map<string, Item[]>();
    for (const item of items) {
        const group = groups.get(keyOf(item));
        if (group) {
            group.push(item);
        } else {
            groups.set(keyOf(item), [item]);
        }
    }
    return groups;
}

/** The first items whose sizes add up to `room` at most, and never fewer than one. It bounds a reply. */
export function firstWithin<Item>(items: readonly Item[], room: number, sizeOf: (item: Item) => number): Item[] {
    let used = 0;
    const firstOver = items.findIndex(item => (used += sizeOf(item)) > room);
    return items.slice(0, firstOver < 0 ? undefined : Math.max(firstOver, 1));
}

/** Pairs two lists of one length. */
export function zip<First, Second>(firsts: readonly First[], seconds: readonly Second[]): [First, Second][] {
    return firsts.map((first, place) => [first, seconds[place] as Second]);
}
