import JailMonkey from 'jail-monkey';

/** Whether the phone looks rooted or jailbroken. */
export function isRooted(): boolean {
    return JailMonkey.isJailBroken();
}
