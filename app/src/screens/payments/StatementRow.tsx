import {absolute, isNegative, isPositive, type StatementEntry} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Row} from '../../components/Row';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';

/** A change in what a customer owes, with the balance after it. */
export function StatementRow({entry}: {entry: StatementEntry}): ReactElement {
    const {money} = useWorkspace().formats;
    const navigation = useAppNavigation();
    const {title, note, byName, amount, balance, paymentId, orderId} = entry;
    const id = paymentId ?? orderId;
    return (
        <Row
            title={title}
            subtitle={dotted(note, `by ${byName}`)}
            figure={`${isPositive(amount) ? '+' : ''}${money(amount)}`}
            caption={`${isNegative(balance) ? 'in credit' : 'owed'} ${money(absolute(balance))}`}
            onPress={id ? () => navigation.navigate(paymentId ? 'Payment' : 'Order', {id}) : undefined}
        />
    );
}
