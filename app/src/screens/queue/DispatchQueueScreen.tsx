import {LIMITS, MINUTE_MS} from '@feed-erp/domain';
import {type ReactElement, useEffect, useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {Button, IconButton} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {SearchBox} from '../../components/SearchBox';
import {ItemList} from '../../containers/ItemList';
import {Screen} from '../../containers/Screen';
import {WarehouseChoices} from '../../containers/WarehouseChoices';
import {useLatest} from '../../hooks/useLatest';
import {useOpenOrders} from '../../hooks/useOpenOrders';
import {useToldApart} from '../../hooks/useToldApart';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {useOrderSearch} from '../orders/useOrderSearch';
import {describeCargo} from '../../utils/goods';
import {LoadBar} from './LoadBar';
import {usePendingDispatches} from './pendingDispatches';
import {dueFirst, laterDay, planQueue, type QueuedOrder, weighByDay} from './queue';
import {QueueRow} from './QueueRow';
import {TownChoices, townOf, townsIn} from './TownChoices';
import {useOnHand} from './useOnHand';
import {useTicks} from './useTicks';
import {useVehicles} from './useVehicles';

const NOTHING = {title: 'Nothing to dispatch', hint: 'Orders appear here as soon as they are booked.'};
const NO_MATCH = {title: 'No order matches', hint: 'Try the last digits of the number, or part of the name.'};
/** On a narrower screen, or with larger text, a word in the top bar would break its title. */
const ROOM_FOR_A_WORD = 340;

/** The queue stays open all day, and its waiting times must move on. */
function useMinutes(): number {
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
        return () => clearInterval(timer);
    }, []);
    return now;
}

function RegisterButton({warehouseId}: {warehouseId: string}): ReactElement {
    const navigation = useAppNavigation();
    const {width, fontScale} = useWindowDimensions();
    const button = {label: 'Register', onPress: () => navigation.navigate('Register', {warehouseId})};
    return width / fontScale < ROOM_FOR_A_WORD ? (
        <IconButton {...button} icon="book-open-variant" />
    ) : (
        <Button {...button} look="bare" />
    );
}

export function DispatchQueueScreen(): ReactElement {
    const {formats} = useWorkspace();
    const {today} = formats;
    const navigation = useAppNavigation();
    const now = useMinutes();
    const read = useOpenOrders();
    const {onHand, stockOf} = useOnHand();
    const pending = usePendingDispatches();
    const tellApart = useToldApart();
    const queue = useMemo(
        () => read.data && planQueue(dueFirst(read.data.map(tellApart), today), onHand, stockOf),
        [read.data, tellApart, today, onHand, stockOf],
    );

    const [warehouseId, setWarehouseId] = useState('');
    const [chosenTown, setTown] = useState('');
    const [text, setText] = useState('');
    const inWarehouse = useMemo(
        () => queue?.filter(order => !warehouseId || order.warehouseId === warehouseId),
        [queue, warehouseId],
    );
    const towns = useMemo(() => townsIn(inWarehouse), [inWarehouse]);
    const searching = text.trim() !== '';
    // A search looks in every town, and a town whose last order has gone no longer narrows the queue.
    const town = !searching && towns.some(({value}) => value === chosenTown) ? chosenTown : '';
    const found = useOrderSearch(inWarehouse, text);
    const shown = useMemo(() => (town ? found?.filter(order => townOf(order) === town) : found), [found, town]);
    const cargoes = useMemo(() => weighByDay(shown ?? [], today), [shown, today]);

    const {ticked, tick, clear} = useTicks(queue);
    const ticking = useLatest(ticked.length > 0);
    const loadFrom = ticked[0]?.warehouseId;
    // Read ahead, so that the sheet opens with them.
    useVehicles(loadFrom ?? shown?.[0]?.warehouseId);

    function groupOf(order: QueuedOrder): string {
        const day = laterDay(order, today);
        return day ? `For ${formats.date(day)}` : 'To send now';
    }

    return (
        <Screen
            title="Dispatch"
            read={read}
            actions={<RegisterButton warehouseId={warehouseId} />}
            footer={
                loadFrom !== undefined && (
                    <LoadBar
                        ticked={ticked}
                        onClear={clear}
                        onLoad={() =>
                            navigation.navigate('DispatchSheet', {
                                orderIds: ticked.map(order => order.id),
                                warehouseId: loadFrom,
                            })
                        }
                    />
                )
            }>
            <SearchBox label="Search number or customer" onChange={setText} />
            <WarehouseChoices withAll value={warehouseId} onChange={setWarehouseId} />
            {!searching && (towns.length > 1 || town !== '') && (
                <TownChoices towns={towns} value={town} onChange={setTown} />
            )}
            {read.capped && (
                <Notice strip tone="info" text="These are the oldest orders. Newer ones appear as these go out." />
            )}
            <ItemList
                read={{
                    ...read,
                    data: shown,
                    correctedFrom: found?.correctedFrom,
                    key: [warehouseId, town, text].join(),
                }}
                empty={searching ? NO_MATCH : NOTHING}
                keyOf={order => order.id}
                groupOf={searching ? undefined : groupOf}
                summaryOf={([first]) => {
                    const cargo = cargoes.get(laterDay(first, today));
                    return cargo && {total: describeCargo(cargo, formats)};
                }}
                firstRows={4}>
                {order => {
                    const {id, warehouseId: from} = order;
                    const fits = from === (loadFrom ?? from) && ticked.length < LIMITS.ordersInLoad;
                    return (
                        <QueueRow
                            order={order}
                            now={now}
                            ticked={ticked.includes(order)}
                            tickable={fits && !pending.has(id)}
                            ticking={ticking}
                            unconfirmed={pending.get(id)?.status === 'unconfirmed'}
                            onTick={tick}
                        />
                    );
                }}
            </ItemList>
        </Screen>
    );
}
