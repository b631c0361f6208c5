import {sql} from 'kysely';
import {IANAZone} from 'luxon';
import type {Migration} from '../db/migrate';
import type {Db} from '../db/store';
import {runDdl} from './ddl';

const SCRIPT = `
alter table members add column passwordRequestId text;
alter table accessCodes add column issuedBy text references members;
`;

/** The app sent a request id with every code that it asked for, and that names who asked. */
async function recoverIssuers(db: Db): Promise<void> {
    await sql`
        update "accessCodes" set "issuedBy" = issues."memberId"
        from (
            select "memberId", "madeId" from requests where target = 'createInvite' or target like 'issueResetCode %'
        ) as issues
        where issues."madeId" = "accessCodes".id`.execute(db);
}

/** A code stays only if it is the latest for its e-mail, and its issuer is known to be an active Administrator. */
async function withdrawDoubtfulCodes(db: Db): Promise<void> {
    await sql`
        update "accessCodes" set "expiresAt" = '1970-01-01T00:00:00.000Z'
        where "usedAt" is null and (
            id not in (select max(id) from "accessCodes" group by "companyId", email)
            or not exists (select 1 from members where members.id = "issuedBy" and role = 'admin' and active = 1)
        )`.execute(db);
}

/** A server under `TZ=""` ran in UTC, but gave its companies a zone that does not exist. */
async function repairTimeZones(db: Db): Promise<void> {
    for (const {timeZone} of await db.selectFrom('companies').select('timeZone').distinct().execute()) {
        if (!IANAZone.isValidZone(timeZone)) {
            await db.updateTable('companies').set({timeZone: 'UTC'}).where('timeZone', '=', timeZone).execute();
        }
    }
}

export const addSignInSafety: Migration = async (db, engine) => {
    await runDdl(db, engine, SCRIPT);
    await recoverIssuers(db);
    await withdrawDoubtfulCodes(db);
    await repairTimeZones(db);
};
