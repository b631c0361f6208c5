/** The one writer of customers' details. */
import {can, type newCustomer, OPEN_STATUSES, Problem} from '@feed-erp/domain';
import type {z} from 'zod';
import {anyOf} from '../../db/fragments';
import {newId} from '../../db/ids';
import {customerKeys} from '../../db/matchKeys';
import {preparedInsert} from '../../db/prepared';
import type {Tables} from '../../db/tables';
import {named, toHundredthsOrNull} from '../../db/values';
import {findMember} from '../accounts/members';
import {findPriceListRow} from '../catalogue/priceListRecords';
import {announce} from '../core/announce';
import {requireInCompany, requireOwnership, type WriteCall} from '../core/call';
import {keepFormerNames} from '../core/formerNames';
import {invalid} from '../core/validation';
import {type Opening, removeStatement} from '../balances/posting';
import {setOpeningBalances} from '../payments/opening';
import {logChanges} from '../directory/changeLog';
import {refuseDuplicateCustomers} from './duplicates';

type Row = Tables['customers'];
type Fields = Omit<z.output<typeof newCustomer>, 'clientRequestId' | 'lastAttempt'>;

/** A new customer, or with an `id` a change to one: a field that is left out keeps its value, while null clears it. */
export type CustomerToSave = (Fields & {id?: undefined}) | (Partial<Fields> & {id: string});

const SHOWN_ON_ORDERS = ['name', 'phone', 'locality', 'salesMemberId'] as const;

const CHANGEABLE = [
    ...SHOWN_ON_ORDERS,
    ...(['sortKey', 'phoneKey', 'nameAndTownKey', 'lat', 'lng', 'priceListId', 'revision'] as const),
    ...(['creditLimit', 'limitChangedBy', 'limitChangedAt', 'limitChangedFrom'] as const),
];

const upsertCustomers = preparedInsert('customers', insert =>
    insert.onConflict(conflict =>
        conflict
            .column('id')
            .doUpdateSet(({ref}) => Object.fromEntries(CHANGEABLE.map(name => [name, ref(`excluded.${name}`)]))),
    ),
);

function blankCustomer({company, member, now}: WriteCall, id: string): Row {
    return {
        id,
        companyId: company.id,
        name: '',
        sortKey: '',
        phone: '',
        locality: '',
        phoneKey: '',
        nameAndTownKey: '',
        lat: null,
        lng: null,
        creditLimit: null,
        priceListId: null,
        createdBy: member.id,
        createdAt: now.toISOString(),
        salesMemberId: member.id,
        outstanding: 0n,
        credit: 0n,
        openingBalance: 0n,
        openingUnallocated: 0n,
        statementLength: 0n,
        limitChangedBy: null,
        limitChangedAt: null,
        limitChangedFrom: null,
        revision: 0n,
    };
}

export function requireOwnCustomer(call: WriteCall, {salesMemberId}: Row): void {
    requireOwnership(call, [salesMemberId], "Only this customer's Sales Executive, or an Administrator, can do this.");
}

function requireAdministrator({member}: WriteCall, deed: string): void {
    if (!can(member, 'customer.manage')) {
        throw new Problem('forbidden', `Only an Administrator can ${deed}.`);
    }
}

export async function requireSalesMember(call: WriteCall, id: string, path: string): Promise<void> {
    const member = await findMember(call, id);
    if (!member.active || !can(member, 'customer.change')) {
        throw invalid({path, message: `${member.name} is not an active Sales Executive or Administrator`});
    }
}

/** Managers hear nothing of customers, but the orders in their queue carry some of the fields. */
async function announceOpenOrders(call: WriteCall, customerIds: readonly string[]): Promise<void> {
    const rows = await call.db
        .selectFrom('orders')
        .select('warehouseId')
        .distinct()
        .where('customerId', 'in', anyOf(customerIds))
        .where('status', 'in', OPEN_STATUSES)
        .execute();
    rows.forEach(({warehouseId}) => announce(call, {type: 'order.changed', warehouseId}));
}

