import type {Migration} from '../db/migrate';
import {runDdl} from './ddl';

const SCRIPT = `
alter table receipts add column expectedOn text;
alter table receipts add column fromWarehouseId text references warehouses;
alter table stockLevels add column incoming bigint not null default 0;
alter table stockLevels add column incomingOn text;
alter table stockLevels add column incomingThen bigint not null default 0;

update stockLevels set incoming = pending.total from (
    select l.productId, l.warehouseId, sum(l.expectedQty) as total
    from receipts r join receiptLines l on l.receiptId = r.id where r.status = 'pending' group by 1, 2
) pending where pending.productId = stockLevels.productId and pending.warehouseId = stockLevels.warehouseId;
`;

export const addIncomingStock: Migration = (db, engine) => runDdl(db, engine, SCRIPT);
