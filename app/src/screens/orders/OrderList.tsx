import {isOpen, isPositive, type Order} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {ItemList} from '../../containers/ItemList';
import type {EmptyProps} from '../../components/Layout';
import {Row, type RowProps} from '../../components/Row';
import type {Read} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {dotted, type Formats} from '../../utils/formats';
import {orderTags} from '../../utils/labels';
import {describeGoods} from './describeGoods';

function figuresOf(order: Order, dues: boolean, {money}: Formats): Pick<RowProps, 'figure' | 'caption'> {
    const {total, balanceDue, paymentStatus} = order;
    if (dues) {
        return {figure: money(balanceDue), caption: balanceDue === total ? 'due' : `due of ${money(total)}`};
    }
    const partPaid = paymentStatus === 'partial' && isPositive(balanceDue);
    return {figure: money(total), caption: partPaid ? `${money(balanceDue)} due` : undefined};
}

interface OrderRowProps {
    order: Order;
    ofOneCustomer?: boolean;
    /** The figure is what is due, in place of the total. */
    dues?: boolean;
}

export function OrderRow({order, ofOneCustomer, dues = false}: OrderRowProps): ReactElement {
    const {formats} = useWorkspace();
    const navigation = useAppNavigation();
    return (
        <Row
            title={ofOneCustomer ? order.number : order.customerName}
            subtitle={ofOneCustomer ? undefined : dotted(order.number, order.customerLocality)}
            detail={dotted(
                describeGoods(order.orderedBags, order.orderedKg, formats),
                isOpen(order.status) && order.deliverOn && `Deliver ${formats.date(order.deliverOn)}`,
            )}
            tags={orderTags(order)}
            {...figuresOf(order, dues, formats)}
            onPress={() => navigation.navigate('Order', {id: order.id})}
        />
    );
}

interface Props {
    read: Read<Order[]>;
    empty: EmptyProps;
    header?: ReactElement;
    dues?: boolean;
}

export function OrderList({dues, ...list}: Props): ReactElement {
    return (
        <ItemList {...list} firstRows={5} dateOf={order => order.createdAt}>
            {order => <OrderRow order={order} dues={dues} />}
        </ItemList>
    );
}
