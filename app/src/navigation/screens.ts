import {type ComponentType, lazy} from 'react';
import type {GuestRoutes, ModalRoutes, StackRoutes} from './routes';

type Screens<Routes> = {[Name in keyof Routes]: ComponentType<{route: {params: Routes[Name]}}>};

export const STACK_SCREENS: Screens<StackRoutes> = {
    Profile: lazy(() => import('../screens/account/ProfileScreen')),
    Dashboard: lazy(() => import('../screens/dashboard/DashboardScreen')),
    LowStock: lazy(() => import('../screens/dashboard/LowStockScreen')),
    Catalogue: lazy(() => import('../screens/catalogue/CatalogueScreen')),
    Team: lazy(() => import('../screens/team/TeamScreen')),
    Member: lazy(() => import('../screens/team/MemberScreen')),
    Invite: lazy(() => import('../screens/team/InviteScreen')),
    Receipts: lazy(() => import('../screens/receipts/ReceiptsScreen')),
    Receipt: lazy(() => import('../screens/receipts/ReceiptScreen')),
    Incoming: lazy(() => import('../screens/receipts/IncomingScreen')),
    Customers: lazy(() => import('../screens/customers/CustomersScreen')),
    Customer: lazy(() => import('../screens/customers/CustomerScreen')),
    Orders: lazy(() => import('../screens/orders/OrdersScreen')),
    Order: lazy(() => import('../screens/orders/OrderScreen')),
    Payments: lazy(() => import('../screens/payments/PaymentsScreen')),
    Stock: lazy(() => import('../screens/stock/StockScreen')),
    StockHistory: lazy(() => import('../screens/stock/StockHistoryScreen')),
    DispatchQueue: lazy(() => import('../screens/dispatch/DispatchQueueScreen')),
};

export const MODAL_SCREENS: Screens<ModalRoutes> = {
    NewOrder: lazy(() => import('../screens/booking/NewOrderScreen')),
    CancelOrder: lazy(() => import('../screens/orders/CancelOrderScreen')),
    CloseOrder: lazy(() => import('../screens/orders/CloseOrderScreen')),
    DispatchSheet: lazy(() => import('../screens/dispatch/DispatchSheetScreen')),
    NewCustomer: lazy(() => import('../screens/customers/NewCustomerScreen')),
    EditCustomer: lazy(() => import('../screens/customers/EditCustomerScreen')),
    RecordPayment: lazy(() => import('../screens/payments/RecordPaymentScreen')),
    AdjustStock: lazy(() => import('../screens/stock/AdjustStockScreen')),
    NewReceipt: lazy(() => import('../screens/receipts/NewReceiptScreen')),
    Receive: lazy(() => import('../screens/receipts/ReceiveScreen')),
    RejectReceipt: lazy(() => import('../screens/receipts/RejectReceiptScreen')),
    ProductForm: lazy(() => import('../screens/catalogue/ProductFormScreen')),
    NewInvite: lazy(() => import('../screens/team/NewInviteScreen')),
    EditMember: lazy(() => import('../screens/team/EditMemberScreen')),
    WarehouseForm: lazy(() => import('../screens/team/WarehouseFormScreen')),
};

export const GUEST_SCREENS: Screens<GuestRoutes> = {
    SignIn: lazy(() => import('../screens/account/SignInScreen')),
    CreateCompany: lazy(() => import('../screens/account/CreateCompanyScreen')),
    AcceptInvite: lazy(() => import('../screens/account/AcceptInviteScreen')),
};
