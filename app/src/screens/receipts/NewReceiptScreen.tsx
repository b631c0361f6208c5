import {atLeastZero, type Figure, newReceipt, type Product, productNote, toldApart, ZERO} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {z} from 'zod';
import {Button} from '../../components/Button';
import {FormScreen} from '../../containers/FormScreen';
import {SectionHeader} from '../../components/Layout';
import {Loaded} from '../../containers/Loaded';
import {QuantityField} from '../../containers/QuantityField';
import {Notice} from '../../components/Notice';
import type {Question} from '../../components/Questions';
import {useAll} from '../../hooks/useRead';
import {useWarehouses} from '../../hooks/useWarehouses';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';
import type {RouteProps} from '../../navigation/routes';
import {dotted} from '../../utils/formats';
import {changeTo, type ProductSeen, seenAs} from './productSeen';
import {ReceiptFields} from './ReceiptFields';
import {ReceiptProducts} from './ReceiptProducts';
import {nameOfReceipt, withCeilings} from './transfers';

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

/** A supplier that was typed before a warehouse was chosen stays on the form, out of sight, and is not sent. */
const EXPECTED = z.preprocess(
    (values: z.input<typeof newReceipt>) => (values.fromWarehouseId ? {...values, supplier: ''} : values),
    newReceipt,
);

export function NewReceiptScreen({route: {params}}: RouteProps<'NewReceipt'>): ReactElement {
    const kind = params.unplanned ? KINDS.unplanned : KINDS.expected;
    return (
        <Loaded title={kind.title} form reads={[useWarehouses().read]}>
            {() => <Form kind={kind} />}
        </Loaded>
    );
}

function Form({kind: {title, endpoint, field, header, confirm, text}}: {kind: Kind}): ReactElement {
    const {measure, quantity, date} = useWorkspace().formats;
    const {choices, nameOf} = useWarehouses();
    const catalogue = useAll('listProducts', {});
    const expected = endpoint === 'expectReceipt';
    const onlyWarehouse = choices.length === 1 ? choices[0]?.value : undefined;

    const form = useWriteForm({
        endpoint,
        values: {
            warehouseId: onlyWarehouse ?? '',
            fromWarehouseId: '',
            supplier: '',
            reference: '',
            expectedOn: null,
            lines: [] as Line[],
        },
        schema: expected
            ? withCeilings(EXPECTED, 'expectedQty', ({productId}) => {
                  const most = availableOf(productId);
                  return most && {most, message: `Only ${quantity(most)} available`};
              })
            : undefined,
        label: ({supplier, reference}): string => nameOfReceipt({supplier: source ?? supplier, reference}),
        review: (input): Question => ({
            title: source ? `Transfer from ${source}` : `${header} from ${input.supplier}`,
            text: source ? `It leaves ${source} at once. ${text}` : text,
            facts: [
                {label: source ? 'To' : 'Warehouse', value: nameOf(input.warehouseId) ?? ''},
                'expectedOn' in input && !!input.expectedOn && {label: 'Expected on', value: date(input.expectedOn)},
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
    const ends = useWatch({control: form.form.control, name: ['warehouseId', 'fromWarehouseId']});
    const [warehouseId, fromWarehouseId] = ends;
    const deactivatedId = ends.find(id => id && !choices.some(({value}) => value === id));
    const blocked = !!deactivatedId || changes.some(Boolean);
    const source = nameOf(fromWarehouseId);
    const stock = useAll('listStock', fromWarehouseId ? {warehouseId: fromWarehouseId} : null);
    const available = new Map(stock.data?.map(row => [row.productId, atLeastZero(row.available)]));

    /** Stock may have fallen by this very transfer, so a form that awaits its reply says nothing of it. */
    function availableOf(productId: string): Figure | undefined {
        return form.write.pending ? undefined : available.get(productId);
    }

    function detailOf(line: Line): string {
        const most = availableOf(line.productId);
        return dotted(most && `${quantity(most)} available`, productNote(line));
    }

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
            <ReceiptFields
                expected={expected}
                warehouseId={warehouseId}
                fromWarehouseId={fromWarehouseId}
                deactivatedId={deactivatedId}
            />
            <SectionHeader title={header} />
            {fields.map((line, index) => (
                <QuantityField
                    key={line.id}
                    name={`lines.${index}.${field}`}
                    productName={line.productName}
                    unit={line.unit}
                    detail={detailOf(line)}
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
            <ReceiptProducts
                products={{...catalogue, data: others}}
                availableOf={availableOf}
                onAdd={product => lines.append({...seenAs(product), [field]: ''}, {shouldFocus: false})}
            />
        </FormScreen>
    );
}
