import {type Member, ROLE_NAMES} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {ActionButton} from '../../containers/ActionButton';
import {Button} from '../../components/Button';
import {Block, Facts, Heading} from '../../components/Layout';
import {Loaded} from '../../containers/Loaded';
import {Screen} from '../../containers/Screen';
import {useAll} from '../../hooks/useRead';
import {useWarehouses} from '../../hooks/useWarehouses';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {DEACTIVATED_TAG} from '../../utils/labels';
import {ResetCodeSection} from './ResetCodeSection';
import {useHandoverOffer} from './useHandoverOffer';

export function MemberScreen({route: {params}}: RouteProps<'Member'>): ReactElement {
    const read = useAll('listMembers', {});
    return (
        <Loaded title="Member" reads={[{...read, data: read.data?.find(({id}) => id === params.id)}]}>
            {member => (
                <Screen title="Member" read={read}>
                    <Details member={member} />
                </Screen>
            )}
        </Loaded>
    );
}

function Details({member}: {member: Member}): ReactElement {
    const {id, name, email, role, active} = member;
    const navigation = useAppNavigation();
    const warehouse = useWarehouses().nameOf(member.warehouseId);
    const {hasCustomers, offerHandover} = useHandoverOffer(id);
    const handOver = (): void => navigation.navigate('Handover', {memberId: id});

    async function onSaved(saved: Member): Promise<void> {
        if (!saved.active && (await offerHandover(`${name} is deactivated`))) {
            handOver();
        }
    }

    return (
        <ScrollView>
            <Heading name={name} reference={email} tags={[!active && DEACTIVATED_TAG]} />
            <Block flush>
                <Facts
                    facts={[
                        {label: 'Role', value: ROLE_NAMES[role]},
                        !!warehouse && {label: 'Warehouse', value: warehouse},
                    ]}
                />
                <Button
                    label="Change role or warehouse"
                    look="outlined"
                    onPress={() => navigation.navigate('EditMember', {member})}
                />
                {hasCustomers && <Button label="Hand over customers" look="outlined" onPress={handOver} />}
                {active && <ResetCodeSection member={member} />}
                <ActionButton
                    label={active ? 'Deactivate' : 'Reactivate'}
                    endpoint="changeMember"
                    input={{id, active: !active}}
                    describes={`${active ? 'deactivation' : 'reactivation'} of ${name}`}
                    warning={
                        active
                            ? {title: `Deactivate ${name}?`, text: 'They are signed out at once. Their history stays.'}
                            : undefined
                    }
                    onSaved={onSaved}
                />
            </Block>
        </ScrollView>
    );
}
