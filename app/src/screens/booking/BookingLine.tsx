import {
    add,
    atLeastZero,
    bookedLineOf,
    exceeds,
    isPositive,
    productNote,
    quantityHeld,
    rateOf,
    readTypedNumber,
    ZERO,
} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {QuantityBox} from '../../containers/QuantityBox';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {DraftLine} from '../../services/draft';
import {dotted} from '../../utils/formats';
import {incomingTag} from '../../utils/incoming';
import {describeBilled, describeFree} from '../../utils/terms';
import {countLine, cutTo, hasTypedRate, lineFor} from '../drafts/pricing';
import {faultOfLine} from './faults';
import {LineTerms} from './LineTerms';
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
    const {money, quantity} = workspace.formats;
    const {offer, order} = form;
    const product = offer.productOf(line.productId);
    const booked = bookedLineOf(order, line.productId);
    const counted = countLine(line);
    const note = productNote({sku: product?.sku, bagWeightKg: line.bagWeightKg});
    const was = booked && booked.quantity !== counted.quantity && `Was ${describeBilled(booked, workspace.formats)}`;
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
    const rateToday =
        !held && !fault && !booked && !hasTypedRate(line) && product && rateOf(lineFor(product, offer.listed));
    const coming = short && incomingTag(offer.stockOf(line.productId), workspace.formats);

    return (
        <QuantityBox
            productName={line.productName}
            unit={line.unit}
            detail={
                <>
                    {note && `${note}\n`}
                    <Text kind="label">{dotted(goneOut, !short && stock)}</Text>
                </>
            }
            value={line.quantity}
            bonus={describeFree(counted, workspace.formats)}
            error={error ?? unreadable}
            autoFocus={autoFocus}
            onChange={typed => onChange({...line, quantity: typed})}
            onRemove={goneOut ? undefined : onRemove}>
            {!!was && <Text color="muted">{was}</Text>}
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
                                onPress={() => onChange(cutTo(line, ceiling, booked))}
                            />
                        )}
                    </Notice>
                    {coming && <Notice tone={coming.tone} title={coming.label} />}
                    <OtherWarehouses form={form} line={line} ceiling={ceiling} />
                </>
            )}
            {!!rateToday && rateToday !== rateOf(counted) && (
                <Notice
                    tone="attention"
                    text={`The price is now ${money(rateToday)}. You will be asked to confirm the new total.`}
                />
            )}
            <LineTerms form={form} line={line} onChange={onChange} />
        </QuantityBox>
    );
}
