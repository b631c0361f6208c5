import {formatForTyping, type Order, PAYMENT_METHOD_NAMES} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {choicesOf, SelectField, TextField} from '../../components/Fields';
import {FormScreen} from '../../containers/FormScreen';
import {ItemList} from '../../containers/ItemList';
import {Block, Facts, SectionHeader} from '../../components/Layout';
import {Loaded} from '../../containers/Loaded';
import {Row} from '../../components/Row';
import {Screen} from '../../containers/Screen';
import {usePages, useRead} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';
import type {RouteProps} from '../../navigation/routes';
import {OrderHeading} from '../orders/OrderHeading';

const TITLE = 'Record payment';

export function RecordPaymentScreen({route: {params}}: RouteProps<'RecordPayment'>): ReactElement {
    const [orderId, setOrderId] = useState(params.orderId);
    const read = useRead('getOrder', orderId ? {id: orderId} : null);
    return orderId ? (
        <Loaded title={TITLE} form reads={[read]}>
            {order => <Form order={order} />}
        </Loaded>
    ) : (
        <UnpaidOrders customerId={params.customerId} onChoose={setOrderId} />
    );
}

function UnpaidOrders({customerId, onChoose}: {customerId: string; onChoose(id: string): void}): ReactElement {
    const {formats} = useWorkspace();
    const read = usePages('listOrders', {customerId, unpaid: 'true', sort: 'oldest'});
    return (
        <Screen title={TITLE} modal read={read}>
            <SectionHeader title="Which order is it for?" />
            <ItemList read={read} empty={{title: 'Nothing is owed', hint: 'Every order of this customer is paid.'}}>
                {order => (
                    <Row
                        title={order.number}
                        subtitle={formats.day(order.createdAt)}
                        figure={formats.money(order.balanceDue)}
                        caption="due"
                        onPress={() => onChoose(order.id)}
                    />
                )}
            </ItemList>
        </Screen>
    );
}

function Form({order}: {order: Order}): ReactElement {
    const {formats} = useWorkspace();
    const form = useWriteForm({
        endpoint: 'recordPayment',
        subject: order.id,
        values: {orderId: order.id, amount: formatForTyping(order.balanceDue), method: 'cash', reference: ''},
        label: ({amount}) => `payment of ${formats.money(amount)} on ${order.number}`,
        review: ({amount, method, reference}) => ({
            title: 'Record this payment?',
            text: 'A payment cannot be changed afterwards.',
            facts: [
                {label: 'From', value: order.customerName},
                {label: 'Order', value: order.number},
                {label: 'Method', value: PAYMENT_METHOD_NAMES[method]},
                !!reference && {label: 'Reference', value: reference},
                {label: 'Amount', value: formats.money(amount), strong: true},
            ],
            confirm: 'Confirm payment',
        }),
    });
    return (
        <FormScreen title={TITLE} form={form} submitLabel="Review payment">
            <OrderHeading order={order} />
            <Block flush>
                <Facts facts={[{label: 'Balance due', value: formats.money(order.balanceDue), strong: true}]} />
                <TextField name="amount" label={`Amount (${formats.symbol})`} keypad="number" />
                <SelectField name="method" label="Method" choices={choicesOf(PAYMENT_METHOD_NAMES)} />
                <TextField
                    name="reference"
                    label="Reference"
                    keypad="code"
                    hint="Optional: the cheque or transaction number."
                />
            </Block>
        </FormScreen>
    );
}
