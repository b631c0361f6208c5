import type {Payment, PaymentDay} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {IconButton} from '../../components/Button';
import type {EmptyProps} from '../../components/Layout';
import {useAsk} from '../../components/Questions';
import {Row, type RowProps} from '../../components/Row';
import {ItemList} from '../../containers/ItemList';
import type {Read} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';
import {describeMethods, methodName, paymentTags} from './wording';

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

/** Shows what each collector took on a day, so that the cash to hand over can be read off. */
function CollectorsButton({name, day}: {name: string; day: PaymentDay}): ReactElement {
    const {formats} = useWorkspace();
    const ask = useAsk();
    const title = `${name}, by collector`;

    function show(): void {
        const records = day.byCollector.map(collector => [
            dotted(collector.name, formats.money(collector.total)),
            describeMethods(collector.byMethod, formats),
        ]);
        void ask({title, records, dismiss: 'Close'});
    }

    return <IconButton label={title} icon="account-multiple-outline" onPress={show} />;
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
                return (
                    day && {
                        total: formats.money(day.total),
                        note: describeMethods(day.byMethod, formats),
                        action: day.byCollector.length > 1 && <CollectorsButton name={formats.day(at)} day={day} />,
                    }
                );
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
