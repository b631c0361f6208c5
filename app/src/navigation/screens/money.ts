import type {DirectoryEntry} from '@feed-erp/domain';
import {CustomerScreen} from '../../screens/customers/CustomerScreen';
import {CustomersScreen} from '../../screens/customers/CustomersScreen';
import {EditCustomerScreen} from '../../screens/customers/EditCustomerScreen';
import {NewCustomerScreen} from '../../screens/customers/NewCustomerScreen';
import {DashboardScreen} from '../../screens/dashboard/DashboardScreen';
import {LowStockScreen} from '../../screens/dashboard/LowStockScreen';
import {PaymentsScreen} from '../../screens/payments/PaymentsScreen';
import {RecordPaymentScreen} from '../../screens/payments/RecordPaymentScreen';
import type {Screens} from '../routes';

export type MoneyStackRoutes = {
    Dashboard: undefined;
    LowStock: undefined;
    Customers: undefined;
    Customer: {customer: DirectoryEntry};
    Payments: undefined;
};

export const MONEY_STACK: Screens<MoneyStackRoutes> = {
    Dashboard: () => DashboardScreen,
    LowStock: () => LowStockScreen,
    Customers: () => CustomersScreen,
    Customer: () => CustomerScreen,
    Payments: () => PaymentsScreen,
};

export type MoneyModalRoutes = {
    NewCustomer: undefined;
    EditCustomer: {id: string};
    RecordPayment: {customerId: string; orderId?: string};
};

export const MONEY_MODALS: Screens<MoneyModalRoutes> = {
    NewCustomer: () => NewCustomerScreen,
    EditCustomer: () => EditCustomerScreen,
    RecordPayment: () => RecordPaymentScreen,
};
