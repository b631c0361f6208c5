import AsyncStorage from '@react-native-async-storage/async-storage';
import {clearSecret} from '../../src/device/vault';
import {createFake} from './fake';

export const SERVER_URL = 'https://feed.test';
/** 11:30 AM in the company's zone. */
const START = Date.parse('2027-03-10T06:00:00Z');

export const host = globalThis.loadHost();

/** The company as the server's own tests know it. Calls through it are a colleague's, and bypass the fake's link. */
export let company;
export let fake;
/** ₹250 a bag with 95 in stock, and ₹400 a bag with 20. */
export let starter, mash;

/** Gives each test of the file a new server and company, an empty phone, and a clock that only the test moves. */
export function inNewWorld() {
    let server;
    beforeEach(async () => {
        jest.useFakeTimers({now: START, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
        await Promise.all([AsyncStorage.clear(), clearSecret()]);
        server = await host.startServer(() => Date.now());
        fake = createFake(server.app);
        company = await host.testCompany(server);
        starter = await company.addProduct(95, {name: 'Calf Starter', bagWeightKg: 50});
        mash = await company.addProduct(20, {name: 'Layer Mash', price: 400, bagWeightKg: 25});
    });
    afterEach(async () => {
        fake.abandon();
        await fake.idle();
        jest.clearAllTimers();
        jest.useRealTimers();
        expect(await server.stop()).toEqual([]);
    });
}

/** Moves the app's clock on. The server answers in no time by that clock, however busy the machine is. */
export async function elapse(ms, within = step => step()) {
    const longest = ms > 5_000 ? 500 : 100;
    for (let left = ms; left > 0; left -= longest) {
        await within(async () => {
            await fake.idle();
            await jest.advanceTimersByTimeAsync(Math.min(left, longest));
            await fake.idle();
        });
    }
}

export const credentialsOf = user => ({email: user.member.email, password: host.PASSWORD});
export const allOrders = () => company.admin.all('listOrders');
export const bookedOrder = async (...lines) => (await company.book(lines)).body;

/** Every key and value on the phone, outside the keychain. */
export async function storedText() {
    return JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
}

/** The next such call on the device's storage, for a key that matches, fails. */
export function failStorageOnce(method, keys: RegExp) {
    const working = AsyncStorage[method];
    AsyncStorage[method] = (key, ...rest) => {
        if (!keys.test(key)) {
            return working(key, ...rest);
        }
        AsyncStorage[method] = working;
        return Promise.reject(new Error('The disk failed'));
    };
}
