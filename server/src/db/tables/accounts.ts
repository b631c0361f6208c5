import type {Role} from '@feed-erp/domain';
import type {CompanyRecord, Flag, Hundredths, Instant, Named} from './columns';

export interface AccountTables {
    secrets: {name: string; value: string};
    /** Wrong passwords, wrong codes and new companies, while they still count towards a limit. */
    strikes: {key: string; id: string; expiresAt: Instant};
    companies: {id: string; name: string; currency: string; timeZone: string; createdAt: Instant};
    warehouses: Named & {active: Flag; openOrders: bigint; unpaidBalance: Hundredths};
    members: Named & {
        authUserId: string;
        email: string;
        passwordHash: string;
        /** The request that set the password, by which its repeat is known. */
        passwordRequestId: string | null;
        role: Role;
        warehouseId: string | null;
        active: Flag;
    };
    signIns: {id: string; memberId: string; generation: bigint; expiresAt: Instant};
    /** Invites, and with `memberId` password resets: both are redeemed in one place, so they share one set of codes. */
    accessCodes: CompanyRecord & {
        code: string;
        email: string;
        role: Role;
        warehouseId: string | null;
        memberId: string | null;
        /** Null for a code printed by whoever runs the server. */
        issuedBy: string | null;
        expiresAt: Instant;
        usedAt: Instant | null;
    };
}

export const ACCOUNT_TABLES = [
    'secrets',
    'strikes',
    'companies',
    'warehouses',
    'members',
    'signIns',
    'accessCodes',
] as const;
