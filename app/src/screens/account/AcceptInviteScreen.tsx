import {codeRedemption} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {TextField} from '../../components/Fields';
import {GuestForm} from './GuestForm';
import {NewPasswordField} from './NewPasswordField';

export function AcceptInviteScreen(): ReactElement {
    const [needsEmail, setNeedsEmail] = useState(false);
    return (
        <GuestForm
            title="Accept invite"
            endpoint="redeemCode"
            schema={codeRedemption}
            values={{code: '', email: '', name: '', password: ''}}
            onRefused={({code}) => code === 'rate_limited' && setNeedsEmail(true)}>
            {() => (
                <>
                    <TextField
                        name="code"
                        label="Code"
                        keypad="code"
                        hint="An invite code or a reset code, from your Administrator."
                        autoFocus
                    />
                    {needsEmail && (
                        <TextField
                            name="email"
                            label="Your e-mail"
                            keypad="email"
                            hint="With the e-mail that the code was made for, you need not wait."
                            autoFocus
                        />
                    )}
                    <TextField name="name" label="Your name" hint="Optional." />
                    <NewPasswordField name="password" label="New password" />
                </>
            )}
        </GuestForm>
    );
}
