import {type Figure, formatMeasure, type Product, type Unit, unitName} from '@feed-erp/domain';

/** A product as it was when it was put on the form. A write stored by an earlier release lacks its SKU and weight. */
export interface ProductSeen {
    productId: string;
    productName: string;
    unit: Unit;
    sku?: string;
    bagWeightKg?: Figure | null;
}

export function seenAs({id, name, unit, sku, bagWeightKg}: Product): ProductSeen {
    return {productId: id, productName: name, unit, sku, bagWeightKg};
}

/** What has happened to the product since. `product` is given if the line can stay. */
export function changeTo(seen: ProductSeen, catalogue: Product[]): {text: string; product?: Product} | undefined {
    const product = catalogue.find(({id}) => id === seen.productId);
    if (!product || product.archived) {
        return {text: `This product has been ${product ? 'archived' : 'deleted'}. Remove it to continue.`};
    }
    const {unit, bagWeightKg} = product;
    if (unit !== seen.unit) {
        return {text: `Now counted in ${unitName(unit)}, not ${unitName(seen.unit)}. Check the quantity.`, product};
    }
    if (seen.bagWeightKg !== undefined && bagWeightKg !== seen.bagWeightKg) {
        const weight = bagWeightKg ? `now weighs ${formatMeasure(bagWeightKg, 'kg')}` : 'no longer has a weight';
        return {text: `A bag ${weight}. Check the quantity.`, product};
    }
    return undefined;
}
