import type {Order} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Heading} from '../../components/Layout';
import {useWorkspace} from '../../hooks/useWorkspace';
import {dotted} from '../../utils/formats';
import {orderTags} from './OrderList';

export function OrderHeading({order}: {order: Order}): ReactElement {
    const {formats} = useWorkspace();
    const reference = `${dotted(order.number, formats.moment(order.createdAt))}\n${dotted(order.customerLocality, order.customerPhone)}`;
    return <Heading name={order.customerName} reference={reference} tags={orderTags(order)} />;
}
