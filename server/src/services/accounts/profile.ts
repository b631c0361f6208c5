import type {Query} from '../core/call';

export const getProfile: Query<'getProfile'> = async ({member, company}) => ({member, company});
