import {amountOwed, type Customer, add, formatAmountForTyping, isPositive, newRefund} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Block, Facts, Heading} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {FormScreen} from '../../containers/FormScreen';
import {Loaded} from '../../containers/Loaded';
import {useRead} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';
import type {RouteProps} from '../../navigation/routes';
import {atMost, moneyFacts} from './moneyChecks';
import {BLANK_MONEY, MoneyFields} from './MoneyFields';
import {balanceAfter} from './wording';

const TITLE = 'Refund credit';

export function RefundScreen({route: {params}}: RouteProps<'Refund'>): ReactElement {
    return (
        <Loaded title={TITLE} form reads={[useRead('getCustomer', {id: params.customerId})]}>
            {customer => <Form customer={customer} />}
        </Loaded>
    );
}

function Form({customer}: {customer: Customer}): ReactElement {
    const {formats} = useWorkspace();
    const {id: customerId, name, credit, outstanding} = customer;
    const warning = isPositive(outstanding)
        ? `They also have ${formats.money(outstanding)} due, which this credit could pay.`
        : undefined;
    const form = useWriteForm({
        endpoint: 'recordRefund',
        subject: customerId,
        schema: atMost(newRefund, credit, `This is more than their credit of ${formats.money(credit)}.`),
        values: {...BLANK_MONEY, customerId, amount: formatAmountForTyping(credit)},
        label: ({amount}) => `refund of ${formats.money(amount)} to ${name}`,
        review: input => ({
            title: 'Record this refund?',
            text: warning,
            facts: [
                {label: 'To', value: name},
                ...moneyFacts(input, formats),
                balanceAfter(add(amountOwed(customer), input.amount), formats),
            ],
            confirm: 'Confirm refund',
        }),
    });
    return (
        <FormScreen title={TITLE} form={form} submitLabel="Review refund">
            <Heading name={name} reference={customer.locality} />
            <Block flush>
                <Facts facts={[{label: 'Credit', value: formats.money(credit), strong: true}]} />
                {!!warning && <Notice tone="attention" text={warning} />}
                <MoneyFields />
            </Block>
        </FormScreen>
    );
}
