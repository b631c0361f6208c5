import {type CustomerBalance, type Customer, isPositive, planPayment} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Block, Facts, Heading, SectionHeader} from '../../components/Layout';
import {Row} from '../../components/Row';
import {FormScreen} from '../../containers/FormScreen';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';
import {CreditOffer} from './CreditOffer';
import {moneyFacts} from './moneyChecks';
import {BLANK_MONEY, MoneyFields, type MoneyValues} from './MoneyFields';
import {balanceFacts, planFacts} from './wording';

interface Props {
    title: string;
    customer: Customer;
    balance: CustomerBalance;
    onChooseOrder(orderId: string, typed: MoneyValues): void;
}

export function CustomerPaymentForm({title, customer, balance, onChooseOrder}: Props): ReactElement {
    const {formats} = useWorkspace();
    const {id: customerId, name} = customer;
    const form = useWriteForm({
        endpoint: 'recordPayment',
        subject: customerId,
        values: {...BLANK_MONEY, customerId},
        label: ({amount}) => `payment of ${formats.money(amount)} from ${name}`,
        review: input => ({
            title: 'Record this payment?',
            text: 'Only an Administrator can reverse it.',
            facts: [
                {label: 'From', value: name},
                ...moneyFacts(input, formats),
                ...planFacts(planPayment(balance, input.amount), formats),
            ],
            confirm: 'Confirm payment',
        }),
    });

    function choose(orderId: string): void {
        const {amount, method, reference} = form.form.getValues();
        onChooseOrder(orderId, {amount, method, reference});
    }

    return (
        <FormScreen title={title} form={form} submitLabel="Review payment">
            <Heading name={name} reference={customer.locality} />
            <Block flush>
                <Facts facts={balanceFacts(balance, formats)} />
                <CreditOffer customerId={customerId} />
                <MoneyFields autoFocus />
            </Block>
            {isPositive(balance.outstanding) && (
                <SectionHeader title="Dues" note="The oldest are paid first. Tap an order to pay only that one." />
            )}
            {balance.dues.map(({kind, id, label, at, total, balanceDue}) => (
                <Row
                    key={id}
                    title={label}
                    subtitle={kind === 'opening' ? undefined : formats.day(at)}
                    figure={formats.money(balanceDue)}
                    caption={
                        (kind === 'refund' ? 'to recover' : 'due') +
                        (balanceDue === total ? '' : ` of ${formats.money(total)}`)
                    }
                    onPress={kind === 'order' ? () => choose(id) : undefined}
                />
            ))}
        </FormScreen>
    );
}
