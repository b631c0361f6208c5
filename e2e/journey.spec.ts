import {scratch, serve} from '../server/test/operations/support/command';
import {newEmail} from './support/company';
import {expect, test} from './support/fixtures';
import {
    acceptInvite,
    addCustomer,
    addDairyPellet,
    createCompany,
    dispatchBags,
    EXTRAS,
    invite,
    pay,
    stockRow,
} from './support/steps';

test('from an empty server to a paid, dispatched order, through the screens alone', async ({scope, openApp}) => {
    const server = await serve(scope, scratch());
    const [admin, sales, manager] = [await openApp(server.url), await openApp(server.url), await openApp(server.url)];
    await createCompany(admin, newEmail());
    await acceptInvite(sales, await invite(admin, newEmail()));
    await acceptInvite(manager, await invite(admin, newEmail(), 'Main'));
    await expect(manager.text('No products in catalogue')).toBeVisible();
    await expect(sales.text('No customers yet')).toBeVisible();

    await admin.open('Dashboard');
    await admin.tap('Add product');
    await admin.fill({
        Name: 'Dairy Pellet',
        SKU: 'DP-50',
        'Bag weight (kg)': '50',
        'Price (₹ a bag)': '1,250',
        'Reorder level (bags)': '70',
    });
    await admin.tap('Save product');
    await expect(admin.text('Next: enter your stock')).toBeVisible();
    await admin.open('Receipts');
    await admin.tap('New receipt');
    await admin.fill({Supplier: 'Feed Mill', Reference: 'DN-1'});
    await addDairyPellet(admin, '१००');
    await admin.tap('Review receipt');
    await admin.tap('Save receipt');

    await manager.open('Incoming');
    await manager.tap(manager.row('Feed Mill'));
    await manager.tap('Dairy Pellet as expected');
    await manager.tap('Review receipt');
    await manager.tap('Confirm receipt');
    await expect(admin.button(/^Feed Mill.*Confirmed$/)).toBeVisible();

    await addCustomer(sales, 'Hill Dairy');
    await sales.tap('Save customer');
    await sales.tap('New order');
    await addDairyPellet(sales, '40');
    await sales.tap(EXTRAS);
    await sales.fill({'Discount (₹)': '500'});
    await expect(sales.fact('Weight: 2,000 kg')).toBeVisible();
    await expect(sales.fact('Total: ₹49,500')).toBeVisible();
    await sales.tap('Book order');

    await admin.open('Dashboard');
    for (const figure of [
        'Booked today, 1 ₹49,500',
        'Waiting for dispatch, 1',
        'Unpaid balance, ₹49,500',
        'Low stock, 1',
    ]) {
        await expect(admin.button(figure)).toBeVisible();
    }

    await manager.open('Dispatch');
    await manager.tap(manager.row('Hill Dairy'));
    await dispatchBags(manager);
    await manager.open('Stock');
    await expect(stockRow(manager, 60, 0, 60)).toContainText('Low stock');

    await sales.tap('Back');
    await sales.tap('Record payment');
    await sales.tap(sales.row('SO-'));
    await sales.choose('UPI');
    await pay(sales);
    await expect(sales.fact('Owes: ₹0')).toBeVisible();
    await expect(sales.button(/^SO-\d{4}-00001, ₹49,500, 40 bags, Dispatched, Paid$/)).toBeVisible();
    await expect(admin.button('Unpaid balance, ₹0')).toBeVisible();
});
