import {HOUR_MS} from '@feed-erp/domain';
import {fireEvent, screen} from '@testing-library/react-native';
import {button, field, fill, launchAs, meanwhile, openTab, see, seeNo, tap, title} from '../support/phone';
import {setAirplaneMode} from '../support/steps';
import {bookedOrder, company, fake, inNewWorld, mash, starter} from '../support/world';

inNewWorld();

const later = (hours: number) => jest.setSystemTime(Date.now() + hours * HOUR_MS);

async function sent(quantity, vehicleNo = 'MH 15 XX 0101', terms = {}) {
    const order = (await company.book([[starter, 20]], terms)).body;
    return {order, dispatch: (await company.dispatch(order, [[starter, quantity]], {vehicleNo})).body};
}

async function launchIntoRegister() {
    await launchAs(company.manager);
    await openTab('Dispatch');
    await tap('Register');
}

describe('the register', () => {
    /** One load, of an order for each quantity. */
    async function trip(quantities, vehicleNo = 'MH 15 XX 0101') {
        const orders = [];
        for (const quantity of quantities) {
            orders.push([await bookedOrder([starter, quantity]), [[starter, quantity]]]);
        }
        return (await company.load(orders, {vehicleNo})).body;
    }

    const trips = () => screen.getAllByLabelText(/^MH 15/).map(({props}) => props['aria-label'].replace(/\s/g, ' '));

    test("a vehicle's trips are apart, with totals that leave out what was undone", async () => {
        await company.undo((await trip([20, 3, 7])).dispatches[2]);
        later(0.1);
        await trip([5], 'MH 15 XX 0202');
        await trip([4, 6]);
        await launchIntoRegister();
        see('Today', '38 bags · 1,900 kg', /DN-2027-00003.*Undone$/);
        expect(trips()).toEqual([
            'MH 15 XX 0101 · Day Driver, 11:36 AM · 10 bags · 500 kg',
            'MH 15 XX 0202 · Day Driver, 11:36 AM · 5 bags · 250 kg',
            'MH 15 XX 0101 · Day Driver, 11:30 AM · 23 bags · 1,150 kg',
        ]);

        await fill({'Vehicle, driver, dealer or number': 'DN-2027-00002'});
        await meanwhile(() => undefined);
        expect(trips()).toEqual(['MH 15 XX 0101 · Day Driver, 11:30 AM · Matches only: 3 bags · 150 kg']);
        seeNo('38 bags · 1,900 kg');
    });

    test('on a day longer than a page each trip has its total, and one that runs on says so', async () => {
        await trip(Array(15).fill(1));
        await trip([4, 6]);
        await launchIntoRegister();
        see('25 bags · 1,250 kg', '11:30 AM · 10 bags · 500 kg', '11:30 AM · So far: 13 bags · 650 kg');
        await meanwhile(() => fireEvent(screen.getByText('Today'), 'endReached'));
        see('11:30 AM · 15 bags · 750 kg');
    });

    test('a slip has all that a driver needs and no price, and opens without a signal', async () => {
        await sent(20, 'MH 15 XX 0101', {note: 'Back gate'});
        await launchIntoRegister();
        await setAirplaneMode(true);
        await tap(/^Lake Dairy/);
        see('DN-2027-00001', /^Wed 10 Mar 2027/, 'Lake Dairy', /^Lakeside · 98765 43987/, 'Back gate');
        see('Calf Starter (50 kg bag): 20 bags', 'Weight: 1,000 kg', 'Vehicle: MH 15 XX 0101');
        seeNo(/₹/);
    });
});

describe('Undo', () => {
    test('it sums up stock and the bill, takes a reason, and puts the order back in the queue', async () => {
        await sent(20);
        await launchIntoRegister();
        await tap(/^Lake Dairy/, 'Undo');
        see('Calf Starter: 20 bags', 'Bill: Stays ₹5,000');
        await tap('Undo dispatch');
        expect(fake.sent('undoDispatch')).toEqual([]);
        await fill({Reason: 'Wrong truck'});
        await tap('Undo dispatch');
        see('Undone: these goods did not leave', /^By Warehouse Manager.*Wrong truck/);
        await tap('Back', 'Back');
        see(/^Lake Dairy, SO-2027-00001/);
        await company.assertStock(starter, 95, 20);
        await openTab('Stock');
        await tap(/^Calf Starter/);
        see(/^Back from Lake Dairy.*Undone: Wrong truck.*\+20/);
    });

    test('a return that is recorded meanwhile stops it', async () => {
        const {order} = await sent(20);
        await launchIntoRegister();
        await tap(/^Lake Dairy/, 'Undo');
        await meanwhile(() => company.takeBack(order, [[starter, 2]], {}, company.admin));
        see(/^Return recorded by Administrator/, /so this dispatch cannot be undone/);
        expect(button('Undo dispatch')).toBeDisabled();
    });

    test('after a day the slip says whom to ask', async () => {
        await sent(20);
        later(25);
        await launchIntoRegister();
        see('Yesterday');
        await tap(/^Lake Dairy/);
        see('After 24 hours, only an Administrator can undo a dispatch.');
        seeNo('Undo');
    });
});

describe('Return', () => {
    async function launchIntoReturn() {
        await launchIntoRegister();
        await tap(/^Lake Dairy/, 'Order', 'Return goods');
    }

    test('it sums up stock and the bill, and says first that money would be left overpaid', async () => {
        const {order} = await sent(20, 'MH 1', {discount: 500});
        await company.pay(order, 4000);
        await launchIntoReturn();
        await fill({'Quantity of Calf Starter': '21', Reason: 'Refused'});
        await tap('Review return');
        see('Only 20 bags went out', 'More is entered than went out.');
        seeNo('Confirm return');
        await fill({'Quantity of Calf Starter': '10', 'Damaged bags of Calf Starter': '11'});
        await tap('Review return');
        see('Cannot be more than came back');

        await fill({'Damaged bags of Calf Starter': '2'});
        await tap('Review return');
        see(/^₹4,000 has been paid. ₹1,750 of it will be a refund due/, 'Bill before: ₹4,500', 'Bill after: ₹2,250');
        see('Calf Starter, back on hand: 8 bags', 'Calf Starter, written off: 2 bags');
        await tap('Confirm return');
        expect(title()).toBe('Order');
        expect(await company.reload(order)).toMatchObject({total: '2250.00', refundDue: '1750.00'});
        await company.assertStock(starter, 83, 0);
    });

    test("a colleague's change is shown, and what was typed is kept", async () => {
        const order = await bookedOrder([mash, 4], [starter, 20]);
        await company.dispatch(order, [[starter, 20]]);
        await launchIntoReturn();
        await fill({'Quantity of Calf Starter': '5', Reason: 'Refused'});
        await meanwhile(() => company.dispatch(order, [[mash, 4]], {}, company.admin));
        see(/^Dispatched by Administrator/);
        expect(button('Review return')).toBeDisabled();
        await tap('Carry on', 'All 4 of Layer Mash');
        expect(field('Quantity of Calf Starter')).toHaveDisplayValue('5');
        await tap('Review return', 'Confirm return');
        await company.assertStock(starter, 80, 0);
        await company.assertStock(mash, 20, 0);
    });
});
