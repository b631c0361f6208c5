import type {ReactElement} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {Choices} from '../../components/Choices';
import {FieldFrame, SelectField, TextField} from '../../components/Fields';
import {Block} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {DayChoices} from '../../containers/DayChoices';
import {useWarehouses} from '../../hooks/useWarehouses';

function ExpectedDay(): ReactElement {
    const {field, fieldState} = useController({name: 'expectedOn'});
    return (
        <DayChoices
            label="Expected on"
            none="Not known"
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
        />
    );
}

interface Props {
    /** It is still to come, so it may have a day, and be a transfer. */
    expected: boolean;
    warehouseId: string;
    fromWarehouseId: string;
    deactivatedId?: string;
}

/** Where a new receipt's goods come from, where they go, and when. */
export function ReceiptFields({expected, warehouseId, fromWarehouseId, deactivatedId}: Props): ReactElement {
    const {choices, nameOf} = useWarehouses();
    const {setValue, clearErrors} = useFormContext();
    const besides = (id: string): typeof choices => choices.filter(({value}) => value !== id);

    function chooseSource(id: string): void {
        const [only, another] = besides(id);
        setValue('fromWarehouseId', id, {shouldDirty: true});
        if (only && !another) {
            setValue('warehouseId', only.value);
        } else if (id === warehouseId) {
            setValue('warehouseId', '');
        }
        clearErrors();
    }

    return (
        <Block>
            {expected && (choices.length > 1 || !!fromWarehouseId) && (
                <FieldFrame label="From">
                    <Choices
                        flush
                        wrap
                        label="From"
                        choices={[{value: '', label: 'A supplier'}, ...choices]}
                        value={fromWarehouseId}
                        onChange={chooseSource}
                    />
                </FieldFrame>
            )}
            {(choices.length !== 1 || besides(warehouseId).length > 0) && (
                <SelectField
                    name="warehouseId"
                    label={fromWarehouseId ? 'To' : 'Warehouse'}
                    choices={besides(fromWarehouseId)}
                />
            )}
            {!!deactivatedId && (
                <Notice
                    tone="wrong"
                    text={`${nameOf(deactivatedId)} has been deactivated. Choose another warehouse.`}
                />
            )}
            {!fromWarehouseId && <TextField name="supplier" label="Supplier" />}
            <TextField
                name="reference"
                label="Reference"
                keypad="code"
                hint={fromWarehouseId ? 'Optional.' : 'The invoice or delivery note number.'}
            />
            {expected && <ExpectedDay />}
        </Block>
    );
}
