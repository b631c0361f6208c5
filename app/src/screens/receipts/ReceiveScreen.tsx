import {productNote, type Receipt, receiptConfirmation, type ReceiptLine, toldApart, ZERO} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {FormScreen} from '../../containers/FormScreen';
import {Block, SectionHeader} from '../../components/Layout';
import {Loaded} from '../../containers/Loaded';
import {Notice} from '../../components/Notice';
import {QuantityField} from '../../containers/QuantityField';
import {Text} from '../../components/Text';
import {useRead} from '../../hooks/useRead';
import {useScreenful} from '../../hooks/useScreenful';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';
import {ReceiptHeading, ReceiptLineRow} from './ReceiptParts';
import {nameOfReceipt, withCeilings} from './transfers';

const TITLE = 'Receive';

export function ReceiveScreen({route: {params}}: RouteProps<'Receive'>): ReactElement {
    return (
        <Loaded title={TITLE} form reads={[useRead('getReceipt', {id: params.id})]}>
            {receipt => <Form receipt={receipt} />}
        </Loaded>
    );
}

function Line({line, name}: {line: ReceiptLine; name: string}): ReactElement {
    const {productName, unit, expectedQty} = line;
    const {quantity, measure} = useWorkspace().formats;
    return (
        <QuantityField
            name={name}
            productName={productName}
            unit={unit}
            detail={dotted(`${measure(expectedQty, unit)} expected`, productNote(line))}>
            {(typed, fill) =>
                typed === expectedQty ? (
                    <Notice tone="good" text="As expected" />
                ) : (
                    <>
                        {!!typed && (
                            <Text kind="label" color="attention">
                                <Text kind="label" color="muted" struck>
                                    {quantity(expectedQty)}
                                </Text>
                                {` ${measure(typed, unit)} received`}
                            </Text>
                        )}
                        <Button
                            label="As expected"
                            spoken={`${productName} as expected`}
                            icon="check"
                            look="outlined"
                            onPress={() => fill(expectedQty)}
                        />
                    </>
                )
            }
        </QuantityField>
    );
}

function Form({receipt}: {receipt: Receipt}): ReactElement {
    const {id, status} = receipt;
    const lines = toldApart(receipt.lines);
    const {quantity, measure} = useWorkspace().formats;
    const navigation = useAppNavigation();
    const final = status !== 'pending';
    const form = useWriteForm({
        endpoint: 'confirmReceipt',
        subject: id,
        values: {lines: lines.map(line => ({receiptLineId: line.id, receivedQty: ''}))},
        schema: withCeilings(receiptConfirmation, 'receivedQty', (_, index) => {
            const sent = receipt.fromWarehouseId ? lines[index] : undefined;
            return sent && {most: sent.expectedQty, message: `Only ${measure(sent.expectedQty, sent.unit)} sent`};
        }),
        label: () => nameOfReceipt(receipt),
        review: input => ({
            title: 'Add this to stock?',
            text: `A confirmed receipt is final.${receipt.fromWarehouseId ? ' Any shortfall is recorded as lost.' : ''}`,
            facts: lines.map(({productName, unit, expectedQty}, index) => {
                const received = input.lines[index]?.receivedQty ?? ZERO;
                const differs = received !== expectedQty;
                const label = differs ? `${productName} (${quantity(expectedQty)} expected)` : productName;
                return {label, value: measure(received, unit), strong: true, tone: differs ? 'attention' : undefined};
            }),
            confirm: 'Confirm receipt',
        }),
        blocked: final,
    });
    // Its own confirmation makes it final too, and that event can come before the reply.
    const overtaken = final && !form.write.pending;
    return (
        <FormScreen
            title={TITLE}
            form={form}
            submitLabel="Review receipt"
            footer={
                overtaken && (
                    <Notice tone="attention" text={`${receipt.decidedByName} has already ${status} this receipt.`} />
                )
            }>
            <ReceiptHeading receipt={receipt} />
            <SectionHeader title={overtaken ? 'Products' : 'How much came?'} />
            {useScreenful(lines).map((line, index) =>
                overtaken ? (
                    <ReceiptLineRow key={line.id} line={line} />
                ) : (
                    <Line key={line.id} line={line} name={`lines.${index}.receivedQty`} />
                ),
            )}
            {!final && (
                <Block>
                    <Button
                        label="Reject"
                        look="outlined"
                        danger
                        onPress={() => navigation.replace('RejectReceipt', {id})}
                    />
                </Block>
            )}
        </FormScreen>
    );
}
