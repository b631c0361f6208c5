import {expect, test} from './support/fixtures';
import {enlargeText, expectToFit, NARROW} from './support/layout';

test('a lump sum over five orders takes five taps, and every screen agrees when it bounces', async ({
    company,
    phoneOf,
}) => {
    await company.stock(200);
    for (let count = 0; count < 5; count += 1) {
        await company.book(40);
    }
    const [sales, admin] = [await phoneOf(company.sales), await phoneOf(company.admin)];
    await expect(admin.button('Unpaid balance, ₹50,000')).toBeVisible();

    sales.taps = 0;
    await sales.tap(sales.row('Hill Dairy'));
    await sales.tap('Record payment');
    await expect(sales.field('Amount (₹)')).toBeFocused();
    await sales.page.keyboard.type('45,000');
    await sales.choose('Cheque');
    await sales.tap('Review payment');
    await expect(sales.question().getByRole('group', {name: /^Pays /})).toHaveText([
        ...[1, 2, 3, 4].map(number => new RegExp(`0000${number}₹10,000$`)),
        /00005₹5,000 of ₹10,000$/,
    ]);
    await sales.tap('Confirm payment');
    await expect(sales.fact('Owes: ₹5,000')).toBeVisible();
    expect(sales.taps).toBe(5);

    await expect(sales.button(/^SO-.*, Paid\b/)).toHaveCount(4);
    await expect(admin.button('Unpaid balance, ₹5,000')).toBeVisible();
    await admin.tap('Payments');
    await expect(admin.text(/^Cheque\s₹45,000$/)).toBeVisible();

    await admin.tap('Hill Dairy, ₹45,000 Cheque, by Sales Desk');
    await admin.tap('Reverse payment');
    await admin.fill({Reason: 'The cheque bounced'});
    await admin.tap('Reverse payment');
    await expect(admin.text('Reversed by Office')).toBeVisible();
    await admin.tap(admin.button(/^SO-\d+-00005, ₹5,000$/));
    await expect(admin.fact('Balance due: ₹10,000')).toBeVisible();
    await expect(admin.button(/₹5,000 Cheque, .*part of ₹45,000, Reversed$/)).toBeVisible();
    await admin.tap('Back');
    await admin.tap('Back');
    await expect(admin.button('Hill Dairy, ₹45,000 Cheque, by Sales Desk, Reversed')).toBeVisible();
    await expect(admin.text('₹0')).toBeVisible();
    await admin.tap('Back');
    await admin.tap('Unpaid balance, ₹50,000');
    await expect(admin.button(/^Hill Dairy, .*₹50,000 owed, Oldest due: today$/)).toBeVisible();

    await expect(sales.fact('Owes: ₹50,000')).toBeVisible();
    await expect(sales.button(/^SO-.*, Unpaid\b/)).toHaveCount(5);
    await sales.choose('Statement');
    await expect(sales.button(/₹45,000 owed/)).toHaveText([/\+₹45,000owed ₹50,000/, /-₹45,000owed ₹5,000/]);
});

test("the account's screens fit 320 wide in large text", async ({company, phoneOf}) => {
    await company.stock(200);
    const {id: customerId} = company.customer;
    const paid = await company.book(80);
    await company.sales.post('/payments', {orderId: paid.id, amount: 20_000, method: 'upi', reference: 'UTR 40017'});
    await company.sales.post(`/orders/${paid.id}/cancel`, {reason: 'Ordered twice'});
    await company.admin.send('PATCH', `/customers/${customerId}`, {openingBalance: 178_400, creditLimit: 2_500_000});
    const order = await company.book(80);
    await company.admin.post('/payments', {orderId: order.id, amount: 1_250.5, method: 'bank'});

    const admin = await phoneOf(company.admin, {...NARROW, colorScheme: 'dark'});
    async function check(title: string): Promise<void> {
        await expect(admin.heading(title)).toBeVisible();
        await expect(admin.page.getByRole('progressbar')).toHaveCount(0);
        await enlargeText(admin.page, 1.6);
        await expectToFit(admin, title);
    }

    await check('Dashboard');
    await admin.tap('Payments');
    await check('Payments');
    await admin.tap(admin.button(/UTR 40017/));
    await check('Payment');
    await admin.tap('Reverse payment');
    await check('Reverse payment');
    for (const way of ['Cancel', 'Back', 'Back', /^Unpaid balance/]) {
        await admin.tap(way);
    }
    await check('Customers who owe');
    await admin.tap(admin.row('Hill Dairy'));
    await admin.choose('Statement');
    await expect(admin.fact(/^For goods not yet dispatched/)).toBeAttached();
    await expect(admin.page.getByRole('radio', {name: 'Statement'})).toBeInViewport();
    await check('Customer');
    for (const form of ['Edit customer', 'Refund credit', 'Record payment']) {
        await admin.tap(form);
        await check(form);
        await admin.tap('Cancel');
    }
    await admin.open('Team');
    await admin.tap(admin.row('Sales Desk'));
    await admin.tap('Hand over customers');
    await admin.select('New Sales Executive', 'Office');
    await check('Hand over customers');
    await admin.tap('Review handover');
    await admin.tap('Confirm handover');
    await expect(admin.text('Done: handover of 1 customer to Office')).toBeVisible();
});
