import {button, field, fill, launchAs, meanwhile, openTab, see, seeNo, tap, tapAt, title, wait} from '../support/phone';
import {launchIntoDispatch, launchIntoDraft, launchIntoPayment} from '../support/steps';
import {allOrders, bookedOrder, company, fake, inNewWorld, mash, starter} from '../support/world';

inNewWorld();

describe('403', () => {
    test('a refused booking says why, keeps the form and signs nobody out', async () => {
        await launchIntoDraft();
        fake.refuse('bookOrder', 'forbidden', 'Your role does not allow this.');
        await tap('Book order');
        see('Your role does not allow this.');
        expect(field('Quantity of Calf Starter')).toHaveDisplayValue('40');
        expect([fake.sent('bookOrder').length, fake.sent('refresh').length]).toEqual([1, 0]);
    });

    test('a refused order says why, and can be tried again', async () => {
        // An open order would open from the device.
        await company.cancel(await bookedOrder([starter, 40]));
        await launchAs(company.sales);
        await openTab('Orders');
        fake.refuse('getOrder', 'forbidden', 'Your role does not allow this.');
        await tap(/^Lake Dairy/);
        see('Your role does not allow this.');
        await tap('Try again');
        see('Total: ₹10,000');
    });

    test('a refused customer says why, and can be tried again', async () => {
        await launchAs(company.sales);
        fake.refuse('getCustomer', 'forbidden', 'Your role does not allow this.');
        await tap(/^Lake Dairy/);
        see('Your role does not allow this.');
        await tap('Try again');
        see('Owes: ₹0');
    });
});

describe('409 on booking', () => {
    test('a shortfall marks each short line, and one tap takes what there is', async () => {
        await launchIntoDraft({'Calf Starter': '60', 'Layer Mash': '20'});
        // Deaf to events and with its next read held, the phone knows only what the refusal tells it.
        fake.silenceSockets();
        fake.holdRequest('listStock');
        await bookedOrder([starter, 40], [mash, 8]);
        await tap('Book order');
        see('55 available', '12 available', /Calf Starter.*55 available/);
        expect(await allOrders()).toHaveLength(1);

        await tap('Take 55 of Calf Starter');
        see('12 available');
        await tap('Take 12 of Layer Mash', 'Book order');
        see(/SO-2027-00002/, 'Total: ₹18,550');
        await company.assertStock(starter, 95, 95);
        await company.assertStock(mash, 20, 20);
    });

    test('a line that a colleague has just made short says so before it is sent', async () => {
        await launchIntoDraft({'Calf Starter': '60'});
        seeNo(/^Take /);
        await meanwhile(() => bookedOrder([starter, 40]));
        see('55 available', 'Take 55');
        expect(fake.sent('bookOrder')).toEqual([]);
    });

    test('over the credit limit, it books only on confirmation', async () => {
        await bookedOrder([mash, 10]);
        await company.admin.run('changeCustomer', {id: company.customerId, creditLimit: 12_000});
        await launchIntoDraft();
        await tap('Book order');
        see('Credit limit: ₹12,000', 'Owes: ₹4,000', 'This order: ₹10,000', 'Would owe: ₹14,000');
        await tap('Go back', 'Book order');
        expect(await allOrders()).toHaveLength(1);

        await tap('Book anyway');
        see('Credit warning confirmed by Sales Executive');
        expect(await allOrders()).toHaveLength(2);
    });

    test('a double tap on the new total does not also confirm the credit warning', async () => {
        await company.admin.run('changeCustomer', {id: company.customerId, creditLimit: 10_000});
        await launchIntoDraft();
        await meanwhile(() => company.admin.run('changeProduct', {id: starter.id, price: 260}));
        await tap('Book order');
        await tapAt(button('Book at the new total'));
        await tapAt(button('Book anyway'));
        expect(await allOrders()).toEqual([]);

        await wait();
        await tap('Book anyway');
        expect(await allOrders()).toMatchObject([{total: '10400.00'}]);
    });

    test('after a change of price, it books only at a total that was shown', async () => {
        await launchIntoDraft();
        const reprice = price => meanwhile(() => company.admin.run('changeProduct', {id: starter.id, price}));
        await reprice(260);
        see(/The price is now ₹260/);
        await tap('Book order');
        see('Total before: ₹10,000', 'New total: ₹10,400');

        await reprice(275);
        await tap('Book at the new total');
        see('Total before: ₹10,400', 'New total: ₹11,000');
        expect(await allOrders()).toEqual([]);
        await tap('Book at the new total');
        expect(await allOrders()).toMatchObject([{total: '11000.00'}]);
    });
});

describe('409 on dispatch', () => {
    test('a shortfall keeps the sheet, and one tap takes what can go', async () => {
        await launchIntoDispatch();
        fake.silenceSockets();
        await company.adjust(starter, -77);
        await tap('Confirm dispatch');
        see(/Calf Starter.*18/, '18 can go');
        expect(field('Driver name')).toHaveDisplayValue('Night Driver');
        await tap('Review dispatch');
        seeNo('Confirm dispatch');

        await tap('Take 18 of Calf Starter', 'Review dispatch', 'Confirm dispatch');
        await company.assertStock(starter, 0, 22);
    });

    test("a colleague's dispatch stops the summary that is up, until the sheet is filled in again", async () => {
        const order = await launchIntoDispatch();
        await meanwhile(() => company.dispatch(order, [[starter, 10]]));
        await tap('Confirm dispatch');
        see('This order has changed');
        expect(fake.sent('createLoad')).toEqual([]);

        await tap('Fill in what is left', 'It is another load', 'Review dispatch', 'Confirm dispatch');
        await company.assertStock(starter, 60, 5);
    });

    test('an order that was cancelled unheard cannot go', async () => {
        const order = await launchIntoDispatch();
        fake.silenceSockets();
        await company.cancel(order);
        await tap('Confirm dispatch');
        see(/^Cancelled by Sales Executive/);
        expect(button('Review dispatch')).toBeDisabled();
        await company.assertStock(starter, 95, 0);
    });
});

test('a payment above the balance is refused, and can be corrected', async () => {
    const order = await launchIntoPayment();
    await meanwhile(() => company.pay(order, 7_000));
    await tap('Confirm payment');
    expect(title()).toBe('Record payment');
    expect(field('Amount (₹)')).toHaveDisplayValue('4,000');
    await fill({'Amount (₹)': '3000'});
    await tap('Review payment', 'Confirm payment');
    see('Paid', 'Balance due: ₹0');
});
