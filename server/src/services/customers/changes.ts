import {Problem} from '@feed-erp/domain';
import {type Command, nothing} from '../core/call';
import {findCustomer, findCustomerRow} from '../directory/records';
import {historyOf} from './history';
import {removeCustomer, requireOwnCustomer, saveCustomers} from './saving';

export const createCustomer: Command<'createCustomer'> = {
    replay: findCustomer,
    async apply(call, fields) {
        await saveCustomers(call, [fields]);
        return findCustomer(call, call.newRecordId);
    },
};

export const changeCustomer: Command<'changeCustomer'> = {
    replay: findCustomer,
    async apply(call, change) {
        await saveCustomers(call, [change]);
        return findCustomer(call, change.id);
    },
};

export const deleteCustomer: Command<'deleteCustomer'> = {
    replay: nothing,
    async apply(call, {id}) {
        const customer = await findCustomerRow(call, id);
        requireOwnCustomer(call, customer);
        const history = await historyOf(call, customer);
        if (history) {
            throw new Problem('in_use', `${customer.name} has ${history}, and so cannot be deleted.`);
        }
        await removeCustomer(call, id);
    },
};
