import {expect, test} from './support/fixtures';
import {dispatchBags, draftOrder, openFirstOrder, QUANTITY} from './support/steps';

test.beforeEach(({company}) => company.stock(95));

test("a usual product is booked in 3 taps from the dealer's page, and any other in 4", async ({company, phoneOf}) => {
    const sales = await phoneOf(company.sales);
    await draftOrder(sales, '1');
    await sales.tap('Book order');
    await expect(sales.heading('Order')).toBeVisible();
    // The first of those taps opened the dealer's page, and the sign-in took one before it.
    expect(sales.taps - 2).toBe(4);

    await sales.tap('Back');
    sales.taps = 0;
    await sales.tap('New order');
    await sales.tap(sales.row('Dairy Pellet'));
    await expect(sales.field(QUANTITY)).toBeFocused();
    await sales.page.keyboard.type('12');
    await sales.tap('Book order');
    await expect(sales.fact('Balance due: ₹3,000')).toBeVisible();
    expect(sales.taps).toBe(3);
});

test('a full dispatch on a recent vehicle takes 4 taps from the queue', async ({company, phoneOf}) => {
    await company.dispatch(await company.book(5), 5);
    const order = await company.book(40);
    const manager = await phoneOf(company.manager);
    await manager.open('Dispatch');
    manager.taps = 0;
    await manager.tap(manager.row('Hill Dairy'));
    await manager.choose('MH 15 XX 0101 · Route Driver');
    await manager.tap('Review dispatch');
    await expect(manager.question()).toContainText(/completes.*40 bags.*2,000 kg.*MH 15 XX 0101.*Route Driver/);
    await manager.tap('Confirm dispatch');
    await expect(manager.text('Nothing to dispatch')).toBeVisible();
    expect(manager.taps).toBe(4);
    expect(await company.admin.get(`/orders/${order.id}`)).toMatchObject({status: 'dispatched'});
});

test('a line that a colleague makes short says so before it is sent', async ({company, phoneOf}) => {
    const sales = await phoneOf(company.sales);
    await draftOrder(sales, '60');
    await expect(sales.text('95 available')).toBeVisible();
    await company.book(40);
    await expect(sales.button('Take 55 of Dairy Pellet')).toBeVisible();
});

test('a changed price and then the credit limit each need a confirmation', async ({company, phoneOf}) => {
    await company.book(4);
    await company.admin.send('PATCH', `/customers/${company.customer.id}`, {creditLimit: 2000});
    const sales = await phoneOf(company.sales);
    await draftOrder(sales, '10');
    await company.admin.send('PATCH', `/products/${company.product.id}`, {price: 260});
    await sales.tap('Book order');
    await expect(sales.fact('New total: ₹2,600')).toBeVisible();
    await sales.tap('Book at the new total');
    for (const fact of ['Credit limit: ₹2,000', 'Owes: ₹1,000', 'This order: ₹2,600']) {
        await expect(sales.fact(fact)).toBeVisible();
    }
    await sales.tap('Go back');
    expect(await company.admin.list('/orders')).toHaveLength(1);
    await sales.tap('Book order');
    await sales.tap('Book anyway');
    await expect(sales.fact(/^Credit warning confirmed by Sales Desk/)).toBeVisible();
});

test('an unclear quantity is named, and nothing is sent', async ({company, phoneOf}) => {
    const sales = await phoneOf(company.sales);
    await draftOrder(sales, '1.000');
    await sales.tap('Book order');
    await expect(sales.text(/^Quantity of Dairy Pellet: 1\.000 is unclear/)).toBeVisible();
    await sales.fill({[QUANTITY]: '1,5'});
    await sales.tap('Book order');
    await expect(sales.fact('Balance due: ₹375')).toBeVisible();
    expect(await company.admin.list('/orders')).toHaveLength(1);
});

test('the sheet says when its order changes, and sends nothing until that is seen', async ({company, phoneOf}) => {
    const order = await company.book(40);
    const manager = await phoneOf(company.manager);
    await manager.open('Dispatch');
    await manager.tap(manager.row('Hill Dairy'));
    await manager.fill({[QUANTITY]: '10', 'Vehicle number': 'MH 1', 'Driver name': 'Hired Driver'});
    await manager.tap('Review dispatch');
    await company.dispatch(order, 25);
    await expect(manager.page.getByText('This order has changed')).toBeAttached();
    await manager.tap('Confirm dispatch');
    await expect(manager.text('This order has changed')).toBeVisible();
    await expect(manager.button('Review dispatch')).toBeDisabled();
    await manager.tap('Fill in what is left');
    await manager.tap('It is another load');
    await expect(manager.field(QUANTITY)).toHaveValue('10');
    await dispatchBags(manager, '15');
    await expect(manager.text('Nothing to dispatch')).toBeVisible();
    expect((await company.admin.get(`/orders/${order.id}`)).dispatches).toHaveLength(2);
});

test('wet bags are written off, dispatch stops at on-hand, and the remainder is closed', async ({company, phoneOf}) => {
    await company.book(95);
    const [admin, manager] = [await phoneOf(company.admin), await phoneOf(company.manager)];
    await admin.tap('Stock');
    await admin.tap(admin.row('Dairy Pellet'));
    await admin.tap('Adjust stock');
    await admin.fill({[QUANTITY]: '10', Reason: 'Wet bags'});
    await admin.tap('Review adjustment');
    await expect(admin.fact('On hand after: 85 bags')).toBeVisible();
    await admin.tap('Confirm adjustment');
    await expect(admin.fact(/^Adjusted: Wet bags.*by Office, −10/)).toBeVisible();
    await expect(manager.text('Short by 10')).toBeVisible();

    await manager.open('Dispatch');
    await manager.tap(manager.row('Hill Dairy'));
    await manager.fill({[QUANTITY]: '95'});
    await expect(manager.text('More is entered than can go.')).toBeVisible();
    await manager.tap('Take 85 of Dairy Pellet');
    await dispatchBags(manager);

    await admin.open('Dashboard');
    await admin.tap(admin.row('Booked today'));
    await admin.tap(admin.row('Hill Dairy'));
    await admin.tap('Close remainder');
    await expect(admin.fact('New total: ₹21,250')).toBeVisible();
    await admin.fill({Reason: 'No more stock'});
    await admin.tap('Close remainder');
    await expect(admin.fact(/^Remainder closed by Office.*No more stock/)).toBeVisible();
    await expect(admin.text('Closed short')).toHaveCount(1);
    await expect(manager.text('Nothing to dispatch')).toBeVisible();
});

test('markup in a name stays text', async ({company, phoneOf}) => {
    await company.book(1);
    const sales = await phoneOf(company.sales);
    await openFirstOrder(sales);
    const name = '<b>100%</b> & "किसान"';
    await company.admin.send('PATCH', `/customers/${company.customer.id}`, {name});
    await expect(sales.heading(name)).toBeVisible();
});
