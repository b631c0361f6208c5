import {DispatchQueueScreen} from '../../screens/queue/DispatchQueueScreen';
import {DispatchSheetScreen} from '../../screens/loading/DispatchSheetScreen';
import {RegisterScreen} from '../../screens/register/RegisterScreen';
import {ReturnGoodsScreen} from '../../screens/returns/ReturnGoodsScreen';
import {SlipScreen} from '../../screens/register/SlipScreen';
import {UndoDispatchScreen} from '../../screens/register/UndoDispatchScreen';
import {IncomingScreen} from '../../screens/receipts/IncomingScreen';
import {NewReceiptScreen} from '../../screens/receipts/NewReceiptScreen';
import {ReceiptScreen} from '../../screens/receipts/ReceiptScreen';
import {ReceiptsScreen} from '../../screens/receipts/ReceiptsScreen';
import {ReceiveScreen} from '../../screens/receipts/ReceiveScreen';
import {RejectReceiptScreen} from '../../screens/receipts/RejectReceiptScreen';
import {AdjustStockScreen} from '../../screens/stock/AdjustStockScreen';
import {ReservedOrdersScreen} from '../../screens/stock/ReservedOrdersScreen';
import {StockHistoryScreen} from '../../screens/stock/StockHistoryScreen';
import {StockScreen} from '../../screens/stock/StockScreen';
import type {Screens} from '../routes';

export type WarehouseStackRoutes = {
    Receipts: undefined;
    Receipt: {id: string};
    Incoming: undefined;
    Stock: undefined;
    StockHistory: {warehouseId: string; productId: string};
    ReservedOrders: {warehouseId: string; productId: string};
    DispatchQueue: undefined;
    Register: {warehouseId?: string} | undefined;
    Slip: {id: string; orderId: string};
};

export const WAREHOUSE_STACK: Screens<WarehouseStackRoutes> = {
    Receipts: () => ReceiptsScreen,
    Receipt: () => ReceiptScreen,
    Incoming: () => IncomingScreen,
    Stock: () => StockScreen,
    StockHistory: () => StockHistoryScreen,
    ReservedOrders: () => ReservedOrdersScreen,
    DispatchQueue: () => DispatchQueueScreen,
    Register: () => RegisterScreen,
    Slip: () => SlipScreen,
};

export type WarehouseModalRoutes = {
    DispatchSheet: {warehouseId: string} & ({orderId: string} | {orderIds: string[]});
    UndoDispatch: {id: string; orderId: string};
    ReturnGoods: {id: string};
    AdjustStock: {warehouseId: string; productId: string};
    NewReceipt: {unplanned: boolean};
    Receive: {id: string};
    RejectReceipt: {id: string};
};

export const WAREHOUSE_MODALS: Screens<WarehouseModalRoutes> = {
    DispatchSheet: () => DispatchSheetScreen,
    UndoDispatch: () => UndoDispatchScreen,
    ReturnGoods: () => ReturnGoodsScreen,
    AdjustStock: () => AdjustStockScreen,
    NewReceipt: () => NewReceiptScreen,
    Receive: () => ReceiveScreen,
    RejectReceipt: () => RejectReceiptScreen,
};
