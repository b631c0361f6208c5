// Installs whatever the lockfile names and node_modules lacks. It runs before anything is installed,
// so it is plain JavaScript and uses nothing but Node.
import {spawnSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';

function packagesIn(lockfile) {
    return JSON.parse(readFileSync(lockfile, 'utf8')).packages;
}

function isInstalled() {
    // npm writes this file last, so an install that was cut short is not taken for a whole one.
    const receipt = 'node_modules/.package-lock.json';
    if (!existsSync(receipt)) {
        return false;
    }
    const installed = packagesIn(receipt);
    return Object.entries(packagesIn('package-lock.json'))
        .filter(([path, wanted]) => path.includes('node_modules/') && !wanted.optional)
        .every(([path, wanted]) => installed[path] && installed[path].version === wanted.version && existsSync(path));
}

/** False after an install without scripts, and after a change of Node's major version. */
function sqliteLoads() {
    return spawnSync(process.execPath, ['-e', 'require("better-sqlite3")(":memory:")']).status === 0;
}

function npm(...args) {
    // On Windows, npm is a batch file, which only a shell runs.
    const {status} = spawnSync('npm', args, {shell: process.platform === 'win32', stdio: 'inherit'});
    if (status !== 0) {
        process.exit(status ?? 1);
    }
}

if (!isInstalled()) {
    console.log('Installing dependencies. The first time takes a few minutes.');
    npm('install', '--include=dev', '--no-save', '--ignore-scripts');
}
if (!sqliteLoads()) {
    console.log('Setting up SQLite for this version of Node.');
    npm('rebuild', 'better-sqlite3', '--ignore-scripts=false');
}
