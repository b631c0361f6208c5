import {constants} from 'node:os';

const STOP_SIGNALS = ['SIGTERM', 'SIGINT', 'SIGHUP'] as const;

/**
 * Resolves on the first signal to stop. Later ones are ignored, because under npm a single Ctrl-C arrives twice:
 * from the terminal, and passed on by npm.
 */
export function stopSignal(): Promise<NodeJS.Signals> {
    return new Promise(resolve => STOP_SIGNALS.forEach(signal => process.on(signal, resolve)));
}

/** Dying of a signal would skip the `exit` listeners that remove unfinished files. */
export function exitTidilyOnSignal(): void {
    void stopSignal().then(signal => process.exit(128 + constants.signals[signal]));
}
