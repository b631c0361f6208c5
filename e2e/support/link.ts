import {gunzipSync} from 'node:zlib';
import type {Phone} from './phone';

type Loss = 'request' | 'reply';

/**
 * Puts the phone's socket behind a link that can lose a write, and restarts the app to do so. The function that it
 * gives loses the next write to a path, on its way there or only on its way back, and the socket with it.
 */
export async function unreliableLink(phone: Phone): Promise<(path: string | RegExp, what: Loss) => void> {
    let plan: {path: string | RegExp; what: Loss} | undefined;
    await phone.page.routeWebSocket(/events/, app => {
        const server = app.connectToServer();
        let lostReplyId: number | undefined;
        app.onMessage(text => {
            const {type, id, path} = JSON.parse(String(text));
            const planned = typeof plan?.path === 'string' ? plan.path === path : plan?.path.test(path);
            const what = type === 'request' && planned ? plan?.what : undefined;
            plan = what ? undefined : plan;
            lostReplyId = what === 'reply' ? id : lostReplyId;
            return what === 'request' ? app.close() : server.send(text);
        });
        server.onMessage(text => {
            const {type, id} = JSON.parse(String(typeof text === 'string' ? text : gunzipSync(text)));
            return type === 'reply' && id === lostReplyId ? app.close() : app.send(text);
        });
    });
    await restartOnline(phone);
    return (path, what) => {
        plan = {path, what};
    };
}

/** Reloads the app, and waits until its socket is ready, which is when it asks for the profile. */
export async function restartOnline({page}: Phone): Promise<void> {
    const ready = page.waitForResponse('**/me');
    await page.reload();
    await ready;
}
