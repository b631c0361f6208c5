import type {Member, Role} from './entities/accounts';

/** Which of the company's records a role reaches: all, the member's own, or those of the member's warehouse. */
type Reach = 'all' | 'own' | 'warehouse';

const EVERYONE = {admin: 'all', sales: 'all', warehouse: 'all'} as const;
const ADMIN = {admin: 'all'} as const;
const SALES = {admin: 'all', sales: 'all'} as const;
const SALES_OWN = {admin: 'all', sales: 'own'} as const;
const WAREHOUSE = {admin: 'all', warehouse: 'warehouse'} as const;
const SALES_AND_WAREHOUSE = {...SALES, ...WAREHOUSE} as const;

/** Every permission in the product. A role that an action does not name is denied. */
const PERMISSIONS = {
    'profile.read': EVERYONE,
    'profile.write': EVERYONE,
    'company.write': ADMIN,
    'catalogue.read': EVERYONE,
    'catalogue.write': ADMIN,
    'priceList.read': SALES,
    'priceList.write': ADMIN,
    'warehouse.read': EVERYONE,
    'warehouse.write': ADMIN,
    'stock.read': SALES_AND_WAREHOUSE,
    'stock.adjust': ADMIN,
    'customer.read': SALES,
    'customer.add': SALES,
    'customer.change': SALES_OWN,
    'customer.manage': ADMIN,
    'order.read': SALES_AND_WAREHOUSE,
    'order.book': SALES,
    'order.amend': SALES_OWN,
    'order.cancel': SALES_OWN,
    'order.close': ADMIN,
    'order.dispatch': WAREHOUSE,
    'order.return': WAREHOUSE,
    'dispatch.undo': WAREHOUSE,
    'payment.read': SALES,
    'payment.record': SALES,
    'payment.correct': ADMIN,
    'receipt.read': WAREHOUSE,
    'receipt.expect': ADMIN,
    'receipt.receive': WAREHOUSE,
    'team.manage': ADMIN,
    'dashboard.read': ADMIN,
    'spreadsheet.import': ADMIN,
    'spreadsheet.export': ADMIN,
} as const satisfies Record<string, Partial<Record<Role, Reach>>>;

export type Action = keyof typeof PERMISSIONS;
export type Actor = Pick<Member, 'id' | 'role' | 'warehouseId'>;

export function reachOf(role: Role, action: Action): Reach | undefined {
    const reaches: Partial<Record<Role, Reach>> = PERMISSIONS[action];
    return reaches[role];
}

/** Without a record, whether the member's role has the action at all. With one, whether it reaches that record. */
export function can(
    actor: Actor,
    action: Action,
    record?: {ownerIds?: readonly string[]; warehouseId?: string},
): boolean {
    const reach = reachOf(actor.role, action);
    if (!reach || !record || reach === 'all') {
        return reach !== undefined;
    }
    return reach === 'own' ? !!record.ownerIds?.includes(actor.id) : record.warehouseId === actor.warehouseId;
}
