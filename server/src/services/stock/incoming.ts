import type {Receipt} from '@feed-erp/domain';
import {sql} from 'kysely';
import {idSet} from '../../db/fragments';
import {announce} from '../core/announce';
import type {WriteCall} from '../core/call';

/**
 * The only way that what is incoming changes: for the products of a receipt that has just become pending, or ceased to
 * be. It is kept on the levels so that the stock list reads no receipt.
 */
export async function recountIncoming(call: WriteCall, {warehouseId, lines}: Receipt): Promise<void> {
    await sql`
        update "stockLevels"
        set incoming = coalesce(total, 0), "incomingOn" = earliest, "incomingThen" = coalesce(soonest, 0)
        from json_each(${idSet(lines.map(line => line.productId))}) wanted left join (
            select "productId", earliest, sum("expectedQty") as total,
                sum("expectedQty") filter (where "expectedOn" = earliest) as soonest
            from (
                select "productId", "expectedQty", "expectedOn",
                    min("expectedOn") over (partition by "productId") as earliest
                from receipts r join "receiptLines" l on l."receiptId" = r.id
                where r."warehouseId" = ${warehouseId} and r.status = 'pending'
            ) expected group by 1, 2
        ) pending on pending."productId" = wanted.key
        where "stockLevels"."productId" = wanted.key and "warehouseId" = ${warehouseId}`.execute(call.db);
    announce(call, {type: 'stock.changed', warehouseId});
}
