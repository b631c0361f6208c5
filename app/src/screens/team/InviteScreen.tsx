import {ROLE_NAMES} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {ActionButton} from '../../containers/ActionButton';
import {Block, Heading} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Screen} from '../../containers/Screen';
import {useAll} from '../../hooks/useRead';
import {useWarehouses} from '../../hooks/useWarehouses';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';
import {CodeCard} from './CodeCard';

export function InviteScreen({route: {params}}: RouteProps<'Invite'>): ReactElement {
    const {id, email, role, warehouseId, code, expiresAt} = params.invite;
    const navigation = useAppNavigation();
    const read = useAll('listInvites', {});
    const spent = read.data && !read.outdated && !read.error && !read.data.some(invite => invite.id === id);
    return (
        <Screen title="Invite" read={read}>
            <ScrollView>
                <Heading name={email} reference={dotted(ROLE_NAMES[role], useWarehouses().nameOf(warehouseId))} />
                <Block flush>
                    {spent && (
                        <Notice
                            tone="info"
                            text="This invite has been accepted, replaced or revoked, or has expired."
                        />
                    )}
                    {!spent && code && <CodeCard kind="invite" email={email} code={code} expiresAt={expiresAt} />}
                    {!spent && !code && (
                        <Notice
                            tone="info"
                            title="Invited by another Administrator"
                            text="Only they can see its code. To send one yourself, invite this e-mail again."
                        />
                    )}
                    <ActionButton
                        label="Revoke invite"
                        endpoint="revokeInvite"
                        input={{id}}
                        describes={`revoking of the invite for ${email}`}
                        warning={{title: 'Revoke this invite?', text: 'Its code stops working.'}}
                        disabled={spent}
                        onSaved={navigation.goBack}
                    />
                </Block>
            </ScrollView>
        </Screen>
    );
}
