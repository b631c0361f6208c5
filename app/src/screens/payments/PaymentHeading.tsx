import type {Payment} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Block, Facts, Heading} from '../../components/Layout';
import {useWorkspace} from '../../hooks/useWorkspace';
import {moneyFacts} from './moneyChecks';
import {isRefund, paymentTags} from './wording';

export function PaymentHeading({payment}: {payment: Payment}): ReactElement {
    const {formats} = useWorkspace();
    const by = {label: isRefund(payment) ? 'Refunded by' : 'Collected by', value: payment.byName};
    return (
        <>
            <Heading name={payment.customerName} reference={formats.moment(payment.at)} tags={paymentTags(payment)} />
            <Block flush>
                <Facts facts={[by, ...moneyFacts(payment, formats)]} />
            </Block>
        </>
    );
}
