// The real NetInfo runs here, over a stand-in for its native half, so that its probe would be seen.
jest.unmock('@react-native-community/netinfo');

const offline = {type: 'none', isConnected: false};
const online = {type: 'wifi', isConnected: true};

async function watchFrom(state) {
    jest.resetModules();
    const {DeviceEventEmitter, NativeModules} = require('react-native');
    NativeModules.RNCNetInfo = {
        configure: jest.fn(),
        getCurrentState: async () => state,
        addListener: jest.fn(),
        removeListeners: jest.fn(),
    };
    const reports = [];
    const stop = require('../../src/device/network').watchNetwork(connected => reports.push(connected));
    await jest.advanceTimersByTimeAsync(0);
    return {reports, stop, change: next => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', next)};
}

beforeEach(() => {
    jest.useFakeTimers();
    global.fetch = jest.fn(async () => ({status: 204}));
});
afterEach(() => jest.useRealTimers());

test('reports the state at the start, then each change', async () => {
    const {reports, change} = await watchFrom(offline);
    expect(reports.at(-1)).toBe(false);
    change(online);
    expect(reports.at(-1)).toBe(true);
    change(offline);
    expect(reports.at(-1)).toBe(false);
});

test('reports a move to another network, but not a change in strength', async () => {
    const {reports, change} = await watchFrom({...online, details: {ipAddress: 'first', strength: 90}});
    change({...online, details: {ipAddress: 'first', strength: 40}});
    expect(reports).toEqual([true]);
    change({...online, details: {ipAddress: 'second', strength: 40}});
    change({type: 'cellular', isConnected: true, details: {}});
    expect(reports).toEqual([true, true, true]);
});

test('an unknown state counts as connected', async () => {
    const {reports} = await watchFrom({type: 'unknown', isConnected: null});
    expect(reports.at(-1)).toBe(true);
});

test('a network with no internet counts as connected, as the server may be on it', async () => {
    const {reports} = await watchFrom({...online, isInternetReachable: false});
    expect(reports.at(-1)).toBe(true);
});

test('reports nothing once stopped', async () => {
    const {reports, stop, change} = await watchFrom(online);
    stop();
    change(offline);
    expect(reports).not.toContain(false);
});

test('no outside address is probed', async () => {
    await watchFrom(online);
    await jest.advanceTimersByTimeAsync(120_000);
    expect(fetch).not.toHaveBeenCalled();
});
