import {expect, test} from './support/fixtures';
import {expectToFit, NARROW} from './support/layout';
import type {Phone} from './support/phone';
import {addDairyPellet, QUANTITY} from './support/steps';

/** Changes each item of a list on its way to the phone. */
async function rewriteList({page}: Phone, path: RegExp, change: object): Promise<void> {
    await page.route(path, async route => {
        const list = await (await route.fetch()).json();
        await route.fulfill({json: {...list, items: list.items.map(item => ({...item, ...change}))}});
    });
}

test('Stock leads to the orders that reserve it, and Adjust keeps to what is there', async ({company, phoneOf}) => {
    await company.stock(70);
    await company.book(65);
    await company.admin.send('PATCH', `/products/${company.product.id}`, {archived: true, sku: 'X-77'});
    const admin = await phoneOf(company.admin, NARROW);
    await admin.tap('Stock');
    await admin.fill({'Search products': 'x-77'});
    await expectToFit(admin, 'stock');
    await admin.tap(/^Dairy Pellet.*X-77 · 50 kg bag · ₹250/);
    await expectToFit(admin, 'history');
    await admin.tap('Reserved: 65 bags');
    await expect(admin.button(/^Hill Dairy.*65 bags reserved/)).toBeVisible();
    await expectToFit(admin, 'reserved');
    await admin.tap('Back');

    await admin.tap('Adjust stock');
    await admin.fill({[QUANTITY]: '100', Reason: 'Flood'});
    await expect(admin.text('Only 70 bags on hand')).toBeVisible();
    await expect(admin.button('Review adjustment')).toBeDisabled();
    await expectToFit(admin, 'adjust');
    await admin.fill({[QUANTITY]: '70'});
    await admin.tap('Review adjustment');
    await expect(admin.fact('Orders short by: 65 bags')).toBeVisible();
    await admin.tap('Confirm adjustment');
    const [order] = await company.admin.list('/orders');
    await company.admin.post(`/orders/${order.id}/cancel`, {reason: 'No stock'});
    await expect(admin.fact('Reserved: 0 bags')).toBeVisible();
    await expect(admin.heading('Dairy Pellet')).toBeVisible();
    await expect(admin.button('Adjust stock')).toBeVisible();
});

test("a receipt shows a colleague's count, a changed unit and a second copy", async ({company, phoneOf}) => {
    const admin = await phoneOf(company.admin, NARROW);
    await admin.open('Receipts');
    await admin.tap('New receipt');
    await admin.fill({Supplier: 'feed mill', Reference: 'dn 1'});
    await addDairyPellet(admin, '40');
    await company.admin.send('PATCH', `/products/${company.product.id}`, {unit: 'kg'});
    await expect(admin.text('Now counted in kg, not bags. Check the quantity.')).toBeVisible();
    await expectToFit(admin, 'unit changed');
    await admin.tap('Accept the change to Dairy Pellet');

    const {id, lines} = await company.expectBags(12);
    const manager = await phoneOf(company.manager, NARROW);
    await manager.open('Incoming');
    await manager.tap(manager.row('Feed Mill'));
    await manager.fill({[QUANTITY]: '8'});
    await company.admin.post(`/receipts/${id}/confirm`, {lines: [{receiptLineId: lines[0].id, receivedQty: 10}]});
    await expect(manager.fact(/^Dairy Pellet, 10 kg received/)).toBeVisible();
    await expect(manager.text('Came short')).toBeVisible();
    await expectToFit(manager, 'overtaken');

    await admin.tap('Review receipt');
    await admin.tap('Save receipt');
    await expect(admin.heading('Is this delivery already recorded?')).toBeVisible();
    await expect(admin.question()).toContainText('10 kg');
    await expectToFit(admin, 'twin');
});

test("yesterday's delivery is listed under the day that it came, and any movement shows", async ({
    company,
    phoneOf,
}) => {
    await company.expectBags(100);
    const manager = await phoneOf(company.manager);
    await rewriteList(manager, /\/receipts\?/, {createdAt: new Date(Date.now() - 86_400_000).toISOString()});
    await rewriteList(manager, /\/stock\/movements/, {type: 'transfer'});
    await manager.open('Incoming');
    await expect(manager.heading('No day set')).toBeVisible();
    await manager.tap(manager.row('Feed Mill'));
    await manager.fill({[QUANTITY]: '95'});
    await manager.tap('Review receipt');
    await manager.tap('Confirm receipt');
    await manager.choose('Finished');
    await expect(manager.button(/^Feed Mill.*Confirmed, Came short$/)).toBeVisible();
    await expect(manager.heading('Today')).toBeVisible();

    await manager.open('Stock');
    await manager.tap(manager.row('Dairy Pellet'));
    await expect(manager.fact(/^Moved: Feed Mill.*\+95/)).toBeVisible();
});

test('New receipt marks a deactivated warehouse and a deleted product', async ({company, phoneOf}) => {
    const {id} = await company.admin.post('/warehouses', {name: 'Riverside'});
    const admin = await phoneOf(company.admin, NARROW);
    await admin.open('Receipts');
    await admin.tap('New receipt');
    await admin.select('Warehouse', 'Riverside');
    await addDairyPellet(admin, '40');
    await company.admin.send('PATCH', `/warehouses/${id}`, {active: false});
    await company.admin.send('DELETE', `/products/${company.product.id}`);
    await expect(admin.text('Riverside has been deactivated. Choose another warehouse.')).toBeVisible();
    await expect(admin.text('This product has been deleted. Remove it to continue.')).toBeVisible();
    await expectToFit(admin, 'gone');
});
