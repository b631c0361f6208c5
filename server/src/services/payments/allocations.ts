import {
    absolute,
    add,
    allocate,
    type DebtKind,
    type Figure,
    isPositive,
    negate,
    type Payment,
    sum,
} from '@feed-erp/domain';
import {type Given, prepared, preparedInsert} from '../../db/prepared';
import type {Hundredths} from '../../db/tables';
import {toFigure, toHundredths} from '../../db/values';
import {announce} from '../core/announce';
import type {Call, WriteCall} from '../core/call';
import {savePaidAmount} from '../orders/writer/orderWriter';
import {ordersWithIds} from '../orders/records/orders';
import {addToOpening, postToBalance} from '../balances/posting';
import {addToUnallocated} from './paymentWriter';
import type {Wording} from './wording';

/** Past this many orders, one event for each warehouse stands for them all, so that no socket is flooded. */
const MOST_ORDER_EVENTS = 20;

/** Some money against a debt. As a change, a negative amount takes the money back off it. */
export interface Allocated {
    moneyId: string;
    debtId: string;
    kind: DebtKind;
    amount: Figure;
}

const addAllocation = preparedInsert('allocations', insert =>
    insert.onConflict(conflict =>
        conflict
            .columns(['debtId', 'moneyId'])
            .doUpdateSet(column => ({amount: column('allocations.amount', '+', column.ref('excluded.amount'))})),
    ),
);

const lowerAllocation = prepared((db, given: Given<{debtId: string; moneyId: string; amount: Hundredths}>) =>
    db
        .updateTable('allocations')
        .set(column => ({amount: column('amount', '+', given.amount)}))
        .where('debtId', '=', given.debtId)
        .where('moneyId', '=', given.moneyId),
);

/** What stands against one debt, or what some money pays: newest first, and an opening balance last. */
export async function allocationsOf(
    {db}: Call,
    customerId: string,
    side: 'debtId' | 'moneyId',
    id: string,
): Promise<Allocated[]> {
    const other = side === 'debtId' ? 'moneyId' : 'debtId';
    const rows = await db
        .selectFrom('allocations')
        .select(['moneyId', 'debtId', 'kind', 'amount'])
        .where(side, '=', id)
        .where('amount', '>', 0n)
        .orderBy(column => column(other, '=', customerId))
        .orderBy(other, 'desc')
        .execute();
    return rows.map(({moneyId, debtId, kind, amount}) => ({moneyId, debtId, kind, amount: toFigure(amount)}));
}

function netBy(changes: readonly Allocated[], key: 'debtId' | 'moneyId'): Map<string, Hundredths> {
    const nets = new Map<string, Hundredths>();
    changes.forEach(change => nets.set(change[key], (nets.get(change[key]) ?? 0n) + toHundredths(change.amount)));
    return new Map([...nets].filter(([, net]) => net !== 0n));
}

async function payOrders(call: WriteCall, nets: Map<string, Hundredths>, wording: Wording): Promise<void> {
    const orders = nets.size > 0 ? await ordersWithIds(call, [...nets.keys()]) : [];
    const many = orders.length > MOST_ORDER_EVENTS;
    const forEach = many ? {...call, publish: () => undefined} : call;
    for (const order of orders) {
        const net = nets.get(order.id) ?? 0n;
        const amount = toFigure(net);
        await savePaidAmount(forEach, order, add(order.paidAmount, amount), wording(absolute(amount), net > 0n));
    }
    for (const warehouseId of new Set(many ? orders.map(order => order.warehouseId) : [])) {
        announce(call, {type: 'order.changed', warehouseId});
    }
}

/** The one writer of allocations. It moves money on and off a customer's debts, which never changes what they owe. */
export async function changeAllocations(
    call: WriteCall,
    customerId: string,
    changes: readonly Allocated[],
    wording: Wording,
): Promise<void> {
    const {db, company} = call;
    for (const {debtId, moneyId, kind, amount: figure} of changes) {
        const amount = toHundredths(figure);
        await (amount > 0n
            ? addAllocation(db, [{debtId, moneyId, kind, companyId: company.id, amount, reversedAmount: 0n}])
            : lowerAllocation(db, {debtId, moneyId, amount}));
    }

    // A payment is positive as money and negative as a debt (a refund). An opening balance is the other way round.
    const shiftUnallocated = (id: string, rise: Hundredths): Promise<unknown> =>
        id === customerId ? addToOpening(db, {id, rise: -rise}) : addToUnallocated(db, {id, rise});
    const change = {outstanding: 0n, credit: 0n};
    for (const [id, net] of netBy(changes, 'moneyId')) {
        await shiftUnallocated(id, -net);
        change.credit -= net;
    }
    const offOrders = changes.filter(({kind}) => kind !== 'order');
    for (const [id, net] of netBy(offOrders, 'debtId')) {
        await shiftUnallocated(id, net);
        change.outstanding -= net;
    }
    await postToBalance(call, customerId, change);
    const onOrders = changes.filter(({kind}) => kind === 'order');
    await payOrders(call, netBy(onOrders, 'debtId'), wording);
}

/** The changes that take up to `amount` back off these allocations, in their order. */
export function takingBack(
    allocated: readonly Allocated[],
    amount = sum(allocated.map(each => each.amount)),
): Allocated[] {
    return allocate(amount, allocated, each => each.amount).map(part => ({...part.item, amount: negate(part.amount)}));
}

/** Frees a payment from all that it pays, which goes on listing it, or a refund from the money that funded it. */
export async function reverseAllocations(
    call: WriteCall,
    {id, customerId, amount}: Payment,
    wording: Wording,
): Promise<void> {
    await call.db
        .updateTable('allocations')
        .set(({ref}) => ({reversedAmount: ref('amount')}))
        .where('moneyId', '=', id)
        .execute();
    const allocated = await allocationsOf(call, customerId, isPositive(amount) ? 'moneyId' : 'debtId', id);
    await changeAllocations(call, customerId, takingBack(allocated), wording);
}
