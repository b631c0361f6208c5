import {type Figure, isPositive, type Product, productNote, ZERO} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {Block} from '../../components/Layout';
import {Row} from '../../components/Row';
import {ProductPicker} from '../../containers/ProductPicker';
import type {Read} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';

const OFFERED_ON_THE_FORM = 50;

interface Props {
    products: Read<Product[]>;
    /** At a transfer's source. */
    availableOf(productId: string): Figure | undefined;
    onAdd(product: Product): void;
}

/** What can be added to a new receipt. Whatever a transfer's source has is a single tap away. */
export function ReceiptProducts({products, availableOf, onAdd}: Props): ReactElement {
    const {quantity} = useWorkspace().formats;
    const [picking, setPicking] = useState(false);
    const stocked = products.data?.filter(({id}) => isPositive(availableOf(id) ?? ZERO));

    function rowFor(product: Product): ReactElement {
        const available = availableOf(product.id);
        return (
            <Row
                key={product.id}
                title={product.name}
                subtitle={productNote(product)}
                figure={available && quantity(available)}
                caption={available && 'available'}
                cue="plus-circle-outline"
                onPress={() => {
                    setPicking(false);
                    onAdd(product);
                }}
            />
        );
    }

    return (
        <>
            <Block>
                <Button label="Add product" icon="plus" look="outlined" onPress={() => setPicking(true)} />
            </Block>
            {stocked?.slice(0, OFFERED_ON_THE_FORM).map(rowFor)}
            {picking && (
                <ProductPicker products={products} onClose={() => setPicking(false)}>
                    {rowFor}
                </ProductPicker>
            )}
        </>
    );
}
