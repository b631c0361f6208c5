import type {OrderStatus, TimelineType, Unit} from '@feed-erp/domain';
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
        freight: Hundredths;
        total: Hundredths;
        paidAmount: Hundredths;
        /** Whether a balance is due. */
        owing: Flag;
        orderedBags: Hundredths;
        orderedKg: Hundredths;
        remainingBags: Hundredths;
        remainingKg: Hundredths;
        /** Null until its goods change, on an order from 0.2.0 or earlier. */
        goodsChecksum: bigint | null;
        clientRequestId: string;
        createdAt: Instant;
        cancelReason: string | null;
        revision: bigint;
        note: string | null;
        deliverOn: string | null;
        overLimit: Flag;
        closedShort: Flag;
    };
    orderLines: Stocked & {
        orderId: string;
        id: string;
        quantity: Hundredths;
        unitPrice: Hundredths;
        unitDiscount: Hundredths;
        freeQty: Hundredths;
        /** The agreed proportion. Both are 0 if nothing was agreed free. */
        agreedQty: Hundredths;
        agreedFreeQty: Hundredths;
        dispatchedQty: Hundredths;
        returnedQty: Hundredths;
        productName: string;
        unit: Unit;
        bagWeightKg: Hundredths | null;
        /** An amendment took it off the order. It stays, at 0, since an undone dispatch may name it. */
        removed: Flag;
    };
    timelineEntries: Authored & {
        orderId: string;
        id: string;
        type: TimelineType;
        note: string;
        revision: bigint | null;
    };
    dispatches: CompanyRecord &
        Authored & {
            year: bigint;
            serial: bigint;
            /** The id of the load's first dispatch. */
            loadId: string;
            orderId: string;
            /** Where it left from. Once it is undone, the order may move elsewhere. */
            warehouseId: string;
            vehicleNo: string;
            vehicleKey: string;
            driverName: string;
            driverPhone: string | null;
            bags: Hundredths;
            kg: Hundredths;
            weightKg: Hundredths | null;
            returnedSince: Flag;
            undoneAt: Instant | null;
            undoneBy: string | null;
            undoReason: string | null;
        };
    dispatchLines: {dispatchId: string; id: string; orderId: string; orderLineId: string; quantity: Hundredths};
    /** Each vehicle's latest dispatch from a warehouse, with each of its drivers. */
    vehicles: {
        warehouseId: string;
        key: string;
        dispatchId: string;
        vehicleNo: string;
        driverName: string;
        driverPhone: string | null;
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
