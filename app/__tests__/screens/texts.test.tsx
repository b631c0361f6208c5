import {Share} from 'react-native';
import {button, choose, fill, launchAs, meanwhile, openTab, see, seeNo, tap, tick, wait} from '../support/phone';
import {launchIntoLakeDairy, setAirplaneMode} from '../support/steps';
import {bookedOrder, company, inNewWorld, mash, starter} from '../support/world';

inNewWorld();

const share = jest.spyOn(Share, 'share');
beforeEach(() => {
    share.mockReset().mockResolvedValue({action: 'dismissedAction'});
});

async function sent() {
    await tap(/^Send as text/);
    return share.mock.lastCall[0].message;
}

/** As the manager, to a truck of two orders, of which one goes in part. */
async function launchIntoTruck() {
    const {id: customerId} = await company.addCustomer({
        name: 'Hill Dairy',
        locality: 'Hilltown',
        phone: '00000 22222',
    });
    await bookedOrder([starter, 40], [mash, 4]);
    await company.book([[starter, 10]], {customerId, note: 'Back gate'});
    await launchAs(company.manager);
    await openTab('Dispatch');
    await tick('Load SO-2027-00001');
    await tick('Load SO-2027-00002');
    await tap('Load truck', /all 40 bags$/);
    await fill({
        'Quantity of Calf Starter for SO-2027-00001': '30',
        'Vehicle number': 'MH 1',
        'Driver name': 'Night Driver',
        'Driver phone': '00000 11111',
    });
}

const truckSheet = remark => `Sample Feeds
Truck sheet · 2 stops
${remark}

Vehicle: MH 1
Driver: Night Driver · 00000 11111

1. Lake Dairy
Lakeside · 98765 43987
Calf Starter: 30 bags
Layer Mash: 4 bags

2. Hill Dairy
Hilltown · 00000 22222
Calf Starter: 10 bags
Note: Back gate

To fetch
Calf Starter: 40 bags
Layer Mash: 4 bags

Total: 44 bags · 2,100 kg`;

test("a truck's sheet is the same from Load truck and from the register", async () => {
    await launchIntoTruck();
    expect(await sent()).toBe(truckSheet('Not dispatched yet'));
    await tap('Review dispatch', 'Confirm dispatch', 'Register');
    expect(await sent()).toBe(truckSheet('Wed 10 Mar 2027, 11:30\u00a0AM'));
});

test("a truck's sheet is held back while one of its orders has changed", async () => {
    await launchIntoTruck();
    const [order] = await company.admin.all('listOrders');
    await meanwhile(() => company.cancel(order));
    expect(button('Send as text')).toBeDisabled();
});

test("a trip's sheet says what it leaves out, and a slip that it was undone", async () => {
    await launchIntoTruck();
    await tap('Review dispatch', 'Confirm dispatch', 'Register', /^Hill Dairy/, 'Undo');
    await fill({Reason: 'Left on the dock'});
    await tap('Undo dispatch');
    expect(await sent()).toContain('AM\nUndone: these goods did not leave\n');
    await tap('Back');
    expect(await sent()).toMatch(/1 stop\n.*\nLeft out: 1 undone slip\n[^]*Total: 34 bags/);
    await fill({'Vehicle, driver, dealer or number': 'Lake'});
    await wait();
    expect(await sent()).toContain('\nSearch matches only: the trip may have more stops.\n');
});

test('a slip', async () => {
    await launchIntoTruck();
    await tap('Review dispatch', 'Confirm dispatch', 'Register', /^Hill Dairy/);
    expect(await sent()).toBe(`Sample Feeds
Slip DN-2027-00002
Wed 10 Mar 2027, 11:30\u00a0AM

Hill Dairy
Hilltown · 00000 22222
Order SO-2027-00002

Calf Starter (50 kg bag): 10 bags
Weight: 500 kg
Note: Back gate

Vehicle: MH 1
Driver: Night Driver · 00000 11111
Sent by: Warehouse Manager`);
});

test('an order has rates, free bags and freight but not the note, and says how it stands', async () => {
    const lines = [
        {productId: starter.id, quantity: 44, freeQty: 4, unitDiscount: 10},
        {productId: mash.id, quantity: 2},
    ];
    const {body: order} = await company.book([], {
        lines,
        discount: 100,
        freight: 300,
        note: 'Pays late',
        deliverOn: '2027-03-11',
    });
    await launchIntoLakeDairy();
    await tap(/^SO-2027-00001/);
    expect(await sent()).toBe(`Sample Feeds
Order SO-2027-00001
Wed 10 Mar 2027, 11:30\u00a0AM

Lake Dairy
Booked
Delivery: Thu 11 Mar 2027

Calf Starter
40 bags × ₹240 = ₹9,600
+ 4 free

Layer Mash
2 bags × ₹400 = ₹800

Subtotal: ₹10,400
Discount: − ₹100
Freight: + ₹300
Total: ₹10,600
Paid so far: ₹0
Balance due: ₹10,600`);
    await meanwhile(() => company.dispatch(order, [[starter, 30]]));
    expect(await sent()).toContain('\nStill to come: 16 bags\n');
});

describe('a statement', () => {
    test('has the balance and its last ten rows', async () => {
        await bookedOrder([starter, 40]);
        await bookedOrder([mash, 1]);
        for (let amount = 1; amount <= 9; amount += 1) {
            await company.admin.run('recordPayment', {customerId: company.customerId, amount, method: 'cash'});
        }
        await launchIntoLakeDairy();
        await choose('Statement');
        expect(await sent()).toBe(`Sample Feeds
Statement for Lake Dairy
Balance due: ₹10,355

Brought forward: ₹10,000

Wed 10 Mar 2027
SO-2027-00002 booked: +₹400
${[1, 2, 3, 4, 5, 6, 7, 8, 9].map(amount => `Payment: -₹${amount}`).join('\n')}`);
    });

    test('needs no signal, and says how old it is', async () => {
        await bookedOrder([starter, 40]);
        await launchAs(company.sales);
        await setAirplaneMode(true);
        await tap(/^Lake Dairy/);
        await choose('Statement');
        expect(await sent()).toBe(`Sample Feeds
Statement for Lake Dairy
Balance due: ₹10,000

These figures may be out of date.
As of Wed 10 Mar 2027, 11:30\u00a0AM.`);
    });
});

test('a share sheet that is dismissed is no error, and one that cannot open is', async () => {
    await launchIntoLakeDairy();
    await choose('Statement');
    await sent();
    seeNo('Nothing was sent', 'Copied');
    share.mockRejectedValue(new Error('Failed to open share dialog'));
    await sent();
    see('Nothing was sent');
});
