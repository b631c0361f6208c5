import {type Vehicle, vehicleKey} from '@feed-erp/domain';
import {oneOf, rowLimit} from '../../../db/fragments';
import {preparedInsert} from '../../../db/prepared';
import {warehouseIdsFor} from '../../catalogue/warehouses';
import type {Query, WriteCall} from '../../core/call';

const RECENT_VEHICLES = 6;

const upsertVehicles = preparedInsert('vehicles', insert =>
    insert.onConflict(conflict =>
        conflict.columns(['warehouseId', 'key', 'driverName']).doUpdateSet(({ref}) => ({
            dispatchId: ref('excluded.dispatchId'),
            vehicleNo: ref('excluded.vehicleNo'),
            driverPhone: ref('excluded.driverPhone'),
        })),
    ),
);

/** For the load that this call makes. A collection is kept for the register's search, and is never offered. */
export async function rememberVehicle(call: WriteCall, warehouseId: string, vehicle: Vehicle): Promise<void> {
    const {db, newRecordId: dispatchId} = call;
    const key = vehicleKey(vehicle.vehicleNo);
    await upsertVehicles(db, [{warehouseId, key, dispatchId, ...vehicle}]);
}

export const listVehicles: Query<'listVehicles'> = async (call, {warehouseId}) => {
    const known = call.db
        .selectFrom('vehicles')
        .where('warehouseId', 'in', oneOf(await warehouseIdsFor(call, warehouseId)))
        .where('vehicleNo', '<>', '');
    const latest = known
        .select(({fn}) => fn.max('dispatchId').as('latest'))
        .groupBy('key')
        .orderBy('latest', 'desc')
        .limit(rowLimit(RECENT_VEHICLES));
    const items = await known
        .select(['vehicleNo', 'driverName', 'driverPhone'])
        .where('dispatchId', 'in', latest)
        .orderBy('dispatchId', 'desc')
        .execute();
    return {items, nextCursor: null};
};
