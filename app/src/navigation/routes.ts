import type {DirectoryEntry, Invite, Member, Product, Warehouse} from '@feed-erp/domain';
import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

/** The first screen of every tab's stack. */
export const TAB_HOME = 'TabHome';

export type OrderFilter = 'all' | 'booked' | 'partially_dispatched' | 'dispatched' | 'cancelled' | 'unpaid' | 'today';

/** Screens that any tab's stack can show. */
export type StackRoutes = {
    Profile: undefined;
    Dashboard: undefined;
    LowStock: undefined;
    Catalogue: undefined;
    Team: undefined;
    Member: {id: string};
    Invite: {invite: Invite};
    Receipts: undefined;
    Receipt: {id: string};
    Incoming: undefined;
    Customers: undefined;
    Customer: {customer: DirectoryEntry};
    Orders: {filter: OrderFilter} | undefined;
    Order: {id: string};
    Payments: undefined;
    Stock: undefined;
    StockHistory: {warehouseId: string; productId: string};
    DispatchQueue: undefined;
};

/** Forms, which open over the tabs. */
export type ModalRoutes = {
    NewOrder: {customer: DirectoryEntry} | undefined;
    CancelOrder: {id: string};
    CloseOrder: {id: string};
    DispatchSheet: {orderId: string; warehouseId: string};
    NewCustomer: undefined;
    EditCustomer: {id: string};
    RecordPayment: {customerId: string; orderId?: string};
    AdjustStock: {warehouseId: string; productId: string};
    NewReceipt: {unplanned: boolean};
    Receive: {id: string};
    RejectReceipt: {id: string};
    ProductForm: {product: Product} | undefined;
    NewInvite: undefined;
    EditMember: {member: Member};
    WarehouseForm: {warehouse: Warehouse} | undefined;
};

export type GuestRoutes = {SignIn: undefined; CreateCompany: undefined; AcceptInvite: undefined};

export type Routes = StackRoutes & ModalRoutes & GuestRoutes & {Tabs: {screen: string; params: object} | undefined};

export interface RouteProps<Name extends keyof Routes> {
    route: {params: Routes[Name]};
}

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
    return useNavigation();
}
