import {createPublicKey, type X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {isIP} from 'node:net';
import {dirname} from 'node:path';
import {attempt, Failure} from '../failure';
import {EARLIEST_TIME} from '../services/core/clock';
import type {DataFolder} from '../storage/dataFolder';
import {writeWhole} from '../storage/durableFiles';
import {loadAuthority} from './authority';
import {type Identity, lasts, newKey, pemOf, readCertificate} from './identity';
import type {CertificateNames} from './names';

function carriesExactly(certificate: X509Certificate, names: string[]): boolean {
    return (
        certificate.subjectAltName?.split(', ').length === names.length &&
        names.every(name => (isIP(name) ? certificate.checkIP(name) : certificate.checkHost(name)))
    );
}

async function namesToLeaveOut(
    folder: DataFolder,
    authority: X509Certificate,
    names: CertificateNames,
): Promise<string[]> {
    const {namesBeyond} = await import('./issue');
    const beyond = namesBeyond(authority.toString(), names.wanted);
    const refused = beyond.filter(name => names.given.includes(name));
    if (refused.length > 0) {
        throw new Failure(
            `The local authority cannot vouch for ${refused.join(', ')}, which it was not made for. Take that out of ` +
                `--names, or give --cert and --key, or delete ${dirname(folder.authority)} to start a new authority, ` +
                'which every phone must then trust.',
        );
    }
    return beyond;
}

/** A certificate for `names` from the data folder's own authority. Whatever is missing or near its end is issued. */
export async function localIdentity(folder: DataFolder, names: CertificateNames, now: Date): Promise<Identity> {
    const {root: authority, key: authorityKey, chain} = await loadAuthority(folder, names.foreseen, now);
    return attempt(`Cannot use ${folder.serverCertificate}`, async () => {
        const stored = readCertificate(folder.serverCertificate);
        // A certificate dated by a clock that was never set would be of no use to any phone.
        const serves = (carried: string[]): boolean =>
            !!stored?.verify(createPublicKey(authorityKey)) &&
            (now.getTime() < EARLIEST_TIME || (lasts(stored, now) && carriesExactly(stored, carried)));
        const leftOut = serves(names.wanted) ? [] : await namesToLeaveOut(folder, authority, names);
        const carried = names.wanted.filter(name => !leftOut.includes(name));
        if (!serves(carried)) {
            const {issueServer} = await import('./issue');
            const key = newKey();
            // One file holds both, so that no crash can leave a certificate beside the wrong key.
            await writeWhole(
                folder.serverCertificate,
                (await issueServer(key, carried, authorityKey, now)) + chain + pemOf(key),
            );
        }
        const pem = readFileSync(folder.serverCertificate, 'utf8');
        return {cert: pem, key: pem, authority, leftOut};
    });
}
