import type {Migration} from '../db/migrate';

export const indexStatementTimes: Migration = db =>
    db.schema.createIndex('statementEntriesByTime').on('statementEntries').column('at').execute();
