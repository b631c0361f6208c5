import {can, type CustomerDetail, isPositive} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {ActionButton} from '../../components/ActionButton';
import {Button, IconButton} from '../../components/Button';
import {Choices} from '../../components/Choices';
import {Block, Facts, Heading, Spread} from '../../components/Layout';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {type Read, usePages, useRead} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {type RouteProps, useGo} from '../../navigation/routes';
import {describePoint, dotted} from '../../utils/formats';
import {OrderList} from '../orders/OrderList';
import {PaymentList} from '../payments/PaymentList';

const HISTORIES = [
    {value: 'orders', label: 'Orders'},
    {value: 'payments', label: 'Payments'},
] as const;

export default function CustomerScreen({route: {params}}: RouteProps<'Customer'>): ReactElement {
    const read = useRead('getCustomer', {id: params.id});
    return (
        <Loaded title="Customer" reads={[read]}>
            {customer => <Details customer={customer} read={read} />}
        </Loaded>
    );
}

function Details({customer, read}: {customer: CustomerDetail; read: Read<unknown>}): ReactElement {
    const {id, name, phone, locality, outstanding, creditLimit, lat, lng} = customer;
    const {member, formats} = useWorkspace();
    const go = useGo();
    const [history, setHistory] = useState<'orders' | 'payments'>('orders');
    const orders = usePages('listOrders', {customerId: id});
    const payments = usePages('listPayments', {customerId: id});
    const mayChange = can(member, 'customer.change', {ownerId: customer.createdBy});

    const header = (
        <>
            <Heading name={name} reference={dotted(locality, phone)} />
            <Block flush>
                <Facts
                    facts={[
                        {label: 'Outstanding', value: formats.money(outstanding), strong: true},
                        {label: 'Credit limit', value: creditLimit === null ? 'None' : formats.money(creditLimit)},
                        lat !== null && lng !== null && {label: 'Location', value: describePoint(lat, lng)},
                    ]}
                />
                {mayChange && !customer.hasOrders && (
                    <ActionButton
                        label="Delete customer"
                        endpoint="deleteCustomer"
                        input={{id}}
                        describes={`deletion of ${name}`}
                        warning={{title: `Delete ${name}?`, text: 'This cannot be undone.'}}
                        onSaved={go.goBack}
                    />
                )}
            </Block>
            <Choices label="History" choices={HISTORIES} value={history} onChange={setHistory} />
        </>
    );

    return (
        <Screen
            title="Customer"
            read={read}
            actions={
                mayChange && (
                    <IconButton
                        label="Edit customer"
                        icon="pencil-outline"
                        onPress={() => go.navigate('EditCustomer', {id})}
                    />
                )
            }
            footer={
                <Spread>
                    <Button
                        label="Record payment"
                        look="outlined"
                        disabled={!isPositive(outstanding)}
                        grow
                        onPress={() => go.navigate('RecordPayment', {customerId: id})}
                    />
                    <Button
                        label="New order"
                        grow
                        onPress={() => go.navigate('NewOrder', {customer: {id, name, phone, locality}})}
                    />
                </Spread>
            }>
            {history === 'orders' ? (
                <OrderList
                    read={orders}
                    header={header}
                    ofOneCustomer
                    empty={{title: 'No orders yet', hint: 'Tap New order to book the first.'}}
                />
            ) : (
                <PaymentList read={payments} header={header} ofOneCustomer />
            )}
        </Screen>
    );
}
