import {type CustomerDetail, type Figure, Problem, type Product, type StockRow} from '@feed-erp/domain';
import {useEffect, useMemo, useState} from 'react';
import {useStore} from 'zustand';
import {type Read, useAll, useRead} from '../../hooks/useRead';
import {useWarehouses, type Warehouses} from '../../hooks/useWarehouses';
import {useWorkspace} from '../../hooks/useWorkspace';
import {DIRECTORY_KEY} from '../../services/directory';
import type {Draft} from '../../services/draft';
import type {ListedDiscount} from '../../services/priceLists';

/** What can be sold to the draft's customer from its warehouse, as it stands now. */
export interface Offer {
    customer?: CustomerDetail;
    customerDeleted: boolean;
    warehouses: Warehouses;
    /** The draft's own, or the likely one until it has any. */
    warehouseId?: string;
    warehouseDeactivated: boolean;
    stock: Read<unknown>;
    /** The products on sale, the customer's usual ones first. */
    products: Read<Product[]>;
    isUsual(productId: string): boolean;
    /** By the customer's price list. */
    listed: ListedDiscount;
    /** Null for a deleted product, and undefined while the catalogue is unknown. */
    productOf(productId: string): Product | null | undefined;
    availableOf(productId: string): Figure | undefined;
    stockOf(productId: string): StockRow | undefined;
}

function useAvailable(
    warehouseId: string | undefined,
    refusal?: Problem,
): Pick<Offer, 'stock' | 'availableOf' | 'stockOf'> {
    const stock = useAll('listStock', warehouseId ? {warehouseId} : null);
    const rows = useMemo(() => new Map(stock.data?.map(row => [row.productId, row])), [stock.data]);
    // A refusal's figures are the newest there are until the stock has been read again, so they outlive its message.
    const [told, setTold] = useState<{refusal: Problem; warehouseId?: string; at: number}>();
    if (refusal && refusal !== told?.refusal) {
        setTold({refusal, warehouseId, at: Date.now()});
    }
    const current = told && told.warehouseId === warehouseId && told.at >= stock.asOf;
    const shortages = current ? told.refusal.facts.shortages : undefined;
    return {
        stock,
        availableOf: id => shortages?.find(({productId}) => productId === id)?.available ?? rows.get(id)?.available,
        stockOf: id => rows.get(id),
    };
}

/** Which list is theirs is told by the customer's own page or the directory, whichever was read last. */
function useListed(customerId: string | undefined, page: Read<CustomerDetail>): ListedDiscount {
    const {directory, priceLists, reads} = useWorkspace();
    const kept = useStore(directory.state, ({copy}) => copy?.byId.get(customerId ?? '')?.priceListId);
    const pageIsNewer = page.asOf > (reads.getQueryState(DIRECTORY_KEY)?.dataUpdatedAt ?? 0);
    const listId = pageIsNewer || kept === undefined ? page.data?.priceListId : kept;
    useStore(priceLists.state, lists => lists[listId ?? '']);
    useEffect(() => priceLists.hurry(listId), [priceLists, listId]);
    return priceLists.discountsOf(listId);
}

export function useOffer(draft: Draft, refusal?: Problem): Offer {
    const customer = useRead('getCustomer', draft.customer && {id: draft.customer.id});
    // A device that has booked nothing yet starts from the warehouse that last served this customer.
    const undecided = !useWarehouses().lastId && !draft.warehouseId;
    const lastOrder = useRead(
        'listOrders',
        undecided && draft.customer ? {customerId: draft.customer.id, limit: 1} : null,
    );
    const warehouses = useWarehouses(lastOrder.data?.items[0]?.warehouseId);
    const warehouseId = draft.warehouseId ?? warehouses.currentId;
    const warehouseDeactivated = warehouses.read.data?.find(({id}) => id === warehouseId)?.active === false;

    const catalogue = useAll('listProducts', {});
    const usualIds = customer.data?.usualProductIds;
    const byId = useMemo(() => new Map(catalogue.data?.map(product => [product.id, product])), [catalogue.data]);
    const onSale = useMemo(() => {
        const usual = usualIds?.flatMap(id => byId.get(id) ?? []) ?? [];
        return catalogue.data && [...new Set([...usual, ...catalogue.data])].filter(product => !product.archived);
    }, [catalogue.data, byId, usualIds]);

    return {
        ...useAvailable(warehouseDeactivated ? undefined : warehouseId, refusal),
        listed: useListed(draft.customer?.id, customer),
        customer: customer.data,
        customerDeleted: customer.error instanceof Problem && customer.error.code === 'not_found',
        warehouses,
        warehouseId,
        warehouseDeactivated,
        products: {...catalogue, data: onSale},
        isUsual: id => usualIds?.includes(id) ?? false,
        productOf: id => catalogue.data && (byId.get(id) ?? null),
    };
}
