import {formatAmountForTyping, formatForTyping, unitName, ZERO} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {ActionButton} from '../../containers/ActionButton';
import {choicesOf, SelectField, TextField} from '../../components/Fields';
import {FormScreen} from '../../containers/FormScreen';
import {SaveWithButton} from './SaveWithButton';
import {Block} from '../../components/Layout';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';
import type {RouteProps} from '../../navigation/routes';

const UNIT_CHOICES = choicesOf({bag: 'Bag', kg: 'Kg'});

export function ProductFormScreen({route: {params}}: RouteProps<'ProductForm'>): ReactElement {
    const product = params?.product;
    const {symbol} = useWorkspace().formats;
    const form = useWriteForm({
        endpoint: product ? 'changeProduct' : 'createProduct',
        subject: product?.id,
        values: {
            name: product?.name ?? '',
            sku: product?.sku ?? '',
            unit: product?.unit ?? 'bag',
            bagWeightKg: formatForTyping(product?.bagWeightKg),
            price: formatAmountForTyping(product?.price),
            reorderLevel: formatForTyping(product?.reorderLevel ?? ZERO),
        },
        label: ({name}) => (product ? `changes to ${name}` : `new product ${name}`),
    });
    const unit = useWatch({control: form.form.control, name: 'unit'});
    return (
        <FormScreen title={product ? 'Edit product' : 'Add product'} form={form} submitLabel="Save product">
            <Block>
                <TextField name="name" label="Name" autoFocus={!product} />
                <TextField name="sku" label="SKU" keypad="code" />
                <SelectField
                    name="unit"
                    label="Unit"
                    choices={UNIT_CHOICES}
                    enabled={!product?.used}
                    hint={product?.used ? 'Fixed, as the product has been used.' : undefined}
                />
                {(unit === 'bag' || form.form.formState.errors.bagWeightKg) && (
                    <TextField name="bagWeightKg" label="Bag weight (kg)" keypad="number" />
                )}
                <TextField name="price" label={`Price (${symbol} a ${unit})`} keypad="number" />
                <TextField
                    name="reorderLevel"
                    label={`Reorder level (${unitName(unit)})`}
                    keypad="number"
                    hint="Stock is flagged as low when less than this is available."
                />
                {product && (
                    <SaveWithButton
                        label={product.archived ? 'Restore product' : 'Archive product'}
                        form={form}
                        change={{archived: !product.archived}}
                        warning={
                            product.archived
                                ? undefined
                                : {
                                      title: `Archive ${product.name}?`,
                                      text: 'It can no longer be booked. Open orders and receipts still finish.',
                                  }
                        }
                    />
                )}
                {product && !product.used && (
                    <ActionButton
                        label="Delete product"
                        endpoint="deleteProduct"
                        input={{id: product.id}}
                        describes={`deletion of ${product.name}`}
                        warning={{title: `Delete ${product.name}?`, text: 'This cannot be undone.'}}
                        onSaved={form.close}
                    />
                )}
            </Block>
        </FormScreen>
    );
}
