import type {OrderDetail} from '@feed-erp/domain';
import {memo, type ReactElement} from 'react';
import {IconButton} from '../../components/Button';
import {Row} from '../../components/Row';
import type {TagProps} from '../../components/Tag';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {describeWait, dotted, type Formats} from '../../utils/formats';
import {ORDER_TAGS} from '../../utils/labels';
import {byProduct, cargoFigures, listGoods} from '../../utils/goods';
import {useMarkSeen, useNewsOf} from './OrderNews';
import type {QueuedOrder} from './queue';

const LONG_WAIT_MS = 24 * 60 * 60_000;

/** An order with a delivery day is late only once that day is over, however long ago it was booked. */
export function dayTag({deliverOn}: OrderDetail, formats: Formats & {today: string}): TagProps | undefined {
    if (deliverOn === null) {
        return undefined;
    }
    const day = formats.date(deliverOn);
    if (deliverOn < formats.today) {
        return {label: `Late: was for ${day}`, tone: 'wrong'};
    }
    return {label: `For ${day}`, tone: deliverOn === formats.today ? 'attention' : 'plain'};
}

function waitTag({createdAt}: OrderDetail, now: number): TagProps {
    const waited = now - Date.parse(createdAt);
    return {label: `Waiting ${describeWait(waited)}`, tone: waited < LONG_WAIT_MS ? 'plain' : 'wrong'};
}

interface Props {
    order: QueuedOrder;
    now: number;
    ticked: boolean;
    /** It can join the orders that are ticked. */
    tickable: boolean;
    /** While a load is being put together, the whole row is its checkbox. */
    ticking: boolean;
    /** A dispatch of it has had no reply. */
    unconfirmed: boolean;
    onTick(order: OrderDetail, ticked: boolean): void;
}

export const QueueRow = memo(({order, now, ticked, tickable, ticking, unconfirmed, onTick}: Props): ReactElement => {
    const {id, number, status, warehouseId, note, goods, cargo, shortages} = order;
    const {formats} = useWorkspace();
    const navigation = useAppNavigation();
    const news = useNewsOf(order);
    const markSeen = useMarkSeen();
    const disabled = !ticked && !tickable;

    function open(): void {
        if (ticking && !disabled) {
            onTick(order, !ticked);
        } else {
            navigation.navigate('DispatchSheet', {orderId: id, warehouseId});
        }
    }

    function showDetails(): void {
        markSeen([order]);
        navigation.navigate('Order', {id});
    }

    return (
        <Row
            title={order.customerName}
            subtitle={dotted(number, order.customerLocality)}
            {...cargoFigures(cargo, formats)}
            detail={listGoods(byProduct(goods), formats) + (note ? `\n“${note}”` : '')}
            tags={[
                news && {label: news, tone: 'info'},
                unconfirmed && {label: 'Not confirmed', tone: 'attention'},
                dayTag(order, formats) ?? waitTag(order, now),
                status === 'partially_dispatched' && ORDER_TAGS[status],
                shortages.length > 0 && {label: `Short of ${listGoods(shortages, formats)}`, tone: 'wrong'},
            ]}
            checkbox={{label: `Load ${number}`, checked: ticked, disabled, onChange: on => onTick(order, on)}}
            action={<IconButton label={`Details of ${number}`} icon="information-outline" onPress={showDetails} />}
            onPress={open}
        />
    );
});
