import {field, fill, launchAs, meanwhile, openTab, restart, see, seeNo, tap, tick, wait} from '../support/phone';
import {launchIntoDraft, setAirplaneMode} from '../support/steps';
import {bookedOrder, company, fake, inNewWorld, mash, starter, storedText} from '../support/world';

inNewWorld();

const NOT_SAVED = /^Not saved: /;
const TRUCK = {'Vehicle number': 'KA 01 AB 1234', 'Driver name': 'Night Driver'};

describe('a dispatch on a slow link', () => {
    let hill;
    beforeEach(async () => {
        await bookedOrder([starter, 40]);
        const {id: customerId} = await company.addCustomer({name: 'Hill Poultry'});
        hill = (await company.book([[mash, 5]], {customerId})).body;
        await launchAs(company.manager);
        await openTab('Dispatch');
    });

    async function confirm(fate) {
        await fill(TRUCK);
        const arrive = fake.holdRequest('createLoad', fate);
        await tap('Review dispatch', 'Confirm dispatch', 'Cancel');
        return arrive;
    }

    async function loadBoth() {
        await tick('Load SO-2027-00001');
        await tick('Load SO-2027-00002');
        await tap(/^Load truck/);
    }

    test('that is refused behind another sheet says so everywhere, until it is dismissed', async () => {
        await tap(/^Lake Dairy/);
        const arrive = await confirm();
        await tap(/^Hill Poultry/);
        await company.adjust(starter, -77);
        await meanwhile(arrive);
        const refusal = ['Not saved: dispatch of SO-2027-00001', /Calf Starter.*18/];
        see(...refusal, 'Quantity of Layer Mash');
        await tap('Cancel');
        await wait(11_000);
        see(...refusal);
        await restart();
        see(...refusal);
        await tap('Dismiss');
        await restart();
        seeNo(NOT_SAVED, /^Not confirmed/);
    });

    test("that is sent again from another order's sheet gives its reason, and opens as typed", async () => {
        await loadBoth();
        await meanwhile(await confirm('lost'));
        await setAirplaneMode(false);
        await meanwhile(() => company.cancel(hill));
        await tap(/^Lake Dairy/, 'Send again');
        see(NOT_SAVED, /SO-2027-00002/);
        await tap('Open');
        expect(field('Driver name')).toHaveDisplayValue('Night Driver');
        await tap('Leave it off', 'Review dispatch', 'Confirm dispatch');
        await company.assertStock(starter, 55, 0);
    });
});

test('a refusal that its form has shown is stored until the form is closed', async () => {
    await launchIntoDraft();
    fake.refuse('bookOrder', 'wrong_state');
    await tap('Book order');
    seeNo(NOT_SAVED);
    expect(await storedText()).toContain('The server refused this.');
    await tap('Cancel');
    await restart();
    seeNo(NOT_SAVED);
});

test('a booking that is opened over another form asks about credit, and leaves that form as it was', async () => {
    await company.admin.run('changeCustomer', {id: company.customerId, creditLimit: 100});
    await launchAs(company.sales);
    await openTab('Orders');
    await tap('New order', /^Choose customer/, /^Lake Dairy/, 'Add product', /^Calf Starter/);
    await fill({'Quantity of Calf Starter': '40'});
    const arrive = fake.holdRequest('bookOrder');
    await tap('Book order', 'Cancel');
    await openTab('Customers');
    await tap('Add customer');
    await fill({Name: 'Hill Poultry'});
    await meanwhile(arrive);
    await tap('Open', 'Book anyway');
    expect(field('Name')).toHaveDisplayValue('Hill Poultry');
    await company.assertStock(starter, 95, 40);
});

test("an edit that is opened again does not undo a colleague's edit of another field", async () => {
    const id = company.customerId;
    await launchAs(company.sales);
    await tap(/^Lake Dairy/, 'Edit customer');
    await fill({Name: 'Lake Farm'});
    const arrive = fake.holdRequest('changeCustomer', 'refused');
    await tap('Save customer', 'Cancel');
    await meanwhile(() => company.admin.run('changeCustomer', {id, locality: 'Hilltop'}));
    await meanwhile(arrive);
    await tap('Open', 'Save customer');
    expect(await company.admin.run('getCustomer', {id})).toMatchObject({name: 'Lake Farm', locality: 'Hilltop'});
});
