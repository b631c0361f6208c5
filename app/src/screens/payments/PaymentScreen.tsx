import {can, isPositive, type PaymentDetail} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Button} from '../../components/Button';
import {Block, SectionHeader} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Loaded} from '../../containers/Loaded';
import {Screen} from '../../containers/Screen';
import {type Read, useRead} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {PaymentHeading} from './PaymentHeading';
import {isRefund} from './wording';

export function PaymentScreen({route: {params}}: RouteProps<'Payment'>): ReactElement {
    const read = useRead('getPayment', {id: params.id});
    return (
        <Loaded title="Payment" reads={[read]}>
            {payment => <Detail payment={payment} read={read} />}
        </Loaded>
    );
}

function Detail({payment, read}: {payment: PaymentDetail; read: Read<unknown>}): ReactElement {
    const {member, formats} = useWorkspace();
    const navigation = useAppNavigation();
    const {id, allocations, advance, reversedAt} = payment;
    const refund = isRefund(payment);
    const reverse = !reversedAt && can(member, 'payment.correct') && (
        <Button
            label={refund ? 'Reverse refund' : 'Reverse payment'}
            look="outlined"
            danger
            onPress={() => navigation.navigate('ReversePayment', {id})}
        />
    );
    return (
        <Screen title={refund ? 'Refund' : 'Payment'} read={read} footer={reverse}>
            <ScrollView>
                <PaymentHeading payment={payment} />
                {!!reversedAt && (
                    <Block flush>
                        <Notice
                            tone="wrong"
                            title={`Reversed by ${payment.reversedByName}`}
                            text={`${formats.moment(reversedAt)}: ${payment.reverseReason}`}
                        />
                    </Block>
                )}
                {(allocations.length > 0 || isPositive(advance)) && (
                    <SectionHeader title={reversedAt ? 'It had paid' : 'It pays'} />
                )}
                {allocations.map(debt => (
                    <Row
                        key={debt.id}
                        title={debt.label}
                        figure={formats.money(debt.amount)}
                        onPress={debt.kind === 'order' ? () => navigation.navigate('Order', {id: debt.id}) : undefined}
                    />
                ))}
                {isPositive(advance) && <Row title="Kept as an advance" figure={formats.money(advance)} />}
            </ScrollView>
        </Screen>
    );
}
