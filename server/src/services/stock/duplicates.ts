import {DAY_MS, type ValidInput} from '@feed-erp/domain';
import {sql} from 'kysely';
import {anyOf, idSet, unindexed} from '../../db/fragments';
import {receiptKeys} from '../../db/matchKeys';
import {later} from '../core/calendar';
import type {Call} from '../core/call';
import {
    goodsSet,
    hasReference,
    idsSince,
    isExactly,
    listGoods,
    type Match,
    newestFirst,
    refuseDuplicates,
} from '../core/duplicates';
import {findReceipt, POSITION} from './receipts';

const SAME_GOODS_DAYS = 2;
const ANY_SUPPLIER_DAYS = 30;

/** A receipt's goods are what is expected, and once it is confirmed what came. */
const QUANTITY = sql`coalesce("receivedQty", "expectedQty")`;
const LINES = sql`"receiptLines" where "receiptId" = receipts.id and ${QUANTITY} > 0`;

export type NewReceipt = ValidInput<'expectReceipt'> & {unplanned?: boolean};

async function findAlike(call: Call, receipt: NewReceipt): Promise<{id: string}[]> {
    const {supplierKey, referenceDigits} = receiptKeys(receipt);
    const goods = receipt.lines.map(({productId, expectedQty}) => ({productId, quantity: expectedQty}));
    const productIds = goods.map(line => line.productId);
    const here = call.db
        .selectFrom('receipts')
        .select('id')
        .where('warehouseId', '=', receipt.warehouseId)
        .$call(newestFirst);

    const sameReference = here.where(hasReference(referenceDigits)).where('status', '<>', 'rejected')
        .where(sql<boolean>`("supplierKey" = ${supplierKey} or id > ${idsSince(call, ANY_SUPPLIER_DAYS)}
            and (select 1 from ${LINES} and "productId" in ${anyOf(productIds)} limit 1) = 1)`);
    const sameGoods = here
        .where('status', 'in', ['pending', 'confirmed'])
        // This is the range of an index: nothing is decided before it is recorded.
        .where(POSITION, '>', later(call.now, -SAME_GOODS_DAYS * DAY_MS))
        .where(unindexed('id'), '>', idsSince(call, SAME_GOODS_DAYS))
        .$if(!!referenceDigits, query => query.where('referenceDigits', '=', ''))
        .where(isExactly(LINES, sql`"productId" || ' ' || ${QUANTITY}`, goodsSet(goods), goods.length));
    const awaited = here
        .where('status', '=', 'pending')
        .where(isExactly(LINES, sql`"productId"`, idSet(productIds), goods.length));

    return [
        ...(await sameReference.execute()),
        ...(await sameGoods.execute()),
        ...(receipt.unplanned ? await awaited.execute() : []),
    ];
}

async function describeReceipt(call: Call, id: string): Promise<Match> {
    const {supplier, reference, status, lines, createdBy, createdAt} = await findReceipt(call, id);
    const goods = lines.map(line => ({...line, quantity: line.receivedQty ?? line.expectedQty}));
    const state = status === 'pending' ? 'expected' : 'received';
    const details = [...listGoods(call, goods), `${reference || 'Transfer'}, ${state}`];
    return {id, kind: 'receipt', title: supplier, details, byMemberId: createdBy, at: createdAt};
}

export function refuseDuplicateReceipts(call: Call, receipt: NewReceipt): Promise<void> {
    return refuseDuplicates(
        call,
        receipt.notDuplicateOf,
        () => findAlike(call, receipt),
        ({id}) => describeReceipt(call, id),
    );
}
