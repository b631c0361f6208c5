// Not NetInfo: in Chromium it listens to navigator.connection in place of the online and offline events.
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
    const report = (): void => onChange(navigator.onLine);
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    report();
    return () => {
        window.removeEventListener('online', report);
        window.removeEventListener('offline', report);
    };
}
