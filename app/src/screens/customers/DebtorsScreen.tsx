import {type Debtor, isPositive} from '@feed-erp/domain';
import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {ItemList} from '../../containers/ItemList';
import {Screen} from '../../containers/Screen';
import {usePages} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {toDirectoryCustomer} from '../../services/directory';
import {counted, dotted} from '../../utils/formats';
import {CustomerRow} from './CustomerList';

const EMPTY = {
    title: 'Nobody owes anything',
    hint: 'Those who owe are listed here, largest first, and then those in credit.',
};

export function DebtorsScreen(): ReactElement {
    const {formats} = useWorkspace();
    const navigation = useAppNavigation();
    const read = usePages('listDebtors', {withCredit: 'true'});

    function ageOf({kind, at}: NonNullable<Debtor['oldestDue']>): string {
        const date = (dayKey: string): DateTime => DateTime.fromISO(dayKey, {zone: 'utc'});
        const {days} = date(formats.today).diff(date(formats.dayKey(at)), 'days');
        if (kind === 'opening') {
            return days > 0 ? `over ${counted(days, 'day')} (opening balance)` : 'opening balance';
        }
        return days > 0 ? counted(days, 'day') : 'today';
    }

    function detailOf({oldestDue, outstanding, credit}: Debtor): string {
        const both = isPositive(outstanding) && isPositive(credit);
        return dotted(
            oldestDue && `Oldest due: ${ageOf(oldestDue)}`,
            both && `${formats.money(outstanding)} outstanding, less ${formats.money(credit)} of credit`,
        );
    }

    return (
        <Screen title="Customers who owe" read={read}>
            <ItemList read={read} empty={EMPTY}>
                {debtor => (
                    <CustomerRow
                        customer={toDirectoryCustomer(debtor)}
                        detail={detailOf(debtor)}
                        onChoose={customer => navigation.navigate('Customer', {customer})}
                    />
                )}
            </ItemList>
        </Screen>
    );
}
