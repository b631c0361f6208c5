import {ENDPOINTS, Problem, type ProblemCode, type WriteName} from '@feed-erp/domain';
import {z} from 'zod';
import type {StorageArea} from './memberStorage';

export interface FormRoute {
    name: string;
    params?: object;
}

export interface WriteRequest {
    /** What is being written, such as `dispatch <order id>`. A slot holds one write at a time. */
    slot: string;
    name: WriteName;
    input: object;
    /** Names it to the user, such as "dispatch of SO-2027-00012". */
    label: string;
    /** The form as it was filled in, to open it so again. */
    typed?: object;
    /** The route of its form. A write that a button sends has none, nor has one that release 0.2.0 or earlier stored. */
    form?: FormRoute;
    /** The possible duplicates that the member has seen, and said that it is not. */
    notDuplicateOf?: string[];
}

export interface StoredWrite extends WriteRequest {
    format: 1;
    clientRequestId: string;
    /** When it was first sent. */
    at: number;
    /** Why it was not saved, once that is known. */
    problem?: Problem;
}

const PREFIX = 'write|';

const storedProblem = z.codec(
    z.object({code: z.string(), message: z.string(), facts: z.looseObject({}), status: z.number()}),
    z.instanceof(Problem),
    {
        decode: ({code, message, facts, status}) => new Problem(code as ProblemCode, message, facts, status),
        encode: ({code, message, facts, status}) => ({code, message, facts, status}),
    },
);

const storedWrite: z.ZodType<StoredWrite> = z.object({
    format: z.literal(1),
    slot: z.string(),
    name: z.custom<WriteName>(name => typeof name === 'string' && name in ENDPOINTS),
    input: z.looseObject({}),
    label: z.string(),
    typed: z.looseObject({}).optional(),
    form: z.object({name: z.string(), params: z.looseObject({}).optional()}).optional(),
    notDuplicateOf: z.array(z.string()).optional(),
    problem: storedProblem.optional(),
    clientRequestId: z.guid(),
    // The first release did not store it.
    at: z.number().default(() => Date.now()),
});

export async function storeWrite(area: StorageArea, write: StoredWrite): Promise<void> {
    await area.setItem(PREFIX + write.slot, JSON.stringify(storedWrite.encode(write)));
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
