import {fill, launchAs, meanwhile, restart, see, seeNo, tap, title, wait} from '../support/phone';
import {company, host, inNewWorld, storedText} from '../support/world';
import {keychainText, refuseNextRead, reinstall} from './standIns/keychain';

inNewWorld();
beforeEach(() => launchAs(company.sales));

const savedSignIn = async () => JSON.parse(await keychainText()).signIn;

test('a restart signs in from the keychain, which holds the tokens and no password', async () => {
    await restart();
    see(/^Lake Dairy/);
    const {accessToken, refreshToken} = await savedSignIn();
    const outside = await storedText();
    expect([accessToken, refreshToken].filter(token => outside.includes(token))).toEqual([]);
    expect(await keychainText()).not.toContain(host.PASSWORD);
});

test('renewed tokens are kept, so the member is still signed in and can save days later', async () => {
    const tokens = new Set();
    for (let day = 0; day < 3; day += 1) {
        tokens.add((await savedSignIn()).refreshToken);
        await restart(24 * 3_600_000);
        await wait();
    }
    expect(tokens.size).toBe(3);
    await tap('Add customer');
    await fill({Name: 'Hill Poultry', Phone: '90000 11111', 'Village or town': 'Hilltop'});
    await tap('Save customer');
    see(/^Done: /);
});

test('a keychain that cannot be read says so, and loses nothing', async () => {
    refuseNextRead();
    await restart();
    see('The saved sign-in could not be read. Sign in again.');
    await restart();
    expect(title()).toBe('Customers');
});

test('a new install starts signed out, with nothing left in the keychain', async () => {
    await meanwhile(reinstall);
    await restart();
    see('Sign in');
    seeNo(/^Lake Dairy/);
    expect(await keychainText()).toBeUndefined();
});

test('signing out lasts across a restart', async () => {
    await tap('Profile', 'Sign out', 'Sign out');
    await restart();
    see('Sign in');
    expect(await keychainText()).toBeUndefined();
});
