import {screen} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import {launchAs, openTab, see, seeNo, tab, tap} from '../support/phone';
import {launchIntoDraft, OFFLINE, setAirplaneMode} from '../support/steps';
import {company, inNewWorld} from '../support/world';

const IOS = Platform.OS === 'ios';
const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const announced = () => announce.mock.calls.map(([words]) => words);

inNewWorld();
beforeEach(() => announce.mockClear());

test('a tab has a role that this platform knows, and says whether it is selected', async () => {
    await launchAs(company.sales);
    expect(tab('Customers')).toHaveProp('role', IOS ? 'button' : 'tab');
    expect(tab('Customers')).toBeSelected();
    expect(tab('Orders')).not.toBeSelected();
});

test('going offline is spoken once, however many screens are open behind', async () => {
    await launchAs(company.sales);
    await openTab('Orders');
    await setAirplaneMode(true);
    expect(screen.getByRole('alert', {name: new RegExp(OFFLINE)})).toHaveProp('aria-live', 'polite');
    expect(announced()).toEqual(IOS ? [OFFLINE] : []);
});

test('a picker hides the form under it, and the end of a write is spoken once', async () => {
    await launchIntoDraft();
    await tap('Add product');
    seeNo('Book order');
    await tap('Close the list', 'Book order');
    see(/^Done: order/);
    expect(announced().filter(words => words.startsWith('Done'))).toHaveLength(IOS ? 1 : 0);
});
