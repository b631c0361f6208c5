import {isTimeZone, Problem} from '@feed-erp/domain';
import {newId} from '../../db/ids';
import type {Db} from '../../db/store';
import {named} from '../../db/values';
import {newWarehouseRow} from '../catalogue/warehouses';
import {announce} from '../core/announce';
import type {Command, GuestCall, Service} from '../core/call';
import {addMember} from './members';
import {hashPassword} from './passwords';
import {signInIfRepeated} from './resends';
import {signInAfter} from './signIns';
import {strikeCounter} from './strikes';

/** Every new company takes this one lock, so that two cannot both be the first. */
const NEW_COMPANY_LOCK = 'companies';

/** Under `TZ=""` the process runs in UTC, but names its zone `Etc/Unknown` or nothing. */
function serverTimeZone(): string {
    const {timeZone = ''} = new Intl.DateTimeFormat().resolvedOptions();
    return isTimeZone(timeZone) ? timeZone : 'UTC';
}

const addCompany: Service<'createCompany', GuestCall> = async (call, input) => {
    const strikes = call.limitNewCompanies ? strikeCounter(call, 'company', [call.address]) : undefined;
    async function requireAdmission(db: Db): Promise<void> {
        if (call.signup === 'first' && (await db.selectFrom('companies').select('id').limit(1).executeTakeFirst())) {
            throw new Problem('forbidden', 'This server already has its company. Ask its Administrator for an invite.');
        }
        await strikes?.requireRoom(db);
    }
    await call.store.read(requireAdmission);
    const passwordHash = await hashPassword(input.password);

    return signInAfter(call, NEW_COMPANY_LOCK, async (db, _publish, now) => {
        await requireAdmission(db);
        await strikes?.add(db);
        const companyId = newId(now);
        await db
            .insertInto('companies')
            .values({
                id: companyId,
                name: input.companyName,
                currency: input.currency,
                timeZone: input.timeZone ?? serverTimeZone(),
                createdAt: now.toISOString(),
            })
            .execute();
        await db
            .insertInto('warehouses')
            .values(newWarehouseRow(newId(now), companyId, input.warehouseName))
            .execute();
        const {name, email, clientRequestId: passwordRequestId = null} = input;
        const account = {...named(name), email, passwordHash, passwordRequestId};
        const memberId = await addMember(db, now, {...account, companyId, role: 'admin', warehouseId: null});
        return {companyId, memberId};
    });
};

export const createCompany: Service<'createCompany', GuestCall> = (call, input) =>
    addCompany(call, input).catch(refusal => signInIfRepeated(call, input, refusal));

export const changeCompany: Command<'changeCompany'> = {
    replay: async ({company}) => company,
    async apply(call, {name = call.company.name}) {
        await call.db.updateTable('companies').set({name}).where('id', '=', call.company.id).execute();
        announce(call, {type: 'team.changed', id: call.company.id});
        return {...call.company, name};
    },
};
