import {ROLE_NAMES} from '@feed-erp/domain';
import {type ReactElement, useMemo} from 'react';
import {Button} from '../../components/Button';
import {Spread} from '../../components/Layout';
import {Row, type RowProps} from '../../components/Row';
import {ItemList} from '../../containers/ItemList';
import {Screen} from '../../containers/Screen';
import {type Read, useAll} from '../../hooks/useRead';
import {useWarehouses} from '../../hooks/useWarehouses';
import {useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';
import {DEACTIVATED_TAG} from '../../utils/labels';
import {memberNames} from '../../utils/memberNames';

interface Entry {
    id: string;
    group: string;
    row: RowProps;
}

/** Members, invites and warehouses as one list, so that only the rows in sight are drawn. */
function useTeam(): Read<Entry[]> {
    const navigation = useAppNavigation();
    const members = useAll('listMembers', {});
    const invites = useAll('listInvites', {});
    const {read: warehouses, nameOf} = useWarehouses();
    const names = useMemo(() => memberNames(members.data ?? []), [members.data]);
    const data = useMemo(
        () =>
            members.data &&
            invites.data &&
            warehouses.data && [
                ...members.data.map(({id, name, role, warehouseId, active}): Entry => ({
                    id,
                    group: 'Members',
                    row: {
                        icon: 'account-outline',
                        title: names.get(id) ?? name,
                        subtitle: dotted(ROLE_NAMES[role], nameOf(warehouseId)),
                        tags: [!active && DEACTIVATED_TAG],
                        onPress: () => navigation.navigate('Member', {id}),
                    },
                })),
                ...invites.data.map((invite): Entry => ({
                    id: invite.id,
                    group: 'Invited',
                    row: {
                        icon: 'email-outline',
                        title: invite.email,
                        subtitle: dotted(ROLE_NAMES[invite.role], nameOf(invite.warehouseId)),
                        onPress: () => navigation.navigate('Invite', {invite}),
                    },
                })),
                ...warehouses.data.map((warehouse): Entry => ({
                    id: warehouse.id,
                    group: 'Warehouses',
                    row: {
                        icon: 'warehouse',
                        title: warehouse.name,
                        tags: [!warehouse.active && DEACTIVATED_TAG],
                        onPress: () => navigation.navigate('WarehouseForm', {warehouse}),
                    },
                })),
            ],
        [members.data, invites.data, warehouses.data, names, nameOf, navigation],
    );
    return {
        ...members,
        data,
        error: members.error ?? invites.error ?? warehouses.error,
        refresh: () => Promise.all([members, invites, warehouses].map(read => read.refresh())),
    };
}

function drawEntry({row}: Entry): ReactElement {
    return <Row {...row} />;
}

export function TeamScreen(): ReactElement {
    const navigation = useAppNavigation();
    const read = useTeam();
    const footer = (
        <Spread>
            <Button label="Add warehouse" look="outlined" grow onPress={() => navigation.navigate('WarehouseForm')} />
            <Button label="Invite" icon="plus" grow onPress={() => navigation.navigate('NewInvite')} />
        </Spread>
    );
    return (
        <Screen title="Team" read={read} footer={footer}>
            <ItemList read={read} empty={{title: 'No members'}} groupOf={({group}) => group} firstRows={10}>
                {drawEntry}
            </ItemList>
        </Screen>
    );
}
