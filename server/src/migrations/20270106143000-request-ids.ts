import type {Migration} from '../db/migrate';

export const nameRequestRecords: Migration = db =>
    db.schema.alterTable('requests').renameColumn('madeId', 'recordId').execute();
