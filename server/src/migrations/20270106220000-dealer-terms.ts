import type {Migration} from '../db/migrate';
import {runDdl} from './ddl';

const SCHEMA = `
create table priceLists (
    id text primary key,
    companyId text not null references companies,
    name text not null,
    sortKey text not null,
    revision text not null,
    productCount bigint not null,
    unique (companyId, sortKey)
);

create table priceListLines (
    priceListId text not null references priceLists,
    productId text not null references products,
    unitDiscount bigint not null check (unitDiscount >= 0),
    primary key (priceListId, productId)
);
create index priceListLinesByProduct on priceListLines (productId);

alter table customers add column priceListId text references priceLists;
create index customersByPriceList on customers (priceListId) where priceListId is not null;

alter table orders add column freight bigint not null default 0;
alter table orderLines add column unitDiscount bigint not null default 0;
alter table orderLines add column freeQty bigint not null default 0;
alter table orderLines add column agreedQty bigint not null default 0;
alter table orderLines add column agreedFreeQty bigint not null default 0;
alter table statementEntries add column terms text not null default '';
`;

export const addDealerTerms: Migration = (db, engine) => runDdl(db, engine, SCHEMA);
