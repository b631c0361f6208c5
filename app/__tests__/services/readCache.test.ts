import AsyncStorage from '@react-native-async-storage/async-storage';
import {openMemberStorage} from '../../src/services/memberStorage';
import {openReadCache} from '../../src/services/readCache';

/** The most that Android reads back from one row. */
const ROW_BYTES = 2_000_000;
const shelf = openMemberStorage('https://feed.test', 'member').cache;
let cache;

async function put(key, data) {
    cache.client.setQueryData(key, data);
    await jest.advanceTimersByTimeAsync(1);
}

async function reopen(scope = 'sales') {
    await jest.advanceTimersByTimeAsync(2_000);
    cache.close();
    cache = await openReadCache(shelf, scope);
    return cache.client;
}

beforeEach(async () => {
    jest.useFakeTimers();
    await AsyncStorage.clear();
    cache = await openReadCache(shelf, 'sales');
});
afterEach(() => jest.useRealTimers());

test('a read comes back with its time, however old it is', async () => {
    const at = Date.now();
    await put(['listStock', {}], ['row']);
    await jest.advanceTimersByTimeAsync(90 * 86_400_000);
    expect((await reopen()).getQueryState(['listStock', {}])).toMatchObject({data: ['row'], dataUpdatedAt: at});
});

test('a read that is only beginning saves nothing, and many that end together are saved once', async () => {
    await put(['listStock', {}], ['row']);
    await jest.advanceTimersByTimeAsync(2_000);
    const setItem = jest.spyOn(shelf, 'setItem');
    void cache.client.prefetchQuery({
        queryKey: ['listStock', {}],
        queryFn: () => new Promise(() => undefined),
        staleTime: 0,
    });
    await jest.advanceTimersByTimeAsync(2_000);
    expect(setItem).not.toHaveBeenCalled();

    for (const id of ['a', 'b', 'c']) {
        await put(['getOrder', {id}], {id});
    }
    await jest.advanceTimersByTimeAsync(3_000);
    expect(setItem).toHaveBeenCalledTimes(1);
    setItem.mockRestore();
});

test('what another role saved is dropped', async () => {
    await put(['listPayments', {}], ['payment']);
    expect((await reopen('warehouse')).getQueryData(['listPayments', {}])).toBeUndefined();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('browsing and searching keep the latest few of their kind, and never evict a tab', async () => {
    await put(['listOrders', {}, 'pages'], ['tab']);
    for (let number = 0; number < 200; number += 1) {
        await put(['getOrder', {id: `order ${number}`}], {number});
        await put(['listOrders', {q: `search ${number}`}, 'pages'], [number]);
    }
    const client = await reopen();
    expect(client.getQueryCache().getAll().length).toBeLessThan(40);
    expect(client.getQueryData(['listOrders', {}, 'pages'])).toEqual(['tab']);
    expect(client.getQueryData(['getOrder', {id: 'order 199'}])).toEqual({number: 199});
});

test('the saved row stays readable on Android, in three-byte letters too, and keeps the newest', async () => {
    for (let number = 0; number < 12; number += 1) {
        await put(['getOrder', {id: number + 1}], {note: 'क'.repeat(100_000)});
    }
    await put(['listStock', {}], ['क'.repeat(700_000)]);
    const client = await reopen();
    expect(Buffer.byteLength(await shelf.getItem('reads'))).toBeLessThan(ROW_BYTES);
    expect(client.getQueryData(['getOrder', {id: 12}])).toBeDefined();
    expect(client.getQueryData(['getOrder', {id: 1}])).toBeUndefined();
});

test('a long list is saved as its first two pages', async () => {
    await put(['listOrders', {}, 'pages'], {pages: ['a', 'b', 'c'], pageParams: [null, 'b', 'c']});
    expect((await reopen()).getQueryData(['listOrders', {}, 'pages'])).toEqual({
        pages: ['a', 'b'],
        pageParams: [null, 'b'],
    });
});

test('a read that last failed is saved with the data it had', async () => {
    await put(['listStock', {}], ['row']);
    await cache.client.prefetchQuery({
        queryKey: ['listStock', {}],
        queryFn: () => Promise.reject(new Error()),
        staleTime: 0,
    });
    expect((await reopen()).getQueryState(['listStock', {}])).toMatchObject({data: ['row'], error: null});
});
