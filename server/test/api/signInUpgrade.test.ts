import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newId} from '../../src/db/ids';
import {migrate} from '../../src/db/migrate';
import {MIGRATIONS} from '../../src/migrations';
import {hashPassword} from '../../src/services/accounts/passwords';
import {userOf} from '../support/client';
import {PASSWORD} from '../support/company';
import {serverOn} from '../support/server';
import {emptyStore} from '../support/store';

test("the first release's codes last only if an active Administrator is known to have issued them, and its zones work", async t => {
    const store = await emptyStore();
    await migrate(store, Object.fromEntries(Object.entries(MIGRATIONS).slice(0, 2)));
    const then = new Date('2027-03-09T06:00:00Z');
    const insert = async (table: string, row: object) => {
        await store.db
            .insertInto(table as never)
            .values(row as never)
            .execute();
    };
    const companyId = newId(then);
    await insert('companies', {
        id: companyId,
        name: 'Old',
        currency: 'RUP',
        timeZone: 'Etc/Unknown',
        createdAt: then.toISOString(),
    });

    const passwordHash = await hashPassword(PASSWORD);
    async function addMember(name: string, role: string, active: bigint) {
        const id = newId(then);
        const account = {authUserId: id, email: `${name}@example.test`, passwordHash};
        await insert('members', {id, companyId, name, sortKey: name, role, active, ...account});
        return id;
    }
    const owner = await addMember('owner', 'admin', 1n);
    const dismissed = await addMember('dismissed', 'admin', 0n);
    const demoted = await addMember('demoted', 'sales', 1n);

    async function addCode(code: string, name: string, issuer?: string, memberId?: string) {
        const id = newId(then);
        const invited = {email: `${name}@example.test`, role: 'sales', memberId};
        await insert('accessCodes', {id, companyId, code, expiresAt: '2027-03-16T06:00:00.000Z', ...invited});
        if (issuer) {
            const target = memberId ? `issueResetCode ${memberId}` : 'createInvite';
            await insert('requests', {memberId: issuer, clientRequestId: id, target, madeId: id});
        }
        return code;
    }
    const codes = [
        await addCode('REPLACED', 'a', owner),
        await addCode('INVITE', 'a', owner),
        await addCode('RESET', 'demoted', owner, demoted),
        await addCode('OFDISMISSED', 'owner', dismissed, owner),
        await addCode('OFDEMOTED', 'b', demoted),
        await addCode('OFNOBODY', 'c'),
    ];

    await migrate(store, MIGRATIONS);
    const {app, guest, close} = await serverOn(store);
    t.after(close);
    const working = [];
    for (const code of codes) {
        if ((await guest.send('redeemCode', {code, password: PASSWORD})).status === 200) {
            working.push(code);
        }
    }
    assert.deepEqual(working, ['INVITE', 'RESET']);

    const admin = userOf(app, await guest.run('signIn', {email: 'owner@example.test', password: PASSWORD}));
    assert.deepEqual([admin.company.timeZone, admin.company.currency], ['UTC', 'RUP']);
    assert.equal((await admin.run('getDashboard')).ordersToday, 0);
});
