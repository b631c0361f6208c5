import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {DirectoryEntry} from '@feed-erp/domain';
import fc from 'fast-check';
import {SearchIndex} from '../../src/services/directory/searchIndex';

const letters = (minLength: number, maxLength: number) =>
    fc.string({unit: fc.constantFrom('a', 'b', 'c', 'd', 'ड'), minLength, maxLength});
const IDS = Array.from({length: 600}, (_, id) => String(id));
/** A name, or null for a delete. */
const batch = fc.oneof(
    ...[5, 400].map(maxLength =>
        fc.uniqueArray(fc.tuple(fc.constantFrom(...IDS), fc.option(letters(1, 4))), {
            selector: ([id]) => id,
            maxLength,
            size: 'max',
        }),
    ),
);

test('every version of the search index answers as a plain reading of its customers would', () => {
    // Terms of two letters are neither initials nor long enough to be corrected.
    const searches = fc.array(letters(2, 2), {minLength: 1, maxLength: 2});
    fc.assert(
        fc.property(fc.array(batch, {maxLength: 6}), searches, (batches, terms) => {
            const customers = new Map<string, DirectoryEntry>();
            let index = new SearchIndex();
            const versions = batches.map((changes, since) => {
                const items = changes.flatMap(([id, name]) => (name ? {id, name, phone: '', locality: ''} : []));
                const removedIds = changes.filter(([, name]) => !name).map(([id]) => id);
                removedIds.forEach(id => customers.delete(id));
                items.forEach(item => customers.set(item.id, item));
                index = index.with({items, removedIds, restart: false, since: String(since), more: false});
                const wanted = [...customers.values()].filter(({name}) => terms.every(term => name.includes(term)));
                return {
                    search: index.search(terms.join(' ')),
                    wanted: wanted.map(({id, name}) => `${name} ${id}`).sort(),
                };
            });

            for (const {search, wanted} of versions) {
                assert.deepEqual(
                    search.entries.map(({sortKey, id}) => `${sortKey} ${id}`),
                    wanted,
                );
            }
        }),
    );
});
