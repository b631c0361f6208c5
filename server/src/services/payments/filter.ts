import {sql} from 'kysely';
import {type Condition, rowByRow} from '../../db/fragments';
import type {History} from '../core/finding';

interface PaymentFilter {
    companyId: string;
    /** Already checked to be the company's. */
    customerId?: string | null;
    byMemberId?: string;
}

export function paymentsWhere({companyId, customerId, byMemberId}: PaymentFilter): History {
    const collected: Condition = byMemberId ? sql`"byMemberId" = ${byMemberId}` : sql`"companyId" = ${companyId}`;
    const owner: Condition = customerId ? sql`"customerId" = ${customerId} and ${rowByRow(collected)}` : collected;
    return {table: 'payments', owner, conditions: [], direction: 'desc'};
}
