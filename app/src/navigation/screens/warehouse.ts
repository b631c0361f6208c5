import {DispatchQueueScreen} from '../../screens/dispatch/DispatchQueueScreen';
import {DispatchSheetScreen} from '../../screens/dispatch/DispatchSheetScreen';
import {IncomingScreen} from '../../screens/receipts/IncomingScreen';
import {NewReceiptScreen} from '../../screens/receipts/NewReceiptScreen';
import {ReceiptScreen} from '../../screens/receipts/ReceiptScreen';
import {ReceiptsScreen} from '../../screens/receipts/ReceiptsScreen';
import {ReceiveScreen} from '../../screens/receipts/ReceiveScreen';
import {RejectReceiptScreen} from '../../screens/receipts/RejectReceiptScreen';
import {AdjustStockScreen} from '../../screens/stock/AdjustStockScreen';
import {StockHistoryScreen} from '../../screens/stock/StockHistoryScreen';
import {StockScreen} from '../../screens/stock/StockScreen';
import type {Screens} from '../routes';

export type WarehouseStackRoutes = {
    Receipts: undefined;
    Receipt: {id: string};
    Incoming: undefined;
    Stock: undefined;
    StockHistory: {warehouseId: string; productId: string};
    DispatchQueue: undefined;
};

export const WAREHOUSE_STACK: Screens<WarehouseStackRoutes> = {
    Receipts: () => ReceiptsScreen,
    Receipt: () => ReceiptScreen,
    Incoming: () => IncomingScreen,
    Stock: () => StockScreen,
    StockHistory: () => StockHistoryScreen,
    DispatchQueue: () => DispatchQueueScreen,
};

export type WarehouseModalRoutes = {
    DispatchSheet: {orderId: string; warehouseId: string};
    AdjustStock: {warehouseId: string; productId: string};
    NewReceipt: {unplanned: boolean};
    Receive: {id: string};
    RejectReceipt: {id: string};
};

export const WAREHOUSE_MODALS: Screens<WarehouseModalRoutes> = {
    DispatchSheet: () => DispatchSheetScreen,
    AdjustStock: () => AdjustStockScreen,
    NewReceipt: () => NewReceiptScreen,
    Receive: () => ReceiveScreen,
    RejectReceipt: () => RejectReceiptScreen,
};
