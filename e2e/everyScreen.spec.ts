import {expect, test} from './support/fixtures';
import {draftOrder, QUANTITY} from './support/steps';

test.beforeEach(({company}) => company.stock(95));

test('a double tap on Book order books once and opens nothing more, and Done covers nothing', async ({
    company,
    phoneOf,
}) => {
    const sales = await phoneOf(company.sales);
    await draftOrder(sales, '3');
    await sales.doubleTap(sales.button('One more of Dairy Pellet'));
    await expect(sales.field(QUANTITY)).toHaveValue('5');

    await sales.doubleTap(sales.button('Book order'), sales.heading('Order'));
    const done = sales.page.getByRole('status');
    await expect(done).toContainText('Done: order');
    const contentEnd = await sales.heading('Hill Dairy').evaluate(heading => {
        let scroller: Element = heading;
        while (getComputedStyle(scroller).overflowY !== 'auto') {
            scroller = scroller.parentElement!;
        }
        return scroller.getBoundingClientRect().bottom;
    });
    expect((await done.boundingBox())!.y).toBeGreaterThanOrEqual(contentEnd);
    await expect(sales.heading('Order')).toBeVisible();
    expect(await company.admin.list('/orders')).toHaveLength(1);
});

test('a double tap on Back goes back one screen, and one that opens a question leaves it open', async ({
    company,
    phoneOf,
}) => {
    await company.book(1);
    const sales = await phoneOf(company.sales);
    await sales.tap(sales.row('Hill Dairy'));
    await sales.tap(sales.row('SO-'));
    await sales.doubleTap(sales.button('Back'), sales.heading('Customer'));
    await sales.tap('Edit customer');
    await sales.fill({Name: 'Hill Farm'});
    await sales.doubleTap(sales.button('Cancel'), sales.question());
    await sales.tap('Keep editing');
    await expect(sales.field('Name')).toHaveValue('Hill Farm');
});

test('a scrolled list shows a search or a filter from its top', async ({company, phoneOf}) => {
    for (let count = 10; count < 35; count += 1) {
        await company.sales.post('/customers', {
            name: `Dealer ${count}`,
            phone: `00000 000${count}`,
            locality: 'Lakeside',
        });
        await company.book(1);
    }
    const sales = await phoneOf(company.sales);
    const scrollAway = async (first: string | RegExp): Promise<void> => {
        await sales.button(first).hover();
        // A list draws its later rows after the first paint.
        await expect(async () => {
            await sales.page.mouse.wheel(0, 300);
            await expect(sales.button(first)).not.toBeInViewport({timeout: 500});
        }).toPass({timeout: 15_000});
    };
    await scrollAway(/^Dealer 10/);
    await sales.field(/^Search/).fill('lakeside');
    await expect(sales.row('Dealer 10')).toBeInViewport();

    await sales.open('Orders');
    await sales.choose('Today');
    await expect(sales.button(/SO-\d+-00025/)).toBeVisible();
    await sales.choose('All');
    await scrollAway(/SO-\d+-00025/);
    await sales.choose('Today');
    await expect(sales.button(/SO-\d+-00025/)).toBeInViewport();
});
