/** Safari cannot vibrate, and Chromium logs an error for a page that asks before its first tap. */
export function vibrate(): void {
    if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive) {
        navigator.vibrate(400);
    }
}
