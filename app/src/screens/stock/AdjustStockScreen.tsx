import {absolute, add, exceeds, isNegative, readTypedNumber, type StockRow, subtract, ZERO} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Choices} from '../../components/Choices';
import {TextField} from '../../components/Fields';
import {FormScreen} from '../../containers/FormScreen';
import {Block} from '../../components/Layout';
import {Loaded} from '../../containers/Loaded';
import {QuantityBox} from '../../containers/QuantityBox';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';
import type {RouteProps} from '../../navigation/routes';
import {StockSummary} from './StockSummary';
import {useStockRow} from './useStockRow';

const TITLE = 'Adjust stock';
/** A phone's number pad may have no minus key, so the sign is a choice. */
const SIGNS = [
    {value: '-', label: 'Remove'},
    {value: '+', label: 'Add'},
] as const;

export function AdjustStockScreen({route: {params}}: RouteProps<'AdjustStock'>): ReactElement {
    return (
        <Loaded title={TITLE} form reads={[useStockRow(params.warehouseId, params.productId)]}>
            {row => <Form row={row} />}
        </Loaded>
    );
}

function Form({row}: {row: StockRow}): ReactElement {
    const {warehouseId, productId, productName, unit, onHand, reserved} = row;
    const {measure} = useWorkspace().formats;
    const form = useWriteForm({
        endpoint: 'adjustStock',
        subject: `${warehouseId} ${productId}`,
        values: {warehouseId, productId, quantity: '-', reason: ''},
        label: () => `adjustment of ${productName}`,
        extraInput: () => ({expectedOnHand: onHand}),
        review: ({quantity, reason}) => {
            const after = add(onHand, quantity);
            const short = exceeds(reserved, after) && measure(subtract(reserved, after), unit);
            return {
                title: `Adjust ${productName}?`,
                text: short
                    ? `Booked orders hold ${measure(reserved, unit)}, so some of them could not be sent in full.`
                    : undefined,
                facts: [
                    {label: isNegative(quantity) ? 'Remove' : 'Add', value: measure(absolute(quantity), unit)},
                    {label: 'Reason', value: reason},
                    {label: 'On hand after', value: measure(after, unit), strong: true},
                    short !== false && {label: 'Orders short by', value: short, strong: true, tone: 'wrong'},
                ],
                confirm: 'Confirm adjustment',
            };
        },
    });
    const {control} = form.form;
    const {field, fieldState} = useController({control, name: 'quantity'});
    const [sign, size] = [field.value.slice(0, 1), field.value.slice(1)];
    // A sign typed with the figure means the same as the choice above it.
    const type = (typed: string): void => field.onChange(/^[+-]/.test(typed) ? typed : sign + typed);
    // Its own event can come before the reply, with the bags already taken off.
    const tooMuch = !form.write.pending && isNegative(add(onHand, readTypedNumber(field.value).value ?? ZERO));
    return (
        <FormScreen title={TITLE} form={{...form, blocked: tooMuch}} submitLabel="Review adjustment">
            <StockSummary row={row} />
            <Choices
                label="Direction"
                choices={SIGNS}
                value={sign}
                onChange={chosen => field.onChange(chosen + size)}
            />
            <QuantityBox
                productName={productName}
                unit={unit}
                value={size}
                error={tooMuch ? `Only ${measure(onHand, unit)} on hand` : fieldState.error?.message}
                onChange={type}
            />
            <Block>
                <TextField
                    name="reason"
                    label="Reason"
                    keypad="sentence"
                    hint="Such as torn bags, a count or a typing mistake."
                />
            </Block>
        </FormScreen>
    );
}
