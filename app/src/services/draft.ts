import type {DirectoryEntry, Figure, Unit} from '@feed-erp/domain';
import {createStore, type StoreApi} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {StorageArea} from './memberStorage';

export interface DraftLine {
    productId: string;
    productName: string;
    unit: Unit;
    bagWeightKg: Figure | null;
    /** The price that the user has seen. */
    unitPrice: Figure;
    /** As typed. */
    quantity: string;
}

export interface Draft {
    customer: DirectoryEntry | null;
    /** Outlives the order, so the next one starts from the same warehouse. */
    warehouseId: string | null;
    lines: DraftLine[];
    /** As typed. */
    discount: string;
}

export type DraftStore = StoreApi<Draft>;

const KEY = 'draft';

export const BLANK_DRAFT: Omit<Draft, 'warehouseId'> = {customer: null, lines: [], discount: ''};

/** The order being written, saved to the device on every change. */
export async function openDraft(area: StorageArea): Promise<DraftStore> {
    // Read here, as the library takes a failed read for no draft, and the next change would overwrite the real one.
    const saved = await area.getItem(KEY);
    const draft = createStore(
        persist<Draft>(() => ({...BLANK_DRAFT, warehouseId: null}), {
            name: KEY,
            version: 1,
            storage: createJSONStorage(() => ({...area, getItem: () => saved})),
            skipHydration: true,
        }),
    );
    await draft.persist.rehydrate();
    return draft;
}
