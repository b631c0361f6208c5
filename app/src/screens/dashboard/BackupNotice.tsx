import type {ReactElement} from 'react';
import {Notice} from '../../components/Notice';
import {useRead} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';

/** Shows nothing while the server's daily backups are in order. */
export function BackupNotice(): ReactElement | null {
    const {formats} = useWorkspace();
    const status = useRead('getBackupStatus', {}).data;
    if (!status?.failed && !status?.overdue) {
        return null;
    }
    const last = status.lastAt ? `Last backup: ${formats.moment(status.lastAt)}.` : 'There is no backup yet.';
    return (
        <Notice
            strip
            tone={status.failed ? 'wrong' : 'attention'}
            title={status.failed ? 'The daily backup failed' : 'The daily backup is overdue'}
            text={`${last} Ask whoever runs the server to check that its backup disk is connected and has room.`}
        />
    );
}
