import {fireEvent} from '@testing-library/react-native';
import {field, fill, launchAs, meanwhile, openTab, restart, see, seeNo, tap, wait} from '../support/phone';
import {launchIntoLakeDairy} from '../support/steps';
import {company, fake, inNewWorld, mash, starter, storedText} from '../support/world';

inNewWorld();

const off = (product, unitDiscount) => ({productId: product.id, unitDiscount});
const addList = (name, ...lines) => company.admin.run('createPriceList', {name, lines});
const savedLines = async () => new Set([...(await company.admin.all('listPriceLists'))[0].lines]);

async function launchIntoLists() {
    await launchAs(company.admin);
    await openTab('Catalogue');
    await tap('Price lists');
}

test('a rate fills in the amount off, and the other way round', async () => {
    await launchIntoLists();
    await tap('Add price list', /^Calf Starter/, /^Layer Mash/);
    await fill({Name: 'Dealers', 'Rate for Calf Starter': '220', 'Amount off for Layer Mash': '12.5'});
    expect(field('Amount off for Calf Starter')).toHaveDisplayValue('30');
    expect(field('Rate for Layer Mash')).toHaveDisplayValue('387.50');
    await tap('Save price list');
    see('Dealers, 2 products');
    expect(await savedLines()).toEqual(new Set([off(starter, '30.00'), off(mash, '12.50')]));
});

test('a rate above the price stops the save, and no search hides it', async () => {
    await launchIntoLists();
    await tap('Add price list', /^Calf Starter/);
    await fill({Name: 'Dealers', 'Rate for Calf Starter': '2200', 'Search products': 'mash'});
    await wait();
    await tap('Save price list');
    see('Cannot be above the price, ₹250');
    expect(fake.sent('createPriceList')).toEqual([]);
});

test("an edit keeps a colleague's, and an emptied rate takes the product off", async () => {
    const {id} = await addList('Dealers', off(starter, 30));
    await launchIntoLists();
    await tap(/^Dealers/, /^Calf Starter/);
    await fill({'Rate for Calf Starter': ''});
    await meanwhile(() => company.admin.run('changePriceList', {id, lines: [off(starter, 30), off(mash, 5)]}));
    await tap('Save price list');
    expect(await savedLines()).toEqual(new Set([off(mash, '5.00')]));
});

test('a customer is given a list on their form, which then cannot be deleted', async () => {
    const {id} = await addList('Dealers');
    await launchIntoLakeDairy(company.admin);
    await tap('Edit customer');
    await meanwhile(() => fireEvent(field('Price list'), 'valueChange', id));
    await tap('Save customer');
    see('Price list: Dealers');
    await openTab('Catalogue');
    await tap('Price lists', /^Dealers/, 'Delete price list', 'Delete price list');
    see(/^Not saved: deletion of Dealers/);
});

test('Sales cannot choose a list', async () => {
    await addList('Dealers');
    await launchIntoLakeDairy();
    await tap('Edit customer');
    seeNo('Price list');
});

test('the phone fetches only the lists that have changed, and forgets a deleted one', async () => {
    const [near, far] = [await addList('Near', off(starter, 30)), await addList('Far', off(mash, 5))];
    await launchAs(company.sales);
    await restart();
    await meanwhile(() => company.admin.run('changePriceList', {id: near.id, lines: []}));
    const fetches = ({id}) => fake.requests.filter(({path}) => path.includes(id)).length;
    expect([near, far].map(fetches)).toEqual([2, 1]);
    await meanwhile(() => company.admin.run('deletePriceList', {id: far.id}));
    await wait(2_500);
    expect(await storedText()).not.toContain(far.id);
});
