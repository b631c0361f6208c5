/** The phone's own app, or the browser build: from the home screen or in a tab. */
export const openedAs: 'native' | 'homeScreen' | 'tab' = 'native';

/** How to put the app on the home screen, unless it is there. */
export const homeScreenSteps: string | undefined = undefined;

/** The address that opened the app. What follows its `#` is then taken out of the address bar. */
export function takeOpeningAddress(): string {
    return '';
}
