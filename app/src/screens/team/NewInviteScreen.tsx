import type {ReactElement} from 'react';
import {TextField} from '../../components/Fields';
import {Block} from '../../components/Layout';
import {FormScreen} from '../../containers/FormScreen';
import {useShowAfterForm} from '../../hooks/useShowAfterForm';
import {useWriteForm} from '../../hooks/useWriteForm';
import {RoleFields} from './RoleFields';

export function NewInviteScreen(): ReactElement {
    const show = useShowAfterForm();
    const form = useWriteForm({
        endpoint: 'createInvite',
        values: {email: '', role: 'sales', warehouseId: ''},
        label: ({email}) => `invite for ${email}`,
        onSaved: invite => show('Invite', {invite}),
    });
    return (
        <FormScreen title="Invite" form={form} submitLabel="Create invite">
            <Block>
                <TextField
                    name="email"
                    label="E-mail"
                    keypad="email"
                    hint="They sign in with it. No mail is sent: you pass on a link."
                    autoFocus
                />
                <RoleFields />
            </Block>
        </FormScreen>
    );
}
