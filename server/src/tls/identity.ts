import {generateKeyPairSync, type KeyObject, X509Certificate} from 'node:crypto';
import {existsSync, readFileSync} from 'node:fs';
import {DAY_MS} from '@feed-erp/domain';
import {EARLIEST_TIME} from '../services/core/clock';

const RENEW_AHEAD_MS = 30 * DAY_MS;

/** What the server shows to clients, in PEM. */
export interface Identity {
    cert: string;
    key: string;
    /** The local authority, which phones must be told to trust. The operator's own certificate has none. */
    authority?: X509Certificate;
    /** Names that the machine has, and the local authority cannot vouch for. */
    leftOut?: string[];
}

/** A clock that was never set says nothing against a certificate, which phones judge by their own. */
export function isValidAt(certificate: X509Certificate, time: number): boolean {
    return (
        time < EARLIEST_TIME || (Date.parse(certificate.validFrom) <= time && time <= Date.parse(certificate.validTo))
    );
}

export function lasts(certificate: X509Certificate, now: Date): boolean {
    return isValidAt(certificate, now.getTime()) && isValidAt(certificate, now.getTime() + RENEW_AHEAD_MS);
}

export function readCertificate(file: string): X509Certificate | undefined {
    return existsSync(file) ? new X509Certificate(readFileSync(file)) : undefined;
}

export function newKey(): KeyObject {
    return generateKeyPairSync('ec', {namedCurve: 'P-256'}).privateKey;
}

export function pemOf(key: KeyObject): string {
    return key.export({type: 'pkcs8', format: 'pem'}) as string;
}
