import 'reflect-metadata';
import {createHash, createPublicKey, type KeyObject, webcrypto} from 'node:crypto';
import {isIP} from 'node:net';
import {DAY_MS} from '@feed-erp/domain';
import * as x509 from '@peculiar/x509';
import {EARLIEST_TIME} from '../services/core/clock';

// Bundled apart from this module, the library would load before the polyfill above.
export {constraintsFor, constraintsOf, namesBeyond} from './constraints';

const ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
const AUTHORITY_DAYS = 20 * 365;
/** Under the 398 days that browsers allow a public certificate, and so under the 825 that iOS allows any. */
const SERVER_DAYS = 396;

function publicKeyOf(key: KeyObject): x509.PublicKey {
    return new x509.PublicKey(createPublicKey(key).export({type: 'spki', format: 'pem'}) as string);
}

/** Made from the key, so that two servers' authorities can be told apart in a phone's settings. */
function authorityName(key: KeyObject): string {
    const digest = createHash('sha256').update(Buffer.from(publicKeyOf(key).rawData));
    return `CN=Feed Business ERP CA ${digest.digest('hex').slice(0, 8).toUpperCase()}`;
}

interface Subject {
    name: string;
    key: KeyObject;
    notBefore: Date;
    days: number;
    extensions: x509.Extension[];
}

async function sign(
    {name, key, notBefore, days, extensions}: Subject,
    authorityKey: KeyObject,
    now: Date,
): Promise<string> {
    const pkcs8 = authorityKey.export({type: 'pkcs8', format: 'der'});
    const certificate = await x509.X509CertificateGenerator.create({
        subject: name,
        issuer: authorityName(authorityKey),
        notBefore,
        notAfter: new Date(now.getTime() + days * DAY_MS),
        publicKey: publicKeyOf(key),
        signingKey: await webcrypto.subtle.importKey('pkcs8', pkcs8, ALGORITHM, false, ['sign']),
        signingAlgorithm: ALGORITHM,
        extensions: [
            ...extensions,
            await x509.SubjectKeyIdentifierExtension.create(publicKeyOf(key)),
            await x509.AuthorityKeyIdentifierExtension.create(publicKeyOf(authorityKey)),
        ],
    });
    return `${certificate.toString('pem')}\n`;
}

/** A root, or with `rootKey` its intermediate. */
export function issueAuthority(
    key: KeyObject,
    now: Date,
    constraints?: x509.Extension,
    rootKey: KeyObject = key,
): Promise<string> {
    const extensions = [
        new x509.BasicConstraintsExtension(true, rootKey === key ? 1 : 0, true),
        new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
        ...(constraints ? [constraints, new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth])] : []),
    ];
    // It cannot be issued again, so it has to hold even if this clock is ahead.
    const notBefore = new Date(Math.min(now.getTime(), EARLIEST_TIME));
    return sign({name: authorityName(key), key, notBefore, days: AUTHORITY_DAYS, extensions}, rootKey, now);
}

export function issueServer(key: KeyObject, names: string[], authorityKey: KeyObject, now: Date): Promise<string> {
    const extensions = [
        new x509.BasicConstraintsExtension(false, undefined, true),
        new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
        new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
        new x509.SubjectAlternativeNameExtension(names.map(value => ({type: isIP(value) ? 'ip' : 'dns', value}))),
    ];
    // A day back, for a phone whose clock is behind.
    const notBefore = new Date(now.getTime() - DAY_MS);
    return sign(
        {name: 'CN=Feed Business ERP server', key, notBefore, days: SERVER_DAYS, extensions},
        authorityKey,
        now,
    );
}
