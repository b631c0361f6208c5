import {AUTHORITY_PATH, type RunningServer} from '../operations/serving/server';
import {VERSION} from '../operations/version';
import {isLoopback} from '../tls/names';

/** Where the server is, and how a device comes to trust it. */
export function bannerOf({urls, host, folder, authority}: RunningServer): string {
    const [url, ...others] = urls;
    const lines = [`Feed Business ERP ${VERSION} is serving at ${url}`, ...others.map(other => `  and at ${other}`)];
    if (isLoopback(host)) {
        lines.push('Only this machine can reach it. Add --host 0.0.0.0 to let phones in.');
    }
    if (authority) {
        lines.push(
            '',
            "To trust it, install this server's own certificate authority on each phone and computer:",
            `  Download  ${url}${AUTHORITY_PATH}`,
            `  Or copy   ${folder.authority}`,
            `  SHA-256   ${authority.fingerprint256}`,
            'Compare that fingerprint with the one the device shows.',
            '  Android   Settings > Security > Encryption & credentials > Install a certificate > CA certificate',
            '  iPhone    install the profile, then Settings > General > About > Certificate Trust Settings',
        );
    }
    return lines.join('\n');
}
