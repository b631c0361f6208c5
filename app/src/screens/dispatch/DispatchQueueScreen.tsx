import {isPositive, OPEN_STATUSES, type Order} from '@feed-erp/domain';
import {type ReactElement, useEffect, useState} from 'react';
import {IconButton} from '../../components/Button';
import {Choices} from '../../components/Choices';
import {ItemList} from '../../containers/ItemList';
import {Row} from '../../components/Row';
import {Screen} from '../../containers/Screen';
import {SearchBox} from '../../components/SearchBox';
import {WarehouseChoices} from '../../containers/WarehouseChoices';
import {usePages} from '../../hooks/useRead';
import {useDebounced} from '../../hooks/useDebounced';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {describeWait, dotted} from '../../utils/formats';

import {ORDER_TAGS} from '../../utils/labels';
import {OrderList} from '../orders/OrderList';

const VIEWS = [
    {value: 'waiting', label: 'Waiting'},
    {value: 'sent', label: 'Sent'},
] as const;
const QUERIES = {waiting: {status: OPEN_STATUSES.join(), sort: 'oldest'}, sent: {status: 'dispatched'}} as const;
const EMPTY = {
    waiting: {title: 'Nothing to dispatch', hint: 'Orders appear here as soon as they are booked.'},
    sent: {title: 'Nothing sent yet', hint: 'Orders appear here once they have gone out in full.'},
    search: {title: 'No order matches', hint: 'Try the last digits of the number, or part of the name.'},
};
const MINUTE_MS = 60_000;
const LONG_WAIT_MS = 24 * 60 * MINUTE_MS;

function QueueRow({order}: {order: Order}): ReactElement {
    const {formats} = useWorkspace();
    const navigation = useAppNavigation();
    const {id, number, status, warehouseId, remainingBags, remainingKg} = order;
    const [bags, kg] = [formats.measure(remainingBags, 'bag'), formats.measure(remainingKg, 'kg')];
    const waited = Date.now() - Date.parse(order.createdAt);
    return (
        <Row
            title={order.customerName}
            subtitle={dotted(number, order.customerLocality)}
            tags={[
                {label: `Waiting ${describeWait(waited)}`, tone: waited < LONG_WAIT_MS ? 'plain' : 'wrong'},
                status === 'partially_dispatched' && ORDER_TAGS[status],
            ]}
            figure={isPositive(remainingBags) ? bags : kg}
            caption={isPositive(remainingBags) && isPositive(remainingKg) ? `+ ${kg} to go` : 'to go'}
            action={
                <IconButton
                    label={`Details of ${number}`}
                    icon="information-outline"
                    onPress={() => navigation.navigate('Order', {id})}
                />
            }
            onPress={() => navigation.navigate('DispatchSheet', {orderId: id, warehouseId})}
        />
    );
}

export function DispatchQueueScreen(): ReactElement {
    const [view, setView] = useState<keyof typeof QUERIES>('waiting');
    const [warehouseId, setWarehouseId] = useState('');
    const [text, setText] = useState('');
    const q = useDebounced(text.trim()) || undefined;
    const read = usePages('listOrders', {...QUERIES[view], warehouseId, q});
    const empty = EMPTY[q ? 'search' : view];

    // The queue stays open all day, and its waiting times must move on.
    const [, redraw] = useState(0);
    useEffect(() => {
        const timer = setInterval(() => redraw(Date.now()), MINUTE_MS);
        return () => clearInterval(timer);
    }, []);

    return (
        <Screen title="Dispatch" read={read}>
            <SearchBox label="Search number or customer" onChange={setText} />
            <Choices label="Orders" choices={VIEWS} value={view} onChange={setView} />
            <WarehouseChoices withAll value={warehouseId} onChange={setWarehouseId} />
            {view === 'sent' ? (
                <OrderList read={read} empty={empty} />
            ) : (
                <ItemList read={read} empty={empty} firstRows={7}>
                    {order => <QueueRow order={order} />}
                </ItemList>
            )}
        </Screen>
    );
}
