import {
    can,
    isOpen,
    isPositive,
    type OrderDetail,
    type OrderLine,
    ownersOf,
    productNote,
    remainingOf,
    weightOf,
} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Button} from '../../components/Button';
import {Block, Facts, SectionHeader, Spread} from '../../components/Layout';
import {Row} from '../../components/Row';
import {Loaded} from '../../containers/Loaded';
import {OrderHeading} from '../../containers/OrderHeading';
import {Screen} from '../../containers/Screen';
import {SendDocument} from '../../containers/SendDocument';
import {useOrder} from '../../hooks/useOpenOrders';
import type {Read} from '../../hooks/useRead';
import {useToldApart} from '../../hooks/useToldApart';
import {useWarehouses} from '../../hooks/useWarehouses';
import {useWorkspace} from '../../hooks/useWorkspace';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';
import {describeFree} from '../../utils/terms';
import {CreditOffer} from '../payments/CreditOffer';
import {PaymentRow} from '../payments/PaymentList';
import {billFacts, describeAmount, orderText} from './bill';
import {Corrections} from './Corrections';
import {Timeline} from './Timeline';
import {OtherDispatches, Whereabouts} from './Whereabouts';

export function OrderScreen({route: {params}}: RouteProps<'Order'>): ReactElement {
    const read = useOrder(params.id);
    return (
        <Loaded title="Order" reads={[read]}>
            {order => <Details order={order} read={read} />}
        </Loaded>
    );
}

function Line({line, onChange}: {line: OrderLine; onChange?(): void}): ReactElement {
    const {formats} = useWorkspace();
    const {measure, money, quantity} = formats;
    const weight = line.unit === 'bag' ? weightOf(line) : null;
    const complete = isPositive(line.quantity) && !isPositive(remainingOf(line));
    const allBack = !isPositive(line.quantity) && isPositive(line.returnedQty);
    return (
        <Row
            title={line.productName}
            subtitle={describeAmount(line, formats)}
            tags={[
                isPositive(line.freeQty) && {label: describeFree(line, formats), tone: 'good'},
                isPositive(line.unitDiscount) && {
                    label: `${money(line.unitDiscount)} off ${money(line.unitPrice)}`,
                    tone: 'plain',
                },
            ]}
            detail={dotted(
                productNote(line),
                weight && isPositive(weight) && `${measure(weight, 'kg')} in all`,
                isPositive(line.returnedQty) && `${measure(line.returnedQty, line.unit)} returned`,
            )}
            figure={
                allBack ? quantity(line.returnedQty) : `${quantity(line.dispatchedQty)} of ${quantity(line.quantity)}`
            }
            figureTone={complete ? 'good' : undefined}
            caption={allBack ? 'returned' : 'dispatched'}
            cue="pencil-outline"
            onPress={onChange}
        />
    );
}

function Details({order, read}: {order: OrderDetail; read: Read<unknown>}): ReactElement {
    const {id, status, customerId, warehouseId} = order;
    const {member, formats} = useWorkspace();
    const warehouse = useWarehouses().nameOf(warehouseId);
    const navigation = useAppNavigation();
    const tellApart = useToldApart();
    const mayChange = isOpen(status) && can(member, 'order.amend', ownersOf(order));
    const mayDispatch = isOpen(status) && can(member, 'order.dispatch', order);
    const mayPay = isPositive(order.balanceDue) && can(member, 'payment.record');
    const change = (productId?: string): void => navigation.navigate('ChangeOrder', {id, productId});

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
        <Screen
            title="Order"
            read={read}
            actions={
                <>
                    {mayChange && <Button label="Change" spoken="Change order" look="bare" onPress={change} />}
                    <SendDocument iconOnly read={read} text={() => orderText(tellApart(order), formats)} />
                </>
            }
            footer={footer}>
            <ScrollView>
                <OrderHeading order={order} />
                <Whereabouts order={order} />
                <SectionHeader title={dotted('Products', warehouse)} />
                {order.lines.map(line => (
                    <Line key={line.id} line={line} onChange={mayChange ? () => change(line.productId) : undefined} />
                ))}
                <Block>
                    <Facts facts={billFacts(order, formats)} />
                    {mayPay && <CreditOffer customerId={customerId} />}
                    <Corrections order={order} />
                </Block>
                <OtherDispatches order={order} />
                {order.payments.length > 0 && <SectionHeader title="Payments" />}
                {order.payments.map(payment => (
                    <PaymentRow key={payment.id} payment={payment} title={formats.moment(payment.at)} />
                ))}
                <SectionHeader
                    title="Timeline"
                    note={order.abridged ? 'Some earlier entries are left out.' : undefined}
                />
                <Timeline entries={order.timeline} />
            </ScrollView>
        </Screen>
    );
}