function withFields({member, now}: WriteCall, before: Row, fields: CustomerToSave): Row {
    const {name = before.name, phone = before.phone, locality = before.locality} = fields;
    const {lat = before.lat, lng = before.lng} = fields;
    const {salesMemberId = before.salesMemberId, priceListId = before.priceListId} = fields;
    const creditLimit = fields.creditLimit === undefined ? before.creditLimit : toHundredthsOrNull(fields.creditLimit);
    const contact = {...named(name), phone: phone ?? '', locality: locality ?? ''};
    const after = {...before, ...contact, ...customerKeys(contact), lat, lng, salesMemberId, priceListId, creditLimit};
    return fields.id && creditLimit !== before.creditLimit
        ? {...after, limitChangedBy: member.id, limitChangedAt: now.toISOString(), limitChangedFrom: before.creditLimit}
        : after;
}

async function storedCustomers({db}: WriteCall, customers: readonly CustomerToSave[]): Promise<Map<string, Row>> {
    const ids = customers.flatMap(({id}) => id ?? []);
    const rows = await db.selectFrom('customers').selectAll().where('id', 'in', anyOf(ids)).execute();
    return new Map(rows.map(row => [row.id, row]));
}

/**
 * Adds and changes any number of different customers in a few statements, with one event, and gives their ids. The
 * first new one takes the call's `newRecordId`.
 */
export async function saveCustomers(call: WriteCall, customers: readonly CustomerToSave[]): Promise<string[]> {
    if (customers.length === 0) {
        return [];
    }
    const stored = await storedCustomers(call, customers);
    const firstNew = customers.find(fields => !fields.id);
    const changes: {before: Row; after: Row; notDuplicateOf?: string[]}[] = [];
    const openings: Opening[] = [];
    const salesMemberIds = new Set<string>();
    const priceListIds = new Set<string | null>();
    const reworded: string[] = [];
    const renamed: Row[] = [];

    for (const fields of customers) {
        const before = fields.id
            ? requireInCompany(call, 'customer', stored.get(fields.id))
            : blankCustomer(call, fields === firstNew ? call.newRecordId : newId(call.now));
        requireOwnCustomer(call, before);
        const after = withFields(call, before, fields);
        if (after.salesMemberId !== before.salesMemberId) {
            requireAdministrator(call, "choose a customer's Sales Executive");
            salesMemberIds.add(after.salesMemberId);
        }
        if (after.priceListId !== before.priceListId) {
            requireAdministrator(call, "choose a customer's price list");
            priceListIds.add(after.priceListId);
        }
        const openingBalance = toHundredthsOrNull(fields.openingBalance) ?? 0n;
        if (fields.openingBalance !== undefined && openingBalance !== before.openingBalance) {
            requireAdministrator(call, 'set an opening balance');
            openings.push({customer: after, openingBalance});
        }
        if (fields.id && SHOWN_ON_ORDERS.some(field => after[field] !== before[field])) {
            reworded.push(fields.id);
        }
        if (fields.id && after.name !== before.name) {
            renamed.push(before);
        }
        changes.push({before, after, notDuplicateOf: fields.notDuplicateOf});
    }
    for (const id of salesMemberIds) {
        await requireSalesMember(call, id, 'salesMemberId');
    }
    for (const id of [...priceListIds].filter(each => each !== null)) {
        await findPriceListRow(call, id);
    }
    for (const {before, after, notDuplicateOf} of changes) {
        await refuseDuplicateCustomers(call, before, after, notDuplicateOf);
    }

    const rows = changes.map(({after}) => after);
    const ids = rows.map(row => row.id);
    const firstRevision = await logChanges(call, ids, {removed: false});
    rows.forEach((row, index) => (row.revision = firstRevision + BigInt(index)));
    await upsertCustomers(call.db, rows);
    await keepFormerNames(call.db, call.now, renamed);
    await setOpeningBalances(call, openings);
    if (reworded.length > 0) {
        await announceOpenOrders(call, reworded);
    }
    return ids;
}

export async function removeCustomer(call: WriteCall, id: string): Promise<void> {
    await removeStatement(call, id);
    await call.db.deleteFrom('customers').where('id', '=', id).execute();
    await logChanges(call, [id], {removed: true});
}
