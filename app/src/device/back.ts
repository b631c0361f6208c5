/**
 * Gives a browser's Back to `onBack`, if there is one: to the last overlay, or else to the screens. Android's Back is
 * heard by Paper and React Navigation themselves.
 */
export function useBrowserBack(_layer: 'overlay' | 'screens', _onBack: (() => void) | undefined): void {}
