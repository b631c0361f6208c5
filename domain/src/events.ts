export const SOCKET = {
    path: '/events',
    /** The close code for a socket whose sign-in is missing or has ended. */
    unauthenticatedCode: 4401,
    authDeadlineMs: 5_000,
    pingIntervalMs: 15_000,
    /** One more closes the member's oldest. */
    perMember: 32,
} as const;

export type ChangeType =
    'stock.changed' | 'order.changed' | 'receipt.changed' | 'customer.changed' | 'product.changed' | 'team.changed';

export interface ChangeEvent {
    type: ChangeType;
    id?: string;
    warehouseId?: string;
}

/** The answer to a request that came on the socket, as HTTP would have given it. */
export interface ReplyMessage {
    type: 'reply';
    id: number;
    status: number;
    body: unknown;
}

export type ServerMessage = ChangeEvent | ReplyMessage | {type: 'ready'} | {type: 'ping'};
