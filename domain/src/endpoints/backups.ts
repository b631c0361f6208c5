import type {Endpoint} from './endpoint';

export const BACKUP_ENDPOINTS = {} as const satisfies Record<string, Endpoint>;
