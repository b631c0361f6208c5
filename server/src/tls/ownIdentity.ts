import {createPrivateKey, X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {createSecureContext} from 'node:tls';
import {attempt, Failure} from '../failure';
import {type Identity, isValidAt} from './identity';

/** The operator's own certificate chain and key, refused if no client could accept them. */
export async function ownIdentity(certFile: string, keyFile: string, now: Date): Promise<Identity> {
    const cert = await attempt(`Cannot read the certificate ${certFile}`, () => readFileSync(certFile, 'utf8'));
    const key = await attempt(`Cannot read the key ${keyFile}`, () => readFileSync(keyFile, 'utf8'));
    const certificate = await attempt(`${certFile} is not a PEM certificate`, () => new X509Certificate(cert));
    // Given no passphrase at all, OpenSSL would ask for one on the terminal.
    const privateKey = await attempt(`${keyFile} is not an unencrypted PEM key`, () =>
        createPrivateKey({key, passphrase: ''}),
    );
    if (!certificate.checkPrivateKey(privateKey)) {
        throw new Failure(`The key ${keyFile} does not belong to the certificate ${certFile}.`);
    }
    if (!isValidAt(certificate, now.getTime())) {
        throw new Failure(
            `The certificate ${certFile} is valid only from ${certificate.validFrom} to ${certificate.validTo}.`,
        );
    }
    await attempt(`Cannot use the certificate ${certFile}`, () => createSecureContext({cert, key}));
    return {cert, key};
}
