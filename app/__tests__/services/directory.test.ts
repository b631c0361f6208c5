import AsyncStorage from '@react-native-async-storage/async-storage';
import {callEndpoint} from '../../src/services/api';
import {openDirectory} from '../../src/services/directory';
import {openMemberStorage} from '../../src/services/memberStorage';
import {company, elapse, failStorageOnce, fake, inNewWorld, SERVER_URL} from '../support/world';

inNewWorld();

const shelf = openMemberStorage(SERVER_URL, 'member').cache;
const call = (name, input) =>
    callEndpoint({transport: fake.transport, serverUrl: SERVER_URL}, name, input, company.sales.accessToken);
function names(directory, text = '') {
    const {copy} = directory.state.getState();
    return copy?.search(text).map(id => copy.byId.get(id).name);
}
const rename = name => company.sales.run('changeCustomer', {id: company.customerId, name});

/** What a start with no signal finds. */
async function restoredNames() {
    const directory = openDirectory(shelf, () => Promise.reject(new Error('Offline')));
    await expect(directory.sync()).rejects.toThrow('Offline');
    return names(directory);
}

let directory, hill;
beforeEach(async () => {
    hill = await company.addCustomer({name: 'Hill Poultry', phone: '90000 11111', locality: 'Hilltop'});
    directory = openDirectory(shelf, call);
});

test('there is nothing to search until the first sync, and then a copy that works offline', async () => {
    expect(await restoredNames()).toBeUndefined();
    expect(await directory.sync()).toBe(2);
    expect(names(directory, '9000 011')).toEqual(['Hill Poultry']);
    expect(await restoredNames()).toEqual(['Hill Poultry', 'Lake Dairy']);
});

test('an edit and a deletion reach the copy', async () => {
    await directory.sync();
    await rename('River Dairy');
    await company.sales.run('deleteCustomer', {id: hill.id});
    await directory.sync();
    expect(names(directory)).toEqual(['River Dairy']);
    expect(await restoredNames()).toEqual(['River Dairy']);
});

test('after a restart, only what has changed is fetched and only its part is rewritten', async () => {
    await directory.sync();
    await rename('River Dairy');
    const [spiedCall, setItem] = [jest.fn(call), jest.fn(shelf.setItem)];
    const restarted = openDirectory({...shelf, setItem}, spiedCall);
    await restarted.sync();
    expect((await spiedCall.mock.results[0].value).items).toMatchObject([{name: 'River Dairy'}]);
    expect(setItem).toHaveBeenCalledTimes(2);
    expect(names(restarted)).toEqual(['Hill Poultry', 'River Dairy']);
});

test('a position that the server does not know, as after a restore from backup, replaces the copy', async () => {
    await directory.sync();
    await company.sales.run('deleteCustomer', {id: hill.id});
    await shelf.setItem('directoryPosition', JSON.stringify({since: `99.${hill.id}`}));
    await shelf.setItem('directory|0', JSON.stringify([['lost-0', 'Lost Farm', '', '', 'lost farm']]));
    await openDirectory(shelf, call).sync();
    expect(await restoredNames()).toEqual(['Lake Dairy']);
});

test('a copy that cannot be read is fetched again', async () => {
    await directory.sync();
    await AsyncStorage.setItem(`${SERVER_URL}|member|cache|directory|7`, '[[');
    await openDirectory(shelf, call).sync();
    expect(await restoredNames()).toEqual(['Hill Poultry', 'Lake Dairy']);
});

test('a save that is cut short loses no change', async () => {
    await directory.sync();
    await rename('River Dairy');
    failStorageOnce('setItem', /directory\|/);
    await expect(directory.sync()).rejects.toThrow('The disk failed');
    await openDirectory(shelf, call).sync();
    expect(await restoredNames()).toEqual(['Hill Poultry', 'River Dairy']);
});

test('a slow reply does not undo a newer one', async () => {
    await directory.sync();
    await rename('River Dairy');
    const slowReply = fake.holdReply('syncDirectory');
    const syncs = [directory.sync()];
    await elapse(100);
    await rename('Valley Dairy');
    syncs.push(directory.sync());
    await elapse(100);
    slowReply();
    await Promise.all(syncs);
    expect(names(directory)).toEqual(['Hill Poultry', 'Valley Dairy']);
});

test('more customers than a page holds all arrive, also when the signal fails between pages', async () => {
    for (let number = 0; number < 520; number += 1) {
        await company.addCustomer({name: `Dealer ${number}`});
    }
    fake.holdReply('syncDirectory')();
    fake.answerWithErrorPage('syncDirectory');
    await expect(directory.sync()).rejects.toThrow('did not answer');
    expect(await directory.sync()).toBe(522);
    expect(await restoredNames()).toHaveLength(522);
});

test('a copy saved by release 0.1.0, with the keys of its rule, is searched by the rule of today', async () => {
    await directory.sync();
    const row = ['old-0', 'S.K. Agro', '98765 43210', 'Upland', 's.k. agro upland 9876543210'];
    await shelf.setItem('directory|0', JSON.stringify([row]));
    const restarted = openDirectory(shelf, call);
    await restarted.sync();
    expect(names(restarted, 'sk agro')).toEqual(['S.K. Agro']);
});
