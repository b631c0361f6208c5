import type {Db, Engine} from '../db/store';
import {runDdl} from './ddl';

const SCRIPT = `
create table secrets (
    name text primary key,
    value text not null
);

create table strikes (
    key text not null,
    id text not null,
    expiresAt text not null,
    primary key (key, id)
);
create index strikesByExpiry on strikes (expiresAt);

create table companies (
    id text primary key,
    name text not null,
    currency text not null,
    timeZone text not null,
    createdAt text not null
);

create table warehouses (
    id text primary key,
    companyId text not null references companies,
    name text not null,
    sortKey text not null,
    active bigint not null,
    openOrders bigint not null check (openOrders >= 0),
    -- Past the largest bigint, SQLite would carry on in floating point.
    unpaidBalance bigint not null check (unpaidBalance between 0 and 9000000000000000000)
);
create index warehousesByName on warehouses (companyId, sortKey, id);

create table members (
    id text primary key,
    companyId text not null references companies,
    authUserId text not null,
    name text not null,
    sortKey text not null,
    email text not null unique,
    passwordHash text not null,
    role text not null check (role in ('admin', 'sales', 'warehouse')),
    warehouseId text references warehouses,
    active bigint not null,
    check (role <> 'warehouse' or warehouseId is not null)
);
create index membersByName on members (companyId, sortKey, id);

create table signIns (
    id text primary key,
    memberId text not null references members,
    generation bigint not null,
    expiresAt text not null
);
create index signInsByMember on signIns (memberId, expiresAt);

create table accessCodes (
    id text primary key,
    companyId text not null references companies,
    code text not null unique,
    email text not null,
    role text not null check (role in ('admin', 'sales', 'warehouse')),
    warehouseId text references warehouses,
    memberId text references members,
    expiresAt text not null,
    usedAt text
);
create index accessCodesByExpiry on accessCodes (companyId, expiresAt);

create table requests (
    memberId text not null references members,
    clientRequestId text not null,
    target text not null,
    madeId text not null,
    primary key (memberId, clientRequestId, target)
);
`;

export function createAccounts(db: Db, engine: Engine): Promise<void> {
    return runDdl(db, engine, SCRIPT);
}
