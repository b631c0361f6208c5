import {absolute, type Payment} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Text} from '../../components/Text';
import {Loaded} from '../../containers/Loaded';
import {ReasonForm} from '../../containers/ReasonForm';
import {useRead} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {RouteProps} from '../../navigation/routes';
import {PaymentHeading} from './PaymentHeading';
import {isRefund} from './wording';

export function ReversePaymentScreen({route: {params}}: RouteProps<'ReversePayment'>): ReactElement {
    return (
        <Loaded title="Reverse" modal reads={[useRead('getPayment', {id: params.id})]}>
            {payment => <Form payment={payment} />}
        </Loaded>
    );
}

function Form({payment}: {payment: Payment}): ReactElement {
    const amount = useWorkspace().formats.money(absolute(payment.amount));
    const [kind, effect] = isRefund(payment)
        ? ['refund', `The ${amount} becomes their credit again.`]
        : ['payment', `The ${amount} comes off everything that it paid, and they owe that much more.`];
    return (
        <ReasonForm
            action={`Reverse ${kind}`}
            endpoint="reversePayment"
            id={payment.id}
            label={`reversal of the ${kind} of ${amount}`}
            heading={<PaymentHeading payment={payment} />}>
            <Text>{`${effect} It stays listed, marked Reversed. This cannot be undone.`}</Text>
        </ReasonForm>
    );
}
