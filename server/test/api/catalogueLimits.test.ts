import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newProduct} from '@feed-erp/domain';
import {newId} from '../../src/db/ids';
import {findProductFaults, type ProductToSave, saveProducts} from '../../src/services/catalogue/saveProducts';
import {newWarehouseRow} from '../../src/services/catalogue/warehouses';
import type {WriteCall} from '../../src/services/core/call';
import {accepted, refused, type User} from '../support/client';
import {newEmail, PASSWORD, testCompany} from '../support/company';
import {testServer} from '../support/server';

const server = await testServer();
const {store, clock} = server;

const PELLET = newProduct.parse({name: 'Dairy Pellet', sku: 'DP', unit: 'bag', price: 250, reorderLevel: 0});
const pellet = (sku: string, more: Partial<ProductToSave> = {}) => ({...PELLET, id: newId(clock.now()), sku, ...more});
const numbered = (count: number) => Array.from({length: count}, (_, index) => index);

function asWrite<Result>({member, company}: User, work: (call: WriteCall) => Promise<Result>) {
    const now = clock.now();
    return store.write(company.id, (db, publish) =>
        work({store, db, publish, now, member, company, action: 'catalogue.write', newRecordId: newId(now)}),
    );
}

test('a warehouse name is used once in a company, whatever its case and spacing', async () => {
    const {admin, addWarehouse} = await testCompany(server);
    const id = await addWarehouse('Main Yard');
    const problem = await refused(admin.send('createWarehouse', {name: ' main  YARD'}), 'duplicate');
    assert.deepEqual(problem.errors, [{path: 'name', message: 'There is already a warehouse Main Yard'}]);
    await refused(admin.send('changeWarehouse', {id, name: 'Central'}), 'duplicate');
    await admin.run('changeWarehouse', {id, name: 'MAIN YARD', active: false});
    assert.match(
        (await refused(admin.send('createWarehouse', {name: 'Main Yard'}), 'duplicate')).detail,
        /deactivated/,
    );
    await (await testCompany(server)).addWarehouse('Main Yard');
});

test('warehouses that already share a name can still be changed', async () => {
    const {admin} = await testCompany(server);
    const twin = newWarehouseRow(newId(clock.now()), admin.company.id, 'Central');
    await store.db.insertInto('warehouses').values(twin).execute();
    await admin.run('changeWarehouse', {id: twin.id, name: 'Central', active: false});
    assert.equal((await admin.run('changeWarehouse', {id: twin.id, name: 'Annex', active: true})).name, 'Annex');
});

test('a batch of products names every fault, and saves nothing while it has one', async () => {
    const {admin, addProduct} = await testCompany(server);
    const used = await addProduct(5, {sku: 'CS'});
    const batch = [pellet('A'), pellet('a'), pellet('cs'), {...used, unit: 'kg' as const}, pellet('B')];
    const faults = await asWrite(admin, call => findProductFaults(call, batch));
    assert.deepEqual(
        faults.map(({index, field, problem}) => [index, field, problem.message]),
        [
            [1, 'sku', 'Dairy Pellet already has this SKU.'],
            [2, 'sku', 'Calf Starter already has this SKU.'],
            [3, 'unit', 'Calf Starter has been used, so its unit cannot change.'],
        ],
    );
    await assert.rejects(
        asWrite(admin, call => saveProducts(call, batch)),
        {code: 'duplicate'},
    );
    assert.equal((await admin.all('listProducts')).length, 1);

    const stranger = (await testCompany(server)).admin;
    await assert.rejects(
        asWrite(stranger, call => saveProducts(call, [used])),
        {code: 'not_found'},
    );
});

test('50,000 products save as one batch with one event, and are the most that a company can have', async t => {
    const {admin} = await testCompany(server);
    const batch = numbered(50_000).map(index => pellet(`DP-${index}`));
    const changedIds: (string | undefined)[] = [];
    const heardOfOne = new Promise<void>(resolve => {
        const stop = store.subscribe(notice => {
            if (notice.kind === 'change' && notice.event.type === 'product.changed') {
                changedIds.push(notice.event.id);
                return notice.event.id && resolve();
            }
        });
        t.after(stop);
    });
    await asWrite(admin, call => saveProducts(call, batch));

    assert.match((await refused(admin.send('createProduct', PELLET), 'wrong_state')).detail, /50,000 products/);
    const {id} = batch.at(-1)!;
    assert.equal((await admin.run('changeProduct', {id, price: 260})).sku, 'DP-49999');
    await heardOfOne;
    assert.deepEqual(changedIds, [undefined, id]);
    await admin.run('deleteProduct', {id});
    await accepted(admin.send('createProduct', PELLET));
});

test('a company can have 200 warehouses', async () => {
    const {admin, addWarehouse} = await testCompany(server);
    for (const index of numbered(199)) {
        await addWarehouse(`Depot ${index}`);
    }
    assert.match(
        (await refused(admin.send('createWarehouse', {name: 'More'}), 'wrong_state')).detail,
        /200 warehouses/,
    );
});

test('a company can have 500 open invites, and can still correct one', async () => {
    const {admin} = await testCompany(server);
    const invite = (index: number) => admin.send('createInvite', {email: `${index}@example.test`, role: 'sales'});
    for (const index of numbered(500)) {
        await accepted(invite(index));
    }
    assert.match((await refused(invite(500), 'wrong_state')).detail, /500 open invites/);
    await accepted(invite(0));
});

test('a company can have 5,000 members, and an invite keeps its place', async () => {
    const {admin} = await testCompany(server);
    const row = await store.db
        .selectFrom('members')
        .selectAll()
        .where('id', '=', admin.member.id)
        .executeTakeFirstOrThrow();
    for (const count of [2_498, 2_498]) {
        const copies = numbered(count).map(() => ({...row, id: newId(clock.now()), email: newEmail()}));
        await store.db.insertInto('members').values(copies).execute();
    }
    const invite = () => admin.send('createInvite', {email: newEmail(), role: 'sales'});
    const {code} = await accepted(invite());
    assert.match((await refused(invite(), 'wrong_state')).detail, /5,000 members/);
    await accepted(server.guest.send('redeemCode', {code, password: PASSWORD}), 200);
});
