import type {Db} from '../../db/store';
import {named} from '../../db/values';
import {announceToAdmins} from '../core/announce';
import type {Command, Query} from '../core/call';
import {keepFormerNames} from '../core/formerNames';

export async function renameMember(db: Db, now: Date, id: string, name: string): Promise<void> {
    const member = db.selectFrom('members').select(['id', 'companyId', 'name']).where('id', '=', id);
    await keepFormerNames(db, now, await member.where('name', '<>', name).execute());
    await db.updateTable('members').set(named(name)).where('id', '=', id).execute();
}

export const getProfile: Query<'getProfile'> = async ({member, company}) => ({member, company});

export const changeProfile: Command<'changeProfile'> = {
    replay: async ({member}) => member,
    async apply(call, {name = call.member.name}) {
        const {id} = call.member;
        await renameMember(call.db, call.now, id, name);
        announceToAdmins(call, id, id);
        return {...call.member, name};
    },
};
