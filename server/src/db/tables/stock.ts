import type {ReceiptStatus, StockMovement} from '@feed-erp/domain';
import type {Authored, CompanyRecord, Hundredths, Instant, Stocked} from './columns';

export interface StockTables {
    receipts: CompanyRecord & {
        warehouseId: string;
        fromWarehouseId: string | null;
        supplier: string;
        reference: string;
        expectedOn: string | null;
        supplierKey: string;
        referenceDigits: string;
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

export const STOCK_TABLES = ['receipts', 'receiptLines', 'stockMovements'] as const;
