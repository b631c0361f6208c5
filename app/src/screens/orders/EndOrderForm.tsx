import type {Figure, OrderDetail, OrderStatus} from '@feed-erp/domain';
import {type ReactElement, type ReactNode, useState} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Loaded} from '../../containers/Loaded';
import {OrderHeading} from '../../containers/OrderHeading';
import {ReasonForm} from '../../containers/ReasonForm';
import {useBeforeWrite} from '../../hooks/useBeforeWrite';
import {useOrder} from '../../hooks/useOpenOrders';
import {useWorkspace} from '../../hooks/useWorkspace';
import {statusTags} from '../../utils/labels';
import {OrderChanges} from './OrderChanges';
import {overpaidWarning} from './overpaid';

interface Props {
    id: string;
    action: string;
    endpoint: 'cancelOrder' | 'closeOrder';
    cancelLabel?: string;
    /** Names the write to the user, before the order's number. */
    noun: string;
    appliesTo(status: OrderStatus): boolean;
    totalAfter(order: OrderDetail): Figure;
    /** What will follow from it. */
    children(order: OrderDetail): ReactNode;
}

function Form({
    current,
    noun,
    appliesTo,
    totalAfter,
    children,
    ...write
}: Props & {current: OrderDetail}): ReactElement {
    const {formats} = useWorkspace();
    const order = useBeforeWrite(current, write.endpoint, current.id);
    const [seenRevision, setSeenRevision] = useState(order.revision);
    const changed = order.revision > seenRevision;
    const tooLate =
        !appliesTo(order.status) &&
        `“${write.action}” does not apply to an order that is ${statusTags(order)[0]?.label.toLowerCase()}.`;
    const overpaid = overpaidWarning(order, totalAfter(order), formats);
    return (
        <ReasonForm
            {...write}
            label={`${noun} of ${order.number}`}
            heading={<OrderHeading order={order} />}
            expectedRevision={seenRevision}
            blocked={changed || !!tooLate}>
            <OrderChanges order={order} seenRevision={seenRevision}>
                {!tooLate && (
                    <Button label="Carry on" look="outlined" onPress={() => setSeenRevision(order.revision)} />
                )}
            </OrderChanges>
            {tooLate ? <Notice tone="wrong" text={tooLate} /> : children(order)}
            {!tooLate && !!overpaid && <Notice tone="attention" text={overpaid} />}
        </ReasonForm>
    );
}

/** Ends an order for good. A colleague's change stops it until that has been read, and the reason typed is kept. */
export function EndOrderForm(props: Props): ReactElement {
    return (
        <Loaded title={props.action} cancelLabel={props.cancelLabel} modal reads={[useOrder(props.id)]}>
            {order => <Form {...props} current={order} />}
        </Loaded>
    );
}
