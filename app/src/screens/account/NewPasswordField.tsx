import {LIMITS} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {TextField} from '../../components/Fields';

export function NewPasswordField(props: {name: string; label: string}): ReactElement {
    return <TextField {...props} keypad="newPassword" hint={`${LIMITS.passwordMinLength} characters or more.`} />;
}
