import {can, type CustomerDetail, isPositive, Problem} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {ActionButton} from '../../containers/ActionButton';
import {Button, IconButton} from '../../components/Button';
import {Choices} from '../../components/Choices';
import {Block, Facts, Heading, Spread} from '../../components/Layout';
import {Awaiting} from '../../containers/Loaded';
import {Screen} from '../../containers/Screen';
import {usePages, useRead} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {describePoint, dotted} from '../../utils/formats';
import {OrderList} from '../orders/OrderList';
import {PaymentList} from '../payments/PaymentList';

const HISTORIES = [
    {value: 'orders', label: 'Orders'},
    {value: 'payments', label: 'Payments'},
] as const;

function Standing({customer, mayChange}: {customer: CustomerDetail; mayChange: boolean}): ReactElement {
    const {id, name, outstanding, creditLimit, lat, lng} = customer;
    const {formats} = useWorkspace();
    const navigation = useAppNavigation();
    return (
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
                    onSaved={navigation.goBack}
                />
            )}
        </Block>
    );
}

/** Opens on what the list knew, so that New order is there at once, and without a signal too. */
export function CustomerScreen({route: {params}}: RouteProps<'Customer'>): ReactElement {
    const {id} = params.customer;
    const {member} = useWorkspace();
    const navigation = useAppNavigation();
    const [history, setHistory] = useState<'orders' | 'payments'>('orders');
    const read = useRead('getCustomer', {id});
    const orders = usePages('listOrders', {customerId: id});
    const payments = usePages('listPayments', {customerId: id});
    const detail = read.data;
    const {name, phone, locality} = detail ?? params.customer;
    const mayChange = !!detail && can(member, 'customer.change', {ownerIds: [detail.createdBy]});

    const header = (
        <>
            <Heading name={name} reference={dotted(locality, phone)} />
            {detail && <Standing customer={detail} mayChange={mayChange} />}
            {!detail && read.error instanceof Problem && <Awaiting read={read} />}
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
                        onPress={() => navigation.navigate('EditCustomer', {id})}
                    />
                )
            }
            footer={
                <Spread>
                    <Button
                        label="Record payment"
                        look="outlined"
                        disabled={!detail || !isPositive(detail.outstanding)}
                        grow
                        onPress={() => navigation.navigate('RecordPayment', {customerId: id})}
                    />
                    <Button
                        label="New order"
                        grow
                        onPress={() => navigation.navigate('NewOrder', {customer: {id, name, phone, locality}})}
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
