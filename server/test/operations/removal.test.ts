import assert from 'node:assert/strict';
import {test} from 'node:test';
import {migrate} from '../../src/db/migrate';
import {openPostgres} from '../../src/db/postgres';
import {openSqlite} from '../../src/db/sqlite';
import {seedDemo} from '../../src/demo/seed';
import {MIGRATIONS} from '../../src/migrations';
import {dataFolder} from '../../src/storage/dataFolder';
import {companyFields, PASSWORD, testCompany} from '../support/company';
import {serverOn} from '../support/server';
import {dump, POSTGRES_URL} from '../support/store';
import {clientOf, signIn} from './support/client';
import {fails, scratch, serve, start, succeeds} from './support/command';
import {engineUnderTest} from './support/engine';
import {restored} from './support/folders';
import {openShop} from './support/trade';

test("remove-company deletes every row of one company, and none of another's", async t => {
    const [folder, engine] = [dataFolder(scratch()), await engineUnderTest()];
    const open = () => (POSTGRES_URL ? openPostgres(engine[1]) : openSqlite(folder.database));
    const store = await open();
    await migrate(store, MIGRATIONS);
    const server = await serverOn(store);
    await (await testCompany(server)).usualOrder();
    const ofTheOther = await dump(store);
    await seedDemo(store, {password: PASSWORD});
    const {name} = (await server.guest.run('signIn', {email: 'admin@example.test', password: PASSWORD})).company;
    await server.close();
    const removal = ['remove-company', 'Admin@example.test', '--data', folder.root, ...engine];

    await fails(removal, ['Nothing was removed', `--confirm "${name}"`]);
    await fails([...removal, '--confirm', 'Another name'], ['Nothing was removed']);
    await fails(['remove-company', 'nobody@example.test', ...removal.slice(2)], ['No member']);
    if (POSTGRES_URL) {
        await fails([...removal, '--confirm', name], ['pg_dump', '--dumped']);
    }
    const printed = await succeeds([...removal, '--confirm', name, '--dumped']);

    const after = await open();
    assert.deepEqual(await dump(after).finally(() => after.close()), ofTheOther);
    if (!POSTGRES_URL) {
        const backup = /is in (.+)/.exec(printed)![1];
        await signIn(await serve(t, await restored(backup)), 'admin@example.test');
    }
});

test('once the mistaken first company is removed, a server takes the right one with the same e-mail', async t => {
    const data = scratch();
    const first = await serve(t, data);
    const {email} = await openShop(first);
    const removal = ['remove-company', email, '--data', data, '--confirm', companyFields().companyName];
    await fails(removal, ['Stop the server']);
    await first.stop();

    await succeeds(removal);

    await clientOf(await start(t, ['serve', '--data', data])).post('/companies', {...companyFields(), email});
});
