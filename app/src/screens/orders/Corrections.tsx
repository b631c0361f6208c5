import {
    type Actor,
    can,
    canReturn,
    hasGoodsOut,
    isAmendable,
    isCancellable,
    isClosable,
    isOpen,
    type OrderDetail,
    ownersOf,
    RETURN_DAYS,
} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';

function whyNoCancel(member: Actor, order: OrderDetail): string | undefined {
    if (isOpen(order.status) && !can(member, 'order.cancel', ownersOf(order))) {
        const deed = isCancellable(order.status)
            ? 'change or cancel it'
            : 'change it, and with goods out it cannot be cancelled';
        return `Only whoever booked this order, the customer's Sales Executive or an Administrator can ${deed}.`;
    }
    const instead =
        isClosable(order.status) && !can(member, 'order.close') ? ' Change can lower it to what has gone.' : '';
    return hasGoodsOut(order.lines) ? `Goods have gone out, so it cannot be cancelled.${instead}` : undefined;
}

function whyNoReturn(member: Actor, order: OrderDetail): string {
    return can(member, 'order.return', order)
        ? `The last dispatch was over ${RETURN_DAYS} days ago, so only an Administrator can record a return.`
        : 'A return is recorded by the Warehouse Manager or an Administrator.';
}

/** Return, Correct the bill, Cancel and Close, or why this member is not offered them. */
export function Corrections({order}: {order: OrderDetail}): ReactElement {
    const {id, status} = order;
    const {member} = useWorkspace();
    const {navigate} = useAppNavigation();
    const mayReturn = canReturn(member, order, new Date());
    const reasons = [whyNoCancel(member, order), !mayReturn && hasGoodsOut(order.lines) && whyNoReturn(member, order)];
    const why = reasons.filter(Boolean).join(' ');
    return (
        <>
            {mayReturn && (
                <Button
                    label="Return goods"
                    icon="keyboard-return"
                    look="outlined"
                    onPress={() => navigate('ReturnGoods', {id})}
                />
            )}
            {!isOpen(status) && isAmendable(status, member.role) && (
                <Button
                    label="Correct the bill"
                    icon="pencil-outline"
                    look="outlined"
                    onPress={() => navigate('ChangeOrder', {id, billOnly: true})}
                />
            )}
            {isCancellable(status) && can(member, 'order.cancel', ownersOf(order)) && (
                <Button label="Cancel order" look="outlined" danger onPress={() => navigate('CancelOrder', {id})} />
            )}
            {isClosable(status) && can(member, 'order.close') && (
                <Button label="Close remainder" look="outlined" danger onPress={() => navigate('CloseOrder', {id})} />
            )}
            {!!why && (
                <Text kind="note" color="muted">
                    {why}
                </Text>
            )}
        </>
    );
}
