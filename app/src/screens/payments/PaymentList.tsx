import {type Payment, PAYMENT_METHOD_NAMES} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {ItemList} from '../../containers/ItemList';
import {Row, type RowProps} from '../../components/Row';
import type {Read} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';

export function PaymentRow({payment, subtitle, ...row}: RowProps & {payment: Payment}): ReactElement {
    const {formats} = useWorkspace();
    return (
        <Row
            {...row}
            subtitle={dotted(subtitle, payment.reference)}
            figure={formats.money(payment.amount)}
            caption={PAYMENT_METHOD_NAMES[payment.method]}
        />
    );
}

interface Props {
    read: Read<Payment[]>;
    header?: ReactElement;
    ofOneCustomer?: boolean;
}

const EMPTY = {title: 'No payments yet', hint: 'Open an order or a customer, and tap Record payment.'};

export function PaymentList({ofOneCustomer, ...list}: Props): ReactElement {
    const navigation = useAppNavigation();
    return (
        <ItemList {...list} empty={EMPTY} dateOf={payment => payment.at}>
            {payment => (
                <PaymentRow
                    payment={payment}
                    title={ofOneCustomer ? payment.orderNumber : payment.customerName}
                    subtitle={ofOneCustomer ? payment.byName : payment.orderNumber}
                    onPress={() => navigation.navigate('Order', {id: payment.orderId})}
                />
            )}
        </ItemList>
    );
}
