import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@feed-erp/domain';
import {accepted, refused} from '../support/client';
import {companyFields, PASSWORD, testCompany} from '../support/company';
import {testServer} from '../support/server';
import {clientOf, signIn} from './support/client';
import {fails, scratch, serve, succeeds, withClockAhead} from './support/command';
import {engineUnderTest} from './support/engine';
import {openShop} from './support/trade';

const IN_2000 = withClockAhead(Date.parse('2000-01-01T09:00:00Z') - Date.now());

test('a clock that is set back under a running server stops writes until it is right, and locks nobody out', async t => {
    const server = await testServer({checkClock: true}, t);
    const co = await testCompany(server);
    const feed = await co.addProduct(10);
    server.clock.advance(-4 * MINUTE_MS);
    await accepted(co.book([[feed, 1]]));

    server.clock.advance(-5 * HOUR_MS);
    const {detail} = await refused(co.book([[feed, 1]]), 'unavailable');
    assert.match(detail, /clock says 2027-03-10 00:56 UTC, but its last entry was made at 2027-03-10 0[56]:\d\d UTC/);
    await accepted(server.guest.send('signIn', {email: co.sales.member.email, password: PASSWORD}), 200);
    await accepted(server.guest.send('refresh', co.manager), 200);
    await co.assertStock(feed, 10, 1);

    server.clock.advance(5 * HOUR_MS + 4 * MINUTE_MS);
    await accepted(co.book([[feed, 1]]));
});

describe('across starts', () => {
    async function shopWithClocks(t) {
        const [data, engine] = [scratch(), await engineUnderTest()];
        const first = await serve(t, data, engine);
        const shop = await openShop(first);
        await first.stop();
        /** Starts the server with that clock, signs in and books. */
        const bookWith = async (clock?, trust = {}) => {
            const server = await serve(t, data, engine, clock);
            const admin = await signIn({port: server.port, ca: first.ca, ...trust}, shop.email);
            const reply = await admin.send('POST', '/orders', shop.booking());
            await server.stop();
            return reply;
        };
        return {where: ['--data', data, ...engine], bookWith};
    }

    test('a clock in 2000, or five hours behind, books nothing and keeps the certificate good', async t => {
        const {where, bookWith} = await shopWithClocks(t);
        for (const clock of [IN_2000, withClockAhead(-5 * HOUR_MS)]) {
            const {status, body} = await bookWith(clock);
            assert.deepEqual([status, /clock says/.test(body.detail)], [503, true]);
        }
        await fails(['accept-clock', ...where], ['cannot be right'], IN_2000);
        assert.match((await bookWith()).body.number, /-00001$/);
    });

    test('a new server with a clock in 2000 takes no company', async t => {
        const {port} = await serve(t, scratch(), [], IN_2000);
        const {status, body} = await clientOf({port, rejectUnauthorized: false}).send(
            'POST',
            '/companies',
            companyFields(),
        );
        assert.deepEqual([status, /clock says 2000-01-01/.test(body.detail)], [503, true]);
    });

    test('a booking by a clock that was years ahead does not block the right one', async t => {
        const {bookWith} = await shopWithClocks(t);
        assert.equal((await bookWith(withClockAhead(9_000 * DAY_MS), {rejectUnauthorized: false})).status, 201);
        assert.equal((await bookWith()).status, 201);
        assert.equal((await bookWith(withClockAhead(-5 * HOUR_MS))).status, 503);
    });

    test('after a clock that was hours ahead, accept-clock saves the wait', async t => {
        const {where, bookWith} = await shopWithClocks(t);
        assert.equal((await bookWith(withClockAhead(6 * HOUR_MS))).status, 201);
        assert.equal((await bookWith()).status, 503);
        await succeeds(['accept-clock', ...where]);
        assert.equal((await bookWith()).status, 201);
    });
});
