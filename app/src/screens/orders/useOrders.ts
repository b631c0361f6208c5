import {type Input, isPositive, type Order, ORDER_STATUSES, ownersOf} from '@feed-erp/domain';
import {useMemo} from 'react';
import {useDebounced} from '../../hooks/useDebounced';
import {useOpenOrders} from '../../hooks/useOpenOrders';
import {type Read, usePages} from '../../hooks/useRead';
import {useOffline, useWorkspace} from '../../hooks/useWorkspace';
import type {OrderFilter} from '../../navigation/routes';
import type {Formats} from '../../utils/formats';
import {useOrderSearch} from './useOrderSearch';

/** Every booking in the company has the list fetched again, so a page is a few screenfuls and no more. */
const ORDERS_PAGE = 25;

/** A filter as the server is asked for it, and as the device applies it without a signal. */
interface Rule {
    query: Input<'listOrders'>;
    fits(order: Order): boolean;
}

function ruleOf(filter: OrderFilter, memberId: string, {dayKey}: Formats): Rule {
    switch (filter) {
        case 'all':
            return {query: {}, fits: () => true};
        case 'mine':
            return {query: {mine: 'true'}, fits: order => ownersOf(order).ownerIds.includes(memberId)};
        case 'today':
            return {
                query: {today: 'true', status: ORDER_STATUSES.filter(status => status !== 'cancelled').join()},
                fits: ({status, createdAt}) => status !== 'cancelled' && dayKey(createdAt) === dayKey(Date.now()),
            };
        case 'unpaid':
            return {query: {unpaid: 'true'}, fits: order => isPositive(order.balanceDue)};
        default:
            return {query: {status: filter}, fits: order => order.status === filter};
    }
}

/** Newest first. Where an order is in several lists, the last one's copy counts. */
function together(...lists: (Order[] | undefined)[]): Order[] | undefined {
    const byId = new Map(lists.flatMap(list => list ?? []).map(order => [order.id, order]));
    return lists.some(Boolean) ? [...byId.values()].sort((a, b) => (a.id < b.id ? 1 : -1)) : undefined;
}

/** The server's list. Without a signal, the open orders and what was last listed, searched on the device. */
function useRuledOrders(rule: Rule | undefined, text = ''): Read<Order[]> {
    const offline = useOffline();
    const query = rule ? {...rule.query, limit: ORDERS_PAGE} : null;
    const q = useDebounced(text.trim()) || undefined;
    const listed = usePages('listOrders', query && {...query, q});
    const unsearched = usePages('listOrders', offline ? query : null);
    const open = useOpenOrders();

    const onDevice = useMemo(
        () => (offline && rule ? together(unsearched.data, listed.data, open.data)?.filter(rule.fits) : undefined),
        [offline, unsearched.data, listed.data, open.data, rule],
    );
    const data = useOrderSearch(onDevice, text);
    const times = [unsearched, listed, open].map(({asOf}) => asOf).filter(Boolean);
    return offline
        ? {
              ...listed,
              data,
              correctedFrom: data?.correctedFrom,
              asOf: times.length ? Math.min(...times) : 0,
              more: undefined,
          }
        : listed;
}

export function useOrders(filter: OrderFilter, text: string): Read<Order[]> {
    const {member, formats} = useWorkspace();
    const rule = useMemo(() => ruleOf(filter, member.id, formats), [filter, member.id, formats]);
    return useRuledOrders(rule, text);
}

/** Without a customer it reads nothing. */
export function useOrdersOf(customerId: string | undefined): Read<Order[]> {
    const rule = useMemo(
        () => ({query: {customerId}, fits: (order: Order) => order.customerId === customerId}),
        [customerId],
    );
    return useRuledOrders(customerId ? rule : undefined);
}
