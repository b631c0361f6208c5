import {can, type Member} from '@feed-erp/domain';
import type {Choice} from '../../components/Choices';
import {memberNames} from '../../utils/memberNames';

/** The members who can be given a customer, apart from `exceptId`. */
export function salesChoices(members: Member[], exceptId: string): Choice[] {
    const names = memberNames(members);
    return members
        .filter(member => member.active && member.id !== exceptId && can(member, 'customer.add'))
        .map(({id, name}) => ({value: id, label: names.get(id) ?? name}));
}
