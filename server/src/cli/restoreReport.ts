import type {Restored} from '../operations/backups/restore';

/** What a restore has lost, and what the office must do about it. */
export function restoreReport({createdAt, companies, hasAuthority}: Restored, root: string): string {
    const local = createdAt.toLocaleString('en-GB', {dateStyle: 'full', timeStyle: 'long'});
    return [
        `Restored into ${root}`,
        `The backup was made on ${local} (${createdAt.toISOString()}).`,
        ...companies.map(
            ({company, order, dispatch}) =>
                `  ${company}: ${order ? `last order ${order}` : 'no orders'}${dispatch ? `, last dispatch ${dispatch}` : ''}`,
        ),
        '',
        'Nothing after that moment is here, so:',
        '  1. Deactivate again anyone who has left since, and redo changes of role and password.',
        '  2. Enter again every later order, dispatch, receipt and payment, oldest first and before any new one.',
        '     The numbers after those above will be issued again, and may already be on paper.',
        '  3. Everyone must sign in again. Invites and reset codes are withdrawn: issue new ones.',
        ...(hasAuthority
            ? []
            : [
                  `  4. The backup has no certificate authority. Unless you use --cert, copy the old tls folder into ${root}`,
                  '     before the first start, or every phone must trust a new authority.',
              ]),
    ].join('\n');
}
