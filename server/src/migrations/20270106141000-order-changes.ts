import type {Migration} from '../db/migrate';

export const addOrderChanges: Migration = async () => undefined;
