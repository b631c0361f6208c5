import {formatAmountForTyping, newPayment, type OrderDetail} from '@feed-erp/domain';
import {type ReactElement, useEffect} from 'react';
import {Block, Facts} from '../../components/Layout';
import {FormScreen} from '../../containers/FormScreen';
import {OrderHeading} from '../../containers/OrderHeading';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';
import {CreditOffer} from './CreditOffer';
import {atMost, moneyFacts} from './moneyChecks';
import {BLANK_MONEY, MoneyFields, type MoneyValues} from './MoneyFields';

interface Props {
    title: string;
    order: OrderDetail;
    /** What had been typed before this order was chosen. */
    typed?: MoneyValues;
}

export function OrderPaymentForm({title, order, typed}: Props): ReactElement {
    const {formats} = useWorkspace();
    const {id: orderId, balanceDue} = order;
    const due = formats.money(balanceDue);
    const form = useWriteForm({
        endpoint: 'recordPayment',
        subject: orderId,
        schema: atMost(
            newPayment,
            balanceDue,
            `This is more than the ${due} due on this order. A payment from the customer's page can be larger.`,
        ),
        values: {...BLANK_MONEY, orderId, amount: formatAmountForTyping(balanceDue)},
        label: ({amount}) => `payment of ${formats.money(amount)} on ${order.number}`,
        review: input => ({
            title: 'Record this payment?',
            text: 'Only an Administrator can reverse it.',
            facts: [
                {label: 'From', value: order.customerName},
                {label: 'Order', value: order.number},
                ...moneyFacts(input, formats),
            ],
            confirm: 'Confirm payment',
        }),
    });

    const {reset, resetField, getValues, getFieldState} = form.form;
    const sent = !!form.write.pending;
    useEffect(() => {
        // Using credit lowers the balance, and an amount that nobody has typed follows it.
        if (!sent && !getFieldState('amount').isDirty) {
            resetField('amount', {defaultValue: formatAmountForTyping(balanceDue)});
        }
        // eslint-disable-next-line react-hooks/exhaustive-deps -- a refused payment keeps the amount that was sent
    }, [balanceDue]);
    useEffect(() => {
        if (typed && !sent) {
            reset({...typed, orderId, amount: typed.amount || getValues('amount')}, {keepDefaultValues: true});
        }
        // eslint-disable-next-line react-hooks/exhaustive-deps -- only on opening
    }, []);

    return (
        <FormScreen title={title} form={form} submitLabel="Review payment">
            <OrderHeading order={order} />
            <Block flush>
                <Facts facts={[{label: 'Balance due', value: due, strong: true}]} />
                <CreditOffer customerId={order.customerId} />
                <MoneyFields />
            </Block>
        </FormScreen>
    );
}
