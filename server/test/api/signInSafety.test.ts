import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import {DAY_MS, MINUTE_MS} from '@feed-erp/domain';
import {hashPassword, passwordMatches} from '../../src/services/accounts/passwords';
import {accepted, clientOf, invalidAt, outcomes, refused, together, type User, userOf} from '../support/client';
import {companyFields, newEmail, PASSWORD, testCompany} from '../support/company';
import {testServer} from '../support/server';

const server = await testServer();
const {app, guest} = server;
const FRESH = 'a fresh password';

const signIn = ({member}: User, password = PASSWORD, on = guest) => on.send('signIn', {email: member.email, password});
const changePassword = ({refreshToken}: User, more: object = {}, on = guest) =>
    on.send('changePassword', {refreshToken, currentPassword: PASSWORD, newPassword: FRESH, ...more});

test('a server takes only its first company, however many ask at once', async t => {
    const own = await testServer({signup: 'first'}, t);
    const create = (index: number) =>
        clientOf(own.app, undefined, {remoteAddress: `192.0.2.${index}`}).send('createCompany', companyFields());
    assert.deepEqual(outcomes(await together(8, create)), {201: 1, forbidden: 7});
    await refused(create(9), 'forbidden');
});

for (const [signup, refusal] of [
    ['first', 'forbidden'],
    ['open', 'duplicate'],
] as const) {
    test(`a resent company succeeds on ${signup} sign-up, but only under its request id and with its password`, async t => {
        const own = await testServer({signup}, t);
        const fields = companyFields({clientRequestId: randomUUID()});
        const create = (more: object = {}) => own.guest.send('createCompany', {...fields, ...more});
        const copies = [...(await together(2, () => create())), await create()];
        assert.deepEqual(outcomes(copies), {200: 2, 201: 1});
        assert.equal(new Set(copies.map(({body}) => body.company.id)).size, 1);

        await refused(create({clientRequestId: undefined}), refusal);
        await refused(create({clientRequestId: randomUUID()}), refusal);
        const guesses = await together(11, () => create({password: 'a password of my own'}));
        assert.deepEqual(outcomes(guesses), {unauthenticated: 10, rate_limited: 1});
    });
}

test("a company has a real currency and a place's time zone", async () => {
    const problem = await invalidAt(guest.send('createCompany', companyFields({currency: 'rup'})), 'currency');
    assert.match(problem.detail, /INR/);
    for (const timeZone of ['+05:30', 'GMT+05:30', 'Etc/Unknown']) {
        await invalidAt(guest.send('createCompany', companyFields({timeZone})), 'timeZone');
    }
});

test('a server under TZ="" makes its companies in UTC, where they can book', async t => {
    const {TZ} = process.env;
    t.after(() => (TZ === undefined ? delete process.env.TZ : (process.env.TZ = TZ)));
    process.env.TZ = '';
    const co = await testCompany(server, {timeZone: undefined});
    assert.equal(co.admin.company.timeZone, 'UTC');
    assert.equal((await co.usualOrder()).order.number, 'SO-2027-00001');
});

test('a refresh token whose successor has been used ends that sign-in for both holders, and no other', async () => {
    const {sales} = await testCompany(server);
    const otherDevice = await accepted(signIn(sales), 200);
    const copy = await guest.run('refresh', await guest.run('refresh', sales));
    await refused(guest.send('refresh', sales), 'unauthenticated');
    await refused(guest.send('refresh', copy), 'unauthenticated');
    await refused(userOf(app, copy).send('getProfile'), 'unauthenticated');
    await accepted(guest.send('refresh', otherDevice), 200);
});

