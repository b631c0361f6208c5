import type {Migration} from '../db/migrate';

export const addCustomerAccounts: Migration = async () => undefined;
