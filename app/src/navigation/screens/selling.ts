import type {DirectoryEntry} from '@feed-erp/domain';
import {NewOrderScreen} from '../../screens/booking/NewOrderScreen';
import {CancelOrderScreen} from '../../screens/orders/CancelOrderScreen';
import {CloseOrderScreen} from '../../screens/orders/CloseOrderScreen';
import {OrderScreen} from '../../screens/orders/OrderScreen';
import {OrdersScreen} from '../../screens/orders/OrdersScreen';
import type {Screens} from '../routes';

export type OrderFilter = 'all' | 'booked' | 'partially_dispatched' | 'dispatched' | 'cancelled' | 'unpaid' | 'today';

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
    CancelOrder: {id: string};
    CloseOrder: {id: string};
};

export const SELLING_MODALS: Screens<SellingModalRoutes> = {
    NewOrder: () => NewOrderScreen,
    CancelOrder: () => CancelOrderScreen,
    CloseOrder: () => CloseOrderScreen,
};
