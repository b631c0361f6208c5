import type {Role, Workload} from '@feed-erp/domain';
import type {StackRoutes} from './routes';

type WithoutParams = {
    [Name in keyof StackRoutes]: undefined extends StackRoutes[Name] ? Name : never;
}[keyof StackRoutes];

export interface Tab {
    label: string;
    icon: string;
    home: WithoutParams;
    /** The waiting work that the tab's badge counts. */
    badge?: keyof Workload | 'drafts';
}

export const TABS: Record<Role, readonly [Tab, ...Tab[]]> = {
    admin: [
        {label: 'Dashboard', icon: 'view-dashboard', home: 'Dashboard'},
        {label: 'Catalogue', icon: 'sack', home: 'Catalogue'},
        {label: 'Team', icon: 'account-multiple', home: 'Team'},
        {label: 'Receipts', icon: 'tray-arrow-down', home: 'Receipts'},
    ],
    sales: [
        {label: 'Customers', icon: 'storefront', home: 'Customers'},
        {label: 'Orders', icon: 'clipboard-text', home: 'Orders', badge: 'drafts'},
        {label: 'Payments', icon: 'cash-multiple', home: 'Payments'},
    ],
    warehouse: [
        {label: 'Stock', icon: 'warehouse', home: 'Stock'},
        {label: 'Incoming', icon: 'tray-arrow-down', home: 'Incoming', badge: 'pendingReceipts'},
        {label: 'Dispatch', icon: 'truck', home: 'DispatchQueue', badge: 'awaitingDispatch'},
    ],
};
