import {NativeModules, Platform} from 'react-native';
import {requestMultiple} from 'react-native-permissions';
import {captureLocation} from '../../src/device/location';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
const captured = {outcome: 'captured', lat: 22.5645, lng: 72.9289};

const {getCurrentPosition} = NativeModules.RNFusedLocation;
const ask = jest.mocked(requestMultiple);
const askedOnImport = ask.mock.calls.length;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
    jest.clearAllMocks();
    jest.useRealTimers();
});

test('permission is not asked for before a capture', () => {
    expect(askedOnImport).toBe(0);
});

test.each([
    ['ios', {[WHEN_IN_USE]: 'granted'}, captured],
    ['ios', {[WHEN_IN_USE]: 'blocked'}, {outcome: 'denied'}],
    ['ios', {[WHEN_IN_USE]: 'unavailable'}, {outcome: 'unavailable'}],
    ['android', {[FINE]: 'granted', [COARSE]: 'granted'}, captured],
    ['android', {[FINE]: 'denied', [COARSE]: 'granted'}, captured],
    ['android', {[FINE]: 'denied', [COARSE]: 'denied'}, {outcome: 'denied'}],
    ['android', {[FINE]: 'blocked', [COARSE]: 'blocked'}, {outcome: 'denied'}],
])('on %s, the answer %j gives %j', async (platform, answers, expected) => {
    const os = jest.replaceProperty(Platform, 'OS', platform);
    ask.mockResolvedValueOnce(answers);
    const capture = await captureLocation();
    os.restore();

    expect(capture).toEqual(expected);
    expect(ask.mock.calls).toEqual([[Object.keys(answers)]]);
    expect(getCurrentPosition).toHaveBeenCalledTimes(expected === captured ? 1 : 0);
});

test('a phone that gets no fix is unavailable', async () => {
    getCurrentPosition.mockImplementationOnce((_options, _onFix, onError) => onError({code: 3, message: 'Timed out'}));
    expect(await captureLocation()).toEqual({outcome: 'unavailable'});
});

test('a failure in either native module is unavailable, and is not thrown', async () => {
    ask.mockRejectedValueOnce(new Error('No activity'));
    expect(await captureLocation()).toEqual({outcome: 'unavailable'});

    getCurrentPosition.mockImplementationOnce(() => {
        throw new Error('No provider');
    });
    expect(await captureLocation()).toEqual({outcome: 'unavailable'});
});

test('a phone that never answers is given up on after a minute', async () => {
    getCurrentPosition.mockImplementationOnce(() => {});
    const settled = jest.fn();
    void captureLocation().then(settled);

    await jest.advanceTimersByTimeAsync(59_000);
    expect(settled).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1_000);
    expect(settled).toHaveBeenCalledWith({outcome: 'unavailable'});
});
