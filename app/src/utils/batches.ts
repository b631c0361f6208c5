export function batchesOf<Item>(items: readonly Item[], size: number): Item[][] {
    return Array.from({length: Math.ceil(items.length / size)}, (_, n) => items.slice(n * size, (n + 1) * size));
}
