import {ENDPOINTS, PROBLEM_STATUS, SOCKET} from '@feed-erp/domain';
import {REPLY_DEADLINE_MS, type Transport} from '../../src/services/transport';

const never = new Promise<never>(() => undefined);
const nextTurn = () => new Promise(resolve => setImmediate(resolve));

function endpointOf({method, path}) {
    const [route] = path.split('?');
    const matching = Object.keys(ENDPOINTS).filter(name => ENDPOINTS[name].method === method);
    const named = wanted => matching.find(name => ENDPOINTS[name].path === wanted);
    return named(route) ?? named(route.replace(/[\da-f-]{36}/, ':id'));
}

async function refusal(code, detail = 'The server refused this.', facts = {}) {
    const status = PROBLEM_STATUS[code];
    return {status, text: JSON.stringify({type: 'about:blank', title: code, status, code, detail, ...facts})};
}

const FATES = {lost: () => Promise.reject(new Error('The socket closed')), refused: () => refusal('wrong_state')};

/**
 * The in-memory fake: the real server behind the app's `Transport`, over a link that can be told to fail. Each order
 * to fail applies to the next request for that endpoint. The link's deadlines and pings run on the app's timers.
 */
export function createFake(app) {
    const requests = [];
    const plans = [];
    const sockets = new Set<{silent: boolean; drain(): Promise<void>; cut(code?: number): void}>();
    const working = new Set<Promise<unknown>>();
    const expired = new Set<string>();
    const tokensSeen = new Set<string>();
    const socketAttempts: number[] = [];
    let online = true;
    let life = 0;

    function track(work) {
        const done = () => working.delete(work);
        working.add(work);
        work.then(done, done);
        return work;
    }

    function presented(token) {
        tokensSeen.add(token);
        return expired.has(token) ? 'expired' : token;
    }

    async function deliver({method, path, token, body}) {
        const headers = token ? {authorization: `Bearer ${presented(token)}`} : {};
        const reply = await track(app.inject({method, url: path, headers, payload: body}).then(answer => answer));
        return {status: reply.statusCode, text: reply.body};
    }

    const transport: Transport = {
        send(request) {
            const name = endpointOf(request);
            requests.push({name, ...request});
            if (!online) {
                return Promise.reject(new TypeError('Network request failed'));
            }
            const index = plans.findIndex(plan => plan.name === name);
            const act = index < 0 ? pass => pass() : plans.splice(index, 1)[0].act;
            const sender = life;
            return new Promise((resolve, reject) => {
                const deadline = setTimeout(() => sender === life && reject(new Error('Aborted')), REPLY_DEADLINE_MS);
                act(() => deliver(request)).then(reply => {
                    clearTimeout(deadline);
                    return sender === life && resolve(reply);
                }, reject);
            });
        },

        listen(_serverUrl, greeting, {onMessage, onClose}) {
            let wire, heartbeat, answered, drained;
            track(new Promise(resolve => (answered = resolve)));
            const hear = text => sockets.has(socket) && !socket.silent && onMessage(JSON.parse(text));
            const socket = {
                silent: false,
                /** Frames keep their order, so a pong comes after whatever the server had sent. */
                async drain() {
                    if (wire) {
                        wire.ping();
                        await new Promise(resolve => (drained = resolve));
                    }
                },
                cut(code = 1006) {
                    answered();
                    drained?.();
                    clearInterval(heartbeat);
                    wire?.terminate();
                    return sockets.delete(socket) && !socket.silent && onClose(code);
                },
            };

            async function connect() {
                wire = await app.injectWS(SOCKET.path);
                wire.on('pong', () => drained());
                wire.on('close', code => socket.cut(code));
                wire.on('message', data => {
                    const {type} = JSON.parse(String(data));
                    answered();
                    if (type === 'ready' && sockets.has(socket)) {
                        heartbeat = setInterval(() => hear('{"type":"ping"}'), SOCKET.pingIntervalMs);
                    }
                    return type !== 'ping' && hear(String(data));
                });
                const {token, ...rest} = JSON.parse(greeting);
                wire.send(JSON.stringify({...rest, token: presented(token)}));
                return sockets.has(socket) || wire.terminate();
            }

            socketAttempts.push(Date.now());
            sockets.add(socket);
            track(online ? connect() : Promise.resolve().then(() => socket.cut()));
            return {
                send: request => transport.send({...request, onSocket: true}),
                ping: () => queueMicrotask(() => hear('{"type":"ping"}')),
                close: () => socket.cut(1005),
            };
        },
    };

    const plan = (name, act) => plans.push({name, act});

    function hold(name, act) {
        let release;
        const released = new Promise(resolve => (release = resolve));
        plan(name, pass => act(pass, released));
        return release;
    }

    return {
        transport,
        requests,
        /** When each socket was opened. */
        socketAttempts,
        sent: name => requests.filter(request => request.name === name),

        /** Answers with this problem, such as `unauthenticated` (401), `forbidden` (403) or `wrong_state` (409). */
        refuse: (name, ...problem) => plan(name, () => refusal(...problem)),
        /** Answers with this body, as a later release might. */
        answer: (name, body) => plan(name, async () => ({status: 200, text: JSON.stringify(body)})),
        /** Answers as a gateway does while the server behind it is away. */
        answerWithErrorPage: name => plan(name, async () => ({status: 502, text: '<h1>Bad Gateway</h1>'})),
        timeOut: (name, when: 'before' | 'after') =>
            plan(name, pass => (when === 'after' ? pass().then(() => never) : never)),
        /** Keeps the request from the server until the function returned is called, even after the app has given up. */
        holdRequest: (name, fate?: keyof typeof FATES) =>
            hold(name, (pass, released) => released.then(FATES[fate] ?? pass)),
        holdReply: name => hold(name, (pass, released) => pass().then(reply => released.then(() => reply))),
        /** The server turns down every access token used so far. */
        expireTokens: () => tokensSeen.forEach(token => expired.add(token)),

        goOffline() {
            online = false;
            sockets.forEach(socket => socket.cut());
        },
        goOnline: () => (online = true),
        /** The open sockets carry nothing more, and never say that they have closed. */
        silenceSockets: () => sockets.forEach(socket => (socket.silent = true)),
        /** The app's process has died: no reply or event on its way reaches it. */
        abandon() {
            life += 1;
            sockets.forEach(socket => Object.assign(socket, {silent: true}).cut());
        },

        /** Waits until the server has done all that has reached it, and its answers have been heard. */
        async idle() {
            do {
                await Promise.allSettled(working);
                await Promise.all([...sockets].map(socket => socket.drain()));
                await nextTurn();
            } while (working.size);
        },
    };
}
