import {atLeastZero, bookedLineOf, isPositive, type Product, productNote, rateOf} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {Block, SectionHeader} from '../../components/Layout';
import {Row} from '../../components/Row';
import {ProductPicker} from '../../containers/ProductPicker';
import {useScreenful} from '../../hooks/useScreenful';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {DraftLine} from '../../services/draft';
import {dotted} from '../../utils/formats';
import {incomingTag} from '../../utils/incoming';
import {lineFor, lineFrom} from '../drafts/pricing';
import {BookingLine} from './BookingLine';
import type {OrderForm} from './useOrderForm';

const USUAL_SHOWN = 4;

/** The order's lines, then the customer's usual products a tap away, then the whole catalogue. */
export function BookingLines({form, focusedId}: {form: OrderForm; focusedId?: string}): ReactElement {
    const {formats} = useWorkspace();
    const {offer, order} = form;
    const {lines} = form.draft;
    const drawn = useScreenful(lines);
    const [picking, setPicking] = useState(false);
    const [typingId, setTypingId] = useState(focusedId);
    const others = offer.products.data?.filter(({id}) => !lines.some(line => line.productId === id));
    const usual = others?.filter(({id}) => offer.isUsual(id)).slice(0, USUAL_SHOWN) ?? [];

    function setLines(changed: DraftLine[]): void {
        // A new order's discount and freight were agreed for its goods, and their fields go with the last of them.
        const emptied = !order && changed.length === 0;
        form.change({
            lines: changed,
            warehouseId: offer.warehouseId ?? null,
            ...(emptied && {discount: '', freight: ''}),
        });
    }

    function add(product: Product): void {
        const booked = bookedLineOf(order, product.id);
        setLines([...lines, booked ? {...lineFrom(booked), quantity: ''} : lineFor(product, offer.listed)]);
        setTypingId(product.id);
        setPicking(false);
    }

    function offerRow(product: Product): ReactElement {
        const available = form.write.pending ? undefined : offer.availableOf(product.id);
        return (
            <Row
                key={product.id}
                title={product.name}
                subtitle={dotted(
                    `${formats.money(rateOf(lineFor(product, offer.listed)))} a ${product.unit}`,
                    picking && offer.isUsual(product.id) && 'usual',
                )}
                detail={productNote(product)}
                tags={[incomingTag(offer.stockOf(product.id), formats)]}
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
            {drawn.map((line, index) => (
                <BookingLine
                    key={line.productId}
                    form={form}
                    line={line}
                    error={form.errorAt(`lines.${index}.quantity`)}
                    autoFocus={line.productId === typingId}
                    onChange={changed => setLines(lines.map(each => (each === line ? changed : each)))}
                    onRemove={() => setLines(lines.filter(each => each !== line))}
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
