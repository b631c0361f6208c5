import type {Input, Problem} from '@feed-erp/domain';
import {type ReactElement, type ReactNode, useEffect} from 'react';
import {FormProvider, useFormContext} from 'react-hook-form';
import {Platform} from 'react-native';
import type {z} from 'zod';
import {Checkbox} from '../../components/Checkbox';
import {TextBox} from '../../components/Fields';
import {Block} from '../../components/Layout';
import {FormFrame} from '../../containers/FormScreen';
import {openedAs} from '../../device/opening';
import {useUpgradeHold} from '../../device/upgrades';
import {useAccount} from '../../hooks/useAccount';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {usePasswordForm} from '../../hooks/usePasswordForm';
import type {SignInEndpoint} from '../../services/account';
import {serverAddress} from '../../utils/serverAddress';

interface Props<Name extends SignInEndpoint> {
    /** The screen's title and its button. */
    title: string;
    endpoint: Name;
    /** Checks the values. */
    schema: z.ZodObject;
    values: Input<Name>;
    /** Under the server address. */
    after?: ReactNode;
    onRefused?(problem: Problem): void;
    children(submit: () => void): ReactNode;
}

/** iOS fails a request that lacks this permission like any other. */
const LOCAL_NETWORK = ' For a server on this Wi-Fi, turn on Local Network for Feed ERP in Settings.';
const UNREACHABLE =
    'The server did not answer. Check the signal and the address, and that this device trusts its certificate.' +
    (Platform.OS === 'ios' ? LOCAL_NETWORK : '');
const SAFE_TO_REPEAT = 'Then try again: it will not be done twice.';

/** One address for all three forms: what is typed in one shows in the others. */
function ServerAddressField(): ReactElement {
    const {setValue, getFieldState, formState} = useFormContext();
    const serverUrl = useAccount(state => state.serverUrl);
    const setServerUrl = useAccount(state => state.setServerUrl);
    const followLink = useAccount(state => state.followLink);
    const error = getFieldState('serverUrl', formState).error?.message;
    const {isSubmitted} = formState;
    useEffect(
        () => setValue('serverUrl', serverUrl, {shouldValidate: isSubmitted}),
        [setValue, serverUrl, isSubmitted],
    );
    return (
        <TextBox
            label="Server address"
            keypad="address"
            value={serverUrl}
            error={error}
            onChange={typed => followLink(typed) || setServerUrl(typed)}
        />
    );
}

function KeepSignedInField(): ReactElement {
    const keep = useAccount(state => state.keepSignedIn);
    const setKeep = useAccount(state => state.setKeepSignedIn);
    return <Checkbox label="Keep me signed in" labelled checked={keep} onChange={setKeep} />;
}

/** What the three ways in share: the server address, the button, and errors that keep what was typed. */
export function GuestForm<Name extends SignInEndpoint>(props: Props<Name>): ReactElement {
    const {title, endpoint, schema, values, after, onRefused, children} = props;
    const enter = useAccount(state => state.enter);
    const signingIn = endpoint === 'signIn';
    const {form, failure, busy, submit} = usePasswordForm({
        schema: schema.extend({serverUrl: serverAddress}),
        values,
        send: ({serverUrl, ...input}) => enter(String(serverUrl), endpoint, input as Input<Name>),
        noReply: signingIn ? UNREACHABLE : `${UNREACHABLE} ${SAFE_TO_REPEAT}`,
        onRefused,
    });
    const {dirtyFields} = form.formState;
    const hasTypedText = Object.keys(values).some(field => field in dirtyFields);
    useLeaveGuard(!signingIn && hasTypedText);
    useUpgradeHold(hasTypedText);

    return (
        <FormProvider {...form}>
            <FormFrame title={title} first={signingIn} failure={failure} button={{label: title, busy, onPress: submit}}>
                <Block>
                    {children(submit)}
                    {openedAs !== 'native' && <KeepSignedInField />}
                    <ServerAddressField />
                    {after}
                </Block>
            </FormFrame>
        </FormProvider>
    );
}
