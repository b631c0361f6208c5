/** Android's log cuts an entry off at about 4,000 bytes. */
const LONGEST_PART = 1_500;

/**
 * Writes a screen's error to the device's own log (logcat, the iOS console or the browser's), which bounds itself and
 * sends nothing anywhere. It names the screen, and takes none of the screen's parameters or data.
 */
export function logScreenError(screen: string, error: unknown, componentStack?: string | null): void {
    const cause =
        error instanceof Error ? `${error.name}: ${error.message}` : 'Something other than an Error was thrown';
    console.error(
        `[FeedErp] ${screen}: ${cause.slice(0, LONGEST_PART)}${(componentStack ?? '').slice(0, LONGEST_PART)}`,
    );
}
