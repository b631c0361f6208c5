import {codeRedemption} from '@feed-erp/domain';
import {type ReactElement, useEffect, useState} from 'react';
import {useController} from 'react-hook-form';
import {TextBox, TextField} from '../../components/Fields';
import {Notice} from '../../components/Notice';
import {useAccount} from '../../hooks/useAccount';
import {GuestForm} from './GuestForm';
import {NewPasswordField} from './NewPasswordField';

function CodeField(): ReactElement {
    const {field, fieldState} = useController({name: 'code'});
    const {value, onChange} = field;
    const link = useAccount(state => state.link);
    const followLink = useAccount(state => state.followLink);
    useEffect(() => {
        if (link) {
            onChange(link.code);
        }
    }, [link, onChange]);
    return (
        <TextBox
            label="Code"
            keypad="code"
            hint={link ? undefined : 'An invite code or a reset code from your Administrator, or its whole link.'}
            autoFocus={!link}
            value={value}
            error={fieldState.error?.message}
            onChange={typed => followLink(typed) || onChange(typed)}
        />
    );
}

export function AcceptInviteScreen(): ReactElement {
    const [needsEmail, setNeedsEmail] = useState(false);
    const link = useAccount(state => state.link);
    const leaveLink = useAccount(state => state.leaveLink);
    const signedInName = useAccount(state => state.signedIn?.profile.member.name);
    useEffect(() => leaveLink, [leaveLink]);
    return (
        <GuestForm
            title="Accept invite"
            endpoint="redeemCode"
            schema={codeRedemption}
            values={{code: link?.code ?? '', email: '', name: '', password: ''}}
            onRefused={({code}) => code === 'rate_limited' && setNeedsEmail(true)}>
            {() => (
                <>
                    {!!signedInName && (
                        <Notice
                            tone="info"
                            text={`You are signed in here as ${signedInName}. Tap Cancel to stay so.`}
                        />
                    )}
                    <CodeField />
                    {needsEmail && (
                        <TextField
                            name="email"
                            label="Your e-mail"
                            keypad="email"
                            hint="With the e-mail that the code was made for, you need not wait."
                            autoFocus
                        />
                    )}
                    {link?.kind !== 'reset' && <TextField name="name" label="Your name" hint="Optional." />}
                    <NewPasswordField name="password" label="New password" />
                </>
            )}
        </GuestForm>
    );
}
