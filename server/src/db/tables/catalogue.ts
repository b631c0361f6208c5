import type {Unit} from '@feed-erp/domain';
import type {Flag, Hundredths, Named, Stocked} from './columns';

export interface CatalogueTables {
    products: Named & {
        sku: string;
        skuKey: string;
        unit: Unit;
        bagWeightKg: Hundredths | null;
        price: Hundredths;
        reorderLevel: Hundredths;
        archived: Flag;
    };
    /** `revision` is an id, since a restored database would use a count again for other lines. */
    priceLists: Named & {revision: string; productCount: bigint};
    priceListLines: {priceListId: string; productId: string; unitDiscount: Hundredths};
    /** A product has a row from its first use at a warehouse. */
    stockLevels: Stocked & {
        id: string;
        onHand: Hundredths;
        reserved: Hundredths;
        incoming: Hundredths;
        incomingOn: string | null;
        incomingThen: Hundredths;
    };
}

export const CATALOGUE_TABLES = ['products', 'priceLists', 'priceListLines', 'stockLevels'] as const;
