/** The browser build is served by the server that it talks to. */
export const defaultServerUrl: string = window.location.origin;
