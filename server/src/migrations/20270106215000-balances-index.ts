import type {Migration} from '../db/migrate';
import {runDdl} from './ddl';

const SCRIPT = `
drop index customersByOwed;
create index customersByOwed on customers (companyId, (outstanding - credit), id) where outstanding > 0 or credit > 0;
`;

export const indexEveryBalance: Migration = (db, engine) => runDdl(db, engine, SCRIPT);
