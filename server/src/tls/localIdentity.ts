import {createPrivateKey, generateKeyPairSync, type KeyObject, X509Certificate} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync} from 'node:fs';
import {isIP} from 'node:net';
import {dirname} from 'node:path';
import {DAY_MS} from '@feed-erp/domain';
import {attempt, Failure} from '../failure';
import {EARLIEST_TIME} from '../services/core/clock';
import type {DataFolder} from '../storage/dataFolder';
import {PRIVATE_FOLDER, writeWhole} from '../storage/durableFiles';
import {type Identity, isValidAt} from './identity';
import type {CertificateNames} from './names';

const RENEW_AHEAD_MS = 30 * DAY_MS;

function newKey(): KeyObject {
    return generateKeyPairSync('ec', {namedCurve: 'P-256'}).privateKey;
}

function pemOf(key: KeyObject): string {
    return key.export({type: 'pkcs8', format: 'pem'}) as string;
}

function readCertificate(file: string): X509Certificate | undefined {
    return existsSync(file) ? new X509Certificate(readFileSync(file)) : undefined;
}

function lasts(certificate: X509Certificate, now: Date): boolean {
    return isValidAt(certificate, now.getTime()) && isValidAt(certificate, now.getTime() + RENEW_AHEAD_MS);
}

function carriesExactly(certificate: X509Certificate, names: string[]): boolean {
    return (
        certificate.subjectAltName?.split(', ').length === names.length &&
        names.every(name => (isIP(name) ? certificate.checkIP(name) : certificate.checkHost(name)))
    );
}

async function loadAuthorityKey({authorityKey, authority}: DataFolder): Promise<KeyObject> {
    if (!existsSync(authorityKey)) {
        if (existsSync(authority)) {
            throw new Failure(
                `${authorityKey} is missing. Put it back from a copy, or delete ${authority} to start a new ` +
                    'authority, which every phone must then trust.',
            );
        }
        mkdirSync(dirname(authorityKey), {recursive: true, mode: PRIVATE_FOLDER});
        await writeWhole(authorityKey, pemOf(newKey()), {keepExisting: true});
    }
    return createPrivateKey(readFileSync(authorityKey));
}

async function loadAuthority(file: string, key: KeyObject, names: string[], now: Date): Promise<X509Certificate> {
    const stored = readCertificate(file);
    if (stored && !stored.checkPrivateKey(key)) {
        throw new Error('it does not belong to the key beside it');
    }
    if (stored && lasts(stored, now)) {
        return stored;
    }
    const {constraintsFor, constraintsOf, issueAuthority} = await import('./issue');
    // Phones go by the copy that they installed, so a renewal keeps its limits.
    const issued = await issueAuthority(key, now, stored ? constraintsOf(stored.toString()) : constraintsFor(names));
    await writeWhole(file, issued);
    return new X509Certificate(issued);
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
    const authorityKey = await attempt(`Cannot use ${folder.authorityKey}`, () => loadAuthorityKey(folder));
    const authority = await attempt(`Cannot use ${folder.authority}`, () =>
        loadAuthority(folder.authority, authorityKey, names.foreseen, now),
    );
    return attempt(`Cannot use ${folder.serverCertificate}`, async () => {
        const stored = readCertificate(folder.serverCertificate);
        // A certificate dated by a clock that was never set would be of no use to any phone.
        const serves = (carried: string[]): boolean =>
            !!stored?.verify(authority.publicKey) &&
            (now.getTime() < EARLIEST_TIME || (lasts(stored, now) && carriesExactly(stored, carried)));
        const leftOut = serves(names.wanted) ? [] : await namesToLeaveOut(folder, authority, names);
        const carried = names.wanted.filter(name => !leftOut.includes(name));
        if (!serves(carried)) {
            const {issueServer} = await import('./issue');
            const key = newKey();
            // One file holds both, so that no crash can leave a certificate beside the wrong key.
            await writeWhole(
                folder.serverCertificate,
                (await issueServer(key, carried, authorityKey, now)) + pemOf(key),
            );
        }
        const pem = readFileSync(folder.serverCertificate, 'utf8');
        return {cert: pem, key: pem, authority, leftOut};
    });
}
