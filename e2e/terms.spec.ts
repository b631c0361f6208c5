import {readXlsx} from 'hucre/xlsx';
import {expect, test} from './support/fixtures';
import {
    addDairyPellet,
    dispatchBags,
    download,
    draftOrder,
    EXTRAS,
    QUANTITY,
    savedOnDevice,
    tapsFor,
} from './support/steps';

const PRICE = /^Price of Dairy Pellet/;
const [RATE, FREE] = ['Rate for Dairy Pellet', 'Free bags of Dairy Pellet'];

test.beforeEach(({company}) => company.stock(500));

test('100 + 10 at a listed rate with freight, closed at 60, bills 55 everywhere', async ({company, phoneOf}) => {
    const admin = await phoneOf(company.admin);
    await admin.open('Catalogue');
    await admin.tap('Price lists');
    await admin.tap('Add price list');
    await admin.tap(admin.row('Dairy Pellet'));
    await admin.fill({Name: 'Dealers', [RATE]: '220'});
    await admin.tap('Save price list');
    await admin.open('Dashboard');
    await admin.tap('Customers');
    await admin.tap(admin.row('Hill Dairy'));
    await admin.tap('Edit customer');
    await admin.select('Price list', 'Dealers');
    await admin.tap('Save customer');
    await expect(admin.fact('Price list: Dealers')).toBeVisible();

    const sales = await phoneOf(company.sales);
    await draftOrder(sales, '100');
    await sales.tap(PRICE);
    await sales.tap(EXTRAS);
    await sales.fill({[FREE]: '10', 'Freight (₹)': '1,500'});
    await expect(sales.fact('Total: ₹23,500')).toBeVisible();
    await sales.tap('Book order');

    const manager = await phoneOf(company.manager);
    await manager.open('Dispatch');
    await manager.tap(manager.row('Hill Dairy'));
    await expect(manager.field(QUANTITY)).toHaveValue('110');
    await dispatchBags(manager, '60');

    await admin.tap(/^SO-.*Partially Dispatched/);
    await admin.tap('Close remainder');
    await expect(admin.fact('Dairy Pellet, billed: 100 + 10 free to 55 bags + 5 free')).toBeVisible();
    await admin.fill({Reason: 'The dealer has enough'});
    await admin.tap('Close remainder');
    await expect(sales.fact(/55 bags × ₹220 = ₹12,100.*\+ 5 free/)).toBeVisible();
    await expect(admin.fact('Balance due: ₹13,600')).toBeVisible();

    await admin.tap('Back');
    await admin.choose('Statement');
    await expect(admin.button(/\b55\b.*-₹9,900 owed ₹13,600/)).toBeVisible();

    await admin.open('Dashboard');
    await admin.tap('Export');
    const {sheets} = await readXlsx(await download(admin, 'Download workbook'));
    const [headers, cells] = sheets.find(({name}) => name === 'Orders').rows;
    const row = Object.fromEntries(headers.map((header, index) => [header, cells[index]]));
    expect(row).toMatchObject({
        Quantity: 60,
        'Of which free': 5,
        'Line total': 55 * 220,
        Freight: 1_500,
        'Order total': 13_600,
    });
});

test('a listed rate takes no more taps, and a typed rate or a free bag 2 more', async ({company, phoneOf}) => {
    const sales = await phoneOf(company.sales);
    await sales.tap(sales.row('Hill Dairy'));

    function book(bags: string, total: string, field?: string, figure = ''): Promise<number> {
        return tapsFor(sales, async () => {
            await sales.tap('New order');
            await addDairyPellet(sales, bags);
            if (field) {
                await sales.tap(PRICE);
                await sales.tap(sales.field(field));
                await sales.page.keyboard.type(figure);
            }
            await sales.tap('Book order');
            await expect(sales.fact(`Balance due: ${total}`)).toBeVisible();
            await sales.tap('Back');
        });
    }

    const plain = await book('10', '₹2,500');
    const lines = [{productId: company.product.id, unitDiscount: 30}];
    const {id: priceListId} = await company.admin.post('/price-lists', {name: 'Dealers', lines});
    await company.admin.send('PATCH', `/customers/${company.customer.id}`, {priceListId});
    await expect(sales.fact('Price list: Dealers')).toBeVisible();
    await expect.poll(() => savedOnDevice(sales)).toContain('discounts');
    expect(await book('20', '₹4,400')).toBe(plain);
    expect(await book('30', '₹6,000', RATE, '200')).toBe(plain + 2);
    expect(await book('40', '₹8,800', FREE, '4')).toBe(plain + 2);
    expect((await company.admin.list('/orders'))[0].orderedBags).toBe('44.00');
});
