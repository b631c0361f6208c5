import type {X509Certificate} from 'node:crypto';

/** What the server shows to clients, in PEM. */
export interface Identity {
    cert: string;
    key: string;
    /** The local authority, which phones must be told to trust. The operator's own certificate has none. */
    authority?: X509Certificate;
}

export function isValidAt(certificate: X509Certificate, time: number): boolean {
    return Date.parse(certificate.validFrom) <= time && time <= Date.parse(certificate.validTo);
}
