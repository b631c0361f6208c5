import {screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {choose, fill, launchAs, meanwhile, openTab, restart, see, seeNo, tap, wait} from '../support/phone';
import {setAirplaneMode} from '../support/steps';
import {bookedOrder, company, fake, inNewWorld, starter} from '../support/world';

inNewWorld();

/** The write's reply is the last thing that the phone hears. */
async function saveAsSignalGoes(endpoint, ...buttons) {
    const reply = fake.holdReply(endpoint);
    fake.silenceSockets();
    await tap(...buttons);
    fake.goOffline();
    await meanwhile(reply);
    await setAirplaneMode(true);
}

test('a cancelled order is listed as cancelled, after a restart too', async () => {
    await bookedOrder([starter, 40]);
    await launchAs(company.sales);
    await openTab('Orders');
    await tap(/^Lake Dairy/, 'Cancel order');
    await fill({Reason: 'Ordered by mistake'});
    await saveAsSignalGoes('cancelOrder', 'Cancel order');
    await tap('Back');
    see(/^Lake Dairy.*Cancelled/);
    await wait(2_000);
    await restart();
    await openTab('Orders');
    see(/^Lake Dairy.*Cancelled/);
    await choose('Booked');
    seeNo(/^Lake Dairy/);
});

test('a new customer is listed and found, after a restart too', async () => {
    await launchAs(company.sales);
    await tap('Add customer');
    await fill({Name: 'Hill Poultry', 'Credit limit (₹)': '700'});
    await saveAsSignalGoes('createCustomer', 'Save customer');
    see('Credit limit: ₹700', 'No open orders');
    await restart();
    see(/^Hill Poultry/, /^Lake Dairy/);
    await fill({'Search name, town or phone': 'hill'});
    see(/^Hill Poultry/);
});

test('an edited customer shows as edited, on their page and in the list', async () => {
    await launchAs(company.sales);
    await tap(/^Lake Dairy/, 'Edit customer');
    await fill({Name: 'River Dairy', 'Credit limit (₹)': '900'});
    await saveAsSignalGoes('changeCustomer', 'Save customer');
    see('River Dairy', 'Credit limit: ₹900');
    await tap('Back');
    see(/^River Dairy/);
    seeNo(/^Lake Dairy/);
});

test('a new product takes its place in the catalogue', async () => {
    await launchAs(company.admin);
    await openTab('Catalogue');
    await tap('Add product');
    await fill({Name: 'Goat Pellets', SKU: 'GP-1', 'Bag weight (kg)': '30', 'Price (₹ a bag)': '900'});
    await saveAsSignalGoes('createProduct', 'Save product');
    const {data} = screen.UNSAFE_getAllByType(FlatList).at(-1).props;
    expect(data.map(({name}) => name)).toEqual(['Calf Starter', 'Goat Pellets', 'Layer Mash']);
});

test('a new payment is listed under Mine', async () => {
    await launchAs(company.sales);
    await openTab('Payments');
    await choose('Mine');
    await openTab('Customers');
    await tap(/^Lake Dairy/, 'Record payment');
    await fill({'Amount (₹)': '700'});
    await saveAsSignalGoes('recordPayment', 'Review payment', 'Confirm payment');
    await openTab('Payments');
    see(/^Lake Dairy.*₹700/);
    seeNo('You have recorded no payments');
});

test('a confirmed receipt leaves Incoming', async () => {
    await company.expect([[starter, 10]], {supplier: 'North Mill'});
    await company.expect([[starter, 20]], {supplier: 'South Mill'});
    await launchAs(company.manager);
    await openTab('Incoming');
    await tap(/^North Mill/);
    await fill({'Quantity of Calf Starter': '10'});
    await saveAsSignalGoes('confirmReceipt', 'Review receipt', 'Confirm receipt');
    see(/^South Mill/);
    seeNo(/^North Mill/);
});

test("every customer is listed, and a colleague's that was never opened has its figures and open orders", async () => {
    for (let number = 1; number <= 60; number += 1) {
        await company.addCustomer({name: `Dealer ${number}`});
    }
    const far = await company.addCustomer({name: 'Zenith Farm', creditLimit: 50_000}, company.admin);
    await launchAs(company.sales);
    await meanwhile(() => company.book([[starter, 40]], {customerId: far.id}, company.admin));
    await wait(2_000);
    await setAirplaneMode(true);
    await restart();
    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(62);
    await fill({'Search name, town or phone': 'zenith'});
    await tap(/^Zenith Farm.*₹10,000 owed/);
    see('Owes: ₹10,000', 'Credit limit: ₹50,000', /^SO-2027-00001.*Booked/, 'Stale: as of Today, 11:30 AM');
});

test("a customer's page that was opened earlier gives way to the newer balance of the list", async () => {
    await launchAs(company.sales);
    await tap(/^Lake Dairy/, 'Back');
    await meanwhile(() => bookedOrder([starter, 40]));
    await setAirplaneMode(true);
    await tap(/^Lake Dairy/);
    see('Owes: ₹10,000');
});
