import {type Customer, OPEN_STATUSES, Problem, type ValidInput} from '@feed-erp/domain';
import {named, toHundredthsOrNull} from '../../db/values';
import {announce} from '../core/announce';
import {type Call, type Command, nothing, requireOwnership, type WriteCall} from '../core/call';
import {withChanges} from '../core/changes';
import {logChange} from './directory';
import {findCustomer, latestOrderIds, toCustomer} from './records';

async function save(call: WriteCall, id: string, fields: ValidInput<'createCustomer'>): Promise<Customer> {
    const {name, phone, locality, lat = null, lng = null, creditLimit} = fields;
    const revision = await logChange(call, id, {removed: false});
    const columns = {...named(name), phone, locality, lat, lng, creditLimit: toHundredthsOrNull(creditLimit), revision};
    const origin = {companyId: call.company.id, createdBy: call.member.id, createdAt: call.now.toISOString()};
    const row = await call.db
        .insertInto('customers')
        .values({id, ...origin, ...columns, outstanding: 0n})
        .onConflict(conflict => conflict.column('id').doUpdateSet(columns))
        .returningAll()
        .executeTakeFirstOrThrow();
    return toCustomer(row);
}

async function findOwnCustomer(call: Call, id: string): Promise<Customer> {
    const customer = await findCustomer(call, id);
    requireOwnership(call, [customer.createdBy], 'Only whoever added this customer, or an Administrator, can do this.');
    return customer;
}

function warehousesWithOpenOrders({db}: Call, id: string): Promise<{warehouseId: string}[]> {
    const open = db.selectFrom('orders').where('customerId', '=', id).where('status', 'in', OPEN_STATUSES);
    return open.select('warehouseId').distinct().execute();
}

export const createCustomer: Command<'createCustomer'> = {
    replay: findCustomer,
    apply: (call, fields) => save(call, call.newRecordId, fields),
};

export const changeCustomer: Command<'changeCustomer'> = {
    replay: findCustomer,
    async apply(call, change) {
        const before = await findOwnCustomer(call, change.id);
        const after = await save(call, before.id, withChanges(before, change));
        // Managers hear nothing of customers, but the orders in their queue carry these three.
        if ((['name', 'phone', 'locality'] as const).some(field => after[field] !== before[field])) {
            for (const {warehouseId} of await warehousesWithOpenOrders(call, before.id)) {
                announce(call, {type: 'order.changed', warehouseId});
            }
        }
        return after;
    },
};

export const deleteCustomer: Command<'deleteCustomer'> = {
    replay: nothing,
    async apply(call, {id}) {
        const {name} = await findOwnCustomer(call, id);
        if ((await latestOrderIds(call, id, 1)).length > 0) {
            throw new Problem('in_use', `${name} has orders, and so cannot be deleted.`);
        }
        await call.db.deleteFrom('customers').where('id', '=', id).execute();
        await logChange(call, id, {removed: true});
    },
};
