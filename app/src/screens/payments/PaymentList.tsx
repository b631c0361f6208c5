import type {Payment, PaymentDay} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import type {EmptyProps} from '../../components/Layout';
import {Row, type RowProps} from '../../components/Row';
import {ItemList} from '../../containers/ItemList';
import type {Read} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';
import {describeDay, methodName, paymentTags} from './wording';

export function PaymentRow({payment, detail, ...row}: RowProps & {payment: Payment}): ReactElement {
    const {money} = useWorkspace().formats;
    const navigation = useAppNavigation();
    const {id, amount, fullAmount, method, reference} = payment;
    return (
        <Row
            onPress={() => navigation.navigate('Payment', {id})}
            {...row}
            detail={dotted(detail, reference, amount !== fullAmount && `part of ${money(fullAmount)}`)}
            figure={money(amount)}
            caption={methodName(method)}
            tags={paymentTags(payment)}
        />
    );
}

interface Props {
    read: Read<Payment[]>;
    /** The totals for the days' headers. */
    days?: PaymentDay[];
    empty?: EmptyProps;
}

const NO_PAYMENTS = {title: 'No payments yet', hint: 'Open an order or a customer, and tap Record payment.'};

export function PaymentList({read, days, empty = NO_PAYMENTS}: Props): ReactElement {
    const {formats} = useWorkspace();
    return (
        <ItemList
            read={read}
            empty={empty}
            dateOf={payment => payment.at}
            summaryOf={([{at}]) => {
                const day = days?.find(({date}) => date === formats.dayKey(at));
                return day && {total: formats.money(day.total), note: describeDay(day, formats)};
            }}>
            {payment => (
                <PaymentRow
                    payment={payment}
                    title={payment.customerName}
                    subtitle={payment.orderNumber ?? undefined}
                    detail={`by ${payment.byName}`}
                />
            )}
        </ItemList>
    );
}
