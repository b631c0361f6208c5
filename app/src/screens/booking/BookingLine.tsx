import {
    add,
    atLeastZero,
    bookedLineOf,
    exceeds,
    formatForTyping,
    isPositive,
    lineTotal,
    productNote,
    quantityHeld,
    readTypedNumber,
    weightOf,
    ZERO,
} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Spread} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {QuantityBox} from '../../containers/QuantityBox';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {DraftLine} from '../../services/draft';
import {dotted} from '../../utils/formats';
import {incomingTag} from '../../utils/incoming';
import {countLine} from '../drafts/pricing';
import {faultOfLine} from './faults';
import {OtherWarehouses} from './OtherWarehouses';
import type {OrderForm} from './useOrderForm';

interface Props {
    form: OrderForm;
    line: DraftLine;
    error?: string;
    autoFocus: boolean;
    onChange(line: DraftLine): void;
    onRemove(): void;
}

export function BookingLine({form, line, error, autoFocus, onChange, onRemove}: Props): ReactElement {
    const workspace = useWorkspace();
    const {money, quantity, measure} = workspace.formats;
    const {offer, order} = form;
    const product = offer.productOf(line.productId);
    const booked = bookedLineOf(order, line.productId);
    const note = productNote({sku: product?.sku, bagWeightKg: line.bagWeightKg});
    const counted = countLine(line);
    const weight = line.unit === 'bag' ? weightOf(counted) : null;
    const unreadable = line.quantity.trim() ? readTypedNumber(line.quantity).fault : undefined;
    const goneOut = booked && isPositive(booked.dispatchedQty) && `${quantity(booked.dispatchedQty)} dispatched`;

    // Stock may have fallen by this very order, so a form that awaits its reply says nothing of it.
    const held = !!form.write.pending;
    const fault = held ? undefined : faultOfLine(line, offer, order, workspace);
    const free = held || fault ? undefined : offer.availableOf(line.productId);
    const reserved = order ? quantityHeld(order, offer.warehouseId, line.productId) : ZERO;
    const ceiling = free && add(reserved, atLeastZero(free));
    const stock = free && `${quantity(atLeastZero(free))} ${isPositive(reserved) ? 'more ' : ''}available`;
    const short = ceiling !== undefined && (exceeds(counted.quantity, ceiling) || !isPositive(ceiling));
    const coming = short && incomingTag(offer.stockOf(line.productId), workspace.formats);

    return (
        <QuantityBox
            productName={line.productName}
            unit={line.unit}
            detail={
                <>
                    {note && `${note}\n`}
                    <Text kind="label">
                        {dotted(`${money(line.unitPrice)} a ${line.unit}`, goneOut, !short && stock)}
                    </Text>
                </>
            }
            value={line.quantity}
            error={error ?? unreadable}
            autoFocus={autoFocus}
            onChange={typed => onChange({...line, quantity: typed})}
            onRemove={goneOut ? undefined : onRemove}>
            {fault && (
                <Notice tone="wrong" text={fault.message}>
                    {fault.fix && (
                        <Button
                            label={fault.fix.label}
                            spoken={`${fault.fix.label} of ${line.productName}`}
                            look="outlined"
                            onPress={() => onChange(fault.fix?.line ?? line)}
                        />
                    )}
                </Notice>
            )}
            {short && (
                <>
                    <Notice tone="wrong" title={stock}>
                        {isPositive(ceiling) && (
                            <Button
                                label={`Take ${quantity(ceiling)}`}
                                spoken={`Take ${quantity(ceiling)} of ${line.productName}`}
                                look="outlined"
                                onPress={() => onChange({...line, quantity: formatForTyping(ceiling)})}
                            />
                        )}
                    </Notice>
                    {coming && <Notice tone={coming.tone} title={coming.label} />}
                    <OtherWarehouses form={form} line={line} ceiling={ceiling} />
                </>
            )}
            {!held && !fault && !booked && product && product.price !== line.unitPrice && (
                <Notice
                    tone="attention"
                    text={`The price is now ${money(product.price)}. You will be asked to confirm the new total.`}
                />
            )}
            <Spread>
                <Text color="muted">
                    {dotted(
                        weight && isPositive(weight) && measure(weight, 'kg'),
                        booked && booked.quantity !== counted.quantity && `was ${measure(booked.quantity, line.unit)}`,
                    )}
                </Text>
                <Text kind="strong">{money(lineTotal(counted))}</Text>
            </Spread>
        </QuantityBox>
    );
}
