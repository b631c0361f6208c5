import type {Member} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Notice} from '../../components/Notice';
import {ActionButton} from '../../containers/ActionButton';
import {useRead} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {CodeCard} from './CodeCard';

/** The code is read from the server, not from the write's reply, so it shows however and whenever that was confirmed. */
export function ResetCodeSection({member: {id, name, email}}: {member: Member}): ReactElement {
    const {formats} = useWorkspace();
    const {data, error} = useRead('getResetCode', {id});
    const open = data?.resetCode;
    return (
        <>
            {!!error && <Notice tone="attention" text={`Any reset code could not be loaded. ${error.message}`} />}
            {open?.code && <CodeCard kind="reset" email={email} code={open.code} expiresAt={open.expiresAt} />}
            {open && !open.code && (
                <Notice
                    tone="info"
                    title={`Reset code issued by ${open.issuedByName ?? 'whoever runs the server'}`}
                    text={`It works until ${formats.moment(open.expiresAt)}. Only they can see it.`}
                />
            )}
            {open && (
                <ActionButton
                    label="Revoke reset code"
                    endpoint="revokeResetCode"
                    input={{id}}
                    describes={`revoking of the reset code for ${name}`}
                    warning={{title: 'Revoke this reset code?', text: 'It stops working. The password stays as it is.'}}
                />
            )}
            <ActionButton
                label="Issue password reset code"
                endpoint="issueResetCode"
                input={{id}}
                describes={`reset code for ${name}`}
                confirm={open ? {title: 'Replace the reset code?', text: 'The present one stops working.'} : undefined}
            />
        </>
    );
}
