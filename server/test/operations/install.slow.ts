// Each install can compile SQLite, which takes minutes, so `npm run test:install` runs these and `npm test` does not.
import assert from 'node:assert/strict';
import {readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {describe, test} from 'node:test';
import {pathToFileURL} from 'node:url';
import {clientOf} from './support/client';
import {REPOSITORY, scratch, start, succeeds} from './support/command';
import {assertBooksAndDispatches} from './support/demo';

const npm = (cwd: string, ...args: string[]) => succeeds(args, {cwd, command: ['npm']});

async function assertServesTheApp(server) {
    const page = await clientOf(server).get('/');
    const script = /<script[^>]* src="\.?([^"]+)"/.exec(page)![1];
    const browser = clientOf(server, undefined, {headers: {'accept-encoding': 'br'}});
    const {status, headers} = await browser.send('GET', script);
    assert.deepEqual([status, headers['content-encoding']], [200, 'br']);
}

async function assertWorksInstalled(t, source: string) {
    const cwd = scratch();
    writeFileSync(join(cwd, 'package.json'), JSON.stringify({private: true, allowScripts: {'better-sqlite3': true}}));
    await npm(cwd, 'install', '--no-audit', '--no-fund', source);
    assert.deepEqual(readdirSync(join(cwd, 'node_modules/feed-erp/deploy')), ['Caddyfile', 'feed-erp.service']);

    const demo = await start(t, ['demo'], {cwd, command: [join(cwd, 'node_modules/.bin/feed-erp')]});
    await assertServesTheApp(demo);
    await assertBooksAndDispatches(demo);
}

describe('outside the checkout', {concurrency: true}, () => {
    test('feed-erp works when installed from npm pack', async t => {
        const packed = scratch();
        await npm(REPOSITORY, 'pack', '--pack-destination', packed);
        await assertWorksInstalled(t, join(packed, readdirSync(packed)[0]));
    });

    test('feed-erp works when installed from a git URL', t =>
        assertWorksInstalled(t, `git+${pathToFileURL(REPOSITORY).href.replace(/\/$/, '')}`));

    test('npm start in a fresh clone installs, builds, serves, and passes SIGTERM on', async t => {
        const cwd = scratch();
        await succeeds(['clone', '--quiet', REPOSITORY, cwd], {command: ['git']});

        const server = await start(t, ['start', '--'], {cwd, command: ['npm']});

        await assertServesTheApp(server);
        assert.equal((await server.stop()).status, 0);
        assert.equal(await succeeds(['status', '--porcelain'], {cwd, command: ['git']}), '');
    });
});
