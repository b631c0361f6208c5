import {
    can,
    isCancellable,
    isClosable,
    isOpen,
    isPositive,
    lineTotal,
    type OrderDetail,
    type OrderLine,
    remainingOf,
} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Button} from '../../components/Button';
import {Block, Facts, SectionHeader, Spread} from '../../components/Layout';
import {Loaded} from '../../containers/Loaded';
import {Row} from '../../components/Row';
import {Screen} from '../../containers/Screen';
import {type Read, useRead} from '../../hooks/useRead';
import {useWarehouses} from '../../hooks/useWarehouses';
import {useWorkspace} from '../../hooks/useWorkspace';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';
import {PaymentRow} from '../payments/PaymentList';
import {OrderHeading} from './OrderHeading';
import {Timeline} from './Timeline';

export function OrderScreen({route: {params}}: RouteProps<'Order'>): ReactElement {
    const read = useRead('getOrder', {id: params.id});
    return (
        <Loaded title="Order" reads={[read]}>
            {order => <Details order={order} read={read} />}
        </Loaded>
    );
}

function Line({line}: {line: OrderLine}): ReactElement {
    const {formats} = useWorkspace();
    const complete = isPositive(line.quantity) && !isPositive(remainingOf(line));
    return (
        <Row
            title={line.productName}
            subtitle={`${formats.measure(line.quantity, line.unit)} × ${formats.money(line.unitPrice)} = ${formats.money(lineTotal(line))}`}
            figure={`${formats.quantity(line.dispatchedQty)} of ${formats.quantity(line.quantity)}`}
            figureTone={complete ? 'good' : undefined}
            caption="dispatched"
        />
    );
}

function Details({order, read}: {order: OrderDetail; read: Read<unknown>}): ReactElement {
    const {id, status, customerId, warehouseId} = order;
    const {member, formats} = useWorkspace();
    const warehouse = useWarehouses().nameOf(warehouseId);
    const navigation = useAppNavigation();
    const record = {ownerIds: [order.salesMemberId], warehouseId};
    const mayCancel = isCancellable(status) && can(member, 'order.cancel', record);
    const mayClose = isClosable(status) && can(member, 'order.close');
    const mayDispatch = isOpen(status) && can(member, 'order.dispatch', record);
    const mayPay = isPositive(order.balanceDue) && can(member, 'payment.record');

    const footer = (mayPay || mayDispatch) && (
        <Spread>
            {mayPay && (
                <Button
                    label="Record payment"
                    look={mayDispatch ? 'outlined' : 'filled'}
                    grow
                    onPress={() => navigation.navigate('RecordPayment', {customerId, orderId: id})}
                />
            )}
            {mayDispatch && (
                <Button
                    label="Dispatch"
                    icon="truck"
                    grow
                    onPress={() => navigation.navigate('DispatchSheet', {orderId: id, warehouseId})}
                />
            )}
        </Spread>
    );

    return (
        <Screen title="Order" read={read} footer={footer}>
            <ScrollView>
                <OrderHeading order={order} />
                <SectionHeader title={dotted('Products', warehouse)} />
                {order.lines.map(line => (
                    <Line key={line.id} line={line} />
                ))}
                <Block>
                    <Facts
                        facts={[
                            isPositive(order.discount) && {label: 'Subtotal', value: formats.money(order.subtotal)},
                            isPositive(order.discount) && {
                                label: 'Discount',
                                value: `− ${formats.money(order.discount)}`,
                            },
                            {label: 'Total', value: formats.money(order.total)},
                            {label: 'Paid so far', value: formats.money(order.paidAmount)},
                            {label: 'Balance due', value: formats.money(order.balanceDue), strong: true},
                            isPositive(order.refundDue) && {
                                label: 'Refund due',
                                value: formats.money(order.refundDue),
                                strong: true,
                                tone: 'attention',
                            },
                        ]}
                    />
                    {mayCancel && (
                        <Button
                            label="Cancel order"
                            look="outlined"
                            danger
                            onPress={() => navigation.navigate('CancelOrder', {id})}
                        />
                    )}
                    {mayClose && (
                        <Button
                            label="Close remainder"
                            look="outlined"
                            danger
                            onPress={() => navigation.navigate('CloseOrder', {id})}
                        />
                    )}
                </Block>
                {order.payments.length > 0 && <SectionHeader title="Payments" />}
                {order.payments.map(payment => (
                    <PaymentRow key={payment.id} payment={payment} title={formats.moment(payment.at)} />
                ))}
                <SectionHeader title="Timeline" />
                <Timeline entries={order.timeline} />
            </ScrollView>
        </Screen>
    );
}
