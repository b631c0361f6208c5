import type {Db, Engine} from '../db/store';
import {runDdl} from './ddl';

const SCRIPT = `
create table products (
    id text primary key,
    companyId text not null references companies,
    name text not null,
    sortKey text not null,
    sku text not null,
    skuKey text not null,
    unit text not null check (unit in ('bag', 'kg')),
    bagWeightKg bigint,
    price bigint not null check (price >= 0),
    reorderLevel bigint not null,
    archived bigint not null,
    unique (companyId, skuKey)
);
create index productsByName on products (companyId, sortKey, id);

create table stockLevels (
    productId text not null references products,
    warehouseId text not null references warehouses,
    id text not null,
    onHand bigint not null check (onHand >= 0),
    reserved bigint not null check (reserved >= 0),
    primary key (productId, warehouseId)
);

create table customers (
    id text primary key,
    companyId text not null references companies,
    name text not null,
    sortKey text not null,
    phone text not null,
    locality text not null,
    lat double precision,
    lng double precision,
    creditLimit bigint,
    createdBy text not null references members,
    createdAt text not null,
    outstanding bigint not null check (outstanding between 0 and 9000000000000000000),
    revision bigint not null
);
create index customersByName on customers (companyId, sortKey, id);

create table customerChanges (
    companyId text not null references companies,
    revision bigint not null,
    stamp text not null,
    customerId text not null,
    removed bigint not null,
    primary key (companyId, revision)
);

create table orderCounters (
    companyId text not null references companies,
    year bigint not null,
    serial bigint not null,
    primary key (companyId, year)
);

create table orders (
    id text primary key,
    companyId text not null references companies,
    year bigint not null,
    serial bigint not null,
    customerId text not null references customers,
    warehouseId text not null references warehouses,
    salesMemberId text not null references members,
    status text not null check (status in ('booked', 'partially_dispatched', 'dispatched', 'cancelled')),
    subtotal bigint not null,
    discount bigint not null check (discount between 0 and subtotal),
    total bigint not null,
    paidAmount bigint not null check (paidAmount >= 0),
    owing bigint not null,
    remainingBags bigint not null,
    remainingKg bigint not null,
    clientRequestId text not null,
    createdAt text not null,
    cancelReason text,
    unique (companyId, year, serial)
);
-- Any mix of filters is a merge of at most eight ranges of one of these, each already in order.
create index ordersByCompany on orders (companyId, status, owing, id, customerId);
create index ordersByWarehouse on orders (warehouseId, status, owing, id, customerId);
create index ordersByCustomer on orders (customerId, status, owing, id, warehouseId);

create table orderLines (
    orderId text not null references orders,
    id text not null,
    productId text not null,
    warehouseId text not null,
    quantity bigint not null,
    unitPrice bigint not null,
    dispatchedQty bigint not null check (dispatchedQty between 0 and quantity),
    primary key (orderId, id),
    foreign key (productId, warehouseId) references stockLevels
);

create table timelineEntries (
    orderId text not null references orders,
    id text not null,
    type text not null,
    note text not null,
    byMemberId text not null references members,
    at text not null,
    primary key (orderId, id)
);

create table payments (
    id text primary key,
    companyId text not null references companies,
    orderId text not null references orders,
    customerId text not null references customers,
    amount bigint not null check (amount > 0),
    method text not null check (method in ('cash', 'bank', 'cheque', 'upi')),
    reference text not null,
    byMemberId text not null references members,
    at text not null
);
create index paymentsByCompany on payments (companyId, id);
create index paymentsByCustomer on payments (customerId, id);
create index paymentsByOrder on payments (orderId, id);

create table dispatches (
    id text primary key,
    orderId text not null references orders,
    vehicleNo text not null,
    driverName text not null,
    byMemberId text not null references members,
    at text not null
);
create index dispatchesByOrder on dispatches (orderId, id);

create table dispatchLines (
    dispatchId text not null references dispatches,
    id text not null,
    orderId text not null,
    orderLineId text not null,
    quantity bigint not null check (quantity > 0),
    primary key (dispatchId, id),
    foreign key (orderId, orderLineId) references orderLines
);

create table vehicles (
    warehouseId text not null references warehouses,
    key text not null,
    companyId text not null references companies,
    dispatchId text not null references dispatches,
    vehicleNo text not null,
    driverName text not null,
    primary key (warehouseId, key)
);
create index vehiclesByCompany on vehicles (companyId, dispatchId);
create index vehiclesByWarehouse on vehicles (warehouseId, dispatchId);

create table receipts (
    id text primary key,
    companyId text not null references companies,
    warehouseId text not null references warehouses,
    supplier text not null,
    reference text not null,
    status text not null check (status in ('pending', 'confirmed', 'rejected')),
    rejectReason text,
    createdBy text not null references members,
    createdAt text not null,
    decidedBy text references members,
    decidedAt text
);
create index receiptsByCompany on receipts (companyId, status, id);
create index receiptsByWarehouse on receipts (warehouseId, status, id);

create table receiptLines (
    receiptId text not null references receipts,
    id text not null,
    productId text not null,
    warehouseId text not null,
    expectedQty bigint not null,
    receivedQty bigint check (receivedQty >= 0),
    primary key (receiptId, id),
    foreign key (productId, warehouseId) references stockLevels
);

create table stockMovements (
    id text primary key,
    companyId text not null references companies,
    productId text not null,
    warehouseId text not null,
    type text not null check (type in ('receipt', 'dispatch', 'adjustment')),
    quantity bigint not null,
    refId text not null,
    note text not null,
    reference text,
    orderId text references orders,
    byMemberId text not null references members,
    at text not null,
    foreign key (productId, warehouseId) references stockLevels
);
-- Each index is more pages to sync on every dispatch, so the company's history is merged from its warehouses'.
create index movementsByWarehouse on stockMovements (warehouseId, id);
create index movementsByLevel on stockMovements (productId, warehouseId, id);
`;

export function createTrade(db: Db, engine: Engine): Promise<void> {
    return runDdl(db, engine, SCRIPT);
}
