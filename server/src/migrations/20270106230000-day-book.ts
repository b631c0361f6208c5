import type {Migration} from '../db/migrate';
import {runDdl} from './ddl';

const SCRIPT = `
create table formerNames (
    id text not null,
    until text not null,
    companyId text not null references companies,
    name text not null,
    primary key (id, until)
);
create table formerEntries (
    companyId text not null references companies,
    at text not null,
    customerId text not null,
    serial bigint not null,
    customerName text not null,
    kind text not null,
    amount bigint not null,
    byMemberId text not null,
    primary key (companyId, at, customerId, serial)
);
`;

export const keepDayBook: Migration = (db, engine) => runDdl(db, engine, SCRIPT);
