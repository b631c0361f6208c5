import type {Payment} from '@feed-erp/domain';
import type {Call} from '../core/call';
import {paymentsOfOrders} from './records';

export {paymentsOfOrders};

export async function paymentsOfOrder(call: Call, id: string): Promise<Payment[]> {
    return (await paymentsOfOrders(call, [id])).get(id) ?? [];
}
