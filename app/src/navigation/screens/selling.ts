import type {DirectoryEntry, OrderStatus} from '@feed-erp/domain';
import {ChangeOrderScreen} from '../../screens/booking/ChangeOrderScreen';
import {NewOrderScreen} from '../../screens/booking/NewOrderScreen';
import {CancelOrderScreen} from '../../screens/orders/CancelOrderScreen';
import {CloseOrderScreen} from '../../screens/orders/CloseOrderScreen';
import {OrderScreen} from '../../screens/orders/OrderScreen';
import {OrdersScreen} from '../../screens/orders/OrdersScreen';
import type {Screens} from '../routes';

export type OrderFilter = 'all' | 'mine' | 'today' | 'unpaid' | OrderStatus;

export type SellingStackRoutes = {
    Orders: {filter: OrderFilter} | undefined;
    Order: {id: string};
};

export const SELLING_STACK: Screens<SellingStackRoutes> = {
    Orders: () => OrdersScreen,
    Order: () => OrderScreen,
};

export type SellingModalRoutes = {
    NewOrder: {customer: DirectoryEntry} | undefined;
    /** `productId` is the line to start typing in. */
    ChangeOrder: {id: string; productId?: string};
    CancelOrder: {id: string};
    CloseOrder: {id: string};
};

export const SELLING_MODALS: Screens<SellingModalRoutes> = {
    NewOrder: () => NewOrderScreen,
    ChangeOrder: () => ChangeOrderScreen,
    CancelOrder: () => CancelOrderScreen,
    CloseOrder: () => CloseOrderScreen,
};
