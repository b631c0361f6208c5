import type {Product} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import type {Read} from '../hooks/useRead';
import {useSearch} from '../hooks/useSearch';
import {ItemList} from './ItemList';
import {PickerPanel} from '../components/PickerPanel';

interface ListProps {
    /** In the order in which they are offered before anything is typed. */
    products: Read<Product[]>;
    children(product: Product): ReactElement;
}

export function productWords({name, sku}: Product): string {
    return `${name} ${sku}`;
}

function Matches({products, text, children}: ListProps & {text: string}): ReactElement {
    const data = useSearch(products.data, productWords, text);
    const empty = text
        ? {title: 'No product matches', hint: 'Try fewer letters.'}
        : {title: 'No more products to add', hint: 'The Administrator adds products in Catalogue.'};
    return (
        <ItemList read={{...products, data, correctedFrom: data?.correctedFrom, key: text}} empty={empty}>
            {children}
        </ItemList>
    );
}

export function ProductPicker({onClose, ...list}: ListProps & {onClose(): void}): ReactElement {
    return (
        <PickerPanel title="Add product" searchLabel="Search products" onClose={onClose}>
            {text => <Matches {...list} text={text} />}
        </PickerPanel>
    );
}
