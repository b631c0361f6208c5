import {Problem, type SignIn} from '@feed-erp/domain';
import type {GuestCall} from '../core/call';
import {type Account, findAccount} from './identity';
import {signIn} from './signIns';

export function passwordWasSetBy(account: Account | undefined, clientRequestId: string | undefined): boolean {
    return !!clientRequestId && account?.passwordRequestId === clientRequestId;
}

/**
 * Android's HTTP client resends a request whose connection broke, and the first copy's success is what refuses the
 * second. Such a repeat is answered as a sign-in, so it lets in nobody who lacks the account's present password.
 */
export async function signInIfRepeated(
    call: GuestCall,
    {clientRequestId, email, password}: {clientRequestId?: string; email: string; password: string},
    refusal: unknown,
): Promise<SignIn> {
    const account = refusal instanceof Problem ? await call.store.read(db => findAccount(db, email)) : undefined;
    if (!passwordWasSetBy(account, clientRequestId)) {
        throw refusal;
    }
    call.markRepeated();
    return signIn(call, {email, password});
}
