import {createAccounts} from './20270106060000-accounts';
import {createTrade} from './20270106061000-trade';

/** In order. A released migration is never edited: a change to the schema is a new one. */
export const MIGRATIONS = {
    '20270106060000-accounts': createAccounts,
    '20270106061000-trade': createTrade,
};
