import {csvFile} from '../scene';
import {Account} from './account';
import {anyReference, paymentsLike, typedReference} from './duplicates';
import {type Customer, figure, figureIfAny} from './records';
import {type Step, step, type StepMakers, type World} from './world';

const CREDIT_LIMITS = [null, null, 0, 500_000, 5_000_000];

const anyAmount = ({dice}: World) => dice.oneOf([1, dice.between(1, 5_000), dice.between(1, 900_000)]);
const anyBalance = (world: World) => world.dice.oneOf([0, 1, 1, -1]) * anyAmount(world) || 0;
const anyPhone = ({dice}: World) => dice.oneOf([0, 9_000_000_000 + dice.between(1, 6)]);
const typedPhone = ({dice}: World, phone: number) => (phone ? dice.oneOf(['', '0', '+91 ']) + phone : null);
const sharing = ({customers}: World, phone: number) => customers.filter(other => phone && other.phone === phone);
const hasTraded = ({account}: Customer) => account.orders.length + account.payments.length > 0;

/** For a step on one customer, mostly one who suits it. */
function forCustomer(
    make: (world: World, customer: Customer) => Step | undefined,
    suits: (customer: Customer) => boolean = () => true,
) {
    return (world: World) => {
        const customer = world.dice.recent(world.customers, suits);
        const made = customer && make(world, customer);
        return made && {...made, touches: {customers: [customer]}};
    };
}

const hasCredit = (customer: Customer) => customer.account.credit() > 0;

function addCustomer(world: World) {
    const {dice, customers} = world;
    const [by, creditLimit, name] = [world.seller(), dice.oneOf(CREDIT_LIMITS), `Dairy ${world.now()}`];
    const phone = anyPhone(world);
    const opening = dice.chance(by.role === 'admin' ? 70 : 5) ? anyBalance(world) : 0;
    return step({
        name: 'createCustomer',
        by,
        input: {
            name,
            creditLimit: figureIfAny(creditLimit),
            phone: typedPhone(world, phone),
            openingBalance: opening ? figure(opening) : undefined,
        },
        matches: sharing(world, phone),
        refusals: {forbidden: opening !== 0 && by.role !== 'admin'},
        apply({id}) {
            const customer = {
                id,
                name,
                creditLimit,
                salesMemberId: by.id,
                phone,
                account: new Account(),
                tenders: new Map(),
            };
            customer.account.setOpening(opening);
            customers.push(customer);
            this.touches = {customers: [customer]};
        },
    });
}

/** A payment or refund of `usual`, or sometimes of an amount that has been entered before. */
function tender(
    world: World,
    customer: Customer,
    name: 'recordPayment' | 'recordRefund',
    usual: number,
    rest: (amount: number) => Omit<Step<typeof name>, 'name' | 'by'>,
) {
    const {dice} = world;
    const isRefund = name === 'recordRefund';
    const [by, reference] = [isRefund ? world.admin : world.seller(), anyReference(dice)];
    const amount = (dice.chance(25) && dice.recent(customer.account.payments, () => true)?.amount) || usual;
    const {input, apply, ...others} = rest(amount);
    const method = dice.oneOf(['cash', 'cheque']);
    return step({
        ...{name, by, ...others},
        input: {...input, amount: figure(amount), method, reference: typedReference(dice, reference)},
        matches: paymentsLike(world, customer, {by, amount, reference, refund: isRefund}),
        apply(reply) {
            customer.tenders.set(reply.id, {by: by.id, at: world.now(), reference});
            apply(reply);
        },
    });
}

function payOrder(world: World) {
    const order = world.dice.recent(world.orders, each => each.customer.account.due(each) > 0);
    if (!order) {
        return undefined;
    }
    const {account} = order.customer;
    return tender(world, order.customer, 'recordPayment', world.dice.partOf(account.due(order)) || 1, amount => ({
        input: {orderId: order.id},
        refusals: {wrong_state: order.cancelled, overpayment: !order.cancelled && amount > account.due(order)},
        apply: ({id}) => account.pay(id, amount, order),
        touches: {orders: [order]},
    }));
}

function handOver(world: World) {
    const [from, to] = world.dice.chance(50) ? [world.sales, world.colleague] : [world.colleague, world.sales];
    const theirs = world.customers.filter(customer => customer.salesMemberId === from.id);
    return step({
        name: 'handOverCustomers',
        by: world.admin,
        input: {id: from.id, toMemberId: to.id},
        refusals: {},
        apply: () => theirs.forEach(customer => (customer.salesMemberId = to.id)),
    });
}

const lumpSum = forCustomer((world, customer) => {
    const {id, account} = customer;
    const usual = (world.dice.chance(50) && world.dice.partOf(Math.max(0, account.owed()))) || anyAmount(world);
    return tender(world, customer, 'recordPayment', usual, amount => ({
        input: {customerId: id},
        refusals: {},
        apply: payment => account.pay(payment.id, amount),
    }));
});

const useCredit = forCustomer(
    (world, {id, account}) =>
        step({name: 'useCredit', by: world.seller(), input: {id}, refusals: {}, apply: () => account.useCredit()}),
    hasCredit,
);

const refund = forCustomer((world, customer) => {
    const {id, account} = customer;
    return tender(world, customer, 'recordRefund', world.dice.partOf(account.credit()) || 1, amount => ({
        input: {customerId: id},
        refusals: {overpayment: amount > account.credit()},
        apply: made => account.refund(made.id, amount),
    }));
}, hasCredit);

const reverse = forCustomer(({dice, admin}, {account}) => {
    const payment = dice.recent(account.payments, each => !each.reversed);
    return (
        payment &&
        step({
            name: 'reversePayment',
            by: admin,
            input: {id: payment.id, reason: 'Bounced'},
            refusals: {wrong_state: payment.reversed},
            apply: () => account.reverse(payment),
        })
    );
});

const correctOpening = forCustomer((world, {id, account}) => {
    const balance = anyBalance(world);
    return step({
        name: 'changeCustomer',
        by: world.admin,
        input: {id, openingBalance: figure(balance)},
        refusals: {},
        apply: () => account.setOpening(balance),
    });
});

const editCustomer = forCustomer((world, customer) => {
    const [creditLimit, salesMemberId] = [world.dice.oneOf(CREDIT_LIMITS), world.seller().id];
    const phone = world.dice.oneOf([customer.phone, anyPhone(world)]);
    return step({
        name: 'changeCustomer',
        by: world.admin,
        input: {id: customer.id, creditLimit: figureIfAny(creditLimit), salesMemberId, phone: typedPhone(world, phone)},
        matches: phone === customer.phone ? [] : sharing(world, phone),
        refusals: {},
        apply: () => Object.assign(customer, {creditLimit, salesMemberId, phone}),
    });
});

const importBalance = forCustomer(
    (world, customer) => {
        const balance = anyBalance(world);
        return step({
            name: 'importCustomers',
            by: world.admin,
            input: {file: csvFile('Party,Balance', `${customer.name},${figure(balance)}`)},
            refusals: {},
            apply: () => hasTraded(customer) || customer.account.setOpening(balance),
        });
    },
    customer => !hasTraded(customer),
);

export const ACCOUNT_STEPS: StepMakers = {
    addCustomer: [2, addCustomer],
    editCustomer: [1, editCustomer],
    handOver: [1, handOver],
    correctOpening: [3, correctOpening],
    importBalance: [1, importBalance],
    payOrder: [8, payOrder],
    lumpSum: [6, lumpSum],
    useCredit: [3, useCredit],
    refund: [4, refund],
    reverse: [5, reverse],
};
