import {type OrderDetail, weigh} from '@feed-erp/domain';
import {memo, type ReactElement, type RefObject} from 'react';
import {IconButton} from '../../components/Button';
import {Row} from '../../components/Row';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';
import {cargoFigures, listGoods} from '../../utils/goods';
import {sameProps} from '../../utils/sameProps';
import {describeChanges} from '../orders/OrderChanges';
import {useChangedSince, useMarkSeen, useNewsOf} from './OrderNews';
import type {QueuedOrder} from './queue';
import {dayTag, shortageTags, standingTags, waitTag} from './tags';

interface Props {
    order: QueuedOrder;
    now: number;
    ticked: boolean;
    /** It can join the orders that are ticked. */
    tickable: boolean;
    /** While a load is being put together, the whole row is its checkbox. It looks the same, so this redraws none. */
    ticking: RefObject<boolean>;
    /** A dispatch of it has had no reply. */
    unconfirmed: boolean;
    onTick(order: OrderDetail, ticked: boolean): void;
}

export const QueueRow = memo(({order, now, ticked, tickable, ticking, unconfirmed, onTick}: Props): ReactElement => {
    const {id, number, warehouseId, note, goods} = order;
    const {formats} = useWorkspace();
    const navigation = useAppNavigation();
    const news = useNewsOf(order);
    const changes = describeChanges(order, useChangedSince(order));
    const markSeen = useMarkSeen();
    const disabled = !ticked && !tickable;

    function open(): void {
        if (ticking.current && !disabled) {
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
            {...cargoFigures(weigh(goods), formats)}
            detail={[listGoods(goods, formats), note && `“${note}”`, changes].filter(Boolean).join('\n')}
            tags={[
                news && {label: news, tone: 'info'},
                unconfirmed && {label: 'Not confirmed', tone: 'attention'},
                dayTag(order, formats) ?? waitTag(order, now),
                ...standingTags(order),
                ...shortageTags(order, formats),
            ]}
            checkbox={{label: `Load ${number}`, checked: ticked, disabled, onChange: on => onTick(order, on)}}
            action={<IconButton label={`Details of ${number}`} icon="information-outline" onPress={showDetails} />}
            onPress={open}
        />
    );
}, sameProps);
