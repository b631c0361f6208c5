import AsyncStorage from '@react-native-async-storage/async-storage';
import {openMemberStorage} from '../../src/services/memberStorage';

/** Android gives each call a thread of its own, so one that began first can end last. */
function slowNextSave() {
    const {setItem} = AsyncStorage;
    let finish;
    const released = new Promise(resolve => (finish = resolve));
    AsyncStorage.setItem = (key, value) => {
        AsyncStorage.setItem = setItem;
        return released.then(() => setItem(key, value));
    };
    return () => setImmediate(finish);
}

const open = () => openMemberStorage('https://feed.test', 'member').work;

beforeEach(() => AsyncStorage.clear());

test.each([
    ['a newer value', area => area.setItem('draft', 'newer'), 'newer'],
    ['a change of many', area => area.change({draft: 'newer', other: null}), 'newer'],
    ['a removal', area => area.removeItem('draft'), null],
    ['a wipe', area => area.wipe(), null],
    ['the next workspace', () => open().setItem('draft', 'newer'), 'newer'],
])('a slow save does not undo %s', async (_what, next, left) => {
    const [area, finish] = [open(), slowNextSave()];
    const slow = area.setItem('draft', 'older');
    await Promise.resolve();
    await Promise.all([slow, next(area), finish()]);
    expect(await open().getItem('draft')).toBe(left);
});

test('no call names more keys than the 999 that an older Android can look up', async () => {
    const area = open();
    await area.change(Object.fromEntries(Array.from({length: 2000}, (_, number) => [`order|${number}`, 'kept'])));
    const spies = [jest.spyOn(AsyncStorage, 'getMany'), jest.spyOn(AsyncStorage, 'removeMany')];
    expect(await area.getAll('order|')).toHaveLength(2000);
    await area.removeAll('order|');
    expect(await area.keys('')).toEqual([]);
    expect(Math.max(...spies.flatMap(spy => spy.mock.calls.map(([keys]) => keys.length)))).toBeLessThan(1000);
});
