#!/usr/bin/env node
import {fileURLToPath} from 'node:url';
import {Command} from 'commander';
import {VERSION} from '../operations/version';
import {acceptClock, backup, check, move, remove, resetPassword, restore} from './maintenance';
import {type OptionName, optionFor, readSettings, type Settings} from './options';
import {printError, withoutPasswords} from './output';
import {demo, serve} from './serving';

// The build puts the browser app beside the command.
const webRoot = fileURLToPath(new URL('web', import.meta.url));

const program = new Command('feed-erp')
    .description('The server of Feed Business ERP')
    .version(VERSION)
    .configureOutput({outputError: (text, write) => write(withoutPasswords(text))});

function command<Name extends OptionName>(
    usage: string,
    summary: string,
    names: Name[],
    run: (settings: Settings<Name>, argument: string) => Promise<void>,
): void {
    const added = program.command(usage).description(summary);
    names.forEach(name => added.addOption(optionFor(name)));
    added.action(() => run(readSettings(names, added.opts()), added.processedArgs[0]));
}

command(
    'serve',
    'serve the API and the browser app',
    [
        'data',
        'databaseUrl',
        'backupDir',
        'host',
        'port',
        'names',
        'cert',
        'key',
        'signup',
        'noSignup',
        'rateLimit',
        'trustProxy',
    ],
    settings => serve({...settings, webRoot}),
);
command('demo', 'serve a sample company, and delete it on exit', ['host', 'port', 'names', 'rateLimit'], settings =>
    demo({...settings, webRoot}),
);
command('check', 'check that the books balance', ['data', 'databaseUrl'], check);
command('backup <file>', 'write a backup, also while serving', ['data', 'databaseUrl'], backup);
command('restore <file>', 'unpack a backup into a folder with no data', ['data'], restore);
command('reset-password <email>', 'print a one-use code for a new password', ['data', 'databaseUrl'], resetPassword);
command(
    'remove-company <email>',
    "back up, then delete this member's company and all of its records",
    ['data', 'databaseUrl', 'backupDir', 'confirm', 'dumped'],
    remove,
);
command(
    'accept-clock',
    'take writes again after the clock was ahead and has been put right',
    ['data', 'databaseUrl'],
    acceptClock,
);
command('move-to-postgres', 'copy the SQLite data into an empty PostgreSQL database', ['data', 'databaseUrl'], move);

// Whatever this process creates, SQLite's own files included, is for its owner alone.
process.umask(0o077);
// A log on a full disk must not end the server just when it has a failure to report.
[process.stdout, process.stderr].forEach(stream => stream.on('error', () => undefined));
// Node undoes nohup, so closing the terminal would otherwise end the server or a backup.
process.on('SIGHUP', () => undefined);

await program.parseAsync().catch(error => {
    printError(error);
    process.exitCode = 1;
});
