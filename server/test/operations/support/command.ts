import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';

export const REPOSITORY = fileURLToPath(new URL('../../../..', import.meta.url));
export const BUILT_COMMAND = [process.execPath, join(REPOSITORY, 'dist/feed-erp.mjs')];

/** Only so that a command which hangs fails its test rather than the whole run. */
const GIVE_UP_MS = 30 * 60_000;

/** A developer's own settings must not steer a test to their data. */
export const CLEAN_ENV = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^(FEED_|NODE_TEST_)/.test(name)),
);

const scratchRoot = mkdtempSync(join(tmpdir(), 'feed-erp-test-'));
process.once('exit', () => rmSync(scratchRoot, {recursive: true, force: true}));

export function scratch() {
    return mkdtempSync(join(scratchRoot, 'folder-'));
}

export interface Launch {
    env?: Record<string, string>;
    cwd?: string;
    command?: string[];
}

export function launch(args: string[], {env, cwd = scratch(), command = BUILT_COMMAND}: Launch = {}) {
    const [program, ...rest] = [...command, ...args];
    const child = spawn(program, rest, {cwd, env: {...CLEAN_ENV, ...env}, timeout: GIVE_UP_MS, killSignal: 'SIGKILL'});
    const output = {stdout: '', stderr: ''};
    child.stdout.setEncoding('utf8').on('data', text => (output.stdout += text));
    child.stderr.setEncoding('utf8').on('data', text => (output.stderr += text));
    const ended = once(child, 'close').then(([status, signal]) => ({status, signal, ...output}));
    return {child, output, ended};
}

/** Runs a command that must succeed, and gives what it printed. */
export async function succeeds(args: string[], options?: Launch) {
    const {status, stdout, stderr} = await launch(args, options).ended;
    assert.equal(status, 0, stdout + stderr);
    return stdout;
}

/** Runs a command that must fail with a single line that has each of `expected`, and gives that line. */
export async function fails(args: string[], expected: string[], options?: Launch) {
    const {child, ended} = launch(args, options);
    child.stdout.on('data', text => text.includes('is serving at') && child.kill());
    const {status, stdout, stderr} = await ended;
    assert.equal(status, 1, stdout + stderr);
    assert.match(stderr, /^[^\n]+\n$/);
    expected.forEach(words => assert.ok(stderr.includes(words), `"${words}" is not in: ${stderr}`));
    return stderr;
}

/** A test of node:test, or whatever else cleans up at its end. */
export interface Scope {
    after(cleanUp: () => unknown): unknown;
}

export async function inScope(work: (scope: Scope) => Promise<void>) {
    const cleanUps: (() => unknown)[] = [];
    await work({after: cleanUp => cleanUps.push(cleanUp)}).finally(() => Promise.all(cleanUps.map(run => run())));
}

/** Starts `serve` or `demo` on a free port and waits for its banner. It is stopped when `t` ends. */
export async function start(t: Scope, args: string[], options?: Launch) {
    const {child, output, ended} = launch([...args, '--port', '0'], options);
    const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
        child.kill(signal);
        return ended;
    };
    t.after(() => stop());
    await new Promise((resolve, reject) => {
        child.stdout.on('data', () => output.stdout.includes('is serving at') && resolve(undefined));
        void ended.then(({stdout, stderr}) => reject(new Error(`The server ended: ${stdout}${stderr}`)));
    });
    const banner = output.stdout;
    const port = Number(/is serving at \S+:(\d+)/.exec(banner)![1]);
    const authorityFile = /Or copy +(.+)/.exec(banner)?.[1];
    return {
        banner,
        output,
        stop,
        pid: child.pid!,
        port,
        url: `https://127.0.0.1:${port}`,
        ca: authorityFile && readFileSync(authorityFile, 'utf8'),
    };
}

export type Serving = Awaited<ReturnType<typeof start>>;

export function serve(t: Scope, data: string, args: string[] = [], options?: Launch) {
    return start(t, ['serve', '--data', data, '--rate-limit', '0', '--signup', ...args], options);
}

/**
 * The built command, unable to make any file larger than `kilobytes`. With `logIsFull`, its errors go to a file
 * that is already that large.
 */
export function withFileSizeLimit(kilobytes: number, {logIsFull = false} = {}): Launch {
    const cwd = scratch();
    writeFileSync(join(cwd, 'log'), Buffer.alloc(kilobytes * 1024));
    // The shell counts in blocks of 512 bytes.
    const script = `ulimit -f ${kilobytes * 2} && exec "$@" ${logIsFull ? '2>>log' : ''}`;
    return {cwd, command: ['sh', '-c', script, 'sh', ...BUILT_COMMAND]};
}

/** The built command, with a clock that is `milliseconds` ahead of the machine's. */
export function withClockAhead(milliseconds: number): Launch {
    const preload = `const Real = Date, now = () => Real.now() + ${milliseconds};
        globalThis.Date = new Proxy(Real, {
            construct: (_, given, target) => Reflect.construct(Real, given.length ? given : [now()], target),
            get: (_, name) => (name === 'now' ? now : Real[name]),
        });`;
    const [node, command] = BUILT_COMMAND;
    return {command: [node, '--import', `data:text/javascript,${encodeURIComponent(preload)}`, command]};
}

/** The built command, which dies rather than let its heap grow past 200 MB. */
export const WITH_MEMORY_CAP: Launch = {env: {NODE_OPTIONS: '--max-old-space-size=200'}};

/** Gives the first truthy answer of `probe`. */
export async function until<Answer>(probe: () => Answer | Promise<Answer>, what: string, seconds = 60) {
    for (const end = performance.now() + seconds * 1000; performance.now() < end; await sleep(25)) {
        const answer = await probe();
        if (answer) {
            return answer;
        }
    }
    return assert.fail(`Gave up waiting for ${what}`);
}

/** Gives what `work` gives, and fails if that takes longer than `seconds`. */
export async function within<Result>(seconds: number, work: Promise<Result>) {
    const started = performance.now();
    const result = await work;
    assert.ok(performance.now() - started < seconds * 1000, `It took ${Math.round(performance.now() - started)} ms`);
    return result;
}
