import {can, type PriceListSummary} from '@feed-erp/domain';
import {type Read, useAll} from './useRead';
import {useWorkspace} from './useWorkspace';

/** The company's price lists, without their lines. */
export function usePriceLists(): Read<PriceListSummary[]> {
    return useAll('listPriceListSummaries', can(useWorkspace().member, 'priceList.read') ? {} : null);
}
