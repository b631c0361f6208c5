import {newId} from '../../db/ids';
import {named} from '../../db/values';
import {newWarehouseRow} from '../catalogue/warehouses';
import type {GuestCall, Service} from '../core/call';
import {addMember} from './members';
import {hashPassword} from './passwords';
import {signInAfter} from './signIns';
import {strikeCounter} from './strikes';

export const createCompany: Service<'createCompany', GuestCall> = async (call, input) => {
    const strikes = strikeCounter(call, 'company');
    if (call.limitNewCompanies) {
        await call.store.read(strikes.requireRoom);
    }
    const passwordHash = await hashPassword(input.password);

    return signInAfter(call, strikes.key, async (db, _publish, now) => {
        if (call.limitNewCompanies) {
            await strikes.requireRoom(db);
            await strikes.add(db);
        }
        const companyId = newId(now);
        await db
            .insertInto('companies')
            .values({
                id: companyId,
                name: input.companyName,
                currency: input.currency,
                timeZone: input.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
                createdAt: now.toISOString(),
            })
            .execute();
        await db
            .insertInto('warehouses')
            .values(newWarehouseRow(newId(now), companyId, input.warehouseName))
            .execute();
        const account = {...named(input.name), email: input.email, passwordHash};
        const memberId = await addMember(db, now, {...account, companyId, role: 'admin', warehouseId: null});
        return {companyId, memberId};
    });
};
