import {ENDPOINTS, type Input, Problem} from '@feed-erp/domain';
import {type ReactElement, type ReactNode, useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {Button} from '../../components/Button';
import {TextField} from '../../components/Fields';
import {FormFrame} from '../../containers/FormScreen';
import {Block} from '../../components/Layout';
import {useAccount} from '../../hooks/useAccount';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import type {SignInEndpoint} from '../../services/account';
import {messageOf, NoReply} from '../../services/api';
import {serverAddress} from '../../utils/serverAddress';

interface Props<Name extends SignInEndpoint> {
    /** The screen's title and its button. */
    title: string;
    endpoint: Name;
    values: Input<Name>;
    /** Under the server address. */
    after?: ReactNode;
    children(submit: () => void): ReactNode;
}

const UNREACHABLE =
    'The server did not answer. Check the signal and the address, and that this device trusts its certificate.';
const MAYBE_DONE = 'If it went through after all, sign in with your e-mail and this password.';

/** What the three ways in share: the server address, the button, and errors that keep what was typed. */
export function GuestForm<Name extends SignInEndpoint>({
    title,
    endpoint,
    values,
    after,
    children,
}: Props<Name>): ReactElement {
    const enter = useAccount(state => state.enter);
    const lastServerUrl = useAccount(state => state.serverUrl);
    const [failure, setFailure] = useState<string>();
    const schema = ENDPOINTS[endpoint].body.extend({serverUrl: serverAddress});
    const {form, fault, whenValid, markRefused} = useCheckedForm(schema, {...values, serverUrl: lastServerUrl});
    const {isDirty, isSubmitting} = form.formState;
    const signingIn = endpoint === 'signIn';
    useLeaveGuard(isDirty && !signingIn);

    async function send(valid: object): Promise<void> {
        const {serverUrl, ...input} = valid as {serverUrl: string};
        try {
            await enter(serverUrl, endpoint, input as Input<Name>);
        } catch (error) {
            if (error instanceof Problem) {
                markRefused(error);
            }
            const unreachable = signingIn ? UNREACHABLE : `${UNREACHABLE} ${MAYBE_DONE}`;
            setFailure(error instanceof NoReply ? unreachable : messageOf(error));
        }
    }

    function submit(): void {
        if (!isSubmitting) {
            setFailure(undefined);
            void whenValid(send);
        }
    }

    return (
        <FormProvider {...form}>
            <FormFrame
                title={title}
                first={signingIn}
                failure={failure ?? fault}
                footer={<Button label={title} busy={isSubmitting} onPress={submit} />}>
                <Block>
                    {children(submit)}
                    <TextField name="serverUrl" label="Server address" keypad="address" />
                    {after}
                </Block>
            </FormFrame>
        </FormProvider>
    );
}
