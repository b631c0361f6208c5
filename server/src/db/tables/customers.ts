import type {Flag, Hundredths, Instant, Named} from './columns';

export interface CustomerTables {
    customers: Named & {
        phone: string;
        locality: string;
        phoneKey: string;
        nameAndTownKey: string;
        lat: number | null;
        lng: number | null;
        creditLimit: Hundredths | null;
        priceListId: string | null;
        createdBy: string;
        createdAt: Instant;
        salesMemberId: string;
        outstanding: Hundredths;
        credit: Hundredths;
        openingBalance: Hundredths;
        /** The part of it that is still due, or if negative still unused. */
        openingUnallocated: Hundredths;
        /** The serial of their latest row in `statementEntries`. */
        statementLength: bigint;
        limitChangedBy: string | null;
        limitChangedAt: Instant | null;
        limitChangedFrom: Hundredths | null;
        /** Its latest row in `customerChanges`. */
        revision: bigint;
    };
    /** `stamp` is unique to one history: a restored database reuses revisions, but never stamps. */
    customerChanges: {companyId: string; revision: bigint; stamp: string; customerId: string; removed: Flag};
}

export const CUSTOMER_TABLES = ['customers', 'customerChanges'] as const;
