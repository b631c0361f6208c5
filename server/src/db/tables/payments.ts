import type {PaymentMethod} from '@feed-erp/domain';
import type {Authored, CompanyRecord, Hundredths} from './columns';

export interface PaymentTables {
    payments: CompanyRecord &
        Authored & {orderId: string; customerId: string; amount: Hundredths; method: PaymentMethod; reference: string};
}

export const PAYMENT_TABLES = ['payments'] as const;
