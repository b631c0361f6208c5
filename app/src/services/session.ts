import type {EndpointName, Input, Problem, Reply, SignIn} from '@feed-erp/domain';
import {callEndpoint, isUnauthenticated, type Server} from './api';
import type {Send, Transport} from './transport';

/** One member's sign-in on one server. */
export interface Session extends Server {
    transport: Transport;
    current(): SignIn;
    /** Calls with the access token. After a 401 it renews the token and sends the request once more. */
    call<Name extends EndpointName>(name: Name, input: Input<Name>, send?: Send): Promise<Reply<Name>>;
    /** Replaces a token that the server refused. Callers that arrive together share one refresh. */
    renew(refusedToken: string): Promise<void>;
    /** Renews a token that is near its end, so that no write has to be refused and wait for a new one. */
    renewAhead(): void;
    reloadProfile(): Promise<void>;
    newestRefreshToken(): Promise<string>;
}

interface SessionKeeper {
    onChange(signIn: SignIn): Promise<void>;
    onEnd(cause: Problem): void;
    /** Runs `act` while no other tab with this sign-in does, and gives it the sign-in as they left it. */
    share<Result>(act: (shared?: SignIn) => Promise<Result>): Promise<Result>;
}

/** An access token lasts 15 minutes. */
const RENEW_AFTER_MS = 12 * 60_000;

export function createSession(
    server: Pick<Session, 'transport' | 'serverUrl'>,
    first: SignIn,
    {onChange, onEnd, share}: SessionKeeper,
): Session {
    let signIn = first;
    let renewal: Promise<void> | undefined;
    // A token that was saved on the device is of unknown age.
    let renewedAt = -Infinity;

    function update(changes: Partial<SignIn>): Promise<void> {
        signIn = {...signIn, ...changes};
        return onChange(signIn);
    }

    /** A refresh token that another tab has replaced would end the sign-in, if it were sent or saved. */
    function inTurn<Result>(act: () => Promise<Result>): Promise<Result> {
        return share(({refreshToken} = signIn) => {
            signIn = {...signIn, refreshToken};
            return act();
        });
    }

    function endIfRefused(error: unknown): never {
        if (isUnauthenticated(error)) {
            onEnd(error);
        }
        throw error;
    }

    async function renew(refusedToken: string): Promise<void> {
        if (refusedToken === signIn.accessToken) {
            renewal ??= inTurn(async () => {
                const {refreshToken} = signIn;
                const renewed = await callEndpoint(server, 'refresh', {refreshToken}).catch(endIfRefused);
                renewedAt = Date.now();
                await update(renewed);
            }).finally(() => (renewal = undefined));
        }
        await renewal;
    }

    const call: Session['call'] = async (name, input, send) => {
        const route = send ? {...server, transport: {send}} : server;
        const token = signIn.accessToken;
        try {
            return await callEndpoint(route, name, input, token);
        } catch (error) {
            if (!isUnauthenticated(error)) {
                throw error;
            }
            await renew(token);
            return callEndpoint(route, name, input, signIn.accessToken).catch(endIfRefused);
        }
    };

    return {
        ...server,
        current: () => signIn,
        call,
        renew,
        renewAhead() {
            if (Math.abs(Date.now() - renewedAt) > RENEW_AFTER_MS) {
                // It is tried again at the next call of this, and at the latest when the token is refused.
                renew(signIn.accessToken).catch(() => undefined);
            }
        },
        async reloadProfile() {
            const profile = await call('getProfile', {});
            await inTurn(() => update(profile));
        },
        newestRefreshToken: () => inTurn(async () => signIn.refreshToken),
    };
}
