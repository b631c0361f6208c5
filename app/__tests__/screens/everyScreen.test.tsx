import {screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import * as layout from '../../src/components/Layout';
import {button, field, fill, launchAs, meanwhile, openTab, see, seeNo, tap, tapAt, title, wait} from '../support/phone';
import {launchIntoDispatch, launchIntoDraft} from '../support/steps';
import {allOrders, bookedOrder, company, inNewWorld, starter} from '../support/world';

inNewWorld();
afterEach(() => jest.restoreAllMocks());

describe('a second tap', () => {
    test('on the spot of Book order does nothing after 200 ms, and counts after 400', async () => {
        await launchIntoDraft();
        await tapAt(button('Book order'));
        await tapAt(button('Record payment'), {x: 210});
        expect(title()).toBe('Order');
        expect(await allOrders()).toHaveLength(1);
        await tapAt(button('Record payment'));
        expect(title()).toBe('Record payment');
    });

    test('on the spot of Confirm dispatch opens no other sheet', async () => {
        await launchIntoDispatch();
        await tapAt(button('Confirm dispatch'));
        await tapAt(button(/^Lake Dairy/));
        seeNo('Review dispatch');
    });

    test('counts at once somewhere else, or on the same control', async () => {
        await launchIntoDraft();
        await tapAt(button('One more of Calf Starter'), {thenMs: 100});
        await tapAt(button('One more of Calf Starter'), {thenMs: 100});
        expect(field('Quantity of Calf Starter')).toHaveDisplayValue('42');
        await tapAt(button('Add product'), {y: 650});
        expect(title()).toBe('Add product');
    });
});

describe('"Done"', () => {
    test('stays on its own tab', async () => {
        await launchIntoDraft();
        await tap('Book order');
        see(/^Done: order/);
        await openTab('Payments');
        seeNo(/^Done/);
    });

    test('goes by itself', async () => {
        await launchIntoDraft();
        await tap('Book order');
        await wait(4_000);
        seeNo(/^Done/);
    });
});

test('a list returns to its top for a new search, and not for new data', async () => {
    await launchAs(company.sales);
    await openTab('Orders');
    const scroll = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    await meanwhile(() => bookedOrder([starter, 1]));
    see(/^Lake Dairy/);
    expect(scroll).not.toHaveBeenCalled();
    await fill({[screen.getByTestId('search-bar').props['aria-label']]: 'lake'});
    await wait();
    expect(scroll).toHaveBeenCalledWith({offset: 0, animated: false});
});

test('a screen that fails is logged by name, at a bounded length, and can be tried again', async () => {
    await launchAs(company.sales);
    const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const heading = jest.spyOn(layout, 'Heading').mockImplementation(() => {
        throw new TypeError('x'.repeat(9_000));
    });
    await tap(/^Lake Dairy/);
    see('This screen could not be shown');
    const entries = log.mock.calls.map(([entry]) => String(entry)).filter(entry => entry.startsWith('[FeedErp]'));
    expect(entries).toEqual([expect.stringMatching(/^\[FeedErp\] Customer: TypeError: x{1000}/)]);
    expect(entries[0].length).toBeLessThan(4_000);
    heading.mockRestore();
    await tap('Try again');
    see('Lake Dairy');
});
