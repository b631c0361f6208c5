import {ENDPOINTS, type WriteName} from '@feed-erp/domain';
import {z} from 'zod';
import type {StorageArea} from './memberStorage';

export interface WriteRequest {
    /** What is being written, such as `dispatch <order id>`. A slot holds one write at a time. */
    slot: string;
    name: WriteName;
    input: object;
    /** Names it to the user, such as "dispatch of SO-2027-00012". */
    label: string;
    /** The form as it was filled in, to show while the outcome is unknown. */
    typed?: object;
}

export interface StoredWrite extends WriteRequest {
    format: 1;
    clientRequestId: string;
    /** When it was first sent. */
    at: number;
}

const PREFIX = 'write|';

const storedWrite = z.object({
    format: z.literal(1),
    slot: z.string(),
    name: z.custom<WriteName>(name => typeof name === 'string' && name in ENDPOINTS),
    input: z.looseObject({}),
    label: z.string(),
    typed: z.looseObject({}).optional(),
    clientRequestId: z.guid(),
    // The first release did not store it.
    at: z.number().default(() => Date.now()),
});

export function storeWrite(area: StorageArea, write: StoredWrite): Promise<void> {
    return area.setItem(PREFIX + write.slot, JSON.stringify(write));
}

export function removeWrite(area: StorageArea, slot: string): Promise<void> {
    return area.removeItem(PREFIX + slot);
}

/** The writes on the device, and the slots of any that are damaged or from a newer release. */
export async function readWrites(area: StorageArea): Promise<{writes: StoredWrite[]; unreadable: string[]}> {
    const [writes, unreadable]: [StoredWrite[], string[]] = [[], []];
    for (const key of await area.keys(PREFIX)) {
        const text = await area.getItem(key);
        try {
            writes.push(...(text === null ? [] : [storedWrite.parse(JSON.parse(text))]));
        } catch {
            unreadable.push(key.slice(PREFIX.length));
        }
    }
    return {writes, unreadable};
}
