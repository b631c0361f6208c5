import {expect, test} from './support/fixtures';
import {expectToFit, NARROW} from './support/layout';
import {unreliableLink} from './support/link';
import {dispatchBags, QUANTITY, tapsFor} from './support/steps';

const TRUCK = /^MH 15 XX 0101/;

const addProduct = ({admin}, name: string, sku: string) =>
    admin.post('/products', {name, sku, unit: 'bag', bagWeightKg: 25, price: 400, reorderLevel: 0});

test('four orders are loaded in 8 taps and found in the register, and one is undone', async ({company, phoneOf}) => {
    const {sales, admin, booking} = company;
    await company.stock(200);
    await company.dispatch(await company.book(5), 5);
    const mash = await addProduct(company, 'Layer Mash', 'LM');
    const {warehouseId} = booking(1);
    await admin.post('/stock/adjustments', {warehouseId, productId: mash.id, quantity: 30, reason: 'Count'});
    async function book(name: string, locality: string, bags: number, terms = {}) {
        const {id: customerId} = await sales.post('/customers', {name, locality, phone: `00000 543${bags}`});
        const {lines, ...rest} = booking(bags);
        const all = [...lines, {productId: mash.id, quantity: 5}];
        return sales.post('/orders', {...rest, customerId, lines: all, ...terms});
    }
    const orders = [
        await book('Mill Road Feeds', 'Riverside', 40, {note: 'Back gate, before noon'}),
        await book('Bridge Poultry and Cattle Supplies', 'Riverside', 30),
        await book('Ferry Dairy', 'Riverside', 20),
        await book('Weir Farm', 'Riverside', 10),
    ];
    const later = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
    await book('Peak Farm', 'Hilltown', 90, {deliverOn: later});
    await admin.post('/stock/adjustments', {warehouseId, productId: mash.id, quantity: -8, reason: 'Wet'});

    const manager = await phoneOf(company.manager, NARROW);
    await manager.open('Dispatch');
    await expect(manager.button(/^Mill Road Feeds.*Riverside, 45 bags 2,125 kg.*Back gate/)).toBeVisible();
    await expect(manager.button(/^Peak Farm.*For .*Short of 3 Layer Mash$/)).toBeAttached();
    await expectToFit(manager, 'queue');
    await manager.choose('Riverside (4)');
    await expect(manager.row('Peak Farm')).toHaveCount(0);

    const taps = await tapsFor(manager, async () => {
        for (const {number} of orders) {
            await manager.tick(`Load ${number}`);
        }
        await expect(manager.text('100 Dairy Pellet, 20 Layer Mash')).toBeVisible();
        await expectToFit(manager, 'ticked');
        await manager.tap('Load truck');
        await manager.choose(TRUCK);
        await expectToFit(manager, 'load');
        await manager.tap('Review dispatch');
        await expect(manager.fact('Weight: 5,500 kg')).toBeVisible();
        await expectToFit(manager, 'summary');
        await manager.tap('Confirm dispatch');
    });
    expect(taps).toBe(8);
    await expect(manager.text('Done: load of 4 orders on MH 15 XX 0101')).toBeVisible();
    await expect(manager.row('Mill Road Feeds')).toHaveCount(0);

    await manager.tap('Register');
    await manager.fill({'Vehicle, driver, dealer or number': '0101'});
    await expect(manager.text(/M · Matches only: 120 bags · 5,500 kg$/)).toBeVisible();
    await expect(manager.button(/, DN-\d+-\d+/)).toHaveCount(5);
    await expectToFit(manager, 'register');

    const undoing = await tapsFor(manager, async () => {
        await manager.tap(manager.row('Mill Road Feeds'));
        await expect(manager.text('Back gate, before noon')).toBeVisible();
        await expect(manager.text(/₹/)).toHaveCount(0);
        await expectToFit(manager, 'slip');
        await manager.tap('Undo');
        await manager.fill({Reason: 'Left on the dock'});
        await expect(manager.fact('Bill: Stays ₹12,000')).toBeAttached();
        await expectToFit(manager, 'undo');
        await manager.tap('Undo dispatch');
    });
    expect(undoing).toBe(3);
    await expect(manager.text('Undone: these goods did not leave')).toBeVisible();
    await expectToFit(manager, 'undone');
    await manager.tap('Back');
    await expect(manager.text(/M · Matches only: 75 bags · 3,375 kg$/)).toBeVisible();
    await manager.tap('Back');

    const single = await tapsFor(manager, async () => {
        await manager.tap(manager.row('Mill Road Feeds'));
        await manager.choose(TRUCK);
        await expectToFit(manager, 'sheet');
        await manager.tap('Review dispatch');
        await manager.tap('Confirm dispatch');
    });
    expect(single).toBe(4);
    await expect(manager.text(`Done: dispatch of ${orders[0].number}`)).toBeVisible();
});

