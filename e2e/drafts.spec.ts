import {PASSWORD} from './support/company';
import {expect, test} from './support/fixtures';
import {unreliableLink} from './support/link';
import {Phone} from './support/phone';
import {draftOrder, EXTRAS, QUANTITY} from './support/steps';

const NOTE = 'Note for the warehouse';

test.beforeEach(({company}) => company.stock(95));

async function openInSecondTab({page}: Phone, {email}): Promise<Phone> {
    const second = new Phone(await page.context().newPage());
    await second.page.goto(page.url());
    await second.signIn(email, PASSWORD);
    await second.open('Orders');
    await second.tap(second.row('Draft for Hill Dairy'));
    return second;
}

test('a draft edited in two tabs keeps both edits, also one made while a question is up', async ({
    company,
    phoneOf,
}) => {
    await company.admin.send('PATCH', `/customers/${company.customer.id}`, {creditLimit: 2000});
    const first = await phoneOf(company.sales);
    await draftOrder(first, '10');
    const second = await openInSecondTab(first, company.sales);
    await second.tap(EXTRAS);
    await second.fill({[NOTE]: 'Back gate'});
    await first.tap(EXTRAS);
    await expect(first.field(NOTE)).toHaveValue('Back gate');
    await first.fill({'Discount (₹)': '100'});
    await expect(second.fact('Total: ₹2,400')).toBeVisible();

    await first.tap('Book order');
    await expect(first.button('Book anyway')).toBeVisible();
    await second.fill({[QUANTITY]: '12'});
    await expect(first.page.getByLabel(QUANTITY)).toHaveValue('12');
    await first.tap('Book anyway');
    await first.tap('Check the order');
    await first.tap('Book order');
    await first.tap('Book anyway');
    await expect(second.fact('Total: ₹0')).toBeVisible();
    expect(await company.admin.list('/orders')).toMatchObject([{note: 'Back gate', total: '2900.00'}]);
});

test("an edit made while another tab's booking is unconfirmed stays as a draft", async ({company, phoneOf}) => {
    const first = await phoneOf(company.sales);
    const lose = await unreliableLink(first);
    await draftOrder(first, '10');
    const second = await openInSecondTab(first, company.sales);
    lose('/orders', 'reply');
    await first.tap('Book order');
    await expect(first.button('Send again')).toBeEnabled();
    await second.fill({[QUANTITY]: '12'});
    await expect(second.fact('Total: ₹3,000')).toBeVisible();
    await expect(first.field(QUANTITY)).toHaveValue('10');
    await first.tap('Send again');
    await expect(first.fact('Balance due: ₹2,500')).toBeVisible();
    await first.open('Orders');
    await expect(first.row('Draft for Hill Dairy')).toContainText('₹3,000');
});
