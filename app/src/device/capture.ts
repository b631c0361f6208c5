export type Capture = {outcome: 'captured'; lat: number; lng: number} | {outcome: 'denied' | 'unavailable'};

/** A fix from a minute ago is still this shop; an older one may be the last village. Times are in milliseconds. */
export const fixOptions = {enableHighAccuracy: true, timeout: 20_000, maximumAge: 60_000};

/** The platforms' own timeout does not run while a prompt is open, and a prompt may never be answered. */
const deadlineMs = 60_000;

/** Ends an attempt that fails, or outlasts the deadline, as "unavailable". */
export function withinDeadline(attempt: Promise<Capture>): Promise<Capture> {
    return new Promise(resolve => {
        const giveUp = (): void => resolve({outcome: 'unavailable'});
        const timer = setTimeout(giveUp, deadlineMs);
        attempt.then(resolve, giveUp).finally(() => clearTimeout(timer));
    });
}
