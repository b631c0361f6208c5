import type {Action, ChangeEvent, ChangeType} from '@feed-erp/domain';
import type {Publish} from '../../db/store';

/** What a member must be able to read in order to hear of each kind of change. */
export const AUDIENCES: Record<ChangeType, Action> = {
    'stock.changed': 'stock.read',
    'order.changed': 'order.read',
    'receipt.changed': 'receipt.read',
    'customer.changed': 'customer.read',
    'product.changed': 'catalogue.read',
    'team.changed': 'warehouse.read',
};

interface Announcer {
    company: {id: string};
    publish: Publish;
}

export function announce({company, publish}: Announcer, event: ChangeEvent): void {
    publish({kind: 'change', companyId: company.id, event, action: AUDIENCES[event.type]});
}

/** A change to a member or an invite is for Administrators, and for the member whom it concerns. */
export function announceToAdmins({company, publish}: Announcer, id: string, alsoMemberId?: string): void {
    const event = {type: 'team.changed', id} as const;
    publish({kind: 'change', companyId: company.id, event, action: 'team.manage', alsoMemberId});
}
