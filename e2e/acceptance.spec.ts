import {newEmail} from './support/company';
import {expect, test} from './support/fixtures';
import {
    acceptInvite,
    addCustomer,
    addDairyPellet,
    createCompany,
    dispatchBags,
    draftOrder,
    invite,
    OFFLINE,
    openFirstOrder,
    pay,
    QUANTITY,
    savedOnDevice,
    stockRow,
} from './support/steps';

test('acceptance check 1: a new company shows zeros and an empty catalogue', async ({server, openApp}) => {
    const admin = await openApp(server.url);
    await createCompany(admin, newEmail());
    for (const figure of ['Booked today, 0', 'Waiting for dispatch, 0', 'Unpaid balance, ₹0', 'Low stock, 0']) {
        await expect(admin.button(figure)).toBeVisible();
    }
    await expect(admin.text('Next: add your products')).toBeVisible();
    await admin.open('Catalogue');
    await expect(admin.text('No products in catalogue')).toBeVisible();
});

test('acceptance check 2: an invited Sales Executive lands on Sales home', async ({
    server,
    company,
    phoneOf,
    openApp,
}) => {
    const code = await invite(await phoneOf(company.admin), newEmail());
    const invited = await openApp(server.url);
    await acceptInvite(invited, code);
    await expect(invited.page.getByRole('tab')).toHaveText([/Customers/, /Orders/, /Payments/]);
});

test('acceptance check 3: 95 received against 100 expected is 95 in stock', async ({company, phoneOf}) => {
    const manager = await phoneOf(company.manager);
    await company.expectBags(100);
    await manager.open('Incoming, 1 waiting');
    await manager.tap(manager.row('Feed Mill'));
    await manager.fill({[QUANTITY]: '95'});
    await manager.tap('Review receipt');
    await expect(manager.fact('Dairy Pellet (100 expected): 95 bags')).toBeVisible();
    await manager.tap('Confirm receipt');
    await expect(manager.text('No deliveries expected')).toBeVisible();
    await manager.open('Stock');
    await manager.tap(stockRow(manager, 95, 0, 95));
    await expect(manager.button(/^Received from Feed Mill, DN-1.*Store Desk, \+95$/)).toBeVisible();
});

test("acceptance check 4: booking 40 of 95 changes the warehouse's screen by itself", async ({company, phoneOf}) => {
    await company.stock(95);
    const [sales, manager] = [await phoneOf(company.sales), await phoneOf(company.manager)];
    await expect(stockRow(manager, 95, 0, 95)).toBeVisible();
    await draftOrder(sales, '40');
    await sales.tap('Book order');
    await expect(sales.fact('Balance due: ₹10,000')).toBeVisible();
    await expect(sales.text('Booked')).toBeVisible();
    await expect(stockRow(manager, 95, 40, 55)).toBeVisible();
    await expect(manager.tab('Dispatch, 1 waiting')).toBeVisible();
});

test('acceptance check 5: 60 against 55 available is refused by name', async ({company, phoneOf}) => {
    await company.stock(95);
    await company.book(40);
    const [sales, manager] = [await phoneOf(company.sales), await phoneOf(company.manager)];
    await draftOrder(sales, '60');
    await sales.tap('Book order');
    await expect(sales.text('Dairy Pellet: 55 available')).toBeVisible();
    await expect(sales.field(QUANTITY)).toHaveValue('60');
    await expect(stockRow(manager, 95, 40, 55)).toBeVisible();
    await sales.tap('Take 55 of Dairy Pellet');
    await sales.tap('Book order');
    await expect(stockRow(manager, 95, 95, 0)).toBeVisible();
});

test('acceptance check 6: an order of 40 goes out as 25 and then 15', async ({company, phoneOf}) => {
    await company.stock(95);
    const [sales, manager] = [await phoneOf(company.sales), await phoneOf(company.manager)];
    await manager.open('Dispatch');
    await expect(manager.text('Nothing to dispatch')).toBeVisible();
    await draftOrder(sales, '40');
    await sales.tap('Book order');

    await manager.tap(manager.button(/^Hill Dairy.*40 bags 2,000 kg/));
    await dispatchBags(manager, '25');
    await expect(sales.text('Partially Dispatched')).toBeVisible();
    await expect(sales.button(/^Dairy Pellet.*25 of 40 dispatched/)).toBeVisible();
    await expect(sales.fact(/^Dispatched by Store Desk.*MH 15 XX 0101.*Route Driver/)).toBeVisible();
    await manager.open('Stock');
    await expect(stockRow(manager, 70, 15, 55)).toBeVisible();

    await manager.open('Dispatch');
    await manager.tap(manager.button(/^Hill Dairy.*15 bags 750 kg/));
    await expect(manager.field(QUANTITY)).toHaveValue('15');
    await dispatchBags(manager);
    await expect(sales.text('Dispatched')).toBeVisible();
    await expect(manager.text('Nothing to dispatch')).toBeVisible();
});

