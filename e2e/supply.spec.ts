import {expect, test} from './support/fixtures';
import {expectToFit, NARROW} from './support/layout';
import {draftOrder, QUANTITY, tapsFor} from './support/steps';

test('stock is transferred, seen as incoming, confirmed short, booked and collected', async ({company, phoneOf}) => {
    const {id: warehouseId} = await company.admin.post('/warehouses', {name: 'Riverside'});
    const products = [company.product];
    for (const name of ['Calf Starter', 'Layer Mash']) {
        products.push(
            await company.admin.post('/products', {name, sku: name, unit: 'bag', price: 400, reorderLevel: 0}),
        );
    }
    const lines = products.map(({id}) => ({productId: id, receivedQty: 300}));
    await company.admin.post('/receipts/unplanned', {warehouseId, supplier: 'Feed Mill', reference: 'DN-1', lines});
    const admin = await phoneOf(company.admin, NARROW);
    const sales = await phoneOf(company.sales, NARROW);
    await draftOrder(sales, '100');

    const taps = await tapsFor(admin, async () => {
        await admin.open('Receipts');
        await admin.tap('New receipt');
        await admin.choose('Riverside');
        await admin.choose('Tomorrow');
        for (const {name} of products) {
            await admin.tap(new RegExp(`^${name}.*300 available`));
            await expect(admin.field(`Quantity of ${name}`)).toBeFocused();
            await admin.page.keyboard.type('200');
        }
        await expectToFit(admin, 'transfer');
        await admin.tap('Review receipt');
        await admin.tap('Save receipt');
    });
    expect(taps).toBeLessThanOrEqual(10);
    await expect(sales.text('200 coming tomorrow')).toBeVisible();
    await expectToFit(sales, 'short line');

    const manager = await phoneOf(company.manager, NARROW);
    await manager.open('Incoming');
    await manager.tap(manager.row('Transfer from Riverside'));
    await manager.fill({[QUANTITY]: '198', 'Quantity of Calf Starter': '200', 'Quantity of Layer Mash': '200'});
    await manager.tap('Review receipt');
    await manager.tap('Confirm receipt');
    await expect(admin.button(/^Transfer from Riverside.*Came short$/)).toBeVisible();

    await expect(sales.text(/198 available/)).toBeVisible();
    await expect(sales.text(/coming/)).toBeHidden();
    await sales.tap(/^Book order/);

    await manager.open('Dispatch');
    await manager.tap(manager.row('Hill Dairy'));
    await manager.choose('Collected');
    await manager.tap('Review dispatch');
    await manager.tap('Confirm dispatch');
    await expect(manager.text('Nothing to dispatch')).toBeVisible();
    expect(await company.manager.list('/dispatches')).toMatchObject([{collected: true, bags: '100.00'}]);
    const levels = await company.admin.list('/stock', {productId: company.product.id});
    expect(levels.map(row => row.onHand)).toEqual(['98.00', '100.00']);
});
