import {type Figure, type Unit, ZERO} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {useFieldArray} from 'react-hook-form';
import {Button} from '../../components/Button';
import {SelectField, TextField} from '../../components/Fields';
import {FormScreen} from '../../containers/FormScreen';
import {Block, SectionHeader} from '../../components/Layout';
import {Loaded} from '../../containers/Loaded';
import {ProductPicker} from '../../containers/ProductPicker';
import {QuantityField} from '../../containers/QuantityField';
import {Row} from '../../components/Row';
import {useAll} from '../../hooks/useRead';
import {useWarehouses} from '../../hooks/useWarehouses';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';
import type {RouteProps} from '../../navigation/routes';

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
type Line = Quantities & {productId: string; productName: string; unit: Unit};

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
    const fields: (Line & {id: string})[] = lines.fields;
    const others = catalogue.data?.filter(({id, archived}) => !archived && !fields.some(line => line.productId === id));

    return (
        <FormScreen title={title} form={form} submitLabel="Review receipt">
            <Block>
                {!onlyWarehouse && <SelectField name="warehouseId" label="Warehouse" choices={choices} />}
                <TextField name="supplier" label="Supplier" />
                <TextField
                    name="reference"
                    label="Reference"
                    keypad="code"
                    hint="The invoice or delivery note number."
                />
            </Block>
            <SectionHeader title={header} />
            {fields.map(({id, productName, unit}, index) => (
                <QuantityField
                    key={id}
                    name={`lines.${index}.${field}`}
                    productName={productName}
                    unit={unit}
                    autoFocus={!form.write.pending}
                    onRemove={() => lines.remove(index)}
                />
            ))}
            <Block>
                <Button label="Add product" icon="plus" look="outlined" onPress={() => setPicking(true)} />
            </Block>
            {picking && (
                <ProductPicker products={{...catalogue, data: others}} onClose={() => setPicking(false)}>
                    {({id, name, sku, unit}) => (
                        <Row
                            title={name}
                            subtitle={sku}
                            cue="plus-circle-outline"
                            onPress={() => {
                                setPicking(false);
                                lines.append(
                                    {productId: id, productName: name, unit, [field]: ''},
                                    {shouldFocus: false},
                                );
                            }}
                        />
                    )}
                </ProductPicker>
            )}
        </FormScreen>
    );
}
