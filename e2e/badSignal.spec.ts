import type {WebSocketRoute} from '@playwright/test';
import {expect, test} from './support/fixtures';
import {restartOnline, unreliableLink} from './support/link';
import {
    dispatchBags,
    draftOrder,
    OFFLINE,
    openFirstOrder,
    pay,
    QUANTITY,
    savedOnDevice,
    stockRow,
} from './support/steps';

test.beforeEach(({company}) => company.stock(95));

for (const what of ['request', 'reply'] as const) {
    test(`a booking whose ${what} is lost is saved once by one tap after a restart`, async ({company, phoneOf}) => {
        const sales = await phoneOf(company.sales);
        const lose = await unreliableLink(sales);
        await draftOrder(sales, '95');
        lose('/orders', what);
        await sales.tap('Book order');
        const unconfirmed = sales.text('Not confirmed: order of ₹23,750 for Hill Dairy');
        await expect(unconfirmed).toBeVisible();
        await expect(sales.button('Book order')).toHaveCount(0);

        await sales.page.reload();
        await expect(unconfirmed).toBeVisible();
        await expect(sales.button('Send again')).toBeEnabled();
        expect(await company.admin.list('/orders')).toHaveLength(what === 'reply' ? 1 : 0);
        await sales.tap('Send again');
        await expect(unconfirmed).toHaveCount(0);
        await sales.open('Orders');
        await expect(sales.row('Hill Dairy')).toHaveCount(1);
        await expect(sales.button('New order')).toBeVisible();
        expect(await company.admin.list('/orders')).toHaveLength(1);
    });
}

test('a dispatch whose reply is lost leaves the warehouse once', async ({company, phoneOf}) => {
    await company.book(40);
    const manager = await phoneOf(company.manager);
    const lose = await unreliableLink(manager);
    await manager.open('Dispatch');
    await manager.tap(manager.row('Hill Dairy'));
    lose(/^\/(dispatches|loads)$/, 'reply');
    await dispatchBags(manager, '15');
    await manager.tap('Send again');
    await manager.open('Stock');
    await expect(stockRow(manager, 80, 25, 55)).toBeVisible();
});

test('restarted with no way to the server, the app opens on its cache and its draft', async ({company, phoneOf}) => {
    await company.book(40);
    const sales = await phoneOf(company.sales);
    const {page} = sales;
    await draftOrder(sales, '7');
    await sales.tap('Cancel');
    await sales.open('Orders');
    await expect.poll(() => savedOnDevice(sales)).toMatch(/listOrders\\",\{(?!\\"customerId)/);

    // The page and its script stand for the installed app, so they alone still load.
    await page.route(
        ({pathname}) => pathname !== '/' && !pathname.startsWith('/assets/'),
        route => route.abort(),
    );
    await page.routeWebSocket(/events/, socket => socket.close());
    await page.reload();
    await expect(sales.text(OFFLINE)).toBeVisible();
    await sales.fill({'Search name, town or phone': '000 001 2345'});
    await expect(sales.row('Hill Dairy')).toBeVisible();
    await sales.open('Orders');
    await expect(sales.button(/^Hill Dairy, SO-/)).toBeVisible();
    await expect(sales.text(/^Stale: as of /)).toBeVisible();
    await sales.tap(/^Draft for/);
    await expect(sales.field(QUANTITY)).toHaveValue('7');
    await expect(sales.button('Book order')).toBeDisabled();
});

test('a socket that dies silently is noticed, and what it missed is fetched', async ({company, phoneOf}) => {
    const manager = await phoneOf(company.manager);
    const {page} = manager;
    let passing: WebSocketRoute | undefined;
    let sockets = 0;
    await page.routeWebSocket(/events/, socket => {
        passing = socket;
        sockets += 1;
        socket.connectToServer().onMessage(message => passing === socket && socket.send(message));
    });
    await page.clock.install();
    await restartOnline(manager);
    await expect(stockRow(manager, 95, 0, 95)).toBeVisible();

    passing = undefined;
    await company.book(40);
    const before = sockets;
    await page.clock.fastForward(30_000);
    await expect.poll(() => sockets).toBeGreaterThan(before);
    await expect(stockRow(manager, 95, 40, 55)).toBeVisible();
});

test('a lost payment that the office has entered meanwhile is dropped, and so recorded once', async ({
    company,
    phoneOf,
}) => {
    const order = await company.book(40);
    const sales = await phoneOf(company.sales);
    const lose = await unreliableLink(sales);
    await openFirstOrder(sales);
    await sales.tap('Record payment');
    lose('/payments', 'request');
    await pay(sales, '4000');
    await expect(sales.text(/^Not confirmed: payment of ₹4,000/)).toBeVisible();
    await company.admin.post('/payments', {orderId: order.id, amount: '4000', method: 'cheque'});

    await sales.tap('Drop');
    await sales.tap('Drop it');
    await expect(sales.text('It was not saved, and now it never will be.')).toBeVisible();
    await expect(sales.field('Amount (₹)')).toHaveValue('4000');
    expect(await company.admin.list('/payments')).toHaveLength(1);
});

for (const [what, answer, status] of [
    ['request', 'It was not saved, and now it never will be.', 'booked'],
    ['reply', /^Done already: cancellation/, 'cancelled'],
] as const) {
    test(`dropping a cancellation whose ${what} was lost says whether it was saved`, async ({company, phoneOf}) => {
        await company.book(40);
        const sales = await phoneOf(company.sales);
        const lose = await unreliableLink(sales);
        await openFirstOrder(sales);
        await sales.tap('Cancel order');
        await sales.fill({Reason: 'Not needed'});
        lose(/\/cancel$/, what);
        await sales.tap('Cancel order');
        await sales.tap('Drop');
        await sales.tap('Drop it');
        await expect(sales.text(answer)).toBeVisible();
        expect(await company.admin.list('/orders')).toMatchObject([{status}]);
    });
}
