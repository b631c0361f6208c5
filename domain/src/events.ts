export const SOCKET = {
    path: '/events',
    /** The close code for a socket whose sign-in is missing or has ended. */
    unauthenticatedCode: 4401,
    authDeadlineMs: 5_000,
    pingIntervalMs: 15_000,
} as const;

export type ChangeType =
    'stock.changed' | 'order.changed' | 'receipt.changed' | 'customer.changed' | 'product.changed' | 'team.changed';

export interface ChangeEvent {
    type: ChangeType;
    id?: string;
    warehouseId?: string;
}

export type ServerMessage = ChangeEvent | {type: 'ready'} | {type: 'ping'};
