import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {DirectoryEntry} from '@feed-erp/domain';
import fc from 'fast-check';
import {SearchIndex} from '../../src/services/customers/searchIndex';

const word = fc.string({unit: fc.constantFrom('a', 'b', 'c', 'd', 'ड'), minLength: 1, maxLength: 4});
/** A name, or null for a delete. Some batches stay among the recent changes, and some are too large to. */
const batch = fc.oneof(
    ...[5, 400].map(maxLength =>
        fc.uniqueArray(fc.tuple(fc.nat(600).map(String), fc.option(word)), {
            selector: ([id]) => id,
            maxLength,
            size: 'max',
        }),
    ),
);

function expected(customers: DirectoryEntry[], terms: string[]) {
    return customers
        .filter(({name}) => terms.every(term => name.includes(term)))
        .map(({id, name}) => `${name} ${id}`)
        .sort();
}

test('every version of the search index answers as a plain reading of its customers would', () => {
    const searches = fc.array(word, {minLength: 1, maxLength: 2});
    fc.assert(
        fc.property(fc.array(batch, {maxLength: 6}), searches, word, (batches, terms, from) => {
            const customers = new Map<string, DirectoryEntry>();
            let index = new SearchIndex();
            const versions = batches.map((changes, since) => {
                const items = changes.flatMap(([id, name]) => (name ? {id, name, phone: '', locality: ''} : []));
                const removedIds = changes.filter(([, name]) => !name).map(([id]) => id);
                removedIds.forEach(id => customers.delete(id));
                items.forEach(item => customers.set(item.id, item));
                index = index.with({items, removedIds, restart: false, since: String(since), more: false});
                return {search: index.search(terms.join(' ')), wanted: expected([...customers.values()], terms)};
            });

            for (const {search, wanted} of versions) {
                const found = (after?: {sortKey: string; id: string}) =>
                    Array.from(search.matches(after), ({sortKey, id}) => `${sortKey} ${id}`);
                assert.deepEqual(found(), wanted);
                assert.deepEqual(
                    found({sortKey: from, id: '3'}),
                    wanted.filter(each => each > `${from} 3`),
                );
                const ids = Array.from({length: 601}, (_, id) => String(id));
                assert.deepEqual(ids.filter(search.finds).sort(), wanted.map(each => each.split(' ')[1]).sort());
            }
        }),
    );
});
