import {type Figure, type Product, productNote, toldApart, ZERO} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {Button} from '../../components/Button';
import {SelectField, TextField} from '../../components/Fields';
import {FormScreen} from '../../containers/FormScreen';
import {Block, SectionHeader} from '../../components/Layout';
import {Loaded} from '../../containers/Loaded';
import {ProductPicker} from '../../containers/ProductPicker';
import {QuantityField} from '../../containers/QuantityField';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {useAll} from '../../hooks/useRead';
import {useWarehouses} from '../../hooks/useWarehouses';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';
import type {RouteProps} from '../../navigation/routes';
import {changeTo, type ProductSeen, seenAs} from './productSeen';

const KINDS = {
    expected: {
        title: 'New receipt',
        endpoint: 'expectReceipt',
        field: 'expectedQty',
        header: 'Expected',
        confirm: 'Save receipt',
        text: 'The warehouse confirms it when it comes.',
    },
    unplanned: {
        title: 'Unplanned receipt',
        endpoint: 'receiveUnplanned',
        field: 'receivedQty',
        header: 'Received',
        confirm: 'Confirm receipt',
        text: 'It is added to stock at once, and is final.',
    },
} as const;

type Kind = (typeof KINDS)[keyof typeof KINDS];
type Quantities = Partial<Record<Kind['field'], Figure>>;
type Line = Quantities & ProductSeen;

export function NewReceiptScreen({route: {params}}: RouteProps<'NewReceipt'>): ReactElement {
    const kind = params.unplanned ? KINDS.unplanned : KINDS.expected;
    return (
        <Loaded title={kind.title} form reads={[useWarehouses().read]}>
            {() => <Form kind={kind} />}
        </Loaded>
    );
}

function Form({kind: {title, endpoint, field, header, confirm, text}}: {kind: Kind}): ReactElement {
    const {measure} = useWorkspace().formats;
    const {choices, nameOf} = useWarehouses();
    const catalogue = useAll('listProducts', {});
    const [picking, setPicking] = useState(false);
    const onlyWarehouse = choices.length === 1 ? choices[0]?.value : undefined;

    const form = useWriteForm({
        endpoint,
        values: {warehouseId: onlyWarehouse ?? '', supplier: '', reference: '', lines: [] as Line[]},
        label: ({supplier, reference}) => `receipt ${reference} from ${supplier}`,
        review: input => ({
            title: `${header} from ${input.supplier}`,
            text,
            facts: [
                {label: 'Warehouse', value: nameOf(input.warehouseId) ?? ''},
                ...fields.map(({productName, unit}, index) => ({
                    label: productName,
                    value: measure((input.lines[index] as Quantities)[field] ?? ZERO, unit),
                    strong: true,
                })),
            ],
            confirm,
        }),
    });
    const lines = useFieldArray({control: form.form.control, name: 'lines'});
    const fields: (Line & {id: string})[] = toldApart(lines.fields);
    const others = catalogue.data?.filter(({id, archived}) => !archived && !fields.some(line => line.productId === id));
    const changes = fields.map(line => catalogue.data && changeTo(line, catalogue.data));
    const warehouseId = useWatch({control: form.form.control, name: 'warehouseId'});
    const deactivated = warehouseId !== '' && !choices.some(({value}) => value === warehouseId);
    const blocked = deactivated || changes.some(Boolean);

    function accept(index: number, product: Product): void {
        lines.update(index, {...form.form.getValues(`lines.${index}`), ...seenAs(product)});
    }

    return (
        <FormScreen
            title={title}
            form={{
                ...form,
                blocked,
                fault: blocked ? 'Something has changed. Check what is marked in red.' : form.fault,
            }}
            submitLabel="Review receipt">
            <Block>
                {warehouseId !== onlyWarehouse && (
                    <SelectField name="warehouseId" label="Warehouse" choices={choices} />
                )}
                {deactivated && (
                    <Notice
                        tone="wrong"
                        text={`${nameOf(warehouseId)} has been deactivated. Choose another warehouse.`}
                    />
                )}
                <TextField name="supplier" label="Supplier" />
                <TextField
                    name="reference"
                    label="Reference"
                    keypad="code"
                    hint="The invoice or delivery note number."
                />
            </Block>
            <SectionHeader title={header} />
            {fields.map((line, index) => (
                <QuantityField
                    key={line.id}
                    name={`lines.${index}.${field}`}
                    productName={line.productName}
                    unit={line.unit}
                    detail={productNote(line)}
                    autoFocus={!form.write.pending}
                    onRemove={() => lines.remove(index)}>
                    {() => {
                        const change = changes[index];
                        const product = change?.product;
                        return (
                            change && (
                                <Notice tone="wrong" text={change.text}>
                                    {product && (
                                        <Button
                                            label="Accept"
                                            spoken={`Accept the change to ${line.productName}`}
                                            look="outlined"
                                            onPress={() => accept(index, product)}
                                        />
                                    )}
                                </Notice>
                            )
                        );
                    }}
                </QuantityField>
            ))}
            <Block>
                <Button label="Add product" icon="plus" look="outlined" onPress={() => setPicking(true)} />
            </Block>
            {picking && (
                <ProductPicker products={{...catalogue, data: others}} onClose={() => setPicking(false)}>
                    {product => (
                        <Row
                            title={product.name}
                            subtitle={productNote(product)}
                            cue="plus-circle-outline"
                            onPress={() => {
                                setPicking(false);
                                lines.append({...seenAs(product), [field]: ''}, {shouldFocus: false});
                            }}
                        />
                    )}
                </ProductPicker>
            )}
        </FormScreen>
    );
}
