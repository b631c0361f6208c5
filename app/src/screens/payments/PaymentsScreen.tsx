import type {ReactElement} from 'react';
import {Screen} from '../../containers/Screen';
import {usePages} from '../../hooks/useRead';
import {PaymentList} from './PaymentList';

export function PaymentsScreen(): ReactElement {
    const read = usePages('listPayments', {});
    return (
        <Screen title="Payments" read={read}>
            <PaymentList read={read} />
        </Screen>
    );
}
