import type {CustomerDetail, Figure, Problem, Product} from '@feed-erp/domain';
import {useMemo, useState} from 'react';
import {type Read, useAll} from '../../hooks/useRead';

/** What can be sold to this customer from this warehouse, as it stands now. */
export interface Offer {
    stock: Read<unknown>;
    /** The products on sale, the customer's usual ones first. */
    products: Read<Product[]>;
    isUsual(productId: string): boolean;
    productOf(productId: string): Product | undefined;
    availableOf(productId: string): Figure | undefined;
}

export function useOffer(warehouseId: string | undefined, customer?: CustomerDetail, refusal?: Problem): Offer {
    const catalogue = useAll('listProducts', {});
    const stock = useAll('listStock', warehouseId ? {warehouseId} : null);
    const usualIds = customer?.usualProductIds;

    const byId = useMemo(() => new Map(catalogue.data?.map(product => [product.id, product])), [catalogue.data]);
    const onSale = useMemo(() => {
        const usual = usualIds?.flatMap(id => byId.get(id) ?? []) ?? [];
        return catalogue.data && [...new Set([...usual, ...catalogue.data])].filter(product => !product.archived);
    }, [catalogue.data, byId, usualIds]);

    const available = useMemo(() => new Map(stock.data?.map(row => [row.productId, row.available])), [stock.data]);
    // A refusal's figures are the newest there are until the stock has been read again, so they outlive its message.
    const [told, setTold] = useState<{refusal: Problem; warehouseId?: string; at: number}>();
    if (refusal && refusal !== told?.refusal) {
        setTold({refusal, warehouseId, at: Date.now()});
    }
    const current = told && told.warehouseId === warehouseId && told.at >= stock.asOf;
    const shortages = current ? told.refusal.facts.shortages : undefined;

    return {
        stock,
        products: {...catalogue, data: onSale},
        isUsual: id => usualIds?.includes(id) ?? false,
        productOf: id => byId.get(id),
        availableOf: id => shortages?.find(({productId}) => productId === id)?.available ?? available.get(id),
    };
}
