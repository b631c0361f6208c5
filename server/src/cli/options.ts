import {Option} from 'commander';
import {z} from 'zod';
import {Failure} from '../failure';
import {hostNameOrAddress} from '../tls/names';

function wholeNumber(largest: number): z.ZodType<number, string> {
    const error = `must be a whole number from 0 to ${largest}`;
    return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number(error).max(largest, error));
}

function commaList(item: z.ZodType, error: string): z.ZodType<string[], string> {
    return z
        .string()
        .transform(text => text.split(',').map(each => each.trim()))
        .refine(items => items.every(each => item.safeParse(each).success), error);
}

const path = z.string().min(1, 'must be a path');
const toggle = z.union([z.boolean(), z.stringbool()], 'must be true or false').default(false);
const network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).refine(value => !value.endsWith('/0'));

/** Each option of the command, under its name in camel case. */
const OPTIONS = {
    data: {value: 'dir', help: 'the data folder', fallback: './data', schema: path},
    databaseUrl: {
        value: 'url',
        help: 'a PostgreSQL database, in place of SQLite in the data folder',
        schema: z.url({protocol: /^postgres(ql)?$/, error: 'must look like postgres://user@host/database'}).optional(),
    },
    backupDir: {
        value: 'dir',
        help: 'where daily backups go, in place of backups in the data folder',
        schema: path.optional(),
    },
    host: {
        value: 'address',
        help: 'the address to listen on; 0.0.0.0 lets phones in',
        fallback: '127.0.0.1',
        schema: z.string().refine(value => hostNameOrAddress.safeParse(value).success, 'must be an address or a name'),
    },
    port: {value: 'number', help: 'the port to listen on', fallback: '8443', schema: wholeNumber(65_535)},
    names: {
        value: 'list',
        help: 'more host names or addresses for the local certificate, with commas between',
        schema: commaList(hostNameOrAddress, 'must be host names or addresses, with commas between').default([]),
    },
    cert: {value: 'file', help: 'your own certificate chain (PEM), in place of the local one', schema: path.optional()},
    key: {value: 'file', help: "that certificate's private key (PEM)", schema: path.optional()},
    signup: {help: 'take any number of companies, not only the first', schema: toggle},
    noSignup: {help: 'refuse every new company, even the first', schema: toggle},
    confirm: {value: 'name', help: 'the name of the company to remove', schema: z.string().optional()},
    dumped: {help: 'say that the PostgreSQL database has just been backed up', schema: toggle},
    rateLimit: {
        value: 'number',
        help: 'requests a minute for a member or address; 0 lifts this and the limit on new companies',
        fallback: '600',
        schema: wholeNumber(1_000_000_000),
    },
    trustProxy: {
        value: 'list',
        help: 'addresses or networks of your reverse proxies, whose X-Forwarded-For is believed',
        schema: commaList(network, 'must be addresses or networks, such as 127.0.0.1,10.0.0.0/24').optional(),
    },
} satisfies Record<string, {value?: string; help: string; fallback?: string; schema: z.ZodType}>;

export type OptionName = keyof typeof OPTIONS;
export type Settings<Name extends OptionName> = {[Each in Name]: z.output<(typeof OPTIONS)[Each]['schema']>};

function flagOf(name: OptionName): string {
    return `--${name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)}`;
}

function variableOf(name: OptionName): string {
    return `FEED_${name.replace(/[A-Z]/g, '_$&').toUpperCase()}`;
}

export function optionFor(name: OptionName): Option {
    const {value, help, fallback}: {value?: string; help: string; fallback?: string} = OPTIONS[name];
    const sources = [variableOf(name), ...(fallback ? [`default ${fallback}`] : [])].join(', ');
    const option = new Option(value ? `${flagOf(name)} <${value}>` : flagOf(name), `${help} (${sources})`);
    // Commander would otherwise read --no-signup as the opposite of a --signup.
    option.negate = false;
    return option;
}

/**
 * Takes each setting from its option, else its variable, else its default. Commander's own reading of variables
 * would take FEED_NO_SIGNUP=false as true and an empty FEED_HOST as every address.
 */
export function readSettings<Name extends OptionName>(names: Name[], given: Record<string, unknown>): Settings<Name> {
    const entries = names.map(name => {
        const {schema, fallback}: {schema: z.ZodType; fallback?: string} = OPTIONS[name];
        const read = schema.safeParse(given[name] ?? (process.env[variableOf(name)] || fallback));
        if (!read.success) {
            throw new Failure(`${name in given ? flagOf(name) : variableOf(name)} ${read.error.issues[0]?.message}.`);
        }
        return [name, read.data];
    });
    return Object.fromEntries(entries);
}
