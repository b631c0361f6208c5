import {newEmail, PASSWORD} from './support/company';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';
import {acceptInvite, addCustomer, addDairyPellet, invite, shownCode, stockRow} from './support/steps';

/** Taps a button that asks first, and agrees. */
async function insist(phone: Phone, label: string) {
    await phone.tap(label);
    await phone.tap(phone.question().getByRole('button', {name: label}));
}

test('a product is edited, archived once used, and deleted only while unused', async ({company, phoneOf}) => {
    const admin = await phoneOf(company.admin);
    await admin.open('Catalogue');
    await admin.tap('Add product');
    await admin.select('Unit', 'Kg');
    await admin.fill({Name: 'Mineral Mix', SKU: 'dp', 'Price (₹ a kg)': '135,5'});
    await admin.tap('Save product');
    await expect(admin.page.getByRole('alert').first()).toContainText(/SKU/);
    await admin.fill({SKU: 'MM'});
    await admin.tap('Save product');
    await admin.tap('Mineral Mix, MM, ₹135.50 a kg');
    await insist(admin, 'Delete product');
    await expect(admin.button(/^(Dairy Pellet|Mineral Mix)/)).toHaveText([/Dairy Pellet/]);

    await company.stock(5);
    await admin.tap(admin.row('Dairy Pellet'));
    await admin.fill({'Price (₹ a bag)': '260'});
    await admin.tap('Save product');
    await admin.tap(admin.button(/^Dairy Pellet.*₹260/));
    await expect(admin.text('Fixed, as the product has been used.')).toBeVisible();
    await expect(admin.button('Delete product')).toHaveCount(0);
    await insist(admin, 'Archive product');
    await expect(admin.button(/^Dairy Pellet.*Archived$/)).toBeVisible();
});

test('a customer is given a location, edited and deleted', async ({company, phoneOf}) => {
    const located = {permissions: ['geolocation'], geolocation: {latitude: 19.9975, longitude: 73.7898}};
    const sales = await phoneOf(company.sales, located);
    await addCustomer(sales, 'Lake Poultry');
    await sales.tap('Capture location');
    await expect(sales.fact('Location: 19.99750, 73.78980')).toBeVisible();
    await sales.tap('Save customer');
    await sales.tap('Edit customer');
    await sales.fill({'Credit limit (₹)': '1,00,000'});
    await sales.tap('Save customer');
    await expect(sales.fact('Credit limit: ₹1,00,000')).toBeVisible();
    await expect(sales.fact('Location: 19.99750, 73.78980')).toBeVisible();
    await insist(sales, 'Delete customer');
    await expect(sales.button(/Hilltown/)).toHaveText([/Hill Dairy/]);
});

test('a delivery is rejected with a reason, and an unplanned one is taken in', async ({company, phoneOf}) => {
    await company.expectBags(100);
    const manager = await phoneOf(company.manager);
    await manager.open('Incoming');
    await manager.tap(manager.row('Feed Mill'));
    await manager.tap('Reject');
    await manager.tap('Reject receipt');
    await expect(manager.text('Required')).toBeVisible();
    await manager.fill({Reason: 'Mouldy'});
    await manager.tap('Reject receipt');

    await manager.tap('Unplanned receipt');
    await manager.fill({Supplier: 'Oil Mill', Reference: 'DN-2'});
    await manager.tap('Review receipt');
    await expect(manager.text('Add at least one product')).toBeVisible();
    await addDairyPellet(manager, '30');
    await manager.tap('Review receipt');
    await manager.tap('Confirm receipt');
    await manager.choose('Finished');
    await manager.tap(manager.button(/^Feed Mill.*Rejected$/));
    await expect(manager.text(/^Rejected by Store Desk.*Mouldy$/)).toBeVisible();
    await manager.open('Stock');
    await expect(stockRow(manager, 30, 0, 30)).toBeVisible();
});

test("a new role and a deactivation reach the member's phone at once", async ({company, phoneOf}) => {
    const [admin, member] = [await phoneOf(company.admin), await phoneOf(company.sales)];
    await admin.open('Team');
    await admin.tap('Add warehouse');
    await admin.fill({Name: 'North'});
    await admin.tap('Save warehouse');
    await admin.tap(admin.row('Sales Desk'));
    await admin.tap('Change role or warehouse');
    await admin.select('Role', 'Warehouse Manager');
    await admin.select('Warehouse', 'North');
    await admin.tap('Save member');
    await admin.tap('Later');
    await expect(member.page.getByRole('tab')).toHaveText([/Stock/, /Incoming/, /Dispatch/]);
    await expect(member.heading('North')).toBeVisible();

    await insist(admin, 'Deactivate');
    await expect(member.text(/deactivated/)).toBeVisible();
    await admin.tap('Later');
    await admin.tap('Reactivate');
    await expect(admin.button('Deactivate')).toBeVisible();
    await member.signIn(company.sales.email, PASSWORD);

    await admin.tap('Back');
    await admin.tap('North');
    await insist(admin, 'Deactivate');
    await expect(admin.text(/^North cannot be deactivated.*manager/)).toBeVisible();
});

test('a reset code sets a new password, and a revoked invite is refused', async ({
    server,
    company,
    phoneOf,
    openApp,
}) => {
    const [admin, member] = [await phoneOf(company.admin), await openApp(server.url)];
    const email = newEmail();
    const revoked = await invite(admin, email);
    await admin.tap(admin.row(email));
    await insist(admin, 'Revoke invite');
    await admin.tap(admin.row('Sales Desk'));
    await admin.tap('Issue password reset code');

    await acceptInvite(member, revoked, 'another password');
    await expect(member.page.getByRole('alert')).toContainText(/code/);
    await member.fill({Code: await shownCode(admin)});
    await member.tap('Accept invite');
    await member.tap('Profile');
    await expect(member.fact('Role: Sales Executive')).toBeVisible();
    await insist(member, 'Sign out');
    await expect
        .poll(() => member.page.evaluate(() => Object.keys({...localStorage, ...sessionStorage})))
        .toEqual(['serverUrl']);

    await member.fill({'E-mail': company.sales.email, Password: PASSWORD});
    await member.tap('Sign in');
    await expect(member.page.getByRole('alert')).toContainText(/password/);
    await member.signIn(` ${company.sales.email.toUpperCase()} `, 'another password');
});
