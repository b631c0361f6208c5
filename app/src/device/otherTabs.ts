/** Hears of each key that another tab of the browser stores, until the result is called. A phone runs one copy of the app. */
export function watchOtherTabs(_onStored: (key: string) => void): () => void {
    return () => undefined;
}
