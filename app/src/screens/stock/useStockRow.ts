import type {StockRow} from '@feed-erp/domain';
import {type Read, useAll} from '../../hooks/useRead';
import {useOffline} from '../../hooks/useWorkspace';

/** One product at one warehouse, even if it has left the Stock list. */
export function useStockRow(warehouseId: string, productId: string): Read<StockRow> {
    const read = useAll('listStock', {warehouseId, productId});
    // Without a signal, the list that led here may be the only copy.
    const list = useAll('listStock', useOffline() ? {warehouseId} : null);
    return {...read, data: read.data?.[0] ?? list.data?.find(row => row.productId === productId)};
}
