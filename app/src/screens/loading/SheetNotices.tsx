import type {OrderDetail} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {FooterScroll} from '../../components/FooterScroll';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {Unconfirmed} from '../../containers/Unconfirmed';
import {useOrder} from '../../hooks/useOpenOrders';
import type {PendingWrite} from '../../services/pendingWrites';
import {dotted} from '../../utils/formats';
import {OrderChanges} from '../orders/OrderChanges';
import type {Overtaken} from './useLoadForm';

interface ChangedProps extends Overtaken {
    /** As the sheet last knew it. */
    order?: OrderDetail;
    /** It is the only order on the sheet. */
    alone: boolean;
    onRefill(): void;
    onLeaveOff(): void;
}

/** Says what has happened to an order since the sheet was filled in, and offers the one way on. */
export function ChangedOrder({typed, current, order, alone, onRefill, onLeaveOff}: ChangedProps): ReactElement {
    const {orderId, expectedRevision} = typed;
    const gone = useOrder(current ? undefined : orderId).data;
    const latest = current ?? gone ?? order;
    const without = {label: alone ? 'Close the sheet' : 'Leave it off', onPress: onLeaveOff};
    return (
        <>
            {!alone && latest && <Text kind="strong">{dotted(latest.customerName, latest.number)}</Text>}
            <FooterScroll>
                {latest && latest.revision > expectedRevision ? (
                    <OrderChanges order={latest} seenRevision={expectedRevision} />
                ) : (
                    <Notice tone="attention" text="This order is no longer in this warehouse's queue." />
                )}
            </FooterScroll>
            <Button look="outlined" {...(current ? {label: 'Fill in what is left', onPress: onRefill} : without)} />
        </>
    );
}

/** A write that may already have sent an order of this sheet. Nothing more goes until its outcome is known. */
export function EarlierWrite({write}: {write: PendingWrite}): ReactElement {
    return write.status === 'unconfirmed' ? (
        <Unconfirmed write={write} />
    ) : (
        <Notice tone="attention" text={`The ${write.label} is still being sent.`} />
    );
}
