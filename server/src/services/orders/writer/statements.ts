import {isPositive, type Order, type OrderLine} from '@feed-erp/domain';
import {goodsChecksumOf} from '../../../db/matchKeys';
import {type ById, type Given, prepared, preparedInsert} from '../../../db/prepared';
import type {Db} from '../../../db/store';
import type {Hundredths, Tables} from '../../../db/tables';
import {toFlag, toHundredths, toHundredthsOrNull} from '../../../db/values';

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

type FixedColumns =
    'id' | 'companyId' | 'year' | 'serial' | 'customerId' | 'salesMemberId' | 'clientRequestId' | 'createdAt';
type ChangeableColumns = Omit<Tables['orders'], FixedColumns>;

/** Money changes an order without reading its lines, which leaves their checksum as it is. */
export function changeableColumns(order: Order & {lines?: OrderLine[]}): ChangeableColumns {
    return {
        warehouseId: order.warehouseId,
        status: order.status,
        revision: BigInt(order.revision),
        note: order.note,
        deliverOn: order.deliverOn,
        overLimit: toFlag(order.overLimit),
        closedShort: toFlag(order.closedShort),
        cancelReason: order.cancelReason,
        subtotal: toHundredths(order.subtotal),
        discount: toHundredths(order.discount),
        freight: toHundredths(order.freight),
        total: toHundredths(order.total),
        paidAmount: toHundredths(order.paidAmount),
        owing: toFlag(isPositive(order.balanceDue)),
        orderedBags: toHundredths(order.orderedBags),
        orderedKg: toHundredths(order.orderedKg),
        remainingBags: toHundredths(order.remainingBags),
        remainingKg: toHundredths(order.remainingKg),
        goodsChecksum: order.lines ? goodsChecksumOf(order.lines) : null,
    };
}

export function lineRow(line: OrderLine, warehouseId: string, removed: boolean): Tables['orderLines'] {
    return {
        id: line.id,
        orderId: line.orderId,
        productId: line.productId,
        warehouseId,
        productName: line.productName,
        unit: line.unit,
        bagWeightKg: toHundredthsOrNull(line.bagWeightKg),
        unitPrice: toHundredths(line.unitPrice),
        quantity: removed ? 0n : toHundredths(line.quantity),
        unitDiscount: toHundredths(line.unitDiscount),
        freeQty: removed ? 0n : toHundredths(line.freeQty),
        agreedQty: toHundredthsOrNull(line.agreed?.quantity) ?? 0n,
        agreedFreeQty: toHundredthsOrNull(line.agreed?.freeQty) ?? 0n,
        dispatchedQty: toHundredths(line.dispatchedQty),
        returnedQty: toHundredths(line.returnedQty),
        removed: toFlag(removed),
    };
}

export const insertOrders = preparedInsert('orders');

const setColumns = prepared((db, {id, ...columns}: ById) => db.updateTable('orders').set(columns).where('id', '=', id));

/** Sets only the columns that differ, since SQLite rewrites the indexes of every column that is named. */
export async function updateOrder(db: Db, before: Order, after: Order): Promise<void> {
    const was = changeableColumns(before);
    const changed = Object.entries(changeableColumns(after)).filter(
        ([name, value]) => value !== was[name as keyof ChangeableColumns],
    );
    if (changed.length > 0) {
        await setColumns(db, {id: after.id, ...Object.fromEntries(changed)});
    }
}

export const upsertLines = preparedInsert('orderLines', insert =>
    insert.onConflict(conflict =>
        conflict.columns(['orderId', 'id']).doUpdateSet(({ref}) => ({
            quantity: ref('excluded.quantity'),
            unitDiscount: ref('excluded.unitDiscount'),
            freeQty: ref('excluded.freeQty'),
            agreedQty: ref('excluded.agreedQty'),
            agreedFreeQty: ref('excluded.agreedFreeQty'),
            dispatchedQty: ref('excluded.dispatchedQty'),
            returnedQty: ref('excluded.returnedQty'),
            warehouseId: ref('excluded.warehouseId'),
            removed: ref('excluded.removed'),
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
