import NetInfo from '@react-native-community/netinfo';
import {AppState, Platform} from 'react-native';
import {launch, meanwhile, see, seeNo, signIn, tap, wait} from '../support/phone';
import {launchIntoDraft, OFFLINE} from '../support/steps';
import {allOrders, company, fake, inNewWorld} from '../support/world';

inNewWorld();
beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

const wakeUp = () => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));
const leaveWifi = () => jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({isConnected: true, type: 'cellular'});

test.each([
    ['sleep', wakeUp],
    ['a change of network', leaveWifi],
])('after %s a dead socket is replaced within 3 s, and a booking made meanwhile is saved', async (_after, happen) => {
    await launchIntoDraft();
    fake.silenceSockets();
    await meanwhile(happen);
    await tap('Book order');
    expect(fake.sent('bookOrder')).toEqual([]);
    await wait(1_900);
    expect([fake.socketAttempts.length, (await allOrders()).length]).toEqual([2, 1]);
    seeNo(OFFLINE, /^Not confirmed/);
});

test('a socket that answers is kept, and one that cannot connect is tried again as if for the first time', async () => {
    await launchIntoDraft();
    await meanwhile(wakeUp);
    await wait(4_000);
    expect(fake.socketAttempts).toHaveLength(1);

    await meanwhile(fake.goOffline);
    await wait(60_000);
    await meanwhile(wakeUp);
    fake.goOnline();
    await wait(1_100);
    seeNo(OFFLINE);
});

test('a sign-in that gets no answer names Local Network on iOS alone', async () => {
    await launch();
    fake.goOffline();
    await signIn(company.sales);
    see(/^The server did not answer/);
    (Platform.OS === 'ios' ? see : seeNo)(/Local Network/);
});
