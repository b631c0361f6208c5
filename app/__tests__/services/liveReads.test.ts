import {AppState} from 'react-native';
import {signedInAs, watch, workspaceOf} from '../support/workspace';
import {bookedOrder, company, elapse, fake, inNewWorld, starter} from '../support/world';

inNewWorld();

let reserved, fetches;
beforeEach(async () => {
    const workspace = await workspaceOf(await signedInAs(company.sales));
    const stock = watch(workspace, 'listStock');
    watch(workspace, 'listProducts');
    await elapse(2_000);
    reserved = () => stock().items.find(row => row.productId === starter.id).reserved;
    const before = fake.requests.length;
    fetches = () => fake.requests.slice(before).map(({name}) => name);
});

test('a lone event refetches what it outdates, at once, and nothing else', async () => {
    await bookedOrder([starter, 40]);
    await elapse(50);
    expect(reserved()).toBe('40.00');
    await elapse(5_000);
    expect(fetches()).toEqual(['listStock']);
});

test('a burst of 100 bookings in two seconds causes a handful of refetches, and ends on the last', async () => {
    for (let count = 0; count < 100; count += 1) {
        await bookedOrder([starter, '0.5']);
        await elapse(20);
    }
    await elapse(1_100);
    expect(reserved()).toBe('50.00');
    expect(fetches().length).toBeLessThanOrEqual(6);
});

test('an event that comes while the read is in flight is not lost, and does not cancel it', async () => {
    const reply = fake.holdReply('listStock');
    await bookedOrder([starter, 40]);
    await elapse(100);
    await bookedOrder([starter, 5]);
    await elapse(5_000);
    expect(fetches()).toEqual(['listStock']);

    reply();
    await elapse(1_100);
    expect(reserved()).toBe('45.00');
    expect(fetches()).toEqual(['listStock', 'listStock']);
});

test('everything is refetched when the app returns to the foreground', async () => {
    fake.silenceSockets();
    await bookedOrder([starter, 40]);
    jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
    await elapse(100);
    expect(reserved()).toBe('40.00');
    expect(fetches().sort()).toEqual(['listProducts', 'listStock']);
});
