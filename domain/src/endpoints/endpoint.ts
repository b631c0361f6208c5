import type {z} from 'zod';
import type {ChangeType} from '../events';
import type {Action} from '../permissions';

interface Route {
    summary: string;
    path: string;
    action: Action | 'public';
    query?: z.ZodType;
    body?: z.ZodType;
    /** Without one, the answer is 204. */
    reply?: z.ZodType;
    /** Answers 201, and 200 to a repeat. */
    creates?: true;
}

interface Read extends Route {
    method: 'GET';
    /** The events after which a client should fetch it again. */
    outdatedBy: readonly ChangeType[];
}

/** Answers with a workbook. A link to it can carry a download token in place of the header. */
interface Download extends Route {
    method: 'GET';
    download: true;
}

interface Write extends Route {
    method: 'POST' | 'PATCH' | 'DELETE';
    /** In place of the usual limit. So large a body is read only once the caller's role has been checked. */
    bodyBytes?: number;
}

export type Endpoint = Read | Download | Write;

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
