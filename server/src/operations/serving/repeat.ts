/**
 * Runs `job` after `firstWaitMs`, and again after each wait that it gives. It must not reject. The function that this
 * returns ends the repeats, aborts the signal and waits for a run that is under way.
 */
export function repeat(firstWaitMs: number, job: (signal: AbortSignal) => Promise<number>): () => Promise<void> {
    const stopping = new AbortController();
    let timer: NodeJS.Timeout | undefined;
    let running: Promise<void> | undefined;

    function runAfter(waitMs: number): void {
        if (!stopping.signal.aborted) {
            timer = setTimeout(() => (running = job(stopping.signal).then(runAfter)), waitMs).unref();
        }
    }

    runAfter(firstWaitMs);
    return async () => {
        stopping.abort();
        clearTimeout(timer);
        await running;
    };
}
