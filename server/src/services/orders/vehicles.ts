import type {Dispatch, Vehicle} from '@feed-erp/domain';
import {rowLimit} from '../../db/fragments';
import {preparedInsert} from '../../db/prepared';
import {sortKeyOf} from '../../db/values';
import {scopeOf} from '../catalogue/warehouses';
import type {Query, WriteCall} from '../core/call';

const RECENT_VEHICLES = 6;

const upsertVehicles = preparedInsert('vehicles', insert =>
    insert.onConflict(conflict =>
        conflict.columns(['warehouseId', 'key']).doUpdateSet(({ref}) => ({
            dispatchId: ref('excluded.dispatchId'),
            vehicleNo: ref('excluded.vehicleNo'),
            driverName: ref('excluded.driverName'),
        })),
    ),
);

export async function rememberVehicle(call: WriteCall, warehouseId: string, dispatch: Dispatch): Promise<void> {
    const {id: dispatchId, vehicleNo, driverName} = dispatch;
    const key = sortKeyOf(vehicleNo).replace(/\s/g, '');
    await upsertVehicles(call.db, [{warehouseId, key, companyId: call.company.id, dispatchId, vehicleNo, driverName}]);
}

export const listVehicles: Query<'listVehicles'> = async (call, {warehouseId}) => {
    const scope = await scopeOf(call, warehouseId);
    const found = new Map<string, Vehicle>();
    // A vehicle has a row for each warehouse that it has served, so one batch may hold fewer than it seems to.
    for (let more = true; more && found.size < RECENT_VEHICLES;) {
        const rows = await call.db
            .selectFrom('vehicles')
            .select(['key', 'vehicleNo', 'driverName'])
            .where(scope.column, '=', scope.id)
            .$if(found.size > 0, query => query.where('key', 'not in', [...found.keys()]))
            .orderBy('dispatchId', 'desc')
            .limit(rowLimit(RECENT_VEHICLES))
            .execute();
        rows.forEach(({key, ...vehicle}) => found.set(key, found.get(key) ?? vehicle));
        more = rows.length === RECENT_VEHICLES;
    }
    return {items: [...found.values()].slice(0, RECENT_VEHICLES), nextCursor: null};
};
