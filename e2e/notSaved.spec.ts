import {expect, test} from './support/fixtures';
import {expectToFit, NARROW} from './support/layout';
import {restartOnline, unreliableLink} from './support/link';
import {dispatchBags, draftOrder, EXTRAS, openFirstOrder, QUANTITY} from './support/steps';

test.beforeEach(({company}) => company.stock(95));

test('a lost booking that the office has since taken is recorded once', async ({company, phoneOf}) => {
    const sales = await phoneOf(company.sales, NARROW);
    const lose = await unreliableLink(sales);
    await draftOrder(sales, '40');
    lose('/orders', 'request');
    await sales.tap('Book order');
    await company.admin.post('/orders', company.booking(40));
    await sales.tap('Send again');
    await expect(sales.text(/^Entered by Office/)).toBeInViewport();
    await expectToFit(sales, 'duplicate');
    await sales.tap('It is the same one');
    await expect(sales.text(/^Nothing was added/)).toBeVisible();
    expect(await company.admin.list('/orders')).toHaveLength(1);
});

test('a refused dispatch shows in another sheet, and opens as it was typed', async ({company, phoneOf}) => {
    const first = await company.book(40);
    await company.book(5);
    const manager = await phoneOf(company.manager, NARROW);
    const lose = await unreliableLink(manager);
    await manager.open('Dispatch');
    await manager.tap(/^Hill Dairy.*00001/);
    lose(/^\/loads/, 'request');
    await dispatchBags(manager, '15');
    await company.dispatch(first, 10);
    await restartOnline(manager);
    await manager.tap('Send again');
    await manager.open('Dispatch');
    await manager.tap(/^Hill Dairy.*00002/);
    await expect(manager.text(/^Not saved: dispatch of SO-\d+-00001/)).toBeVisible();
    await expectToFit(manager, 'in another sheet');
    await manager.tap('Open');
    await expect(manager.field('Driver name')).toHaveValue('Route Driver');
    await expect(manager.text(/^Not saved/)).toHaveCount(0);
});

test('an amendment that is refused on Send again leads back to its edits', async ({company, phoneOf}) => {
    await company.book(40);
    const sales = await phoneOf(company.sales);
    const lose = await unreliableLink(sales);
    await openFirstOrder(sales);
    await sales.tap('Change order');
    await sales.fill({[QUANTITY]: '60'});
    await sales.tap('Review change');
    lose(/amend/, 'request');
    await sales.tap('Confirm change');
    await company.book(50);
    await restartOnline(sales);
    await sales.tap('Send again');
    await expect(sales.text(/^Not saved: change to SO-/)).toBeVisible();
    await expectToFit(sales, 'strip');
    await sales.tap('Open');
    await expect(sales.field(QUANTITY)).toHaveValue('60');
    await expectToFit(sales, 'reopened');
});

/** What a keyboard leaves of a small phone. */
const SHORT = {viewport: {width: 320, height: 420}};

test("a tap on the form's button scrolls to a fault that is out of sight", async ({company, phoneOf}) => {
    await company.book(40);
    const manager = await phoneOf(company.manager, SHORT);
    await manager.open('Dispatch');
    await manager.tap(manager.row('Hill Dairy'));
    await expect(manager.field('Driver name')).not.toBeInViewport();
    await manager.tap('Review dispatch');
    await expect(manager.text('Required').first()).toBeInViewport({ratio: 1});
    await expectToFit(manager, 'no vehicle');

    await manager.fill({
        [QUANTITY]: '41',
        'Vehicle number': 'MH 15',
        'Driver name': 'Route Driver',
        'Driver phone': '',
    });
    await expect(manager.text('40 can go')).not.toBeInViewport();
    await manager.tap('Review dispatch');
    await expect(manager.text('40 can go')).toBeInViewport({ratio: 1});
    await expectToFit(manager, 'too much');

    await manager.fill({[QUANTITY]: '0'});
    await manager.tap('Review dispatch');
    await expect(manager.text(/at least one/)).toBeInViewport();
    await expect(manager.text(/marked in red/)).toHaveCount(0);

    const sales = await phoneOf(company.sales, SHORT);
    await draftOrder(sales, 'many');
    await sales.tap(EXTRAS);
    await sales.fill({'Note for the warehouse': 'Back gate'});
    await expect(sales.field(QUANTITY)).not.toBeInViewport();
    await sales.tap('Book order');
    await expect(sales.field(QUANTITY)).toBeInViewport({ratio: 1});
    await expectToFit(sales, 'booking');
});
