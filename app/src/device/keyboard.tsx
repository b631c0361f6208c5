import type {PropsWithChildren, ReactElement, Ref} from 'react';
import {
    KeyboardAwareScrollView,
    KeyboardController,
    KeyboardProvider,
    KeyboardStickyView,
    type KeyboardAwareScrollViewRef,
    useKeyboardState,
} from 'react-native-keyboard-controller';
import type {FormScrollProps, KeyboardFooterProps} from './keyboardProps';

export function KeyboardRoot({children}: PropsWithChildren): ReactElement {
    return <KeyboardProvider>{children}</KeyboardProvider>;
}

/** Scrolls the focused field clear of the keyboard. A tap on a button works at once, without closing it first. */
export function FormScroll({ref, ...props}: FormScrollProps): ReactElement {
    return (
        <KeyboardAwareScrollView
            ref={ref as Ref<KeyboardAwareScrollViewRef>}
            keyboardShouldPersistTaps="handled"
            {...props}
        />
    );
}

/** Resolves once it has gone. */
export function hideKeyboard(): Promise<void> {
    return KeyboardController.dismiss();
}

/** How much of the window's bottom the keyboard covers. Drawn edge to edge, neither platform shrinks the window. */
export function useKeyboardHeight(): number {
    return useKeyboardState(({isVisible, height}) => (isVisible ? height : 0));
}

/** Rides on top of the keyboard. It must sit at the bottom edge of the window, so not above a tab bar. */
export function KeyboardFooter({children, bottomInset}: KeyboardFooterProps): ReactElement {
    return <KeyboardStickyView offset={{opened: bottomInset}}>{children}</KeyboardStickyView>;
}
