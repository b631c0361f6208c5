import {clear, get, set} from 'idb-keyval';
import {watchOtherTabs} from './otherTabs';

/** In sessionStorage, which belongs to one tab: closing the tab signs out, and two tabs can be two members. */
const TAB_SECRET = 'feed-erp.session';
/** In localStorage: the name of the browser's one kept sign-in. IndexedDB holds its secret, its cache and no more. */
const KEPT_NAME = 'feed-erp.kept';
const CIPHER = 'AES-GCM';

interface Sealed {
    key: CryptoKey;
    iv: Uint8Array<ArrayBuffer>;
    data: ArrayBuffer;
}

/** The kept sign-in that this tab uses. */
let kept: string | null = null;

export function isKept(): boolean {
    return kept !== null;
}

async function seal(value: string): Promise<Sealed> {
    const extractable = false;
    const key = await crypto.subtle.generateKey({name: CIPHER, length: 256}, extractable, ['encrypt', 'decrypt']);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    return {key, iv, data: await crypto.subtle.encrypt({name: CIPHER, iv}, key, new TextEncoder().encode(value))};
}

async function readKept(name: string): Promise<string | null> {
    const sealed = await get<Sealed>(name);
    if (!sealed) {
        return null;
    }
    return new TextDecoder().decode(
        await crypto.subtle.decrypt({name: CIPHER, iv: sealed.iv}, sealed.key, sealed.data),
    );
}

export async function prepareVault(keep: boolean): Promise<void> {
    if (keep) {
        await clear();
        localStorage.setItem(KEPT_NAME, `signIn ${crypto.randomUUID()}`);
        void navigator.storage?.persist();
    }
    kept = keep ? localStorage.getItem(KEPT_NAME) : null;
    sessionStorage.clear();
}

export async function readSecret(): Promise<string | null> {
    const own = sessionStorage.getItem(TAB_SECRET);
    kept = own ? null : localStorage.getItem(KEPT_NAME);
    return kept ? readKept(kept) : own;
}

export async function saveSecret(value: string): Promise<void> {
    const name = kept;
    if (!name) {
        return sessionStorage.setItem(TAB_SECRET, value);
    }
    const sealed = await seal(value);
    if (name === localStorage.getItem(KEPT_NAME)) {
        await set(name, sealed);
    }
}

export async function clearSecret(): Promise<void> {
    const name = kept;
    kept = null;
    sessionStorage.removeItem(TAB_SECRET);
    // If another sign-in has taken its place, what is stored is that one's.
    if (name && [name, null].includes(localStorage.getItem(KEPT_NAME))) {
        localStorage.removeItem(KEPT_NAME);
        await clear();
    }
}

export async function shareSecret<Result>(act: (secret: string | null) => Promise<Result>): Promise<Result> {
    const name = kept;
    return name ? navigator.locks.request(name, () => readKept(name).then(act)) : act(null);
}

export function watchSecretEnd(onEnd: () => void): void {
    watchOtherTabs(() => kept && kept !== localStorage.getItem(KEPT_NAME) && onEnd());
}
