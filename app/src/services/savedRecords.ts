import {ENDPOINTS, fold, type ReadName, type WriteName} from '@feed-erp/domain';
import type {QueryClient} from '@tanstack/react-query';

type Fields = Record<string, unknown>;

/** The list that a write adds its record to, moves it within, or deletes it from. */
const LISTS: Partial<Record<WriteName, ReadName>> = {
    createInvite: 'listInvites',
    revokeInvite: 'listInvites',
    createWarehouse: 'listWarehouses',
    createProduct: 'listProducts',
    deleteProduct: 'listProducts',
    createPriceList: 'listPriceListSummaries',
    deletePriceList: 'listPriceListSummaries',
    adjustStock: 'listMovements',
    expectReceipt: 'listReceipts',
    receiveUnplanned: 'listReceipts',
    confirmReceipt: 'listReceipts',
    rejectReceipt: 'listReceipts',
    bookOrder: 'listOrders',
    cancelOrder: 'listOrders',
    closeOrder: 'listOrders',
    dispatchOrder: 'listDispatches',
    createLoad: 'listDispatches',
    recordPayment: 'listPayments',
    recordRefund: 'listPayments',
};

/** Undefined for a filter that only the server can judge, such as a search. */
function fits(record: Fields, query: Fields): boolean | undefined {
    const filters = Object.entries(query).filter(([field, value]) => value && field !== 'limit');
    if (
        filters.some(([field, value]) => field in record && !String(value).split(',').includes(String(record[field])))
    ) {
        return false;
    }
    return filters.every(([field]) => field in record) || undefined;
}

/** Lists are by name, or else newest first. */
function comesBefore(a: Fields, b: Fields): boolean {
    return 'name' in a ? fold(String(a.name)) < fold(String(b.name)) : String(a.id) > String(b.id);
}

/** A read holds one record, a whole list, a page of one, or several pages. */
function editRead(data: unknown, edit: (records: Fields[]) => Fields[]): unknown {
    if (Array.isArray(data)) {
        return edit(data);
    }
    const read = Object(data) as {items?: Fields[]; pages?: {items: Fields[]}[]};
    if (read.pages) {
        const items = edit(read.pages.flatMap(page => page.items));
        const last = read.pages.at(-1);
        const pages = read.pages.map(page => ({
            ...page,
            items: page === last ? items : items.splice(0, page.items.length),
        }));
        return {...read, pages};
    }
    return read.items ? {...read, items: edit(read.items)} : 'id' in read ? edit([read])[0] : data;
}

/** Puts what a write answered into every cached read that holds it, so that it shows even if the signal goes next. */
export function showSaved(client: QueryClient, name: WriteName, input: {id?: string}, reply: unknown): void {
    const {
        orders = [],
        dispatches = [],
        order,
    } = Object(reply) as {orders?: Fields[]; dispatches?: Fields[]; order?: Fields};
    const made = name === 'createLoad' ? dispatches : reply ? [reply as Fields] : [];
    const saved = new Map([...made, ...orders, ...(order ? [order] : [])].map(record => [record.id, record]));
    saved.delete(undefined);
    const deletedId = ENDPOINTS[name].method === 'DELETE' && input.id;

    function updated(record: Fields): Fields {
        const newer = saved.get(record.id);
        return newer
            ? Object.fromEntries(Object.keys(record).map(field => [field, (field in newer ? newer : record)[field]]))
            : record;
    }

    function listed(records: Fields[], query: Fields): Fields[] {
        const kept = records.filter(
            each => each.id !== deletedId && (!saved.has(each.id) || fits(each, query) !== false),
        );
        for (const record of made.filter(each => fits(each, query) && !kept.some(({id}) => id === each.id))) {
            const place = kept.findIndex(other => comesBefore(record, other));
            kept.splice(place < 0 ? kept.length : place, 0, record);
        }
        return kept;
    }

    for (const {queryKey, state} of client
        .getQueryCache()
        .findAll({predicate: read => read.state.data !== undefined})) {
        const [read, asked] = queryKey as [ReadName, Fields];
        // A payment is its recorder's own, which cannot be said of an order that they have ended.
        const query = read === 'listPayments' ? {...asked, mine: undefined} : asked;
        const data = editRead(state.data, records =>
            read === LISTS[name] ? listed(records.map(updated), query) : records.map(updated),
        );
        client.setQueryData(queryKey, data, {updatedAt: state.dataUpdatedAt});
    }
}
