import {type Figure, formatQuantity} from '@feed-erp/domain';
import {dotted} from './formats';

/** `DP-50 · 50 kg bag`: what tells two products of one name apart. It goes under the name in every list and picker. */
export function productNote({sku, bagWeightKg}: {sku?: string; bagWeightKg?: Figure | null}): string {
    return dotted(sku, bagWeightKg && `${formatQuantity(bagWeightKg)} kg bag`);
}
