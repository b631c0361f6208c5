import type {X509Certificate} from 'node:crypto';
import {EARLIEST_TIME} from '../services/core/clock';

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

/** The object identifier of the name constraints, as a certificate encodes it. */
const NAME_CONSTRAINTS = Buffer.from('0603551d1e', 'hex');

export function hasConstraints(authority: X509Certificate): boolean {
    return authority.raw.includes(NAME_CONSTRAINTS);
}
