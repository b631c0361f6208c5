import {ORDER_STATUSES, STANDING_NAMES} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../components/Button';
import {type Choice, Choices} from '../../components/Choices';
import type {EmptyProps} from '../../components/Layout';
import {SearchBox} from '../../components/SearchBox';
import {Screen} from '../../containers/Screen';
import {useOffline, useWorkspace} from '../../hooks/useWorkspace';
import {type OrderFilter, type RouteProps, useAppNavigation} from '../../navigation/routes';
import {listDrafts} from '../../services/draft';
import {DraftList} from '../drafts/DraftList';
import {OrderList} from './OrderList';
import {useOrders} from './useOrders';

const FILTERS: Choice<OrderFilter>[] = [
    {value: 'all', label: 'All'},
    {value: 'mine', label: 'Mine'},
    {value: 'today', label: 'Today'},
    {value: 'unpaid', label: 'Balance due'},
    ...ORDER_STATUSES.map(status => ({value: status, label: STANDING_NAMES[status]})),
];

/** An Administrator comes to Orders by Today, and must find their drafts too. */
const WITH_DRAFTS: OrderFilter[] = ['all', 'mine', 'today'];

function emptyOf(narrowed: boolean, offline: boolean): EmptyProps {
    if (offline) {
        const hint = 'It keeps your open orders. The rest will load when the connection is back.';
        return {title: narrowed ? 'No order on this device matches' : 'No order on this device', hint};
    }
    return narrowed
        ? {title: 'No order matches', hint: 'Try another filter or fewer letters.'}
        : {title: 'No orders yet', hint: 'Tap New order to book the first.'};
}

export function OrdersScreen({route: {params}}: RouteProps<'Orders'>): ReactElement {
    const navigation = useAppNavigation();
    const drafting = useStore(useWorkspace().draft, state => listDrafts(state).length > 0);
    const [filter, setFilter] = useState(params?.filter ?? 'all');
    const [text, setText] = useState('');
    const searching = text.trim() !== '';
    const read = useOrders(filter, text);
    const empty = emptyOf(searching || filter !== 'all', useOffline());
    return (
        <Screen
            title="Orders"
            read={read}
            actions={<Button label="Stock" look="bare" onPress={() => navigation.navigate('Stock')} />}
            footer={<Button label="New order" icon="plus" onPress={() => navigation.navigate('NewOrder')} />}>
            <SearchBox label="Search number or customer" onChange={setText} />
            <Choices label="Filter" choices={FILTERS} value={filter} onChange={setFilter} />
            <OrderList
                read={read}
                empty={empty}
                dues={filter === 'unpaid'}
                header={drafting && !searching && WITH_DRAFTS.includes(filter) ? <DraftList /> : undefined}
            />
        </Screen>
    );
}
