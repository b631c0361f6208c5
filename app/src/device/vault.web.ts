// sessionStorage belongs to one tab, so closing the tab signs out and two tabs can be two members.
const key = 'feed-erp.session';

export async function readSecret(): Promise<string | null> {
    return sessionStorage.getItem(key);
}

export async function saveSecret(value: string): Promise<void> {
    sessionStorage.setItem(key, value);
}

export async function clearSecret(): Promise<void> {
    sessionStorage.removeItem(key);
}