test('a clock that is set back lengthens no lock, and shortens no sign-in', async t => {
    const own = await testServer({}, t);
    const {sales} = await testCompany(own);
    const guessTen = () => together(10, () => signIn(sales, 'not this one', own.guest));
    await guessTen();
    own.clock.advance(-316 * MINUTE_MS);
    await accepted(signIn(sales, PASSWORD, own.guest), 200);
    await guessTen();
    assert.match((await refused(signIn(sales, PASSWORD, own.guest), 'rate_limited')).detail, /in 15 minutes/);

    own.clock.advance(-400 * DAY_MS);
    const renewed = await own.guest.run('refresh', sales);
    own.clock.advance(401 * DAY_MS);
    await accepted(own.guest.send('refresh', renewed), 200);
});

test("a flood of sign-ins leaves Node's threads free to compress members' replies", async () => {
    let hashed = 0;
    const flood = together(40, () => hashPassword(PASSWORD).finally(() => (hashed += 1)));
    await promisify(gzip)('a page of orders');
    assert.ok(hashed < 20, `the reply waited for ${hashed} hashes`);
    assert.match((await flood)[39]!, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test('1,000 sign-ins wait their turn, and further ones are told to try again', async () => {
    // A hash that cannot be read fails at once, which keeps this quick.
    const codes = await together(1_010, () => passwordMatches('unreadable', PASSWORD).catch(error => error.code));
    assert.ok(!codes.slice(0, 1_000).includes('rate_limited'));
    assert.equal(codes.at(-1), 'rate_limited');
});

test('a member changes their own name, and an Administrator that of the company', async () => {
    const {admin, sales} = await testCompany(server);
    const other = await testCompany(server);
    const member = await sales.run('changeProfile', {name: ' Aadi ', role: 'admin'});
    assert.deepEqual(member, {...sales.member, name: 'Aadi'});
    assert.deepEqual((await admin.all('listMembers'))[0], member);
    await invalidAt(sales.send('changeProfile', {name: ' '}), 'name');

    await refused(sales.send('changeCompany', {name: 'Mine'}), 'forbidden');
    const company = await admin.run('changeCompany', {name: 'Valley Feeds', currency: 'USD'});
    assert.deepEqual(company, {...admin.company, name: 'Valley Feeds'});
    assert.deepEqual(await sales.run('getProfile'), {member, company});
    assert.deepEqual((await other.admin.run('getProfile')).company, other.admin.company);
});

test('a new password ends the other sign-ins and any reset code, and can be resent', async () => {
    const {admin, sales} = await testCompany(server);
    const otherDevice = userOf(app, await accepted(signIn(sales), 200));
    const {code} = await admin.run('issueResetCode', {id: sales.member.id});
    await invalidAt(changePassword(sales, {newPassword: 'short'}), 'newPassword');

    const clientRequestId = randomUUID();
    assert.deepEqual(outcomes(await together(2, () => changePassword(sales, {clientRequestId}))), {204: 2});
    await accepted(changePassword(sales, {clientRequestId}), 204);
    await invalidAt(changePassword(sales, {clientRequestId, newPassword: 'yet another one'}), 'currentPassword');

    await accepted(sales.send('getProfile'), 200);
    await refused(otherDevice.send('getProfile'), 'unauthenticated');
    await refused(changePassword(otherDevice, {currentPassword: FRESH}), 'unauthenticated');
    await refused(guest.send('redeemCode', {code, password: PASSWORD}), 'not_found');
    await refused(signIn(sales), 'unauthenticated');
    await accepted(signIn(sales, FRESH), 200);
});

test('the current password can be guessed 10 times, from whatever addresses', async () => {
    const {sales, manager} = await testCompany(server);
    const guesses = await together(12, index =>
        changePassword(
            sales,
            {currentPassword: newEmail()},
            clientOf(app, undefined, {remoteAddress: `192.0.2.${index}`}),
        ),
    );
    assert.deepEqual(outcomes(guesses), {invalid_input: 10, rate_limited: 2});
    await refused(changePassword(sales), 'rate_limited');
    await accepted(signIn(sales), 200);
    await accepted(changePassword(manager), 204);
});
