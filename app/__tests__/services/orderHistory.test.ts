import {sparingHistory} from '../../src/services/orderHistory';
import {bookedOrder, company, inNewWorld, starter} from '../support/world';

inNewWorld();

let replies, order;

/** A member's writes, from a phone that holds these copies. */
const writerWith = (user, copies) =>
    sparingHistory(
        async (name, input) => {
            replies.push(await user.run(name, input));
            return replies.at(-1);
        },
        () => copies,
    );

const loadOf = ({id, revision, lines}) => ({
    clientRequestId: id,
    vehicleNo: 'KA 05 MX 7310',
    driverName: 'Day Driver',
    orders: [{orderId: id, expectedRevision: revision, lines: [{orderLineId: lines[0].id, quantity: 5}]}],
});
const steps = ({timeline}) => timeline.map(({type}) => type);

beforeEach(async () => {
    replies = [];
    order = await bookedOrder([starter, 40]);
    await company.dispatch(order, [[starter, 10]]);
    await company.pay(order, 500);
    order = await company.reload(order);
});

test("a load's reply carries only its own history, and the order is whole after it and after a repeat", async () => {
    const write = writerWith(company.admin, [order]);
    const loads = [await write('createLoad', loadOf(order)), await write('createLoad', loadOf(order))];
    const [sent] = replies[0].orders;
    expect([steps(sent), sent.dispatches, sent.payments]).toEqual([['dispatched'], loads[0].dispatches, []]);
    const whole = await company.reload(order);
    expect(loads.map(load => load.orders)).toEqual([[whole], [whole]]);
});

test("so does an amendment's, and its note reaches the earlier dispatches", async () => {
    const change = {id: order.id, expectedRevision: order.revision, note: 'By the back gate'};
    expect(await writerWith(company.sales, [order])('amendOrder', change)).toEqual(await company.reload(order));
    expect([steps(replies[0]), replies[0].dispatches]).toEqual([['amended'], []]);
});

test('a phone whose copy is of another revision asks for the whole order', async () => {
    await company.amend(order, [[starter, 45]]);
    const {orders} = await writerWith(company.admin, [order])('createLoad', loadOf(await company.reload(order)));
    expect(orders).toEqual([await company.reload(order)]);
});

test('a payment that the copy had missed is in the figures, and the history is marked as incomplete', async () => {
    await company.pay(order, 700);
    const {orders} = await writerWith(company.admin, [order])('createLoad', loadOf(order));
    expect(orders).toMatchObject([{paidAmount: '1200.00', abridged: true}]);
});
