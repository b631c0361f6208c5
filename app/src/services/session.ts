import type {Problem, SignIn} from '@feed-erp/domain';
import {type Call, callEndpoint, isUnauthenticated, type Server} from './api';

/** One member's sign-in on one server. */
export interface Session extends Server {
    current(): SignIn;
    /** Calls with the access token. After a 401 it renews the token and sends the request once more. */
    call: Call;
    /** Replaces a token that the server refused. Callers that arrive together share one refresh. */
    renew(refusedToken: string): Promise<void>;
    reloadProfile(): Promise<void>;
}

interface SessionListeners {
    onChange(signIn: SignIn): Promise<void>;
    onEnd(cause: Problem): void;
}

export function createSession(server: Server, first: SignIn, {onChange, onEnd}: SessionListeners): Session {
    let signIn = first;
    let renewal: Promise<void> | undefined;

    function update(changes: Partial<SignIn>): Promise<void> {
        signIn = {...signIn, ...changes};
        return onChange(signIn);
    }

    function endIfRefused(error: unknown): never {
        if (isUnauthenticated(error)) {
            onEnd(error);
        }
        throw error;
    }

    async function renew(refusedToken: string): Promise<void> {
        if (refusedToken === signIn.accessToken) {
            renewal ??= callEndpoint(server, 'refresh', {refreshToken: signIn.refreshToken})
                .then(update, endIfRefused)
                .finally(() => (renewal = undefined));
        }
        await renewal;
    }

    const call: Call = async (name, input) => {
        const token = signIn.accessToken;
        try {
            return await callEndpoint(server, name, input, token);
        } catch (error) {
            if (!isUnauthenticated(error)) {
                throw error;
            }
            await renew(token);
            return callEndpoint(server, name, input, signIn.accessToken).catch(endIfRefused);
        }
    };

    return {
        ...server,
        current: () => signIn,
        call,
        renew,
        reloadProfile: async () => update(await call('getProfile', {})),
    };
}
