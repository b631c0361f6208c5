import {Settings} from 'luxon';
import {createFormats, describeWait} from '../../src/utils/formats';

afterEach(() => jest.useRealTimers());

test("days are the company's, and Today becomes Yesterday at its midnight", () => {
    jest.useFakeTimers({now: Date.parse('2027-01-06T18:29:00Z')});
    const {day, moment} = createFormats({currency: 'INR', timeZone: 'Asia/Kolkata'});
    expect(moment('2027-01-05T18:30:00Z')).toBe('Today, 12:00\u00a0AM');
    expect(moment('2027-01-05T18:29:00Z')).toBe('Yesterday, 11:59\u00a0PM');
    expect(day('2027-01-06T06:00:00Z')).toBe('Today');
    jest.setSystemTime(Date.parse('2027-01-06T18:30:00Z'));
    expect(day('2027-01-06T06:00:00Z')).toBe('Yesterday');
    expect(day('2027-01-05T06:00:00Z')).toBe('Tue 5 Jan 2027');
});

test.each(['h12', 'h23'])('times are right on an iPhone whose setting forces the %s clock on Intl', hourCycle => {
    const {DateTimeFormat} = Intl;
    const forced = jest
        .spyOn(Intl, 'DateTimeFormat')
        .mockImplementation(
            (locale, options) => new DateTimeFormat(locale, {...options, hour12: undefined, hourCycle}),
        );
    Settings.resetCaches();
    const {fullMoment} = createFormats({currency: 'INR', timeZone: 'Asia/Kolkata'});
    const moments = ['2027-01-06T12:00:30Z', '2027-01-06T18:45:00Z', '2027-01-06T06:40:00Z'].map(fullMoment);
    forced.mockRestore();
    expect(moments).toEqual([
        'Wed 6 Jan 2027, 5:30\u00a0PM',
        'Thu 7 Jan 2027, 12:15\u00a0AM',
        'Wed 6 Jan 2027, 12:10\u00a0PM',
    ]);
});

test("a zone that the phone does not know gives the phone's own time", () => {
    const {time} = createFormats({currency: 'INR', timeZone: 'Asia/Unlisted'});
    expect(time(new Date(2027, 0, 6, 17, 30).getTime())).toBe('5:30\u00a0PM');
});

test('times are right on both sides of a change of the clocks', () => {
    const {time} = createFormats({currency: 'GBP', timeZone: 'Europe/London'});
    expect(time('2027-03-28T00:30:00Z')).toBe('12:30\u00a0AM');
    expect(time('2027-03-28T01:30:00Z')).toBe('2:30\u00a0AM');
});

test('a wait is told in its largest unit, and a phone whose clock is behind shows none', () => {
    expect([-5, 59, 60, 48 * 60].map(minutes => describeWait(minutes * 60_000))).toEqual([
        '0 min',
        '59 min',
        '1 hour',
        '2 days',
    ]);
});
