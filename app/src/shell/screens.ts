import type {ComponentType} from 'react';
import type {GuestRoutes, ModalRoutes, StackRoutes} from '../navigation/routes';
import {AcceptInviteScreen} from '../screens/account/AcceptInviteScreen';
import {ChangePasswordScreen} from '../screens/account/ChangePasswordScreen';
import {CreateCompanyScreen} from '../screens/account/CreateCompanyScreen';
import {ProfileScreen} from '../screens/account/ProfileScreen';
import {ChangeNameScreen, RenameCompanyScreen} from '../screens/account/RenameScreens';
import {SignInScreen} from '../screens/account/SignInScreen';
import {ChangeOrderScreen} from '../screens/booking/ChangeOrderScreen';
import {NewOrderScreen} from '../screens/booking/NewOrderScreen';
import {CatalogueScreen} from '../screens/catalogue/CatalogueScreen';
import {PriceListFormScreen} from '../screens/catalogue/PriceListFormScreen';
import {PriceListsScreen} from '../screens/catalogue/PriceListsScreen';
import {ProductFormScreen} from '../screens/catalogue/ProductFormScreen';
import {CustomerScreen} from '../screens/customers/CustomerScreen';
import {CustomersScreen} from '../screens/customers/CustomersScreen';
import {DebtorsScreen} from '../screens/customers/DebtorsScreen';
import {EditCustomerScreen} from '../screens/customers/EditCustomerScreen';
import {HandoverScreen} from '../screens/customers/HandoverScreen';
import {NewCustomerScreen} from '../screens/customers/NewCustomerScreen';
import {DashboardScreen} from '../screens/dashboard/DashboardScreen';
import {LowStockScreen} from '../screens/dashboard/LowStockScreen';
import {DispatchSheetScreen} from '../screens/loading/DispatchSheetScreen';
import {CancelOrderScreen} from '../screens/orders/CancelOrderScreen';
import {CloseOrderScreen} from '../screens/orders/CloseOrderScreen';
import {OrderScreen} from '../screens/orders/OrderScreen';
import {OrdersScreen} from '../screens/orders/OrdersScreen';
import {PaymentScreen} from '../screens/payments/PaymentScreen';
import {PaymentsScreen} from '../screens/payments/PaymentsScreen';
import {RecordPaymentScreen} from '../screens/payments/RecordPaymentScreen';
import {RefundScreen} from '../screens/payments/RefundScreen';
import {ReversePaymentScreen} from '../screens/payments/ReversePaymentScreen';
import {DispatchQueueScreen} from '../screens/queue/DispatchQueueScreen';
import {IncomingScreen} from '../screens/receipts/IncomingScreen';
import {NewReceiptScreen} from '../screens/receipts/NewReceiptScreen';
import {ReceiptScreen} from '../screens/receipts/ReceiptScreen';
import {ReceiptsScreen} from '../screens/receipts/ReceiptsScreen';
import {ReceiveScreen} from '../screens/receipts/ReceiveScreen';
import {RejectReceiptScreen} from '../screens/receipts/RejectReceiptScreen';
import {RegisterScreen} from '../screens/register/RegisterScreen';
import {SlipScreen} from '../screens/register/SlipScreen';
import {UndoDispatchScreen} from '../screens/register/UndoDispatchScreen';
import {ReturnGoodsScreen} from '../screens/returns/ReturnGoodsScreen';
import {ExportScreen} from '../screens/spreadsheets/ExportScreen';
import {ImportScreen} from '../screens/spreadsheets/ImportScreen';
import {AdjustStockScreen} from '../screens/stock/AdjustStockScreen';
import {ReservedOrdersScreen} from '../screens/stock/ReservedOrdersScreen';
import {StockHistoryScreen} from '../screens/stock/StockHistoryScreen';
import {StockScreen} from '../screens/stock/StockScreen';
import {EditMemberScreen} from '../screens/team/EditMemberScreen';
import {InviteScreen} from '../screens/team/InviteScreen';
import {MemberScreen} from '../screens/team/MemberScreen';
import {NewInviteScreen} from '../screens/team/NewInviteScreen';
import {TeamScreen} from '../screens/team/TeamScreen';
import {WarehouseFormScreen} from '../screens/team/WarehouseFormScreen';

/**
 * Metro loads a named import where it is first used, so each screen is loaded when it is first opened. `React.lazy`
 * would do the same, but React holds a suspended screen back for 300 ms.
 */
type Screens<Params> = {[Name in keyof Params]: () => ComponentType<{route: {params: Params[Name]}}>};

export const STACK_SCREENS: Screens<StackRoutes> = {
    Orders: () => OrdersScreen,
    Order: () => OrderScreen,

    Receipts: () => ReceiptsScreen,
    Receipt: () => ReceiptScreen,
    Incoming: () => IncomingScreen,
    Stock: () => StockScreen,
    StockHistory: () => StockHistoryScreen,
    ReservedOrders: () => ReservedOrdersScreen,
    DispatchQueue: () => DispatchQueueScreen,
    Register: () => RegisterScreen,
    Slip: () => SlipScreen,

    Dashboard: () => DashboardScreen,
    LowStock: () => LowStockScreen,
    Customers: () => CustomersScreen,
    Customer: () => CustomerScreen,
    Debtors: () => DebtorsScreen,
    Payments: () => PaymentsScreen,
    Payment: () => PaymentScreen,

    Profile: () => ProfileScreen,
    Catalogue: () => CatalogueScreen,
    PriceLists: () => PriceListsScreen,
    Team: () => TeamScreen,
    Member: () => MemberScreen,
    Invite: () => InviteScreen,
    Export: () => ExportScreen,
};

export const MODAL_SCREENS: Screens<ModalRoutes> = {
    NewOrder: () => NewOrderScreen,
    ChangeOrder: () => ChangeOrderScreen,
    CancelOrder: () => CancelOrderScreen,
    CloseOrder: () => CloseOrderScreen,

    DispatchSheet: () => DispatchSheetScreen,
    UndoDispatch: () => UndoDispatchScreen,
    ReturnGoods: () => ReturnGoodsScreen,
    AdjustStock: () => AdjustStockScreen,
    NewReceipt: () => NewReceiptScreen,
    Receive: () => ReceiveScreen,
    RejectReceipt: () => RejectReceiptScreen,

    NewCustomer: () => NewCustomerScreen,
    EditCustomer: () => EditCustomerScreen,
    RecordPayment: () => RecordPaymentScreen,
    Refund: () => RefundScreen,
    ReversePayment: () => ReversePaymentScreen,
    Handover: () => HandoverScreen,

    ChangeName: () => ChangeNameScreen,
    ChangePassword: () => ChangePasswordScreen,
    RenameCompany: () => RenameCompanyScreen,
    ProductForm: () => ProductFormScreen,
    PriceListForm: () => PriceListFormScreen,
    NewInvite: () => NewInviteScreen,
    EditMember: () => EditMemberScreen,
    WarehouseForm: () => WarehouseFormScreen,
    Import: () => ImportScreen,
};

export const GUEST_SCREENS: Screens<GuestRoutes> = {
    SignIn: () => SignInScreen,
    CreateCompany: () => CreateCompanyScreen,
    AcceptInvite: () => AcceptInviteScreen,
};
