import {isOpen, type OrderDetail} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Loaded} from '../../containers/Loaded';
import {useBeforeWrite} from '../../hooks/useBeforeWrite';
import {useOrder} from '../../hooks/useOpenOrders';
import type {RouteProps} from '../../navigation/routes';
import {OrderChanges} from '../orders/OrderChanges';
import {BookingForm} from './BookingForm';
import {useAmendment} from './useAmendment';

const TITLE = 'Change order';

function Form({current, productId}: {current: OrderDetail; productId?: string}): ReactElement {
    const order = useBeforeWrite(current, 'amendOrder', current.id);
    const {form, seenRevision} = useAmendment(order);
    const open = isOpen(order.status);
    const [first, second] = form.draft.lines;
    return (
        <BookingForm
            form={form}
            title={TITLE}
            submitLabel="Review change"
            disabled={!open}
            notice={
                !form.write.pending && (
                    <OrderChanges
                        strip
                        order={order}
                        seenRevision={seenRevision}
                        advice={open ? 'What you typed is kept below.' : 'It can no longer be changed.'}
                    />
                )
            }
            focusedId={productId ?? (second ? undefined : first?.productId)}
        />
    );
}

export function ChangeOrderScreen({route: {params}}: RouteProps<'ChangeOrder'>): ReactElement {
    return (
        <Loaded title={TITLE} modal reads={[useOrder(params.id)]}>
            {order => <Form current={order} productId={params.productId} />}
        </Loaded>
    );
}
