import {constants} from 'node:os';

const STOP_SIGNALS = ['SIGTERM', 'SIGINT'] as const;

/**
 * Resolves on the first signal to stop. Later ones are ignored, because under npm a single Ctrl-C arrives twice:
 * from the terminal, and passed on by npm.
 */
export function stopSignal(...others: NodeJS.Signals[]): Promise<NodeJS.Signals> {
    return new Promise(resolve => [...STOP_SIGNALS, ...others].forEach(signal => process.on(signal, resolve)));
}

/** Dying of a signal would skip the `exit` listeners that remove unfinished files. */
export function exitTidilyOnSignal(...others: NodeJS.Signals[]): void {
    void stopSignal(...others).then(signal => process.exit(128 + constants.signals[signal]));
}
