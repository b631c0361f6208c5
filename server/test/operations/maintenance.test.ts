import assert from 'node:assert/strict';
import {readdirSync, statSync, truncateSync} from 'node:fs';
import {join} from 'node:path';
import {describe, test} from 'node:test';
import {PASSWORD} from '../support/company';
import {clientOf, signIn} from './support/client';
import {fails, launch, scratch, serve, succeeds} from './support/command';
import {engineUnderTest} from './support/engine';
import {tamper} from './support/folders';
import {openShop} from './support/trade';

describe('check', () => {
    async function dataWithAnOrder(t) {
        const data = scratch();
        const server = await serve(t, data);
        const shop = await openShop(server);
        const {number} = await shop.at(server).post('/orders', shop.booking());
        assert.equal(await succeeds(['check', '--data', data]), 'The books balance.\n');
        await server.stop();
        return {data, number};
    }

    test('names each fault', async t => {
        const {data, number} = await dataWithAnOrder(t);
        tamper(
            data,
            `update orders set paidAmount = 100;
            update stockLevels set onHand = 7 where productId = (select id from products where sku = 'B');
            pragma foreign_keys = off;
            insert into signIns values ('1', 'nobody', 0, '')`,
        );

        const {status, stdout} = await launch(['check', '--data', data]).ended;

        assert.equal(status, 1);
        assert.match(stdout, new RegExp(number));
        assert.match(stdout, /Feed B at Central/);
        assert.match(stdout, /a row of signIns refers to a missing row of members/);
        assert.doesNotMatch(stdout, /Feed A/);
    });

    test('fails on a file that was cut short', async t => {
        const file = join((await dataWithAnOrder(t)).data, 'feed-erp.sqlite');
        truncateSync(file, statSync(file).size / 2);
        await fails(['check', '--data', join(file, '..')], [file, 'malformed']);
    });

    test('fails where there is no data, and makes none', async () => {
        const data = scratch();
        await fails(['check', '--data', data, ...(await engineUnderTest())], ['There is no data in']);
        assert.deepEqual(readdirSync(data), []);
    });
});

describe('reset-password', () => {
    test('prints a code that works once, beside a running server, and ends the old sign-ins', async t => {
        const [data, engine] = [scratch(), await engineUnderTest()];
        const server = await serve(t, data, engine);
        const shop = await openShop(server);

        const printed = await succeeds(['reset-password', shop.email.toUpperCase(), '--data', data, ...engine]);

        const redemption = {code: /^Code: (\w{8})$/m.exec(printed)![1], password: `not ${PASSWORD}`};
        await clientOf(server).post('/invites/accept', redemption);
        await signIn(server, shop.email, redemption.password);
        assert.equal((await shop.at(server).send('GET', '/me')).status, 401);
        assert.equal((await clientOf(server).send('POST', '/invites/accept', redemption)).status, 404);
        await fails(['reset-password', 'nobody@example.test', '--data', data, ...engine], ['nobody@example.test']);
    });
});