test('acceptance check 7: 4,000 is Partial, 6,000 more is Paid, and 1 more is refused', async ({company, phoneOf}) => {
    await company.stock(95);
    await company.book(40);
    const [sales, other] = [await phoneOf(company.sales), await phoneOf(company.sales)];
    // A paid order offers no payment, so the last one comes from a form that was already open.
    for (const phone of [sales, other]) {
        await openFirstOrder(phone);
        await phone.tap('Record payment');
    }
    await pay(sales, '₹ 4,000');
    await expect(sales.heading('Order')).toBeVisible();
    await expect(sales.text('Partial payment')).toBeVisible();
    await sales.tap('Record payment');
    await expect(sales.field('Amount (₹)')).toHaveValue('6000');
    await pay(sales);
    await expect(sales.heading('Order')).toBeVisible();
    await expect(sales.text('Paid')).toBeVisible();

    await other.fill({'Amount (₹)': '1'});
    await other.tap('Review payment');
    await expect(other.page.getByRole('alert').first()).toContainText('more than the ₹0 due');
    await expect(other.field('Amount (₹)')).toHaveValue('1');
    await sales.open('Payments');
    await expect(sales.row('Hill Dairy')).toHaveText([/₹6,000/, /₹4,000/]);
});

test('acceptance check 8: only an order with no dispatch can be cancelled', async ({company, phoneOf}) => {
    await company.stock(100);
    await company.book(40);
    const [sales, manager] = [await phoneOf(company.sales), await phoneOf(company.manager)];
    await openFirstOrder(sales);
    await sales.tap('Cancel order');
    await sales.fill({Reason: 'Too late'});
    await manager.open('Dispatch');
    await manager.tap(manager.row('Hill Dairy'));
    await dispatchBags(manager, '25');
    await expect(sales.text('Partially Dispatched')).toBeVisible();
    await expect(sales.button('Cancel order')).toBeDisabled();
    await expect(sales.page.getByRole('alert').first()).toContainText('Dispatched by Store Desk');
    await sales.tap('Keep order');
    await sales.tap('Discard');
    await expect(sales.heading('Order')).toBeVisible();
    await expect(sales.button('Cancel order')).toHaveCount(0);

    await company.book(30);
    await manager.open('Stock');
    await expect(stockRow(manager, 75, 45, 30)).toBeVisible();
    await sales.tap('Back');
    await sales.tap(sales.button(/^Hill Dairy, SO-\d+-00002/));
    await sales.tap('Cancel order');
    await sales.fill({Reason: 'Not needed'});
    await sales.tap('Cancel order');
    await expect(sales.fact(/^Cancelled by Sales Desk.*Not needed/)).toBeVisible();
    await expect(stockRow(manager, 75, 15, 60)).toBeVisible();
});

test('acceptance check 9: a Warehouse Manager cannot book through the API', async ({company}) => {
    await company.stock(95);
    const {status, body} = await company.manager.send('POST', '/orders', company.booking(1));
    expect([status, body.code]).toEqual([403, 'forbidden']);
    expect(await company.admin.list('/orders')).toEqual([]);
});

test('acceptance check 10: offline, Orders stays up and New order cannot be sent', async ({company, phoneOf}) => {
    await company.stock(95);
    await company.book(40);
    const sales = await phoneOf(company.sales);
    await sales.open('Orders');
    await expect(sales.row('Hill Dairy')).toHaveCount(1);
    await expect.poll(() => savedOnDevice(sales)).toMatch(/^(?=.*listProducts)(?=.*directoryPosition)/);
    await sales.page.context().setOffline(true);
    await expect(sales.text(OFFLINE)).toBeVisible();
    await expect(sales.text(/^Stale: as of /)).toBeVisible();
    await expect(sales.row('Hill Dairy')).toHaveCount(1);

    await sales.tap('New order');
    await sales.tap('Choose customer');
    await sales.tap(sales.question().getByRole('button', {name: /^Hill Dairy/}));
    await addDairyPellet(sales, '5');
    await expect(sales.button('Book order')).toBeDisabled();
    await expect(sales.text('Connect to book, dispatch or confirm')).toBeVisible();

    await company.book(10);
    await sales.page.context().setOffline(false);
    await expect(sales.button('Book order')).toBeEnabled();
    await expect(sales.text('45 available')).toBeVisible();
    expect(await company.admin.list('/orders')).toHaveLength(2);
});

test('acceptance check 11: with location denied, the customer saves without coordinates', async ({
    company,
    phoneOf,
}) => {
    const sales = await phoneOf(company.sales, {permissions: []});
    await addCustomer(sales, 'Lake Poultry');
    await sales.tap('Capture location');
    await expect(sales.text(/^Location permission was denied/)).toBeVisible();
    await sales.tap('Save customer');
    await expect(sales.heading('Lake Poultry')).toBeVisible();
    expect(await company.sales.list('/customers', {q: 'lake'})).toMatchObject([{lat: null, lng: null}]);
});
