import {can, type Member} from '@feed-erp/domain';
import type {Choice} from '../../components/Choices';

/** The members who can be given a customer, apart from `exceptId`. */
export function salesChoices(members: Member[], exceptId: string): Choice[] {
    return members
        .filter(member => member.active && member.id !== exceptId && can(member, 'customer.add'))
        .map(({id, name}) => ({value: id, label: name}));
}
