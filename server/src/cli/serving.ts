import {randomBytes} from 'node:crypto';
import {tmpdir} from 'node:os';
import {ROLE_NAMES, ROLES} from '@feed-erp/domain';
import {attempt} from '../failure';
import {openForServing} from '../operations/serving/servedDatabase';
import {type ServerSettings, startServer} from '../operations/serving/server';
import {dataFolder} from '../storage/dataFolder';
import {withScratchFolder} from '../storage/durableFiles';
import {bannerOf} from './banner';
import {stopSignal} from './signals';

type Serving = Omit<ServerSettings, 'folder'>;

async function serveUntil(stopping: Promise<unknown>, settings: ServerSettings, footer: string[] = []): Promise<void> {
    const server = await startServer(settings);
    console.log([bannerOf(server), ...footer].join('\n'));
    await stopping;
    await server.stop();
}

export function serve(settings: Serving & {data: string}): Promise<void> {
    return serveUntil(stopSignal(), {...settings, folder: dataFolder(settings.data)});
}

export async function demo(settings: Serving): Promise<void> {
    const {DEMO_EMAILS, seedDemo} = await import('../demo/seed');
    const password = randomBytes(6).toString('hex');
    const signIns = [
        '',
        'Sign in to the sample company. It is deleted when this stops.',
        ...ROLES.map(role => `  ${ROLE_NAMES[role].padEnd(19)}${DEMO_EMAILS[role]}`),
        `Password: ${password}`,
    ];
    const stopping = stopSignal('SIGHUP');
    await attempt(`Cannot run the demo in ${tmpdir()}`, () =>
        withScratchFolder(tmpdir(), async scratch => {
            const folder = dataFolder(scratch);
            const store = await openForServing({folder});
            await seedDemo(store, {password}).finally(() => store.close());
            await serveUntil(stopping, {...settings, folder, noBackups: true}, signIns);
        }),
    );
}
