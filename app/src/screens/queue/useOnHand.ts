import type {Figure, StockRow} from '@feed-erp/domain';
import {useMemo} from 'react';
import {type Read, useAll} from '../../hooks/useRead';

/** Gives nothing for a product that the device has no figure for yet. The server still checks it. */
export type OnHand = (warehouseId: string, productId: string) => Figure | undefined;

export type StockOf = (warehouseId: string, productId: string) => StockRow | undefined;

/** The stock that open orders draw on. The queue and the sheet share this read, so the sheet never waits for it. */
export function useOnHand(): {read: Read<StockRow[]>; onHand: OnHand; stockOf: StockOf} {
    const read = useAll('listStock', {reserved: 'true'});
    const rows = read.data;
    const lookUps = useMemo(() => {
        const levels = new Map(rows?.map(row => [row.warehouseId + row.productId, row]));
        const stockOf: StockOf = (warehouseId, productId) => levels.get(warehouseId + productId);
        const onHand: OnHand = (warehouseId, productId) => stockOf(warehouseId, productId)?.onHand;
        return {stockOf, onHand};
    }, [rows]);
    return {read, ...lookUps};
}
