import {passwordChange} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {TextField} from '../../components/Fields';
import {Block} from '../../components/Layout';
import {Text} from '../../components/Text';
import {FormFrame} from '../../containers/FormScreen';
import {WriteButton} from '../../containers/WriteButton';
import {useAccount} from '../../hooks/useAccount';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {usePasswordForm} from '../../hooks/usePasswordForm';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {NewPasswordField} from './NewPasswordField';

const TYPED_FIELDS = passwordChange.pick({currentPassword: true, newPassword: true});

export function ChangePasswordScreen(): ReactElement {
    const navigation = useAppNavigation();
    const {toast} = useWorkspace();
    const changePassword = useAccount(state => state.changePassword);
    const {form, failure, busy, submit} = usePasswordForm({
        schema: TYPED_FIELDS,
        values: {currentPassword: '', newPassword: ''},
        noReply: 'No reply came, so the password may or may not have changed. Tap Save password again to make sure.',
        async send(input) {
            await changePassword(input);
            toast.setState({message: 'Done: new password', done: true});
            leave(navigation.goBack);
        },
    });
    const leave = useLeaveGuard(form.formState.isDirty);
    return (
        <FormProvider {...form}>
            <FormFrame
                title="Change password"
                failure={failure}
                ButtonKind={WriteButton}
                button={{label: 'Save password', busy, onPress: submit}}>
                <Block>
                    <TextField name="currentPassword" label="Current password" keypad="password" autoFocus />
                    <NewPasswordField name="newPassword" label="New password" />
                    <Text color="muted">You stay signed in here, and are signed out on every other device.</Text>
                </Block>
            </FormFrame>
        </FormProvider>
    );
}
