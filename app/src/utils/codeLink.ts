/** A one-use code with the server that made it, which is all that its holder needs. */
export interface CodeLink {
    serverUrl: string;
    kind: 'invite' | 'reset';
    code: string;
}

const LINK = /(https:\/\/[^\s#?]{1,300}?)\/?(?:\?[^\s#]*)?#(invite|reset)=([A-Za-z\d]{8})/;

/** The code comes after the `#`, which a browser sends to no server, so it reaches no log. */
export function writeCodeLink({serverUrl, kind, code}: CodeLink): string {
    return `${serverUrl}/#${kind}=${code}`;
}

/** Finds the link anywhere in `text`, such as a whole chat message. A query is one that a chat app added. */
export function readCodeLink(text: string): CodeLink | undefined {
    const [, serverUrl, kind, code] = LINK.exec(text) ?? [];
    return serverUrl && code ? {serverUrl, kind: kind as CodeLink['kind'], code} : undefined;
}
