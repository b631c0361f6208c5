import {screen} from '@testing-library/react-native';
import {createFormats} from '../../src/utils/formats';
import {incomingTag} from '../../src/utils/incoming';
import {choose, field, fill, launchAs, meanwhile, openTab, see, seeNo, tap} from '../support/phone';
import {bookedOrder, company, inNewWorld, mash, starter} from '../support/world';

inNewWorld();

const FRIDAY = '2027-03-12';

test('what is coming is given a day only as far as that is known', () => {
    const formats = {...createFormats({currency: 'INR', timeZone: 'Asia/Kolkata'}), today: '2027-03-10'};
    const said = (incomingOn, more = {}) =>
        incomingTag({unit: 'bag', incoming: '200.00', incomingThen: '200.00', incomingOn, ...more}, formats)?.label;
    expect(['2027-03-09', '2027-03-10', '2027-03-11', '2027-03-16', '2027-03-17', null].map(day => said(day))).toEqual([
        '200 coming, overdue since Tue 9 Mar',
        '200 coming today',
        '200 coming tomorrow',
        '200 coming Tuesday',
        '200 coming Wed 17 Mar',
        '200 coming, no day set',
    ]);
    expect(said(FRIDAY, {incomingThen: '50.00'})).toBe('200 coming, 50 of them Friday');
    expect(said('2027-03-09', {incomingThen: '50.00'})).toBe('200 coming, 50 of them overdue since Tue 9 Mar');
    expect(said(FRIDAY, {unit: 'kg'})).toBe('200 kg coming Friday');
    expect(said(null, {incoming: '0.00'})).toBeUndefined();
});

test('the picker and a short line say what is coming, as soon as it is expected', async () => {
    await launchAs(company.sales);
    await tap(/^Lake Dairy/, 'New order', 'Add product');
    await meanwhile(() => company.expect([[mash, 200]], {expectedOn: FRIDAY}));
    await tap(/^Layer Mash.*200 coming Friday$/);
    await fill({'Quantity of Layer Mash': '20'});
    seeNo(/coming/);
    await fill({'Quantity of Layer Mash': '100'});
    see('200 coming Friday');
});

test('Stock says it, and so does the queue of an order that is short', async () => {
    await bookedOrder([mash, 10]);
    await bookedOrder([mash, 9]);
    await company.adjust(mash, -5);
    await launchAs(company.manager);
    await meanwhile(() => company.expect([[mash, 200]], {expectedOn: FRIDAY}));
    see(/^Layer Mash.*200 coming Friday$/);
    await openTab('Dispatch');
    see(/SO-2027-00002.*Short of 4 Layer Mash, 200 coming Friday$/);
    seeNo(/SO-2027-00001.*coming/);
});

test('Incoming is in order of day, and marks what is overdue', async () => {
    await company.expect([[mash, 1]], {expectedOn: FRIDAY});
    await company.expect([[mash, 2]], {expectedOn: '2027-03-10', supplier: 'Slow Mill'});
    await company.expect([[mash, 3]]);
    jest.setSystemTime(Date.now() + 24 * 3_600_000);
    await launchAs(company.manager);
    await openTab('Incoming');
    const groups = screen.getAllByText(/^(Overdue|Tomorrow|No day set)$/).map(text => text.children[0]);
    expect(groups).toEqual(['Overdue', 'Tomorrow', 'No day set']);
    see(/^Slow Mill.*Overdue since Wed 10 Mar$/);
});

test('a transfer takes only what is available, and leaves a typed supplier behind', async () => {
    await company.addWarehouse();
    await bookedOrder([starter, 40]);
    await launchAs(company.admin);
    await openTab('Receipts');
    await tap('New receipt');
    await fill({Supplier: 'Hill Mill'});
    await choose('Central');
    await choose('A supplier');
    expect(field('Supplier')).toHaveDisplayValue('Hill Mill');
    await choose('Central');
    await tap(/^Calf Starter.*55 available/);
    await fill({'Quantity of Calf Starter': '56'});
    await tap('Review receipt');
    see('Only 55 available');
    await fill({'Quantity of Calf Starter': '55'});
    await tap('Review receipt');
    see('Transfer from Central', 'To: Riverside');
    await tap('Save receipt');
    see(/^Transfer from Central, Riverside · 1 product, Pending/);
    await company.assertStock(starter, 40, 40);
});

test('Receive takes no more than was sent', async () => {
    const fromWarehouseId = await company.addWarehouse();
    await company.receive([[starter, 50]], {warehouseId: fromWarehouseId});
    await company.expect([[starter, 50]], {fromWarehouseId, supplier: null});
    await launchAs(company.manager);
    await openTab('Incoming');
    await tap(/^Transfer from Riverside/);
    await fill({'Quantity of Calf Starter': '51'});
    await tap('Review receipt');
    see('Only 50 bags sent');
    seeNo('Confirm receipt');
});

test("the sender's history follows a transfer to its shortfall", async () => {
    const ends = {warehouseId: await company.addWarehouse(), fromWarehouseId: company.warehouseId, supplier: null};
    const {id, lines} = (await company.expect([[starter, 50]], ends)).body;
    await launchAs(company.manager);
    await tap(/^Calf Starter/);
    see(/^Transfer to Riverside.*−50, On its way$/s);
    await meanwhile(() =>
        company.admin.run('confirmReceipt', {id, lines: [{receiptLineId: lines[0].id, receivedQty: 48}]}),
    );
    see('48 received, 2 short');
});
