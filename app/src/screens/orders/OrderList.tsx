import {isPositive, type Order} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {ItemList} from '../../containers/ItemList';
import type {EmptyProps} from '../../components/Layout';
import {Row} from '../../components/Row';
import type {TagList} from '../../components/Tag';
import type {Read} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';
import {ORDER_TAGS, PAYMENT_TAGS} from '../../utils/labels';

/** A cancelled order owes nothing, so it is never called unpaid. */
export function orderTags({status, paymentStatus, refundDue}: Order): TagList {
    return [
        ORDER_TAGS[status],
        status !== 'cancelled' && PAYMENT_TAGS[paymentStatus],
        isPositive(refundDue) && {label: 'Refund due', tone: 'attention'},
    ];
}

interface Props {
    read: Read<Order[]>;
    empty: EmptyProps;
    header?: ReactElement;
    ofOneCustomer?: boolean;
}

export function OrderList({ofOneCustomer, ...list}: Props): ReactElement {
    const {formats} = useWorkspace();
    const navigation = useAppNavigation();
    return (
        <ItemList {...list} firstRows={6} dateOf={order => order.createdAt}>
            {order => (
                <Row
                    title={ofOneCustomer ? order.number : order.customerName}
                    subtitle={ofOneCustomer ? undefined : dotted(order.number, order.customerLocality)}
                    tags={orderTags(order)}
                    figure={formats.money(order.total)}
                    caption={
                        order.paymentStatus === 'partial' && isPositive(order.balanceDue)
                            ? `${formats.money(order.balanceDue)} due`
                            : undefined
                    }
                    onPress={() => navigation.navigate('Order', {id: order.id})}
                />
            )}
        </ItemList>
    );
}
