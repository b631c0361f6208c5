import {absolute, isNegative, isPositive, type StatementEntry} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Block, Facts} from '../../components/Layout';
import {Row} from '../../components/Row';
import {ItemList} from '../../containers/ItemList';
import {usePages, useRead} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';

const EMPTY = {title: 'Nothing on the statement yet', hint: 'Each order and payment adds a line.'};

function EntryRow({entry}: {entry: StatementEntry}): ReactElement {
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

/** Each change in what a customer owes, with the balance after it. */
export function Statement({customerId: id, header}: {customerId: string; header: ReactElement}): ReactElement {
    const {formats} = useWorkspace();
    const read = usePages('listStatement', {id});
    const account = useRead('getAccount', {id}).data;
    const top = (
        <>
            {header}
            {account && isPositive(account.undispatched) && (
                <Block>
                    <Facts
                        facts={[{label: 'For goods not yet dispatched', value: formats.money(account.undispatched)}]}
                    />
                </Block>
            )}
        </>
    );
    return (
        <ItemList read={read} header={top} empty={EMPTY} dateOf={entry => entry.at}>
            {entry => <EntryRow entry={entry} />}
        </ItemList>
    );
}
