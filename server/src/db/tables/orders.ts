import type {OrderStatus, TimelineEntry} from '@feed-erp/domain';
import type {Authored, CompanyRecord, Flag, Hundredths, Instant, Stocked} from './columns';

export interface OrderTables {
    orderCounters: {companyId: string; year: bigint; serial: bigint};
    orders: CompanyRecord & {
        year: bigint;
        serial: bigint;
        customerId: string;
        warehouseId: string;
        salesMemberId: string;
        status: OrderStatus;
        subtotal: Hundredths;
        discount: Hundredths;
        total: Hundredths;
        paidAmount: Hundredths;
        /** Whether a balance is due. */
        owing: Flag;
        remainingBags: Hundredths;
        remainingKg: Hundredths;
        clientRequestId: string;
        createdAt: Instant;
        cancelReason: string | null;
    };
    orderLines: Stocked & {
        orderId: string;
        id: string;
        quantity: Hundredths;
        unitPrice: Hundredths;
        dispatchedQty: Hundredths;
    };
    timelineEntries: Authored & {orderId: string; id: string; type: TimelineEntry['type']; note: string};
    dispatches: Authored & {id: string; orderId: string; vehicleNo: string; driverName: string};
    dispatchLines: {dispatchId: string; id: string; orderId: string; orderLineId: string; quantity: Hundredths};
    /** Each vehicle's latest dispatch from a warehouse. */
    vehicles: {
        warehouseId: string;
        key: string;
        companyId: string;
        dispatchId: string;
        vehicleNo: string;
        driverName: string;
    };
}

export const ORDER_TABLES = [
    'orderCounters',
    'orders',
    'orderLines',
    'timelineEntries',
    'dispatches',
    'dispatchLines',
    'vehicles',
] as const;
