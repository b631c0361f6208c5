import {fireEvent, screen} from '@testing-library/react-native';
import {button, choose, field, fill, launchAs, meanwhile, openTab, see, seeNo, tap} from '../support/phone';
import {bookedOrder, company, fake, inNewWorld, mash, starter} from '../support/world';

inNewWorld();

const confirm = ({id, lines}, receivedQty) =>
    company.admin.run('confirmReceipt', {id, lines: [{receiptLineId: lines[0].id, receivedQty}]});

describe('Stock', () => {
    async function launchIntoHistory() {
        await launchAs(company.admin);
        await tap(/^Stock/, /^Calf Starter/);
    }

    test('a product is found by its SKU, and shows its price', async () => {
        await company.addProduct(0, {name: 'Dairy Pellet', sku: 'DP-50', bagWeightKg: 50, price: 1350});
        await launchAs(company.manager);
        await fill({'Search products': 'dp-50'});
        see('DP-50 · 50 kg bag · ₹1,350');
        seeNo(/^Calf Starter/);
    });

    test('Reserved leads to the orders that hold it', async () => {
        await bookedOrder([starter, 40], [mash, 5]);
        await bookedOrder([mash, 3]);
        await launchAs(company.manager);
        await tap(/^Calf Starter/, 'Reserved: 40 bags');
        see(/^Lake Dairy, SO-2027-00001.*40 bags/);
        seeNo(/SO-2027-00002/);
    });

    test('removing more than is on hand is stopped, and leaving orders short is warned of', async () => {
        await company.adjust(starter, -25);
        await bookedOrder([starter, 65]);
        await launchIntoHistory();
        await tap('Adjust stock');
        await fill({'Quantity of Calf Starter': '100', Reason: 'Flood'});
        see('Only 70 bags on hand');
        expect(button('Review adjustment')).toBeDisabled();

        await fill({'Quantity of Calf Starter': '5'});
        await tap('Review adjustment');
        seeNo(/^Orders short by/);
        await tap('Go back');
        await fill({'Quantity of Calf Starter': '20'});
        await tap('Review adjustment');
        see('On hand after: 50 bags', 'Orders short by: 15 bags');
    });

    test('an adjustment is refused if a truck leaves while its summary is up', async () => {
        const order = await bookedOrder([starter, 40]);
        await launchIntoHistory();
        await tap('Adjust stock');
        await fill({'Quantity of Calf Starter': '5', Reason: 'Count'});
        await tap('Review adjustment');
        await meanwhile(() => company.dispatch(order, [[starter, 40]]));
        await tap('Confirm adjustment');
        await company.assertStock(starter, 55, 0);
        see('On hand: 55 bags');

        await tap('Review adjustment');
        see('On hand after: 50 bags');
        await tap('Confirm adjustment');
        await company.assertStock(starter, 50, 0);
    });

    test('an archived product keeps its name, figures and Adjust after its last bags are written off', async () => {
        await company.admin.run('changeProduct', {id: starter.id, archived: true, reorderLevel: 10});
        await launchIntoHistory();
        await tap('Adjust stock');
        await fill({'Quantity of Calf Starter': '95', Reason: 'Expired'});
        await tap('Review adjustment', 'Confirm adjustment');
        see('Calf Starter', 'On hand: 0 bags', 'Archived');
        seeNo('Low stock');
        await tap('Adjust stock');
        await choose('Add');
    });

    test('a movement of a type from a newer server is listed', async () => {
        const [movement] = await company.manager.all('listMovements', {productId: starter.id});
        fake.answer('listMovements', {items: [{...movement, type: 'transfer', note: 'Riverside'}], nextCursor: null});
        await launchAs(company.manager);
        await tap(/^Calf Starter/);
        see(/^Moved: Riverside/);
    });
});

describe('Receipts', () => {
    async function launchIntoNewReceipt(product, reference = 'INV-1') {
        await launchAs(company.admin);
        await openTab('Receipts');
        await tap('New receipt', 'Add product', new RegExp(`^${product.name}`));
        await fill({Supplier: 'feed mill', Reference: reference, [`Quantity of ${product.name}`]: '40'});
    }

    test("yesterday's delivery that is confirmed today is under Today, marked if it came short", async () => {
        const expected = (await company.expect([[starter, 100]], {supplier: 'Hill Mill'})).body;
        jest.setSystemTime(Date.now() + 10 * 60_000);
        await company.receive([[mash, 1]]);
        jest.setSystemTime(Date.now() + 24 * 3_600_000);
        await launchAs(company.manager);
        await openTab('Incoming');
        await tap(/^Hill Mill/);
        await fill({'Quantity of Calf Starter': '95'});
        await tap('Review receipt', 'Confirm receipt');
        await choose('Finished');
        const shown = screen.getAllByText(/^(Today|Yesterday|Hill Mill|Feed Mill)$/).map(text => text.children[0]);
        expect(shown.slice(0, 4)).toEqual(['Today', expected.supplier, 'Yesterday', 'Feed Mill']);
        see(/^Hill Mill.*Confirmed, Came short$/);
    });

    test('Receive shows what a colleague confirmed, not what was typed', async () => {
        const expected = (await company.expect([[starter, 10]], {reference: 'INV-1'})).body;
        await launchAs(company.manager);
        await openTab('Incoming');
        await tap(/^Feed Mill/);
        await fill({'Quantity of Calf Starter': '8'});
        await meanwhile(() => confirm(expected, 10));
        see(/^Calf Starter, 10 bags received/, 'Administrator has already confirmed this receipt.');
        seeNo(/8 bags/);
    });

    test.each([
        [{unit: 'kg'}, 'Now counted in kg, not bags. Check the quantity.', 'Bran: 40 kg'],
        [{bagWeightKg: 25}, 'A bag now weighs 25 kg. Check the quantity.', 'Bran: 40 bags'],
    ])('a line is marked when its product changes by %j', async (change, mark, summary) => {
        const bran = await company.addProduct(0, {name: 'Bran', bagWeightKg: 50});
        await launchIntoNewReceipt(bran);
        await meanwhile(() => company.admin.run('changeProduct', {id: bran.id, ...change}));
        see(mark);
        await tap('Review receipt');
        seeNo('Save receipt');
        await tap('Accept the change to Bran', 'Review receipt');
        see(summary);
    });

    test('a unit that changes while the summary is up saves nothing', async () => {
        const bran = await company.addProduct(0, {name: 'Bran'});
        await launchIntoNewReceipt(bran);
        await tap('Review receipt');
        await meanwhile(() => company.admin.run('changeProduct', {id: bran.id, unit: 'kg'}));
        await tap('Save receipt');
        see(/^Now counted in kg/);
        expect(await company.admin.all('listReceipts', {status: 'pending'})).toEqual([]);
    });

    test('a deleted product and a deactivated warehouse are marked', async () => {
        const bran = await company.addProduct(0, {name: 'Bran'});
        const riverside = await company.addWarehouse();
        await launchIntoNewReceipt(bran);
        fireEvent(field('Warehouse'), 'valueChange', riverside);
        await meanwhile(() => company.admin.run('changeWarehouse', {id: riverside, active: false}));
        see('Riverside has been deactivated. Choose another warehouse.');
        await tap('Review receipt');
        seeNo('Save receipt');
        await meanwhile(() => company.admin.run('deleteProduct', {id: bran.id}));
        see('This product has been deleted. Remove it to continue.');
    });
});
