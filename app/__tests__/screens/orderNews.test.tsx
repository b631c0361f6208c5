import {Vibration} from 'react-native';
import {fill, launchAs, meanwhile, openTab, restart, see, seeNo, tabs, tap} from '../support/phone';
import {bookedOrder, company, inNewWorld, starter} from '../support/world';

inNewWorld();

let buzz;
beforeEach(() => {
    buzz = jest.spyOn(Vibration, 'vibrate').mockReset();
});

test('a new or changed order buzzes on any tab, and is marked until it is seen, across a restart too', async () => {
    await bookedOrder([starter, 5]);
    await launchAs(company.manager);
    expect(buzz).not.toHaveBeenCalled();
    const order = await meanwhile(() => bookedOrder([starter, 40]));
    expect(buzz).toHaveBeenCalledTimes(1);
    expect(tabs()).toContain('Dispatch, 2 waiting, 1 new');

    await restart();
    await openTab('Dispatch');
    seeNo(/SO-2027-00001.*New/);
    await tap(/SO-2027-00002.*, New,/, 'Cancel');
    seeNo('New');

    await meanwhile(() => company.amend(order, null, {note: 'Back gate'}));
    expect(buzz).toHaveBeenCalledTimes(2);
    see(/SO-2027-00002.*, Changed,/);
    await tap('Details of SO-2027-00002', 'Back');
    seeNo('Changed');
});

test("money and the manager's own changes neither buzz nor mark", async () => {
    const [first, second] = [await bookedOrder([starter, 40]), await bookedOrder([starter, 5])];
    await launchAs(company.manager);
    await openTab('Dispatch');
    await meanwhile(() => company.pay(first, 100));
    await meanwhile(() => company.dispatch(first, [[starter, 10]]));
    const {body: dispatch} = await meanwhile(() => company.dispatch(second, [[starter, 5]]));
    await meanwhile(() => company.undo(dispatch));
    await tap(/^Lake Dairy, SO-2027-00001/);
    await fill({'Vehicle number': 'MH 1', 'Driver name': 'Driver'});
    await tap('Review dispatch', 'Confirm dispatch');
    see(/^Lake Dairy, SO-2027-00002/);
    seeNo('New', 'Changed');
    expect(buzz).not.toHaveBeenCalled();
});

test('an order that is cancelled buzzes, and is named', async () => {
    const order = await bookedOrder([starter, 40]);
    await launchAs(company.manager);
    await meanwhile(() => company.cancel(order));
    expect(buzz).toHaveBeenCalledTimes(1);
    see(/^Lake Dairy, SO-2027-00001 left the queue. Cancelled by Sales Executive/);
});

test('nothing is new at the first sign-in, however many batches the queue comes in', async () => {
    for (let count = 0; count < 60; count += 1) {
        await bookedOrder([starter, 1]);
    }
    await launchAs(company.manager);
    expect(tabs()).toContain('Dispatch, 60 waiting');
    expect(buzz).not.toHaveBeenCalled();
});

test("an Administrator's phone does not buzz", async () => {
    await launchAs(company.admin);
    await meanwhile(() => bookedOrder([starter, 40]));
    expect(buzz).not.toHaveBeenCalled();
});
