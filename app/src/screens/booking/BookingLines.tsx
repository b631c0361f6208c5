import {atLeastZero, type FieldError, isPositive, type Product} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../components/Button';
import {Block, SectionHeader} from '../../components/Layout';
import {ProductPicker} from '../../containers/ProductPicker';
import {Row} from '../../components/Row';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {DraftLine} from '../../services/draft';
import {dotted} from '../../utils/formats';
import {BookingLine} from './BookingLine';
import type {Offer} from './useOffer';

interface Props {
    offer: Offer;
    errors: FieldError[];
    onChange(lines: DraftLine[]): void;
}

const USUAL_SHOWN = 4;

/** The order's lines, then the customer's usual products a tap away, then the whole catalogue. */
export function BookingLines({offer, errors, onChange}: Props): ReactElement {
    const {draft, formats} = useWorkspace();
    const lines = useStore(draft, state => state.lines);
    const [picking, setPicking] = useState(false);
    const [addedId, setAddedId] = useState<string>();
    const others = offer.products.data?.filter(({id}) => !lines.some(line => line.productId === id));
    const usual = others?.filter(({id}) => offer.isUsual(id)).slice(0, USUAL_SHOWN) ?? [];

    function add({id, name, unit, bagWeightKg, price}: Product): void {
        const line: DraftLine = {productId: id, productName: name, unit, bagWeightKg, unitPrice: price, quantity: ''};
        onChange([...lines, line]);
        setAddedId(id);
        setPicking(false);
    }

    function offerRow(product: Product): ReactElement {
        const available = offer.availableOf(product.id);
        return (
            <Row
                key={product.id}
                title={product.name}
                subtitle={dotted(
                    `${formats.money(product.price)} a ${product.unit}`,
                    picking && offer.isUsual(product.id) && 'usual',
                )}
                {...(available && {
                    figure: formats.quantity(atLeastZero(available)),
                    figureTone: isPositive(available) ? undefined : 'wrong',
                    caption: 'available',
                })}
                cue="plus-circle-outline"
                onPress={() => add(product)}
            />
        );
    }

    return (
        <>
            {lines.length > 0 && <SectionHeader title="Products" />}
            {lines.map((line, index) => (
                <BookingLine
                    key={line.productId}
                    line={line}
                    product={offer.productOf(line.productId)}
                    available={offer.availableOf(line.productId)}
                    error={errors.find(({path}) => path === `lines.${index}.quantity`)?.message}
                    autoFocus={line.productId === addedId}
                    onChange={quantity => onChange(lines.map(each => (each === line ? {...line, quantity} : each)))}
                    onRemove={() => onChange(lines.filter(each => each !== line))}
                />
            ))}
            {usual.length > 0 && <SectionHeader title="Usually orders" />}
            {usual.map(offerRow)}
            <Block>
                <Button label="Add product" icon="plus" look="outlined" onPress={() => setPicking(true)} />
            </Block>
            {picking && (
                <ProductPicker products={{...offer.products, data: others}} onClose={() => setPicking(false)}>
                    {offerRow}
                </ProductPicker>
            )}
        </>
    );
}
