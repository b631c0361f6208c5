import {isPositive, type Order, type Payment, type StatementEntry} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {Choices} from '../../components/Choices';
import {choicesOf} from '../../components/Fields';
import {Block, Facts} from '../../components/Layout';
import {ItemList} from '../../containers/ItemList';
import {usePages, useRead} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {OrderRow} from '../orders/OrderList';
import {useOrdersOf} from '../orders/useOrders';
import {PaymentRow} from '../payments/PaymentList';
import {StatementRow} from '../payments/StatementRow';

const HISTORIES = choicesOf({orders: 'Orders', payments: 'Payments', statement: 'Statement'});

const EMPTY = {
    orders: {title: 'No orders yet', hint: 'Tap New order to book the first.'},
    payments: {title: 'No payments yet', hint: 'Tap Record payment when they pay.'},
    statement: {title: 'Nothing on the statement yet', hint: 'Each order and payment adds a line.'},
};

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

/** A customer's orders, payments or statement. They share one list, so that switching does not scroll to its top. */
export function CustomerHistory({customerId, header}: {customerId: string; header: ReactElement}): ReactElement {
    const {formats} = useWorkspace();
    const [history, setHistory] = useState<keyof typeof EMPTY>('orders');
    const forStatement = history === 'statement' ? {id: customerId} : null;
    // Every booking in the company has these fetched again, so only the one that shows is read.
    const reads = {
        orders: useOrdersOf(history === 'orders' ? customerId : undefined),
        payments: usePages('listPayments', history === 'payments' ? {customerId} : null),
        statement: usePages('listStatement', forStatement),
    };
    const balance = useRead('getAccount', forStatement).data;
    const top = (
        <>
            {header}
            <Choices label="History" choices={HISTORIES} value={history} onChange={setHistory} />
            {balance && isPositive(balance.undispatched) && (
                <Block>
                    <Facts
                        facts={[{label: 'For goods not yet dispatched', value: formats.money(balance.undispatched)}]}
                    />
                </Block>
            )}
        </>
    );
    return (
        <ItemList<Item>
            read={{...reads[history], key: customerId}}
            header={top}
            empty={EMPTY[history]}
            dateOf={item => ('at' in item ? item.at : item.createdAt)}>
            {rowOf}
        </ItemList>
    );
}
