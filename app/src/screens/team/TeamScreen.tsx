import {ROLE_NAMES} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Button} from '../../components/Button';
import {Block, SectionHeader} from '../../components/Layout';
import {Loaded} from '../../containers/Loaded';
import {Row} from '../../components/Row';
import {Screen} from '../../containers/Screen';
import {useAll} from '../../hooks/useRead';
import {useWarehouses} from '../../hooks/useWarehouses';
import {useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';
import {DEACTIVATED_TAG} from '../../utils/labels';

export function TeamScreen(): ReactElement {
    const navigation = useAppNavigation();
    const read = useAll('listMembers', {});
    const {read: warehousesRead, nameOf} = useWarehouses();
    return (
        <Loaded title="Team" reads={[read, useAll('listInvites', {}), warehousesRead]}>
            {(members, invites, warehouses) => (
                <Screen
                    title="Team"
                    read={read}
                    footer={<Button label="Invite" icon="plus" onPress={() => navigation.navigate('NewInvite')} />}>
                    <ScrollView>
                        <SectionHeader title="Members" />
                        {members.map(({id, name, role, warehouseId, active}) => (
                            <Row
                                key={id}
                                icon="account-outline"
                                title={name}
                                subtitle={dotted(ROLE_NAMES[role], nameOf(warehouseId))}
                                tags={[!active && DEACTIVATED_TAG]}
                                onPress={() => navigation.navigate('Member', {id})}
                            />
                        ))}
                        {invites.length > 0 && <SectionHeader title="Invited" />}
                        {invites.map(invite => (
                            <Row
                                key={invite.id}
                                icon="email-outline"
                                title={invite.email}
                                subtitle={dotted(ROLE_NAMES[invite.role], nameOf(invite.warehouseId))}
                                onPress={() => navigation.navigate('Invite', {invite})}
                            />
                        ))}
                        <SectionHeader title="Warehouses" />
                        {warehouses.map(warehouse => (
                            <Row
                                key={warehouse.id}
                                icon="warehouse"
                                title={warehouse.name}
                                tags={[!warehouse.active && DEACTIVATED_TAG]}
                                onPress={() => navigation.navigate('WarehouseForm', {warehouse})}
                            />
                        ))}
                        <Block>
                            <Button
                                label="Add warehouse"
                                look="outlined"
                                onPress={() => navigation.navigate('WarehouseForm')}
                            />
                        </Block>
                    </ScrollView>
                </Screen>
            )}
        </Loaded>
    );
}
