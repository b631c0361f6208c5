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
    /** A product has a row from its first use at a warehouse. */
    stockLevels: Stocked & {
        id: string;
        onHand: Hundredths;
        reserved: Hundredths;
        incoming: Hundredths;
        incomingOn: string | null;
    };
}

export const CATALOGUE_TABLES = ['products', 'stockLevels'] as const;
