import {Linking} from 'react-native';
import {choose, fill, launchAs, meanwhile, openTab, restart, see, seeNo, tap, title, wait} from '../support/phone';
import {launchIntoDraft, setAirplaneMode} from '../support/steps';
import {bookedOrder, company, fake, inNewWorld, mash, starter} from '../support/world';
import {orderTags} from '../../src/utils/labels';

inNewWorld();

async function search(text: string) {
    await fill({'Search number or customer': text});
    await wait();
}

async function launchIntoOrders() {
    await launchAs(company.sales);
    await openTab('Orders');
}

async function bookForHill(by = company.sales) {
    const {id} = await company.addCustomer({name: 'Hill Poultry', locality: 'Hilltown', creditLimit: 0}, by);
    return (await company.book([[mash, 5]], {customerId: id, confirmCredit: true}, by)).body;
}

describe('Orders', () => {
    test("rows give the bags and an over-limit mark, and Mine leaves a colleague's out", async () => {
        await bookedOrder([starter, 40], [mash, 2]);
        await bookForHill(await company.hire('sales'));
        await launchIntoOrders();
        see(/^Lake Dairy.*42 bags, Booked, Unpaid$/, /^Hill Poultry.*5 bags.*Over limit$/);
        await choose('Mine');
        see(/^Lake Dairy/);
        seeNo(/^Hill Poultry/);
    });

    test('Balance due gives what is due as the figure', async () => {
        await company.pay(await bookedOrder([starter, 40]), 4_000);
        await launchIntoOrders();
        await choose('Balance due');
        see('₹6,000', 'due of ₹10,000', 'Partial payment');
    });

    test('Unpaid takes a colour only once goods are out', async () => {
        const order = await bookedOrder([starter, 40]);
        await company.dispatch(order, [[starter, 1]]);
        expect(orderTags(order)).toContainEqual({label: 'Unpaid', tone: 'plain'});
        expect(orderTags(await company.reload(order))).toContainEqual({label: 'Unpaid', tone: 'attention'});
    });

    test.each([
        [40, 40, '0 bags, Returned'],
        [40, 10, '30 bags, Part returned, Unpaid'],
        [25, 10, '30 bags, Partially Dispatched, Part returned, Unpaid'],
        [25, 25, '15 bags, Booked, Part returned, Unpaid'],
    ])('of 40 bags, %d sent and %d back reads "%s"', async (sent, back, words) => {
        const order = await bookedOrder([starter, 40]);
        await company.dispatch(order, [[starter, sent]]);
        await company.takeBack(order, [[starter, back]]);
        await launchIntoOrders();
        see(new RegExp(`^Lake Dairy.*, ${words}$`));
    });

    test("Today moves on at the company's midnight", async () => {
        await bookedOrder([starter, 40]);
        jest.setSystemTime(Date.parse('2027-03-10T18:29:50Z'));
        await launchIntoOrders();
        await choose('Today');
        see(/^Lake Dairy/);
        await wait(12_000);
        seeNo(/^Lake Dairy/);
        await choose('All');
        see('Yesterday');
    });

    test('a search on a hanging link shows a spinner, then the result', async () => {
        await bookedOrder([starter, 40]);
        await bookForHill();
        await launchIntoOrders();
        const release = fake.holdReply('listOrders');
        await search('hill');
        see('Loading');
        seeNo(/^Lake Dairy/, /^Hill Poultry/);
        await meanwhile(release);
        see(/^Hill Poultry/);
        seeNo(/^Lake Dairy/, 'Loading');
    });
});

describe('without a signal', () => {
    test('open orders are listed, filtered, searched and opened, though never opened before', async () => {
        await bookedOrder([starter, 40]);
        await company.dispatch(await bookForHill(), [[mash, 2]]);
        await launchAs(company.sales);
        await wait(2_000);
        await setAirplaneMode(true);
        await restart();
        await openTab('Orders');
        see(/^Lake Dairy/, /^Hill Poultry/);
        await choose('Booked');
        seeNo(/^Hill Poultry/);
        await choose('All');
        await search('poltry');
        seeNo(/^Lake Dairy/);
        await search('00001');
        seeNo(/^Hill Poultry/);
        await tap(/^Lake Dairy/);
        see('Total: ₹10,000', 'Booked by Sales Executive');
    });

    test('an order just booked is in the list', async () => {
        await launchIntoDraft();
        await tap('Cancel');
        await openTab('Orders');
        await tap(/^Draft for/, 'Book order');
        await setAirplaneMode(true);
        await tap('Back');
        see(/^Lake Dairy, SO-2027-00001/);
    });
});

describe('an order', () => {
    test('says where the goods are, and its phone numbers dial', async () => {
        const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
        await company.dispatch(await bookedOrder([starter, 40]), [[starter, 25]], {driverPhone: '90000 11111'});
        await launchIntoOrders();
        await tap(/^Lake Dairy/, 'Call 98765 43987', 'Call 90000 11111');
        see(/^25 bags on KA 05 MX 7310, Day Driver · Today, 11:30/, '15 bags waiting at Central');
        expect(dial.mock.calls).toEqual([['tel:9876543987'], ['tel:9000011111']]);
        seeNo(/^Undo/, /^Return/);
        await tap(/^25 bags on/);
        see(/DN-2027-00001/);
    });

    test('offers Undo and Return to those who may', async () => {
        await company.dispatch(await bookedOrder([starter, 40]), [[starter, 25]]);
        await launchAs(company.admin);
        await tap(/^Booked today/, /^Lake Dairy/);
        see(/^Return/);
        await tap('Undo DN-2027-00001');
        expect(title()).toMatch(/^Undo/);
    });

    test('says why it offers no Cancel or Return', async () => {
        const order = await bookedOrder([starter, 40]);
        await launchIntoOrders();
        await tap(/^Lake Dairy/);
        seeNo(/cannot be cancelled/, /Only whoever/, /A return is/);
        await meanwhile(() => company.dispatch(order, [[starter, 25]]));
        see(
            /^Goods have gone out, so it cannot be cancelled. Change can lower it/,
            /A return is recorded by the Warehouse Manager/,
        );
    });

    test("says who can cancel a colleague's", async () => {
        await bookForHill(await company.hire('sales'));
        await launchIntoOrders();
        await tap(/^Hill Poultry/);
        see(/^Only whoever booked this order.* can change or cancel it.$/);
    });

    test("offers the customer's credit where a balance is due", async () => {
        const mistake = await bookedOrder([mash, 5]);
        await company.pay(mistake, 2_000);
        await company.cancel(mistake);
        await bookedOrder([starter, 40]);
        await launchIntoOrders();
        await tap(/^Lake Dairy, SO-2027-00002/);
        see('Use credit');
    });

    test('shows a status and a timeline entry that this release does not know', async () => {
        const {id} = await bookedOrder([starter, 40]);
        const order = (await company.cancel({id})).body;
        const later = {...order.timeline[0], type: 'put_on_hold', note: 'Until Monday'};
        await launchIntoOrders();
        fake.answer('getOrder', {...order, status: 'on_hold', paymentStatus: 'written_off', timeline: [later]});
        await tap(/^Lake Dairy/);
        see('On hold', 'Written off', /^Put on hold by Sales Executive.*Until Monday/s);
    });
});
