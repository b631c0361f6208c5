import {customerWords, type Found, type Order} from '@feed-erp/domain';
import {useSearch} from '../../hooks/useSearch';

function wordsOf({customerName, customerLocality, customerPhone}: Order): string {
    return customerWords({name: customerName, locality: customerLocality, phone: customerPhone});
}

function numberOf({number}: Order): string {
    return number;
}

/** The orders that `text` finds on the device, by number or by customer. */
export function useOrderSearch<Each extends Order>(orders: Each[] | undefined, text: string): Found<Each> | undefined {
    return useSearch<Each>(orders, wordsOf, text, numberOf);
}
