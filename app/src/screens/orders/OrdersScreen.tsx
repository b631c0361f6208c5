import {type Input, ORDER_STATUSES} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../components/Button';
import {type Choice, Choices} from '../../components/Choices';
import {Screen} from '../../containers/Screen';
import {SearchBox} from '../../components/SearchBox';
import {usePages} from '../../hooks/useRead';
import {useDebounced} from '../../hooks/useDebounced';
import {useWorkspace} from '../../hooks/useWorkspace';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import type {OrderFilter} from '../../navigation/screens/selling';
import {ORDER_TAGS} from '../../utils/labels';
import {OrderList} from './OrderList';

const FILTERS: Choice<OrderFilter>[] = [
    {value: 'all', label: 'All'},
    {value: 'today', label: 'Today'},
    {value: 'unpaid', label: 'Balance due'},
    ...ORDER_STATUSES.map(status => ({value: status, label: ORDER_TAGS[status].label})),
];

function queryOf(filter: OrderFilter): Input<'listOrders'> {
    switch (filter) {
        case 'all':
            return {};
        case 'today':
            return {today: 'true', status: ORDER_STATUSES.filter(status => status !== 'cancelled').join()};
        case 'unpaid':
            return {unpaid: 'true'};
        default:
            return {status: filter};
    }
}

export function OrdersScreen({route: {params}}: RouteProps<'Orders'>): ReactElement {
    const navigation = useAppNavigation();
    const drafting = useStore(useWorkspace().draft, draft => draft.lines.length > 0);
    const [filter, setFilter] = useState(params?.filter ?? 'all');
    const [text, setText] = useState('');
    const q = useDebounced(text.trim()) || undefined;
    const read = usePages('listOrders', {...queryOf(filter), q});
    const empty =
        q || filter !== 'all'
            ? {title: 'No order matches', hint: 'Try another filter or fewer letters.'}
            : {title: 'No orders yet', hint: 'Tap New order to book the first.'};
    return (
        <Screen
            title="Orders"
            read={read}
            actions={<Button label="Stock" look="bare" onPress={() => navigation.navigate('Stock')} />}
            footer={
                <Button
                    label={drafting ? 'Continue draft order' : 'New order'}
                    icon={drafting ? 'pencil' : 'plus'}
                    onPress={() => navigation.navigate('NewOrder')}
                />
            }>
            <SearchBox label="Search number or customer" onChange={setText} />
            <Choices label="Filter" choices={FILTERS} value={filter} onChange={setFilter} />
            <OrderList read={read} empty={empty} />
        </Screen>
    );
}
