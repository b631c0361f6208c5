import {PAYMENT_METHOD_NAMES, type PaymentMethod} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Choices} from '../../components/Choices';
import {choicesOf, TextField} from '../../components/Fields';
import {useWorkspace} from '../../hooks/useWorkspace';

export interface MoneyValues {
    amount: string;
    method: PaymentMethod;
    reference: string;
}

export const BLANK_MONEY: MoneyValues = {amount: '', method: 'cash', reference: ''};

const METHODS = choicesOf(PAYMENT_METHOD_NAMES);

/** The fields of a payment and of a refund. */
export function MoneyFields({autoFocus}: {autoFocus?: boolean}): ReactElement {
    const {symbol} = useWorkspace().formats;
    const {field} = useController<MoneyValues, 'method'>({name: 'method'});
    return (
        <>
            <TextField name="amount" label={`Amount (${symbol})`} keypad="number" autoFocus={autoFocus} />
            <Choices label="Method" choices={METHODS} value={field.value} onChange={field.onChange} flush wrap />
            <TextField
                name="reference"
                label="Reference"
                keypad="code"
                hint="Optional: the cheque or transaction number."
            />
        </>
    );
}
