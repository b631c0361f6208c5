/** Has a browser fetch the server's version of the app, if it is another. A phone's own app is upgraded by installing. */
export function fetchUpgrade(): void {}

/** While `held`, a browser does not restart the app in a new version. */
export function useUpgradeHold(_held: boolean): void {}
