import {
    button,
    field,
    fill,
    launchAs,
    meanwhile,
    openTab,
    restart,
    see,
    seeNo,
    tap,
    title,
    wait,
    waitOutTheDeadline,
} from '../support/phone';
import {
    CONNECT_FIRST,
    launchIntoDispatch,
    launchIntoDraft,
    launchIntoPayment,
    OFFLINE,
    reopenDraft,
    setAirplaneMode,
} from '../support/steps';
import {allOrders, bookedOrder, company, fake, inNewWorld, starter} from '../support/world';

inNewWorld();

const STALE = 'Stale: as of Today, 11:30 AM';

async function launchIntoOrders() {
    await bookedOrder([starter, 40]);
    await launchAs(company.sales);
    await openTab('Orders');
}

test('the list stays up, marked stale with its time, and catches up on return', async () => {
    await launchIntoOrders();
    seeNo(OFFLINE, /^Stale/);
    await setAirplaneMode(true);
    await bookedOrder([starter, 5]);
    await wait(120_000);
    see(OFFLINE, STALE, /SO-2027-00001/);
    seeNo(/SO-2027-00002/);

    await setAirplaneMode(false);
    see(/SO-2027-00002/);
    seeNo(OFFLINE, /^Stale/);
});

test.each([
    ['Book order', launchIntoDraft],
    ['Review dispatch', () => launchIntoDispatch().then(() => tap('Go back'))],
    ['Review payment', () => launchIntoPayment().then(() => tap('Go back'))],
])('%s is disabled, with the reason, and nothing is sent on return', async (name, prepare) => {
    await prepare();
    await setAirplaneMode(true);
    see(OFFLINE, CONNECT_FIRST);
    expect(button(name)).toBeDisabled();

    await setAirplaneMode(false);
    expect(button(name)).toBeEnabled();
    seeNo(CONNECT_FIRST);
    expect(fake.requests.filter(({method}) => method !== 'GET').map(request => request.name)).toEqual(['signIn']);
});

test('a summary that was up when the signal went sends nothing', async () => {
    await launchIntoDispatch();
    await setAirplaneMode(true);
    await tap('Confirm dispatch');
    see(CONNECT_FIRST);
    seeNo(/^Not confirmed/);
    expect(fake.sent('dispatchOrder')).toEqual([]);
});

test('after a restart offline, the saved lists, the search and the draft all work', async () => {
    await company.addCustomer({name: 'Hill Poultry'});
    await launchIntoDraft();
    await wait(2_000);
    await setAirplaneMode(true);
    await restart();
    see(OFFLINE, STALE, /^Lake Dairy/);
    await fill({'Search name, town or phone': 'hill'});
    see(/^Hill Poultry/);
    seeNo(/^Lake Dairy/);
    await openTab('Payments');
    see('No copy on this device yet');

    await reopenDraft();
    expect(field('Quantity of Calf Starter')).toHaveDisplayValue('40');
    expect(button('Book order')).toBeDisabled();
    await setAirplaneMode(false);
    await tap('Book order');
    expect(await allOrders()).toMatchObject([{total: '10000.00'}]);
});

test('a socket that dies silently is noticed, and what it missed is fetched', async () => {
    await launchIntoOrders();
    fake.silenceSockets();
    fake.goOffline();
    await meanwhile(() => bookedOrder([starter, 5]));
    seeNo(OFFLINE);
    await wait(25_000);
    see(OFFLINE, STALE);

    fake.goOnline();
    await wait(15_000);
    see(/SO-2027-00002/);
    seeNo(OFFLINE);
});

test('a read that fails while the socket is up is marked stale', async () => {
    await launchIntoOrders();
    fake.refuse('listOrders', 'internal', 'Something went wrong.');
    await meanwhile(() => bookedOrder([starter, 5]));
    await wait(2_000);
    see(/SO-2027-00001/, STALE);
    await tap('Try again');
    see(/SO-2027-00002/);
    seeNo(/^Stale/);
});

test('a screen that was behind another catches up when it returns', async () => {
    await launchIntoOrders();
    await openTab('Customers');
    await meanwhile(() => bookedOrder([starter, 5]));
    await openTab('Orders');
    see(/SO-2027-00002/);
});

test.each(['before', 'after'])('a refresh that times out %s its commit signs nobody out', async when => {
    await launchIntoOrders();
    fake.expireTokens();
    fake.timeOut('refresh', when);
    await meanwhile(() => bookedOrder([starter, 5]));
    await waitOutTheDeadline();
    expect(title()).toBe('Orders');
    see(/SO-2027-00002/);
    expect(fake.sent('refresh')).toHaveLength(2);
});
