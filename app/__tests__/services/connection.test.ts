import {signedInAs, workspaceOf} from '../support/workspace';
import {company, elapse, fake, inNewWorld} from '../support/world';

inNewWorld();

let account, workspace;
const offline = () => workspace.connection.getState().offline;
const gapsFrom = start =>
    fake.socketAttempts.slice(1).map((at, index) => at - (index ? fake.socketAttempts[index] : start));

beforeEach(async () => {
    account = await signedInAs(company.sales);
    workspace = await workspaceOf(account);
});
afterEach(() => jest.spyOn(Math, 'random').mockRestore());

test('a socket that hears its pings is left alone', async () => {
    await elapse(120_000);
    expect([offline(), fake.socketAttempts.length]).toEqual([false, 1]);
});

test.each([
    [0, [250, 500, 1_000, 2_000, 4_000, 7_500, 7_500]],
    [1, [500, 1_000, 2_000, 4_000, 8_000, 15_000, 15_000]],
])('the pause doubles up to a ceiling, with the jitter at %d', async (random, pauses) => {
    jest.spyOn(Math, 'random').mockReturnValue(random);
    const start = Date.now();
    fake.goOffline();
    await elapse(50_000);
    expect(gapsFrom(start).slice(0, 7)).toEqual(pauses);
});

test('the pause is short again once a socket has lasted', async () => {
    fake.goOffline();
    await elapse(60_000);
    fake.goOnline();
    await elapse(31_000);
    fake.goOffline();
    fake.goOnline();
    expect(offline()).toBe(true);
    await elapse(600);
    expect(offline()).toBe(false);
});

test('a call with no reply means offline, without waiting for a ping to be missed', async () => {
    fake.silenceSockets();
    fake.goOffline();
    expect(offline()).toBe(false);
    await expect(workspace.call('getProfile', {})).rejects.toThrow('did not answer');
    expect(offline()).toBe(true);
});

test('a socket refused for an old token renews it and connects', async () => {
    fake.goOffline();
    fake.expireTokens();
    fake.goOnline();
    await elapse(600);
    expect([offline(), fake.sent('refresh').length]).toEqual([false, 1]);
});

test('a deactivation ends the sign-in at once, also on a socket older than the token', async () => {
    fake.expireTokens();
    await workspace.call('getProfile', {});
    await company.admin.run('changeMember', {id: company.sales.member.id, active: false});
    await fake.idle();
    expect(account.getState().signedIn).toBeUndefined();
});

test('a closed workspace stays off the network', async () => {
    fake.goOffline();
    workspace.close();
    await elapse(60_000);
    expect(fake.socketAttempts).toHaveLength(1);
});

test('after an hour of quiet a write is one request, on the socket', async () => {
    await elapse(3_600_000);
    const before = fake.requests.length;
    await workspace.call('changeCustomer', {id: company.customerId, locality: 'Lakeside'});
    expect(fake.requests.slice(before)).toMatchObject([{name: 'changeCustomer', onSocket: true}]);
    expect(fake.sent('refresh').length).toBeLessThanOrEqual(6);
});
