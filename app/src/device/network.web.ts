// Not NetInfo: in Chromium it listens to navigator.connection in place of the online and offline events.
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
    const report = (): void => onChange(navigator.onLine);
    // Only Chromium tells of a move between Wi-Fi and mobile data.
    const {connection} = navigator as {connection?: EventTarget & {type?: string}};
    let type = connection?.type;
    function reportMove(): void {
        if (type !== connection?.type) {
            type = connection?.type;
            report();
        }
    }
    connection?.addEventListener('change', reportMove);
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    report();
    return () => {
        connection?.removeEventListener('change', reportMove);
        window.removeEventListener('online', report);
        window.removeEventListener('offline', report);
    };
}
