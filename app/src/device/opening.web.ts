export const openedAs: 'homeScreen' | 'tab' = matchMedia('(display-mode: standalone)').matches ? 'homeScreen' : 'tab';

// Only Apple's browsers have this property.
const FIRST_STEP = 'standalone' in navigator ? 'tap Share' : "open the browser's menu";

export const homeScreenSteps: string | undefined =
    openedAs === 'tab'
        ? `To add this app to your home screen, ${FIRST_STEP} and choose Add to Home Screen.`
        : undefined;

export function takeOpeningAddress(): string {
    const {href, pathname} = location;
    history.replaceState(history.state, '', pathname);
    // A link that is opened in the app's own tab loads nothing by itself.
    window.addEventListener('hashchange', () => location.hash && location.reload());
    return href;
}
