import {type Figure, formatForTyping, readTypedNumber} from '@feed-erp/domain';
import type {ReactElement, ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {QuantityBox, type QuantityBoxProps} from './QuantityBox';

interface Props extends Omit<QuantityBoxProps, 'value' | 'error' | 'onChange' | 'children'> {
    name: string;
    /** Given the quantity, if what is typed reads as one, and a way to fill in another. */
    children?(quantity: Figure | undefined, fill: (quantity: Figure) => void): ReactNode;
}

/** A quantity box bound to the field `name` of the form around it. */
export function QuantityField({name, children, ...rest}: Props): ReactElement {
    const {field, fieldState} = useController({name});
    return (
        <QuantityBox {...rest} value={field.value} onChange={field.onChange} error={fieldState.error?.message}>
            {children?.(readTypedNumber(field.value).value, quantity => field.onChange(formatForTyping(quantity)))}
        </QuantityBox>
    );
}
