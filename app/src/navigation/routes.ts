import type {DirectoryEntry, ListedInvite, Member, OrderStatus, Product, Warehouse} from '@feed-erp/domain';
import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

/** The first screen of every tab's stack. */
export const TAB_HOME = 'TabHome';

export type OrderFilter = 'all' | 'mine' | 'today' | 'unpaid' | OrderStatus;
export type ImportKind = 'customers' | 'products';

/** Screens that any tab's stack can show. */
export type StackRoutes = {
    Orders: {filter: OrderFilter} | undefined;
    Order: {id: string};

    Receipts: undefined;
    Receipt: {id: string};
    Incoming: undefined;
    Stock: undefined;
    StockHistory: {warehouseId: string; productId: string};
    ReservedOrders: {warehouseId: string; productId: string};
    DispatchQueue: undefined;
    Register: {warehouseId?: string} | undefined;
    Slip: {id: string; orderId: string};

    Dashboard: undefined;
    LowStock: undefined;
    Customers: undefined;
    Customer: {customer: DirectoryEntry};
    Debtors: undefined;
    Payments: undefined;
    Payment: {id: string};

    Profile: undefined;
    Catalogue: undefined;
    PriceLists: undefined;
    Team: undefined;
    Member: {id: string};
    Invite: {invite: ListedInvite};
    Export: undefined;
};

/** Forms, which open over the tabs. */
export type ModalRoutes = {
    NewOrder: {customer: DirectoryEntry} | undefined;
    /** `productId` is the line to start typing in. `billOnly` corrects the bill of a dispatched order. */
    ChangeOrder: {id: string; productId?: string; billOnly?: boolean};
    CancelOrder: {id: string};
    CloseOrder: {id: string};

    DispatchSheet: {warehouseId: string} & ({orderId: string} | {orderIds: string[]});
    UndoDispatch: {id: string; orderId: string};
    ReturnGoods: {id: string};
    AdjustStock: {warehouseId: string; productId: string};
    NewReceipt: {unplanned: boolean};
    Receive: {id: string};
    RejectReceipt: {id: string};

    NewCustomer: undefined;
    EditCustomer: {id: string};
    RecordPayment: {customerId: string; orderId?: string};
    Refund: {customerId: string};
    ReversePayment: {id: string};
    Handover: {memberId: string};

    ChangeName: undefined;
    ChangePassword: undefined;
    RenameCompany: undefined;
    ProductForm: {product: Product} | undefined;
    PriceListForm: {id: string} | undefined;
    NewInvite: undefined;
    EditMember: {member: Member};
    WarehouseForm: {warehouse: Warehouse} | undefined;
    Import: {kind: ImportKind} | undefined;
};

export type GuestRoutes = {SignIn: undefined; CreateCompany: undefined; AcceptInvite: undefined};

export type Routes = StackRoutes & ModalRoutes & GuestRoutes & {Tabs: {screen: string; params: object} | undefined};

export interface RouteProps<Name extends keyof Routes> {
    route: {params: Routes[Name]};
}

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
    return useNavigation();
}
