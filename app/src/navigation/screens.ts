import type {ComponentType} from 'react';
import {AcceptInviteScreen} from '../screens/account/AcceptInviteScreen';
import {CreateCompanyScreen} from '../screens/account/CreateCompanyScreen';
import {ProfileScreen} from '../screens/account/ProfileScreen';
import {SignInScreen} from '../screens/account/SignInScreen';
import {NewOrderScreen} from '../screens/booking/NewOrderScreen';
import {CatalogueScreen} from '../screens/catalogue/CatalogueScreen';
import {ProductFormScreen} from '../screens/catalogue/ProductFormScreen';
import {CustomerScreen} from '../screens/customers/CustomerScreen';
import {CustomersScreen} from '../screens/customers/CustomersScreen';
import {EditCustomerScreen} from '../screens/customers/EditCustomerScreen';
import {NewCustomerScreen} from '../screens/customers/NewCustomerScreen';
import {DashboardScreen} from '../screens/dashboard/DashboardScreen';
import {LowStockScreen} from '../screens/dashboard/LowStockScreen';
import {DispatchQueueScreen} from '../screens/dispatch/DispatchQueueScreen';
import {DispatchSheetScreen} from '../screens/dispatch/DispatchSheetScreen';
import {CancelOrderScreen} from '../screens/orders/CancelOrderScreen';
import {CloseOrderScreen} from '../screens/orders/CloseOrderScreen';
import {OrderScreen} from '../screens/orders/OrderScreen';
import {OrdersScreen} from '../screens/orders/OrdersScreen';
import {PaymentsScreen} from '../screens/payments/PaymentsScreen';
import {RecordPaymentScreen} from '../screens/payments/RecordPaymentScreen';
import {IncomingScreen} from '../screens/receipts/IncomingScreen';
import {NewReceiptScreen} from '../screens/receipts/NewReceiptScreen';
import {ReceiptScreen} from '../screens/receipts/ReceiptScreen';
import {ReceiptsScreen} from '../screens/receipts/ReceiptsScreen';
import {ReceiveScreen} from '../screens/receipts/ReceiveScreen';
import {RejectReceiptScreen} from '../screens/receipts/RejectReceiptScreen';
import {AdjustStockScreen} from '../screens/stock/AdjustStockScreen';
import {StockHistoryScreen} from '../screens/stock/StockHistoryScreen';
import {StockScreen} from '../screens/stock/StockScreen';
import {EditMemberScreen} from '../screens/team/EditMemberScreen';
import {InviteScreen} from '../screens/team/InviteScreen';
import {MemberScreen} from '../screens/team/MemberScreen';
import {NewInviteScreen} from '../screens/team/NewInviteScreen';
import {TeamScreen} from '../screens/team/TeamScreen';
import {WarehouseFormScreen} from '../screens/team/WarehouseFormScreen';
import type {GuestRoutes, ModalRoutes, StackRoutes} from './routes';

/**
 * Metro loads a named import where it is first used, so each screen is loaded when it is first opened. `React.lazy`
 * would do the same, but React holds a suspended screen back for 300 ms.
 */
type Screens<Routes> = {[Name in keyof Routes]: () => ComponentType<{route: {params: Routes[Name]}}>};

export const STACK_SCREENS: Screens<StackRoutes> = {
    Profile: () => ProfileScreen,
    Dashboard: () => DashboardScreen,
    LowStock: () => LowStockScreen,
    Catalogue: () => CatalogueScreen,
    Team: () => TeamScreen,
    Member: () => MemberScreen,
    Invite: () => InviteScreen,
    Receipts: () => ReceiptsScreen,
    Receipt: () => ReceiptScreen,
    Incoming: () => IncomingScreen,
    Customers: () => CustomersScreen,
    Customer: () => CustomerScreen,
    Orders: () => OrdersScreen,
    Order: () => OrderScreen,
    Payments: () => PaymentsScreen,
    Stock: () => StockScreen,
    StockHistory: () => StockHistoryScreen,
    DispatchQueue: () => DispatchQueueScreen,
};

export const MODAL_SCREENS: Screens<ModalRoutes> = {
    NewOrder: () => NewOrderScreen,
    CancelOrder: () => CancelOrderScreen,
    CloseOrder: () => CloseOrderScreen,
    DispatchSheet: () => DispatchSheetScreen,
    NewCustomer: () => NewCustomerScreen,
    EditCustomer: () => EditCustomerScreen,
    RecordPayment: () => RecordPaymentScreen,
    AdjustStock: () => AdjustStockScreen,
    NewReceipt: () => NewReceiptScreen,
    Receive: () => ReceiveScreen,
    RejectReceipt: () => RejectReceiptScreen,
    ProductForm: () => ProductFormScreen,
    NewInvite: () => NewInviteScreen,
    EditMember: () => EditMemberScreen,
    WarehouseForm: () => WarehouseFormScreen,
};

export const GUEST_SCREENS: Screens<GuestRoutes> = {
    SignIn: () => SignInScreen,
    CreateCompany: () => CreateCompanyScreen,
    AcceptInvite: () => AcceptInviteScreen,
};
