import {
    type Figure,
    formatAmountForTyping,
    least,
    type PriceList,
    type PriceListSummary,
    readTypedNumber,
    ZERO,
} from '@feed-erp/domain';
import {createStore, type StoreApi} from 'zustand';
import type {Call} from './api';
import type {StorageArea} from './memberStorage';

interface KeptList {
    revision: string;
    /** Such as `30,,12.50`: each at its product's place, as the ids would take ten times the room. */
    discounts: string;
}

type KeptLists = Partial<Record<string, KeptList>>;

/** What a list takes off a product at that price. */
export type ListedDiscount = (productId: string, price: Figure) => Figure;

export interface PriceLists {
    state: StoreApi<KeptLists>;
    discountsOf(listId?: string | null): ListedDiscount;
    /** Fetches those of the company's lists that have changed, one at a time, and forgets any other. */
    keep(summaries: PriceListSummary[]): Promise<void>;
    /** Has that list fetched before any other. */
    hurry(listId?: string | null): void;
}

export const PRICE_LISTS_KEY = 'priceLists';

/** The device's copy of every price list, so that any customer's rates are there with no signal. */
export function openPriceLists(area: StorageArea, call: Call): PriceLists {
    const state: PriceLists['state'] = createStore(() => ({}));
    const places = new Map<string, number>();
    let wanted: PriceListSummary[] = [];
    let urgentId: string | null | undefined;

    async function restore(): Promise<void> {
        const saved = (await area.getItem(PRICE_LISTS_KEY)) ?? '[[], {}]';
        const [productIds, lists] = JSON.parse(saved) as [string[], KeptLists];
        productIds.forEach((id, place) => places.set(id, place));
        state.setState(lists);
    }

    function pack({revision, lines}: PriceList): KeptList {
        const discounts: string[] = [];
        for (const {productId, unitDiscount} of lines) {
            const place = places.get(productId) ?? places.size;
            places.set(productId, place);
            discounts[place] = formatAmountForTyping(unitDiscount);
        }
        return {revision, discounts: discounts.join()};
    }

    async function pull(): Promise<void> {
        const before = state.getState();
        const due = new Set(wanted.filter(({id, revision}) => before[id]?.revision !== revision).map(({id}) => id));
        if (due.size === 0 && Object.keys(before).length === wanted.length) {
            return;
        }
        state.setState(Object.fromEntries(wanted.map(({id}) => [id, before[id]])), true);
        const next = (): string | undefined => (urgentId && due.has(urgentId) ? urgentId : [...due][0]);
        try {
            for (let id = next(); id; id = next()) {
                due.delete(id);
                state.setState({[id]: pack(await call('getPriceList', {id}))});
            }
        } finally {
            await area.setItem(PRICE_LISTS_KEY, JSON.stringify([[...places.keys()], state.getState()]));
        }
    }

    // What could not be read or fetched is still due at the next call.
    let last = restore().catch(() => undefined);
    return {
        state,
        discountsOf(listId) {
            const discounts = state.getState()[listId ?? '']?.discounts.split(',');
            return (productId, price) => {
                const listed = discounts?.[places.get(productId) ?? -1];
                return listed ? least(readTypedNumber(listed).value ?? ZERO, price) : ZERO;
            };
        },
        keep(summaries) {
            wanted = summaries;
            last = last.then(pull).catch(() => undefined);
            return last;
        },
        hurry(listId) {
            urgentId = listId;
        },
    };
}