test('a lost dispatch that a colleague records meanwhile goes out once', async ({company, phoneOf}) => {
    await company.stock(95);
    const order = await company.book(40);
    const manager = await phoneOf(company.manager, NARROW);
    const lose = await unreliableLink(manager);
    await manager.open('Dispatch');
    await manager.tap(manager.row('Hill Dairy'));
    lose('/loads', 'request');
    await dispatchBags(manager, '20');
    await expect(manager.text(`Not confirmed: dispatch of ${order.number}`)).toBeVisible();
    await company.dispatch(order, 20);
    await manager.tap('Send again');
    await expect(manager.text(/^Dispatched by Office.*20 bags/)).toBeVisible();
    await expect(manager.button('Review dispatch')).toBeDisabled();
    await expectToFit(manager, 'changed');
    await manager.tap('Fill in what is left');
    await expectToFit(manager, 'same load');
    await manager.tap('It is the same load');
    await expect(manager.button(/^Hill Dairy.*20 bags 1,000 kg/)).toBeVisible();
    expect((await company.admin.get(`/orders/${order.id}`)).remainingBags).toBe('20.00');
});

test('a new order is marked, and lowered lines outlast a change', async ({company, phoneOf}) => {
    const {sales, admin, booking} = company;
    await company.stock(95);
    const {warehouseId, lines, ...rest} = booking(40);
    for (const name of ['Layer Mash', 'Bran']) {
        const {id: productId} = await addProduct(company, name, name);
        await admin.post('/stock/adjustments', {warehouseId, productId, quantity: 30, reason: 'Count'});
        lines.push({productId, quantity: 20});
    }
    const manager = await phoneOf(company.manager);
    await manager.open('Dispatch');
    await expect(manager.text('Nothing to dispatch')).toBeVisible();
    await manager.open('Stock');
    const order = await sales.post('/orders', {...rest, warehouseId, lines});
    await manager.open('Dispatch, 1 waiting, 1 new');
    await expectToFit(manager, 'new');
    await manager.tap(/^Hill Dairy.*, New,/);
    await manager.fill({[QUANTITY]: '10', 'Quantity of Layer Mash': '0'});
    await company.dispatch({...order, lines: order.lines.slice(2)}, 20);
    await manager.tap('Fill in what is left');
    await expect(manager.field('Quantity of Bran')).toHaveCount(0);
    await expect(manager.field(QUANTITY)).toHaveValue('10');
    await expect(manager.field('Quantity of Layer Mash')).toHaveValue('0');
    await dispatchBags(manager);
    await expect(manager.button(/^Hill Dairy.*30 Dairy Pellet, 20 Layer Mash, Waiting/)).toBeVisible();
});

test('goods come back in 4 taps from the order, with the overpayment said first', async ({company, phoneOf}) => {
    await company.stock(95);
    const order = await company.book(40);
    await company.dispatch(order, 40);
    await company.sales.post('/payments', {orderId: order.id, amount: 4000, method: 'cash'});
    const manager = await phoneOf(company.manager, NARROW);
    await manager.open('Dispatch');
    await manager.tap('Register');
    await manager.tap(manager.row('Hill Dairy'));
    await manager.tap('Order');
    const taps = await tapsFor(manager, async () => {
        await manager.tap('Return goods');
        await manager.tap('All 40 of Dairy Pellet');
        await manager.fill({'Damaged bags of Dairy Pellet': '2', Reason: 'Refused at the gate'});
        await expectToFit(manager, 'return');
        await manager.tap('Review return');
        await expect(manager.text(/^₹4,000 has been paid. It will be a refund due/)).toBeVisible();
        await expect(manager.fact('Dairy Pellet, back on hand: 38 bags')).toBeVisible();
        await expectToFit(manager, 'return summary');
        await manager.tap('Confirm return');
    });
    expect(taps).toBe(4);
    await expect(manager.fact('Refund due: ₹4,000')).toBeAttached();
    expect((await company.admin.list('/stock'))[0].onHand).toBe('93.00');
});

test('the last of forty towns narrows the queue', async ({company, phoneOf}) => {
    await company.stock(200);
    for (let town = 1; town <= 40; town += 1) {
        const customer = await company.sales.post('/customers', {name: `Dealer ${town}`, locality: `Town ${town}`});
        await company.sales.post('/orders', {...company.booking(1), customerId: customer.id});
    }
    const manager = await phoneOf(company.manager, NARROW);
    await manager.open('Dispatch');
    await manager.tap('+37 more towns');
    await expectToFit(manager, 'towns');
    await manager.choose('Town 40 (1)');
    await expect(manager.button(/^Dealer \d+, SO-/)).toHaveText([/^Dealer 40/]);
});
