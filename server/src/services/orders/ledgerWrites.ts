import {type Given, prepared, preparedInsert} from '../../db/prepared';
import type {Hundredths, Tables} from '../../db/tables';

export const takeSerial = prepared((db, {companyId, year}: Given<{companyId: string; year: bigint}>) =>
    db
        .insertInto('orderCounters')
        .values({companyId, year, serial: 1n})
        .onConflict(conflict =>
            conflict
                .columns(['companyId', 'year'])
                .doUpdateSet(column => ({serial: column('orderCounters.serial', '+', 1n)})),
        )
        .returning(['year', 'serial']),
);

export type ChangeableColumns = Pick<
    Tables['orders'],
    | 'subtotal'
    | 'discount'
    | 'total'
    | 'paidAmount'
    | 'remainingBags'
    | 'remainingKg'
    | 'status'
    | 'cancelReason'
    | 'owing'
>;

export const insertOrders = preparedInsert('orders');

export const updateOrder = prepared((db, {id, ...columns}: Given<{id: string} & ChangeableColumns>) =>
    db.updateTable('orders').set(columns).where('id', '=', id),
);

export const upsertLines = preparedInsert('orderLines', insert =>
    insert.onConflict(conflict =>
        conflict.columns(['orderId', 'id']).doUpdateSet(({ref}) => ({
            quantity: ref('excluded.quantity'),
            dispatchedQty: ref('excluded.dispatchedQty'),
        })),
    ),
);

export const insertTimelineEntries = preparedInsert('timelineEntries');

export const addToWarehouse = prepared(
    (db, {id, owed, opened}: Given<{id: string; owed: Hundredths; opened: bigint}>) =>
        db
            .updateTable('warehouses')
            .set(column => ({
                unpaidBalance: column('unpaidBalance', '+', owed),
                openOrders: column('openOrders', '+', opened),
            }))
            .where('id', '=', id),
);
