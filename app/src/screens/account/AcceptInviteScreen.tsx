import {LIMITS} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {TextField} from '../../components/Fields';
import {GuestForm} from './GuestForm';

export function AcceptInviteScreen(): ReactElement {
    return (
        <GuestForm title="Accept invite" endpoint="redeemCode" values={{code: '', name: '', password: ''}}>
            {() => (
                <>
                    <TextField
                        name="code"
                        label="Code"
                        keypad="code"
                        hint="An invite code or a reset code, from your Administrator."
                        autoFocus
                    />
                    <TextField name="name" label="Your name" hint="Optional." />
                    <TextField
                        name="password"
                        label="New password"
                        keypad="newPassword"
                        hint={`${LIMITS.passwordMinLength} characters or more.`}
                    />
                </>
            )}
        </GuestForm>
    );
}
