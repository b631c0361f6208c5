import {named} from '../../db/values';
import {announceToAdmins} from '../core/announce';
import type {Command, Query} from '../core/call';

export const getProfile: Query<'getProfile'> = async ({member, company}) => ({member, company});

export const changeProfile: Command<'changeProfile'> = {
    replay: async ({member}) => member,
    async apply(call, {name = call.member.name}) {
        const {id} = call.member;
        await call.db.updateTable('members').set(named(name)).where('id', '=', id).execute();
        announceToAdmins(call, id, id);
        return {...call.member, name};
    },
};
