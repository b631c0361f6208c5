import {
    atLeastZero,
    exceeds,
    type Figure,
    formatForTyping,
    isPositive,
    lineTotal,
    type Product,
    readTypedNumber,
    weightOf,
} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Spread} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {QuantityBox} from '../../containers/QuantityBox';
import {Text} from '../../components/Text';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {DraftLine} from '../../services/draft';
import {dotted} from '../../utils/formats';
import {countLine} from './pricing';

interface Props {
    line: DraftLine;
    /** The product and its stock as they stand now, where known. */
    product?: Product;
    available?: Figure;
    error?: string;
    autoFocus: boolean;
    onChange(quantity: string): void;
    onRemove(): void;
}

export function BookingLine({line, product, available, error, onChange, ...box}: Props): ReactElement {
    const {money, quantity, measure} = useWorkspace().formats;
    const counted = countLine(line);
    const weight = line.unit === 'bag' ? weightOf(counted) : null;
    const stock = available && `${quantity(atLeastZero(available))} available`;
    const short = available !== undefined && (exceeds(counted.quantity, available) || !isPositive(available));
    const unreadable = line.quantity.trim() ? readTypedNumber(line.quantity).fault : undefined;
    return (
        <QuantityBox
            {...box}
            productName={line.productName}
            unit={line.unit}
            detail={dotted(`${money(line.unitPrice)} a ${line.unit}`, !short && stock)}
            value={line.quantity}
            error={error ?? unreadable}
            onChange={onChange}>
            {short && (
                <Notice tone="wrong" title={stock}>
                    {isPositive(available) && (
                        <Button
                            label={`Take ${quantity(available)}`}
                            spoken={`Take ${quantity(available)} of ${line.productName}`}
                            look="outlined"
                            onPress={() => onChange(formatForTyping(available))}
                        />
                    )}
                </Notice>
            )}
            {product?.archived && (
                <Notice tone="wrong" text="This product has been archived. Remove it to book the rest." />
            )}
            {product && product.price !== line.unitPrice && (
                <Notice
                    tone="attention"
                    text={`The price is now ${money(product.price)}. You will be asked to confirm the new total.`}
                />
            )}
            <Spread>
                <Text color="muted">{weight && isPositive(weight) ? measure(weight, 'kg') : ''}</Text>
                <Text kind="strong">{money(lineTotal(counted))}</Text>
            </Spread>
        </QuantityBox>
    );
}
