import type {Migration} from '../db/migrate';
import {runDdl} from './ddl';

const SCRIPT = `
create table imports (
    id text primary key,
    companyId text not null references companies,
    result text not null
);
`;

export const createImports: Migration = (db, engine) => runDdl(db, engine, SCRIPT);
