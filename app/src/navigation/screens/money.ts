import type {DirectoryEntry} from '@feed-erp/domain';
import {CustomerScreen} from '../../screens/customers/CustomerScreen';
import {CustomersScreen} from '../../screens/customers/CustomersScreen';
import {DebtorsScreen} from '../../screens/customers/DebtorsScreen';
import {EditCustomerScreen} from '../../screens/customers/EditCustomerScreen';
import {HandoverScreen} from '../../screens/customers/HandoverScreen';
import {NewCustomerScreen} from '../../screens/customers/NewCustomerScreen';
import {DashboardScreen} from '../../screens/dashboard/DashboardScreen';
import {LowStockScreen} from '../../screens/dashboard/LowStockScreen';
import {PaymentScreen} from '../../screens/payments/PaymentScreen';
import {PaymentsScreen} from '../../screens/payments/PaymentsScreen';
import {RecordPaymentScreen} from '../../screens/payments/RecordPaymentScreen';
import {RefundScreen} from '../../screens/payments/RefundScreen';
import {ReversePaymentScreen} from '../../screens/payments/ReversePaymentScreen';
import type {Screens} from '../routes';

export type MoneyStackRoutes = {
    Dashboard: undefined;
    LowStock: undefined;
    Customers: undefined;
    Customer: {customer: DirectoryEntry};
    Debtors: undefined;
    Payments: undefined;
    Payment: {id: string};
};

export const MONEY_STACK: Screens<MoneyStackRoutes> = {
    Dashboard: () => DashboardScreen,
    LowStock: () => LowStockScreen,
    Customers: () => CustomersScreen,
    Customer: () => CustomerScreen,
    Debtors: () => DebtorsScreen,
    Payments: () => PaymentsScreen,
    Payment: () => PaymentScreen,
};

export type MoneyModalRoutes = {
    NewCustomer: undefined;
    EditCustomer: {id: string};
    RecordPayment: {customerId: string; orderId?: string};
    Refund: {customerId: string};
    ReversePayment: {id: string};
    Handover: {memberId: string};
};

export const MONEY_MODALS: Screens<MoneyModalRoutes> = {
    NewCustomer: () => NewCustomerScreen,
    EditCustomer: () => EditCustomerScreen,
    RecordPayment: () => RecordPaymentScreen,
    Refund: () => RefundScreen,
    ReversePayment: () => ReversePaymentScreen,
    Handover: () => HandoverScreen,
};
