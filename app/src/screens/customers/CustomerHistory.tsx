import {type Figure, isPositive, type Order, type Payment, type StatementEntry} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {Choices} from '../../components/Choices';
import {choicesOf} from '../../components/Fields';
import {Block, Facts} from '../../components/Layout';
import {ItemList} from '../../containers/ItemList';
import {SendDocument} from '../../containers/SendDocument';
import {type Read, usePages, useRead} from '../../hooks/useRead';
import {useOffline, useWorkspace} from '../../hooks/useWorkspace';
import {OrderRow} from '../orders/OrderList';
import {useOrdersOf} from '../orders/useOrders';
import {PaymentRow} from '../payments/PaymentList';
import {StatementRow} from '../payments/StatementRow';
import {statementText} from './statementText';

const HISTORIES = choicesOf({orders: 'Orders', payments: 'Payments', statement: 'Statement'});

const EMPTY = {
    orders: {title: 'No orders yet', hint: 'Tap New order to book the first.'},
    payments: {title: 'No payments yet', hint: 'Tap Record payment when they pay.'},
    statement: {title: 'Nothing on the statement yet', hint: 'Each order and payment adds a line.'},
};
const NONE_ON_DEVICE = {title: 'No open orders', hint: 'Any earlier ones will show when the connection is back.'};

type Item = Order | Payment | StatementEntry;

function rowOf(item: Item): ReactElement {
    if ('balance' in item) {
        return <StatementRow entry={item} />;
    }
    return 'method' in item ? (
        <PaymentRow payment={item} title={item.orderNumber ?? 'On account'} detail={`by ${item.byName}`} />
    ) : (
        <OrderRow order={item} ofOneCustomer />
    );
}

interface Props {
    customerId: string;
    name: string;
    /** What the header says that they owe. */
    owed: Read<Figure>;
    header: ReactElement;
}

/** A customer's orders, payments or statement. They share one list, so that switching does not scroll to its top. */
export function CustomerHistory({customerId, name, owed, header}: Props): ReactElement {
    const {formats} = useWorkspace();
    const offline = useOffline();
    const [history, setHistory] = useState<keyof typeof EMPTY>('orders');
    const forStatement = history === 'statement' ? {id: customerId} : null;
    // Every booking in the company has these fetched again, so only the one that shows is read.
    const reads = {
        orders: useOrdersOf(history === 'orders' ? customerId : undefined),
        payments: usePages('listPayments', history === 'payments' ? {customerId} : null),
        statement: usePages('listStatement', forStatement),
    };
    const balance = useRead('getAccount', forStatement).data;
    const {statement} = reads;
    const rowsOnTheirWay = !useOffline() && statement.outdated && statement.data?.[0]?.balance !== owed.data;
    const amount = owed.data;
    const top = (
        <>
            {header}
            <Choices label="History" choices={HISTORIES} value={history} onChange={setHistory} />
            {forStatement && amount && (
                <Block>
                    {balance && isPositive(balance.undispatched) && (
                        <Facts
                            facts={[
                                {label: 'For goods not yet dispatched', value: formats.money(balance.undispatched)},
                            ]}
                        />
                    )}
                    <SendDocument
                        read={owed}
                        disabled={rowsOnTheirWay}
                        text={() => statementText(name, amount, statement.data ?? [], formats)}
                    />
                </Block>
            )}
        </>
    );
    return (
        <ItemList<Item>
            read={{...reads[history], key: customerId}}
            header={top}
            empty={offline && history === 'orders' ? NONE_ON_DEVICE : EMPTY[history]}
            dateOf={item => ('at' in item ? item.at : item.createdAt)}>
            {rowOf}
        </ItemList>
    );
}
