import {can, isPositive, planPayment, ZERO} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Notice} from '../../components/Notice';
import {ActionButton} from '../../containers/ActionButton';
import {useRead} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {planFacts} from './wording';

/** The customer's credit, if they have any, with the way to put it against their dues. */
export function CreditOffer({customerId: id}: {customerId: string}): ReactElement | null {
    const {member, formats} = useWorkspace();
    const customer = useRead('getCustomer', can(member, 'payment.record') ? {id} : null).data;
    const hasCredit = !!customer && isPositive(customer.credit);
    const hasDues = hasCredit && isPositive(customer.outstanding);
    const balance = useRead('getAccount', hasDues ? {id} : null).data;
    if (!hasCredit) {
        return null;
    }
    const plan = balance && planPayment(balance, ZERO);
    return (
        <Notice
            tone="info"
            title={`${formats.money(customer.credit)} of credit`}
            text={
                hasDues
                    ? 'Use it before you collect: it pays their oldest dues.'
                    : 'Nothing is due, so it waits for their next order.'
            }>
            {hasDues && (
                <ActionButton
                    label="Use credit"
                    endpoint="useCredit"
                    input={{id, expectedAmount: plan?.creditUsed}}
                    describes={`use of the credit of ${customer.name}`}
                    disabled={!plan}
                    confirm={plan && {title: 'Use their credit?', facts: planFacts(plan, formats)}}
                />
            )}
        </Notice>
    );
}
