import type {DebtKind, PaymentMethod, StatementKind} from '@feed-erp/domain';
import type {Authored, CompanyRecord, Hundredths, Instant} from './columns';

export interface PaymentTables {
    /** Refunds too, whose amounts are negative. */
    payments: CompanyRecord &
        Authored & {
            /** The order that it was recorded on. Where its money is now is in `allocations`. */
            orderId: string | null;
            customerId: string;
            amount: Hundredths;
            /** The part of a payment that is an advance, or of a refund that is to be recovered. */
            unallocated: Hundredths;
            method: PaymentMethod;
            reference: string;
            referenceKey: string;
            referenceDigits: string;
            reversedBy: string | null;
            reversedAt: Instant | null;
            reverseReason: string | null;
        };
    /** How much of some money pays a debt. An opening balance, on either side, goes by its customer's id. */
    allocations: {
        debtId: string;
        moneyId: string;
        kind: DebtKind;
        companyId: string;
        amount: Hundredths;
        /** What `amount` was when the payment was reversed. */
        reversedAmount: Hundredths;
    };
    statementEntries: Authored & {
        customerId: string;
        serial: bigint;
        kind: StatementKind;
        amount: Hundredths;
        balance: Hundredths;
        /** The order's rates, free goods and freight, in words, as this row set or changed them. */
        terms: string;
        orderId: string | null;
        paymentId: string | null;
    };
    /** The statement rows of customers who have been deleted, for the Day book. */
    formerEntries: Authored & {
        companyId: string;
        customerId: string;
        serial: bigint;
        customerName: string;
        kind: StatementKind;
        amount: Hundredths;
    };
    /** `id` is a customer's or a member's. */
    formerNames: CompanyRecord & {name: string; until: Instant};
    /** Sums over a company's customers. What is due on orders is summed in `warehouses`, so a booking skips this row. */
    accountTotals: {companyId: string; otherDues: Hundredths; credit: Hundredths};
}

export const PAYMENT_TABLES = [
    'payments',
    'allocations',
    'statementEntries',
    'formerEntries',
    'formerNames',
    'accountTotals',
] as const;
