import {QueryObserver} from '@tanstack/react-query';
import {createAccount} from '../../src/services/account';
import {openWorkspace} from '../../src/services/workspace';
import {credentialsOf, elapse, fake, SERVER_URL} from './world';

/** A member's account, with no screens over it. */
export async function signedInAs(user) {
    const account = createAccount(fake.transport);
    await account.getState().enter(SERVER_URL, 'signIn', credentialsOf(user));
    return account;
}

export async function workspaceOf(account, scope = 'scope') {
    const workspace = await openWorkspace(account.getState().signedIn, scope);
    await elapse(500);
    return workspace;
}

/** Keeps a read live, as the screen in front does. Gives a way to look at its data. */
export function watch({reads, call}, name, input = {}) {
    const observer = new QueryObserver(reads, {queryKey: [name, input], queryFn: () => call(name, input)});
    observer.subscribe(() => undefined);
    return () => observer.getCurrentResult().data;
}
