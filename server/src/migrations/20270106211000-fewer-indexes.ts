import type {Migration} from '../db/migrate';
import {runDdl} from './ddl';

// A company's orders are its warehouses'. The last two columns let a search of a member's own, and the look for
// duplicates, stay in the index.
const ORDERS = `
drop index ordersByCompany;
drop index ordersByCustomer;
create index ordersByCustomer on orders (customerId, status, owing, id, warehouseId, salesMemberId, goodsChecksum);
`;

// A customer's dispatches are found through their orders.
const DISPATCHES = `
drop index dispatchesByCustomer;
drop index dispatchesByWarehouse;
alter table dispatches drop column customerId;
create index dispatchesByWarehouse on dispatches (warehouseId, id, vehicleKey, driverName);

drop table vehicles;
create table vehicles (
    warehouseId text not null references warehouses,
    key text not null,
    driverName text not null,
    dispatchId text not null references dispatches,
    vehicleNo text not null,
    driverPhone text,
    primary key (warehouseId, key, driverName)
);
insert into vehicles (warehouseId, key, driverName, dispatchId, vehicleNo, driverPhone)
select warehouseId, vehicleKey, driverName, loadId, vehicleNo, driverPhone from dispatches
where id in (select max(id) from dispatches group by warehouseId, vehicleKey, driverName);
`;

export const dropIndexes: Migration = async (db, engine, progress) => {
    progress('Indexing orders');
    await runDdl(db, engine, ORDERS);
    progress('Indexing vehicles and drivers');
    // SQLite, where each index is a page in every commit, is quick enough along the register's own. PostgreSQL is not.
    if (engine === 'sqlite') {
        await runDdl(db, engine, 'drop index dispatchesByVehicle');
    }
    await runDdl(db, engine, DISPATCHES);
};
