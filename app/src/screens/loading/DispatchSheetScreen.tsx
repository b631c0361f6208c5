import {cargoOf, type OrderDetail} from '@feed-erp/domain';
import {type ReactElement, type ReactNode, useEffect, useRef} from 'react';
import {Block, Facts, SectionHeader} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {FormScreen} from '../../containers/FormScreen';
import {Loaded} from '../../containers/Loaded';
import {useOpenOrders, useOrder} from '../../hooks/useOpenOrders';
import type {Read} from '../../hooks/useRead';
import {useOffline, useWorkspace} from '../../hooks/useWorkspace';
import type {RouteProps} from '../../navigation/routes';
import {counted, dotted} from '../../utils/formats';
import {describeCargo, productFacts, weightFact} from '../../utils/goods';
import {goodsGoing} from './load';
import {useMarkSeen} from '../queue/OrderNews';
import {OrderOnSheet} from './OrderOnSheet';
import {ChangedOrder, EarlierWrite} from './SheetNotices';
import {type LoadProps, useLoadForm} from './useLoadForm';
import {useOnHand} from '../queue/useOnHand';
import {useVehicles} from '../queue/useVehicles';
import {RecentVehicles, VehicleFields} from './VehicleFields';

/** One sheet for a truck, whether it takes one order or many. It opens on the device's copy of them. */
export function DispatchSheetScreen({route: {params}}: RouteProps<'DispatchSheet'>): ReactElement {
    const ids = 'orderIds' in params ? params.orderIds : [params.orderId];
    const title = ids.length > 1 ? 'Load truck' : 'Dispatch';
    const read = useOpenOrders();
    const stock = useOnHand().read;
    const offline = useOffline();

    // An order that is opened from its own screen may not be in the copy.
    const inCopy = useRef(false);
    inCopy.current ||= !!read.data?.some(({id}) => ids.includes(id));
    const apart = useOrder(inCopy.current ? undefined : ids[0]);
    const queue = [...(read.data ?? []), ...(apart.data && !apart.error ? [apart.data] : [])];
    const chosen = useRef<OrderDetail[]>([]);
    if (chosen.current.length === 0) {
        chosen.current = queue.filter(({id}) => ids.includes(id));
    }

    const orders = {...apart, data: chosen.current.length > 0 ? chosen.current : undefined};
    return (
        <Loaded title={title} modal reads={[orders, offline ? {...stock, data: []} : stock]}>
            {opened => (
                <Sheet title={title} read={read} warehouseId={params.warehouseId} chosen={opened} queue={queue} />
            )}
        </Loaded>
    );
}

function Sheet({title, read, ...props}: LoadProps & {title: string; read: Read<unknown>}): ReactElement {
    const {formats} = useWorkspace();
    const vehicles = useVehicles(props.warehouseId);
    const {form, load, changed, earlierWrite, warning, refill, leaveOff} = useLoadForm(props);
    const goods = goodsGoing(load);
    const several = load.length > 1;
    const [firstChanged] = changed;

    const markSeen = useMarkSeen();
    useEffect(() => markSeen(load.map(({order, seenRevision}) => ({id: order.id, revision: seenRevision}))));

    function footer(): ReactNode {
        if (earlierWrite) {
            return <EarlierWrite write={earlierWrite} />;
        }
        if (firstChanged) {
            const {id} = firstChanged.planned.order;
            return (
                <ChangedOrder
                    {...firstChanged}
                    alone={!several}
                    onRefill={() => refill(id)}
                    onLeaveOff={() => leaveOff(id)}
                    onClose={form.close}
                />
            );
        }
        return (
            <>
                <Text kind="strong">
                    {dotted(several && counted(load.length, 'order'), describeCargo(cargoOf(goods), formats))}
                </Text>
                {vehicles.length > 0 && <RecentVehicles vehicles={vehicles} />}
            </>
        );
    }

    // The notice of a change says more than the refusal that it caused.
    const write = firstChanged ? {...form.write, problem: undefined} : form.write;
    return (
        <FormScreen title={title} read={read} form={{...form, write}} submitLabel="Review dispatch" footer={footer()}>
            {several && (
                <>
                    <SectionHeader title="To fetch" />
                    <Block>
                        <Facts facts={[...productFacts(goods, formats), weightFact(goods, formats)]} />
                    </Block>
                </>
            )}
            {load.map((planned, index) => (
                <OrderOnSheet
                    key={planned.order.id}
                    planned={planned}
                    place={several ? `Order ${index + 1} of ${load.length}` : undefined}
                    changed={changed.some(each => each.planned === planned)}
                    onLeaveOff={() => leaveOff(planned.order.id)}
                />
            ))}
            {warning !== '' && (
                <Block>
                    <Notice tone="attention" text={warning} />
                </Block>
            )}
            <VehicleFields />
        </FormScreen>
    );
}
