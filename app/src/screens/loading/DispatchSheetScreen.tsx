import {type OrderDetail, weigh} from '@feed-erp/domain';
import {memo, type ReactElement, type ReactNode, useDeferredValue, useEffect, useRef} from 'react';
import {Block, Facts, SectionHeader} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {FormScreen} from '../../containers/FormScreen';
import {Loaded} from '../../containers/Loaded';
import {SendDocument} from '../../containers/SendDocument';
import {useLatest} from '../../hooks/useLatest';
import {useOpenOrders, useOrder} from '../../hooks/useOpenOrders';
import type {Read} from '../../hooks/useRead';
import {useToldApart} from '../../hooks/useToldApart';
import {useOffline, useWorkspace} from '../../hooks/useWorkspace';
import {useTrackedWrite} from '../../hooks/useWrite';
import type {RouteProps} from '../../navigation/routes';
import {counted, dotted} from '../../utils/formats';
import {describeCargo, productFacts, weightFacts} from '../../utils/goods';
import {dueFirst} from '../queue/queue';
import {goesInFull, goodsGoing} from './load';
import {loadText} from './loadSummary';
import {useMarkSeen} from '../queue/OrderNews';
import {OrderOnSheet} from './OrderOnSheet';
import {ChangedOrder, EarlierWrite} from './SheetNotices';
import {type LoadProps, useLoadForm} from './useLoadForm';
import {useOnHand} from '../queue/useOnHand';
import {VehicleChoices, VehicleFields} from './VehicleFields';

/** One sheet for a truck, whether it takes one order or many. It opens on the device's copy of them. */
export function DispatchSheetScreen({route: {params}}: RouteProps<'DispatchSheet'>): ReactElement {
    const ids = 'orderIds' in params ? params.orderIds : [params.orderId];
    const title = ids.length > 1 ? 'Load truck' : 'Dispatch';
    const read = useOpenOrders();
    const stock = useOnHand();
    const offline = useOffline();
    const {today} = useWorkspace().formats;
    const tellApart = useToldApart();
    // The same for the same orders, whatever their turn is on another day.
    const subject = [...ids].sort().join();
    const status = useTrackedWrite('createLoad', subject)?.status;

    // An order that is opened from its own screen may not be in the copy.
    const inCopy = useRef(false);
    inCopy.current ||= !!read.data?.some(({id}) => ids.includes(id));
    const apart = useOrder(inCopy.current ? undefined : ids[0]);
    const open = [...(read.data ?? []), ...(apart.data && !apart.error ? [apart.data] : [])];
    const queue = dueFirst(open.map(tellApart), today);
    const chosen = useRef<OrderDetail[]>([]);
    if (chosen.current.length === 0) {
        chosen.current = queue.filter(({id}) => ids.includes(id));
    }

    const orders = {...apart, data: chosen.current.length > 0 ? chosen.current : undefined};
    return (
        <Loaded title={title} modal reads={[orders, offline ? {...stock.read, data: []} : stock.read]}>
            {opened => (
                <SheetUntilSent
                    title={title}
                    read={read}
                    warehouseId={params.warehouseId}
                    subject={subject}
                    sent={status === 'sending' || status === 'saved'}
                    chosen={opened}
                    queue={queue}
                    stock={stock}
                />
            )}
        </Loaded>
    );
}

interface SheetProps extends LoadProps {
    title: string;
    read: Read<unknown>;
    sent: boolean;
}

function Sheet({title, read, ...props}: SheetProps): ReactElement {
    const {formats} = useWorkspace();
    const {form, load, several, changed, earlierWrite, warning, refill, leaveOff} = useLoadForm(props);
    const goods = goodsGoing(load);
    const [firstChanged] = changed;
    const inPart = load.filter(planned => !goesInFull(planned)).length;
    const latestLeaveOff = useLatest(leaveOff);
    const painted = useDeferredValue(true, false);

    const markSeen = useMarkSeen();
    useEffect(() => markSeen(load.map(({order, seenRevision}) => ({id: order.id, revision: seenRevision}))));

    function footer(): ReactNode {
        if (earlierWrite) {
            return <EarlierWrite write={earlierWrite} />;
        }
        if (firstChanged) {
            const {orderId} = firstChanged.typed;
            return (
                <ChangedOrder
                    {...firstChanged}
                    order={props.chosen.find(({id}) => id === orderId)}
                    alone={!several}
                    onRefill={() => refill(firstChanged)}
                    onLeaveOff={() => leaveOff(orderId)}
                />
            );
        }
        return (
            <>
                <Text kind="strong">
                    {dotted(several && counted(load.length, 'order'), describeCargo(weigh(goods), formats))}
                </Text>
                {several && inPart > 0 && (
                    <Text kind="label" color="attention">{`${counted(inPart, 'order')} not in full`}</Text>
                )}
                <VehicleChoices warehouseId={props.warehouseId} />
            </>
        );
    }

    // The notice of a change says more than the refusal that it caused.
    const write = firstChanged ? {...form.write, problem: undefined} : form.write;
    return (
        <FormScreen
            title={title}
            read={read}
            form={{...form, write}}
            submitLabel="Review dispatch"
            actions={
                <SendDocument
                    iconOnly
                    read={read}
                    disabled={form.blocked}
                    text={() => loadText(load, form.form.getValues(), formats)}
                />
            }
            footer={footer()}>
            {load.map(planned => (
                <OrderOnSheet
                    key={planned.order.id}
                    planned={planned}
                    alone={!several}
                    changed={changed.some(({typed}) => typed.orderId === planned.order.id)}
                    leaveOff={latestLeaveOff}
                />
            ))}
            {warning !== '' && (
                <Block>
                    <Notice tone="attention" text={warning} />
                </Block>
            )}
            {several && painted && (
                <>
                    <SectionHeader title="To fetch" />
                    <Block>
                        <Facts facts={[...productFacts(goods, formats), ...weightFacts(goods, formats)]} />
                    </Block>
                </>
            )}
            {painted && <VehicleFields />}
        </FormScreen>
    );
}

// A load's reply changes the queue and the stock, and the sheet is closing by then.
const SheetUntilSent = memo(Sheet, (_, next) => next.sent);
