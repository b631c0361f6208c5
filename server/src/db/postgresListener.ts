import pg from 'pg';
import type {Notice, Publish} from './store';

export const NOTICE_CHANNEL = 'feed_erp';

const RETRY_MS = 500;
const PROBE_MS = 10_000;

/** Delivers every server's notices, reconnecting for as long as it takes, until the function it returns is called. */
export async function listenForNotices(config: pg.ClientConfig, deliver: Publish): Promise<() => Promise<void>> {
    let client: pg.Client;
    let timer: NodeJS.Timeout | undefined;
    let stopped = false;

    async function connect(): Promise<void> {
        const fresh = new pg.Client({...config, query_timeout: PROBE_MS});
        client = fresh;
        // An error is followed by `end`, or fails the next probe.
        fresh.on('error', () => undefined);
        fresh.on('notification', ({payload}) => payload && deliver(JSON.parse(payload) as Notice));
        try {
            await fresh.connect();
            await fresh.query(`listen ${NOTICE_CHANNEL}`);
        } catch (error) {
            await fresh.end();
            throw error;
        }
        // A connection that only listens would never learn that the network has dropped it.
        const probe = setInterval(() => fresh.query('select 1').catch(() => fresh.end()), PROBE_MS);
        fresh.once('end', () => {
            clearInterval(probe);
            reconnectSoon();
        });
    }

    function reconnectSoon(): void {
        if (!stopped) {
            timer = setTimeout(() => connect().then(() => deliver({kind: 'gap'}), reconnectSoon), RETRY_MS);
        }
    }

    await connect();
    return async () => {
        stopped = true;
        clearTimeout(timer);
        await client.end();
    };
}
