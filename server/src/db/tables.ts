import type {
    OrderStatus,
    PaymentMethod,
    ReceiptStatus,
    Role,
    StockMovement,
    TimelineEntry,
    Unit,
} from '@feed-erp/domain';

/** Money or a quantity times 100. Both drivers read every whole number as a bigint, so sums stay exact. */
export type Hundredths = bigint;
/** 1 or 0, as SQLite has no booleans. */
export type Flag = bigint;
/** ISO 8601 in UTC, which sorts as text. */
type Instant = string;

interface CompanyRecord {
    id: string;
    companyId: string;
}

interface Named extends CompanyRecord {
    name: string;
    sortKey: string;
}

interface Authored {
    byMemberId: string;
    at: Instant;
}

/** A line refers to its stock level rather than its product, so deleting a product never has to search the lines. */
interface Stocked {
    productId: string;
    warehouseId: string;
}

export interface Tables {
    secrets: {name: string; value: string};
    /** Wrong passwords, wrong codes and new companies, while they still count towards a limit. */
    strikes: {key: string; id: string; expiresAt: Instant};
    companies: {id: string; name: string; currency: string; timeZone: string; createdAt: Instant};
    warehouses: Named & {active: Flag; openOrders: bigint; unpaidBalance: Hundredths};
    members: Named & {
        authUserId: string;
        email: string;
        passwordHash: string;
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
        expiresAt: Instant;
        usedAt: Instant | null;
    };
    requests: {memberId: string; clientRequestId: string; target: string; madeId: string};
    products: Named & {
        sku: string;
        skuKey: string;
        unit: Unit;
        bagWeightKg: Hundredths | null;
        price: Hundredths;
        reorderLevel: Hundredths;
        archived: Flag;
    };
    /** A product has a row from its first use at a warehouse. */
    stockLevels: Stocked & {id: string; onHand: Hundredths; reserved: Hundredths};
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
    payments: CompanyRecord &
        Authored & {orderId: string; customerId: string; amount: Hundredths; method: PaymentMethod; reference: string};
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
    receipts: CompanyRecord & {
        warehouseId: string;
        supplier: string;
        reference: string;
        status: ReceiptStatus;
        rejectReason: string | null;
        createdBy: string;
        createdAt: Instant;
        decidedBy: string | null;
        decidedAt: Instant | null;
    };
    receiptLines: Stocked & {receiptId: string; id: string; expectedQty: Hundredths; receivedQty: Hundredths | null};
    stockMovements: CompanyRecord &
        Stocked &
        Authored & {
            type: StockMovement['type'];
            quantity: Hundredths;
            refId: string;
            note: string;
            reference: string | null;
            orderId: string | null;
        };
}

/** Every table, each after those that it refers to. Copying their rows in this order moves a whole database. */
export const TABLE_NAMES = [
    'secrets',
    'strikes',
    'companies',
    'warehouses',
    'members',
    'signIns',
    'accessCodes',
    'requests',
    'products',
    'stockLevels',
    'customers',
    'customerChanges',
    'orderCounters',
    'orders',
    'orderLines',
    'timelineEntries',
    'payments',
    'dispatches',
    'dispatchLines',
    'vehicles',
    'receipts',
    'receiptLines',
    'stockMovements',
] as const satisfies readonly (keyof Tables)[];
