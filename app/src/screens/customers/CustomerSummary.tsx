import {can, type CustomerDetail, type Figure, isPositive} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {type Fact, Facts} from '../../components/Layout';
import {Text} from '../../components/Text';
import {ActionButton} from '../../containers/ActionButton';
import {usePriceLists} from '../../hooks/usePriceLists';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import type {KeptCustomer} from '../../services/directory';
import {describePoint} from '../../utils/formats';
import {CreditOffer} from '../payments/CreditOffer';
import {balanceFacts, balanceFact} from '../payments/wording';

function usePriceListFact(listId?: string | null): Fact | false {
    const list = usePriceLists().data?.find(({id}) => id === listId);
    return !!list && {label: 'Price list', value: list.name};
}

/** What the device knows of every customer. */
export function KeptSummary({
    customer: {owed, creditLimit, priceListId},
}: {
    customer: KeptCustomer;
}): ReactElement | null {
    const {formats} = useWorkspace();
    const priceList = usePriceListFact(priceListId);
    const limit = {label: 'Credit limit', value: creditLimit ? formats.money(creditLimit) : 'None'};
    return owed ? <Facts facts={[{...balanceFact(owed, formats), strong: true}, priceList, limit]} /> : null;
}

/** What a customer owes, their terms, and what can be done about their credit. */
export function CustomerSummary({customer, mayChange}: {customer: CustomerDetail; mayChange: boolean}): ReactElement {
    const {id, name, creditLimit, creditLimitChange: change, lat, lng} = customer;
    const {member, formats} = useWorkspace();
    const navigation = useAppNavigation();
    const priceList = usePriceListFact(customer.priceListId);
    const limitOf = (limit: Figure | null, none: string): string => (limit === null ? none : formats.money(limit));
    return (
        <>
            <Facts
                facts={[
                    ...balanceFacts(customer, formats),
                    {label: 'Sales Executive', value: customer.salesMemberName},
                    lat !== null && lng !== null && {label: 'Location', value: describePoint(lat, lng)},
                    priceList,
                    {label: 'Credit limit', value: limitOf(creditLimit, 'None')},
                ]}
            />
            {change && (
                <Text kind="note" color="muted">
                    {`${change.byName} changed it from ${limitOf(change.from, 'no limit')} · ${formats.moment(change.at)}`}
                </Text>
            )}
            <CreditOffer customerId={id} />
            {isPositive(customer.credit) && can(member, 'payment.correct') && (
                <Button
                    label="Refund credit"
                    look="outlined"
                    onPress={() => navigation.navigate('Refund', {customerId: id})}
                />
            )}
            {mayChange && customer.deletable && (
                <ActionButton
                    label="Delete customer"
                    endpoint="deleteCustomer"
                    input={{id}}
                    describes={`deletion of ${name}`}
                    warning={{title: `Delete ${name}?`, text: 'This cannot be undone.'}}
                    onSaved={navigation.goBack}
                />
            )}
        </>
    );
}
