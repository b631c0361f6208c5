import {BlockList, isIP, isIPv6} from 'node:net';
import {AsnConvert} from '@peculiar/asn1-schema';
import {
    GeneralName,
    GeneralSubtree,
    GeneralSubtrees,
    id_ce_nameConstraints,
    NameConstraints,
} from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';

/** With the range that carriers and private overlay networks use. */
const PRIVATE_NETWORKS = [
    '10.0.0.0/8',
    '172.16.0.0/12',
    '192.168.0.0/16',
    '100.64.0.0/10',
    '127.0.0.0/8',
    'fc00::/7',
    '::1/128',
];

function isWithin(networks: string[], address: string): boolean {
    const familyOf = (text: string): 'ipv4' | 'ipv6' => (isIPv6(text) ? 'ipv6' : 'ipv4');
    const list = new BlockList();
    for (const [base = '', bits] of networks.map(network => network.split('/'))) {
        if (familyOf(base) === familyOf(address)) {
            list.addSubnet(base, Number(bits), familyOf(base));
        }
    }
    return list.check(address, familyOf(address));
}

function isUnder(domain: string, name: string): boolean {
    return domain.startsWith('.') ? name.endsWith(domain) : name === domain || name.endsWith(`.${domain}`);
}

function subtrees(names: Partial<GeneralName>[]): GeneralSubtrees | undefined {
    return names.length > 0
        ? new GeneralSubtrees(names.map(name => new GeneralSubtree({base: new GeneralName(name)})))
        : undefined;
}

/** Limits an authority to private addresses and `names`, so that its key cannot pose as any other site. */
export function constraintsFor(names: string[]): x509.Extension {
    const hosts = names.filter(name => !isIP(name));
    const publicAddresses = names
        .filter(name => isIP(name) && !isWithin(PRIVATE_NETWORKS, name))
        .map(address => `${address}/${isIPv6(address) ? 128 : 32}`);
    // A permitted name brings all below it, which for a machine called "shop" would be a whole top-level domain.
    const bare = hosts.filter(host => !host.includes('.') && !hosts.some(other => isUnder(`.${host}`, other)));
    const constraints = new NameConstraints({
        permittedSubtrees: subtrees([
            ...hosts.map(dNSName => ({dNSName})),
            ...[...PRIVATE_NETWORKS, ...publicAddresses].map(iPAddress => ({iPAddress})),
        ]),
        excludedSubtrees: subtrees(bare.filter(host => host !== 'localhost').map(host => ({dNSName: `.${host}`}))),
    });
    return new x509.Extension(id_ce_nameConstraints, true, AsnConvert.serialize(constraints));
}

/** An authority made by the first release has none. */
export function constraintsOf(authority: string): x509.Extension | undefined {
    return new x509.X509Certificate(authority).getExtension(id_ce_nameConstraints) ?? undefined;
}

/** Those of `names` that the authority cannot vouch for. A single one would void the whole certificate. */
export function namesBeyond(authority: string, names: string[]): string[] {
    const extension = constraintsOf(authority);
    if (!extension) {
        return [];
    }
    const {permittedSubtrees = [], excludedSubtrees = []} = AsnConvert.parse(extension.value, NameConstraints);
    const covers = (trees: GeneralSubtree[], name: string): boolean =>
        trees.some(({base: {dNSName, iPAddress}}) =>
            isIP(name) ? iPAddress && isWithin([iPAddress], name) : dNSName && isUnder(dNSName, name),
        );
    return names.filter(name => !covers(permittedSubtrees, name) || covers(excludedSubtrees, name));
}
