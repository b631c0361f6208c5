import {type Vehicle, vehicleKey} from '@feed-erp/domain';
import {rowLimit} from '../../../db/fragments';
import {preparedInsert} from '../../../db/prepared';
import type {Tables} from '../../../db/tables';
import {scopeOf, selectWarehousesIn} from '../../catalogue/warehouses';
import type {Query, WriteCall} from '../../core/call';

const RECENT_VEHICLES = 6;

const upsertVehicles = preparedInsert('vehicles', insert =>
    insert.onConflict(conflict =>
        conflict.columns(['warehouseId', 'key']).doUpdateSet(({ref}) => ({
            dispatchId: ref('excluded.dispatchId'),
            vehicleNo: ref('excluded.vehicleNo'),
            driverName: ref('excluded.driverName'),
            driverPhone: ref('excluded.driverPhone'),
        })),
    ),
);

/** For the load that this call makes. */
export async function rememberVehicle(call: WriteCall, warehouseId: string, vehicle: Vehicle): Promise<void> {
    const {db, company, newRecordId: dispatchId} = call;
    const key = vehicleKey(vehicle.vehicleNo);
    await upsertVehicles(db, [{warehouseId, key, companyId: company.id, dispatchId, ...vehicle}]);
}

export const listVehicles: Query<'listVehicles'> = async (call, {warehouseId}) => {
    const latest = call.db
        .selectFrom('vehicles')
        .selectAll()
        .orderBy('dispatchId', 'desc')
        .limit(rowLimit(RECENT_VEHICLES));
    const rows: Tables['vehicles'][] = [];
    for (const {id} of await selectWarehousesIn(call.db, await scopeOf(call, warehouseId)).execute()) {
        rows.push(...(await latest.where('warehouseId', '=', id).execute()));
    }
    const items = rows
        .sort((a, b) => (a.dispatchId < b.dispatchId ? 1 : -1))
        // A vehicle has a row for each warehouse that it has served.
        .filter((row, place) => rows.findIndex(other => other.key === row.key) === place)
        .slice(0, RECENT_VEHICLES)
        .map(({vehicleNo, driverName, driverPhone}) => ({vehicleNo, driverName, driverPhone}));
    return {items, nextCursor: null};
};
