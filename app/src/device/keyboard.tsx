import type {PropsWithChildren, ReactElement, Ref} from 'react';
import {
    KeyboardAwareScrollView,
    KeyboardProvider,
    KeyboardStickyView,
    type KeyboardAwareScrollViewRef,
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

/** Rides on top of the keyboard. It must sit at the bottom edge of the window, so not above a tab bar. */
export function KeyboardFooter({children, bottomInset}: KeyboardFooterProps): ReactElement {
    return <KeyboardStickyView offset={{opened: bottomInset}}>{children}</KeyboardStickyView>;
}
