import type {Flag, Hundredths, Instant, Named} from './columns';

export interface CustomerTables {
    customers: Named & {
        phone: string;
        locality: string;
        lat: number | null;
        lng: number | null;
        creditLimit: Hundredths | null;
        createdBy: string;
        createdAt: Instant;
        outstanding: Hundredths;
        /** Its latest row in `customerChanges`. */
        revision: bigint;
    };
    /** `stamp` is unique to one history: a restored database reuses revisions, but never stamps. */
    customerChanges: {companyId: string; revision: bigint; stamp: string; customerId: string; removed: Flag};
}

export const CUSTOMER_TABLES = ['customers', 'customerChanges'] as const;
