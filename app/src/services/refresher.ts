import {type ChangeEvent, type ChangeType, ENDPOINTS, type ReadName} from '@feed-erp/domain';
import type {Query, QueryClient} from '@tanstack/react-query';

/** Long enough to gather the events of one commit. */
const GATHER_MS = 10;
const FIRST_GAP_MS = 150;
const LONGEST_GAP_MS = 1_000;

function outdatersOf({queryKey: [name]}: Query): readonly ChangeType[] {
    return ENDPOINTS[name as ReadName].outdatedBy;
}

interface Refresher {
    after(event: ChangeEvent): void;
    everything(): void;
    close(): void;
}

/**
 * Refetches what events outdate: at once for a lone event, then at widening gaps through a burst. A read that is
 * under way finishes first and is then fetched again, since cancelling it would starve a slow connection.
 */
export function createRefresher(client: QueryClient): Refresher {
    const outdated = new Set<Query>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function flush(gap: number): void {
        timer = outdated.size ? setTimeout(() => flush(Math.min(gap * 2, LONGEST_GAP_MS)), gap) : undefined;
        const idle = new Set([...outdated].filter(read => read.state.fetchStatus === 'idle'));
        idle.forEach(read => outdated.delete(read));
        void client.invalidateQueries({predicate: read => idle.has(read)});
    }

    function outdate(predicate: (read: Query) => boolean): void {
        for (const read of client.getQueryCache().findAll({predicate})) {
            // Marked now, so that a screen opened before the flush does not take the old data for current.
            read.invalidate();
            outdated.add(read);
        }
        timer ??= setTimeout(() => flush(FIRST_GAP_MS), GATHER_MS);
    }

    return {
        after: ({type}) => outdate(read => outdatersOf(read).includes(type)),
        everything: () => outdate(() => true),
        close: () => clearTimeout(timer),
    };
}
