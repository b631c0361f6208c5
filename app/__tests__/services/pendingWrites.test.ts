import AsyncStorage from '@react-native-async-storage/async-storage';
import {blankDraft, listDrafts, saveDraft} from '../../src/services/draft';
import {signedInAs, workspaceOf} from '../support/workspace';
import {allOrders, bookedOrder, company, elapse, failStorageOnce, fake, inNewWorld, starter} from '../support/world';

inNewWorld();

const SLOT = 'bookOrder ';
let account, workspace;

const pending = () => workspace.writes.state.getState()[SLOT];
const draftedQuantities = () =>
    listDrafts(workspace.draft.getState()).flatMap(({lines}) => lines.map(line => line.quantity));

async function book(quantity) {
    const {customerId, warehouseId} = company;
    const lines = [{productId: starter.id, quantity}];
    await saveDraft(workspace.draft, {
        ...blankDraft({id: customerId, name: 'Lake Dairy', phone: '', locality: ''}),
        lines,
    });
    await workspace.writes.submit({
        slot: SLOT,
        name: 'bookOrder',
        input: {customerId, warehouseId, lines},
        label: 'order',
    });
    return pending() ?? {status: 'saved'};
}

/** As a change of role does. Unlike a restart, it leaves the first workspace's calls running. */
async function reopen() {
    workspace.close();
    workspace = await workspaceOf(account);
}

beforeEach(async () => {
    account = await signedInAs(company.sales);
    workspace = await workspaceOf(account);
});

test('the next order in a slot has an id of its own', async () => {
    await book('10');
    await book('11');
    expect(await allOrders()).toHaveLength(2);
});

test('nothing is sent until the device has finished storing it', async () => {
    const {setItem} = AsyncStorage;
    let finish;
    const slowDisk = new Promise(resolve => (finish = resolve));
    AsyncStorage.setItem = async (key, value) => {
        await (key.includes('|write|') && slowDisk);
        return setItem(key, value);
    };
    const booking = book('40');
    await elapse(2_000);
    const sentMeanwhile = fake.sent('bookOrder');
    AsyncStorage.setItem = setItem;
    finish();
    expect(sentMeanwhile).toEqual([]);
    expect((await booking).status).toBe('saved');
});

describe('an order with no reply', () => {
    async function lose(how) {
        const arrive = fake[how]('bookOrder');
        void book('40');
        await elapse(17_000);
        return async () => {
            arrive();
            await elapse(100);
        };
    }

    test.each([
        ['holdRequest', 'resend', 1],
        ['holdReply', 'resend', 1],
        ['holdRequest', 'withdraw', 0],
        ['holdReply', 'withdraw', 1],
    ])('after %s waits for a tap, and by %s makes %i, whenever its first copy lands', async (how, ask, orders) => {
        const land = await lose(how);
        await elapse(60_000);
        await reopen();
        expect([pending().status, fake.sent('bookOrder').length]).toEqual(['unconfirmed', 1]);
        await workspace.writes[ask](SLOT);
        await land();
        expect(await allOrders()).toHaveLength(orders);
        expect(draftedQuantities()).toEqual(orders ? [] : ['40']);
    });

    test.each(['forbidden', 'rate_limited', 'unavailable'])('stays unconfirmed when the answer is %s', async code => {
        await lose('holdReply');
        fake.refuse('bookOrder', code, 'Not now.');
        await workspace.writes.resend(SLOT);
        expect(pending()).toMatchObject({status: 'unconfirmed', obstacle: 'Not now.'});
    });
});

test('nothing is sent that the device could not store first', async () => {
    failStorageOnce('setItem', /write\|/);
    expect(await book('40')).toMatchObject({
        status: 'refused',
        problem: {message: expect.stringMatching(/^Nothing was sent/)},
    });
    expect(fake.sent('bookOrder')).toEqual([]);
    expect((await book('40')).status).toBe('saved');
});

test.each([
    ['setItem', /draft$/],
    ['removeItem', /write\|/],
])('when %s fails after the reply, the order can still be sent again', async (method, keys) => {
    const reply = fake.holdReply('bookOrder');
    const booking = book('40');
    await elapse(100);
    failStorageOnce(method, keys);
    reply();
    expect((await booking).status).toBe('unconfirmed');

    await workspace.writes.resend(SLOT);
    await reopen();
    expect([pending(), draftedQuantities()]).toEqual([undefined, []]);
    expect(await allOrders()).toHaveLength(1);
});

test("a booked order's id stays stored for as long as its draft does", async () => {
    const reply = fake.holdReply('bookOrder');
    const booking = book('40');
    await elapse(100);
    failStorageOnce('setItem', /draft$/);
    reply();
    await booking;
    await reopen();
    expect([pending()?.status, draftedQuantities()]).toEqual(['unconfirmed', ['40']]);
});

test('a refusal that nobody has seen outlasts its screen and a restart, with its facts', async () => {
    const closeScreen = workspace.writes.watch(SLOT);
    await book('96');
    closeScreen();
    await reopen();
    expect(pending()).toMatchObject({
        status: 'refused',
        problem: {code: 'insufficient_stock', facts: {available: '95.00'}},
    });
});

describe('an order that was refused when sent again, while its first copy is still on its way', () => {
    let letLateCopyIn;
    beforeEach(async () => {
        const arrive = fake.holdRequest('bookOrder');
        void book('60');
        await elapse(17_000);
        const blocking = await bookedOrder([starter, 40]);
        await workspace.writes.resend(SLOT);
        expect(pending().status).toBe('refused');
        letLateCopyIn = async () => {
            await company.cancel(blocking);
            arrive();
            await elapse(100);
        };
    });

    describe.each([
        ['in the same form', async () => undefined],
        ['after the form was closed', async () => workspace.writes.forget(SLOT)],
        ['after a restart', reopen],
    ])('and is entered again %s', (_when, pause) => {
        beforeEach(() => pause());

        test('is not doubled when the copy lands afterwards', async () => {
            expect((await book('30')).status).toBe('saved');
            await letLateCopyIn();
            await company.assertStock(starter, 95, 30);
        });

        test('is neither doubled nor lost when the copy lands first', async () => {
            await letLateCopyIn();
            expect((await book('30')).status).toBe('saved');
            await company.assertStock(starter, 95, 30);
        });
    });
});

test('an order is not doubled when the phone sent it twice, and heard only that the second was refused', async () => {
    fake.refuse('bookOrder', 'rate_limited');
    expect((await book('40')).status).toBe('refused');
    await company.sales.run('bookOrder', fake.sent('bookOrder')[0].body);
    await book('40');
    await company.assertStock(starter, 95, 40);
});

test('a reply that reaches a closed workspace leaves the next draft and its write alone', async () => {
    const lateReply = fake.holdReply('bookOrder');
    void book('40');
    await elapse(100);
    await reopen();
    await workspace.writes.resend(SLOT);

    fake.timeOut('bookOrder', 'after');
    void book('7');
    await elapse(100);
    lateReply();
    await elapse(100);
    await reopen();
    expect(draftedQuantities()).toEqual(['7']);
    expect(pending()).toMatchObject({status: 'unconfirmed', input: {lines: [{quantity: '7'}]}});
});
