import {Platform} from 'react-native';
import {button, field, meanwhile, see, seeNo, tap, wait} from '../support/phone';
import {company, inNewWorld} from '../support/world';
import {answerPrompt, resetSystem, system} from './standIns/location';
import {launchIntoNewCustomer} from './steps';

// The library's own JavaScript runs, over a stand-in for its native half.
jest.mock('react-native-permissions', () => {
    require('react-native').NativeModules.RNPermissions = require('./standIns/location').permissionsModule;
    return jest.requireActual('react-native-permissions');
});

const CAPTURED = 'Location: 22.56450, 72.92890';
const DENIED = /permission was denied/;
const NOT_FOUND = /No location could be found/;

inNewWorld();
beforeEach(async () => {
    resetSystem();
    await launchIntoNewCustomer();
});

const answer = choice => meanwhile(() => answerPrompt(choice));

async function saved() {
    await tap('Save customer');
    return company.admin.all('listCustomers', {q: 'Hill Poultry'});
}

test.each(['allow', 'approximate'])('the prompt comes on the tap, and "%s" saves the position', async choice => {
    expect(system.prompt).toBeUndefined();
    await tap('Capture location');
    expect(button('Capture location')).toBeBusy();
    await answer(choice);
    see(CAPTURED);
    expect(await saved()).toMatchObject([{lat: 22.5645, lng: 72.9289}]);
});

test('after refusals the system stops asking, the form says why, and the customer still saves', async () => {
    for (let left = Platform.OS === 'android' ? 2 : 1; left > 0; left -= 1) {
        await tap('Capture location');
        await answer('refuse');
        see(DENIED);
    }
    await tap('Capture location');
    expect(system.prompt).toBeUndefined();
    see(DENIED);
    expect(await saved()).toMatchObject([{lat: null, lng: null}]);
});

test('indoors the wait ends with a message, and a second try needs no prompt', async () => {
    system.hasFix = false;
    await tap('Capture location');
    await answer('allow');
    await wait(20_000);
    see(NOT_FOUND);
    system.hasFix = true;
    await tap('Capture location');
    see(CAPTURED);
    seeNo(NOT_FOUND);
});

test('a prompt that is left open does not hold the form for good', async () => {
    await tap('Capture location');
    await wait(60_000);
    see(NOT_FOUND);
    expect(field('Name')).toHaveDisplayValue('Hill Poultry');
    expect(await saved()).toMatchObject([{lat: null, lng: null}]);
});
