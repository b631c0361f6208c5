import {
    exceeds,
    formatForTyping,
    isOpen,
    type OrderDetail,
    readTypedNumber,
    type StockRow,
    ZERO,
} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {Button} from '../../components/Button';
import {FormScreen} from '../../containers/FormScreen';
import {SectionHeader} from '../../components/Layout';
import {Loaded} from '../../containers/Loaded';
import {Notice} from '../../components/Notice';
import {type Read, useAll, useRead} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';
import type {RouteProps} from '../../navigation/routes';
import {ORDER_TAGS} from '../../utils/labels';
import {OrderHeading} from '../orders/OrderHeading';
import {describeStep} from '../orders/Timeline';
import {DispatchLine} from './DispatchLine';
import {openLines, planLines, type PlannedLine, progressOf, summary} from './plan';
import {RecentVehicles, VehicleFields} from './VehicleFields';

const TITLE = 'Dispatch';

export function DispatchSheetScreen({route: {params}}: RouteProps<'DispatchSheet'>): ReactElement {
    const read = useRead('getOrder', {id: params.orderId});
    const stock = useAll('listStock', {warehouseId: params.warehouseId});
    return (
        <Loaded title={TITLE} form reads={[read, stock]}>
            {(order, rows) => <Sheet order={order} stock={rows} read={read} />}
        </Loaded>
    );
}

function filledIn(lines: PlannedLine[]): {orderLineId: string; quantity: string}[] {
    return lines.map(({id, canGo}) => ({orderLineId: id, quantity: formatForTyping(canGo)}));
}

function Sheet({order, stock, read}: {order: OrderDetail; stock: StockRow[]; read: Read<unknown>}): ReactElement {
    const {formats} = useWorkspace();
    const vehicles = useRead('listVehicles', {warehouseId: order.warehouseId}).data?.items ?? [];
    const lines = planLines(order, stock);
    const [seen, setSeen] = useState(() => progressOf(order));
    const changed = seen !== progressOf(order);
    const open = isOpen(order.status);

    const form = useWriteForm({
        endpoint: 'dispatchOrder',
        subject: order.id,
        values: {orderId: order.id, vehicleNo: '', driverName: '', lines: filledIn(lines)},
        label: () => `dispatch of ${order.number}`,
        review: input => summary(order, input, formats),
        blocked: changed || !open,
    });
    const typed = useWatch({control: form.form.control, name: 'lines'});
    const tooMuch = lines.some(({canGo}, index) =>
        exceeds(readTypedNumber(typed[index]?.quantity ?? '').value ?? ZERO, canGo),
    );

    function refill(): void {
        form.form.setValue('lines', filledIn(lines));
        form.write.clearProblem();
        setSeen(progressOf(order));
    }

    // The sheet's own dispatch changes the order too, and its event can come before its reply.
    const news = (changed || !open) && !form.write.pending && (
        <Notice
            tone="attention"
            title={changed ? 'This order has changed' : `This order is ${ORDER_TAGS[order.status].label.toLowerCase()}`}
            text={order.timeline
                .filter(({type}) => type !== 'payment')
                .slice(-1)
                .map(describeStep)
                .join()}>
            {open && <Button label="Fill in what is left" look="outlined" onPress={refill} />}
        </Notice>
    );

    return (
        <FormScreen
            title={TITLE}
            read={read}
            form={{...form, blocked: form.blocked || tooMuch}}
            submitLabel="Review dispatch"
            footer={news || (vehicles.length > 0 && <RecentVehicles vehicles={vehicles} />)}>
            <OrderHeading order={order} />
            <SectionHeader title="Going now" />
            {openLines(lines).map(line => (
                <DispatchLine key={line.id} line={line} name={`lines.${lines.indexOf(line)}.quantity`} />
            ))}
            <VehicleFields />
        </FormScreen>
    );
}
