import type {DirectoryEntry, Figure, Input, Unit} from '@feed-erp/domain';
import {createStore, type StoreApi} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {watchOtherTabs} from '../device/otherTabs';
import type {StorageArea} from './memberStorage';
import type {ListedDiscount} from './priceLists';
import type {WriteRequest} from './storedWrites';

/** The price, unit and bag weight are those that the user has seen. */
export interface DraftLine {
    productId: string;
    productName: string;
    unit: Unit;
    bagWeightKg: Figure | null;
    unitPrice: Figure;
    /** From the customer's price list, or as booked. It holds unless a `rate` is typed. */
    unitDiscount?: Figure;
    /** What a booked line has free, unless `free` is typed. */
    freeQty?: Figure;
    /** What is billed, as typed. The free quantity comes on top. */
    quantity: string;
    rate?: string;
    free?: string;
}

/** An order as it stands in the form. */
export interface Draft {
    customer: DirectoryEntry | null;
    /** Null until one is chosen or a product is added. */
    warehouseId: string | null;
    lines: DraftLine[];
    /** As typed. */
    discount: string;
    freight?: string;
    note: string;
    deliverOn: string | null;
}

export interface Drafts {
    /** One for each customer, and one whose customer is still to be chosen. Oldest first. */
    drafts: Draft[];
    /** The next order starts from the same warehouse. */
    lastWarehouseId: string | null;
}

export type DraftStore = StoreApi<Drafts> & {close(): void};

const KEY = 'draft';

export function blankDraft(customer: DirectoryEntry | null): Draft {
    return {customer, warehouseId: null, lines: [], discount: '', note: '', deliverOn: null};
}

export function isStarted({lines, note, deliverOn}: Draft): boolean {
    return lines.length > 0 || note.trim() !== '' || deliverOn !== null;
}

/** The drafts with something in them to lose. */
export function listDrafts({drafts}: Drafts): Draft[] {
    return drafts.filter(isStarted);
}

export function findDraft({drafts}: Drafts, customerId: string | undefined): Draft | undefined {
    return drafts.find(({customer}) => customer?.id === customerId);
}

export function saveDraft(store: DraftStore, draft: Draft): void {
    store.setState(state => {
        const old = findDraft(state, draft.customer?.id);
        const placed = old ? state.drafts.map(each => (each === old ? draft : each)) : [...state.drafts, draft];
        return {
            drafts: placed.filter(each => each === draft || isStarted(each)),
            lastWarehouseId: draft.warehouseId ?? state.lastWarehouseId,
        };
    });
}

/** Gives a draft to another customer at their rates, unless that would overwrite one of theirs. */
export function moveDraft(
    store: DraftStore,
    fromId: string | undefined,
    to: DirectoryEntry,
    listed: ListedDiscount,
): void {
    const reprice = (line: DraftLine): DraftLine => ({...line, unitDiscount: listed(line.productId, line.unitPrice)});
    store.setState(state => {
        const [moved, theirs] = [findDraft(state, fromId), findDraft(state, to.id)];
        const others = state.drafts.filter(each => each !== theirs);
        return theirs && isStarted(theirs)
            ? state
            : {
                  drafts: others.map(each =>
                      each === moved ? {...each, customer: to, lines: each.lines.map(reprice)} : each,
                  ),
              };
    });
}

/** Resolves once the device has stored the removal. */
export async function removeDraft(store: DraftStore, customerId: string | undefined): Promise<void> {
    await store.setState(({drafts}) => ({drafts: drafts.filter(({customer}) => customer?.id !== customerId)}));
}

/** Only another tab can change a draft that is being booked. Releases up to 0.2.0 stored no copy with the booking. */
export function hasChangedSince(draft: Draft | undefined, booking?: WriteRequest): boolean {
    return !!booking?.typed && JSON.stringify(booking.typed) !== JSON.stringify(draft);
}

/** Removes the draft of an order that is on the books, unless more has been typed into it. */
export async function removeBookedDraft(store: DraftStore, booking: WriteRequest): Promise<void> {
    const {customerId} = booking.input as Input<'bookOrder'>;
    if (!hasChangedSince(findDraft(store.getState(), customerId), booking)) {
        await removeDraft(store, customerId);
    }
}

/** Version 1 had a single draft, whose warehouse outlived it. */
function fromSingleDraft(saved: unknown): Drafts {
    const draft = {...blankDraft(null), ...(saved as Partial<Draft>)};
    return {drafts: isStarted(draft) ? [draft] : [], lastWarehouseId: draft.warehouseId};
}

/** The orders being written, saved to the device on every change. A browser's tabs all show and edit the same ones. */
export async function openDraft(area: StorageArea): Promise<DraftStore> {
    // Read here, as the library takes a failed read for no drafts, and the next change would overwrite the real ones.
    let saved = await area.getItem(KEY);
    const store = createStore(
        persist<Drafts>(() => ({drafts: [], lastWarehouseId: null}), {
            name: KEY,
            version: 2,
            migrate: fromSingleDraft,
            storage: createJSONStorage(() => ({...area, getItem: () => saved})),
            skipHydration: true,
        }),
    );
    await store.persist.rehydrate();
    const close = watchOtherTabs(async key => {
        if (key.endsWith(KEY)) {
            saved = await area.getItem(KEY);
            await store.persist.rehydrate();
        }
    });
    return {...store, close};
}
