/** A page cannot inspect the device that shows it, so the browser build never warns. */
export function isRooted(): boolean {
    return false;
}
