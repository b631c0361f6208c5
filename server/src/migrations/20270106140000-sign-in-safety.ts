import type {Migration} from '../db/migrate';

export const addSignInSafety: Migration = async () => undefined;
