import type {PropsWithChildren, ReactElement} from 'react';
import {Keyboard, ScrollView, View} from 'react-native';
import type {FormScrollProps, KeyboardFooterProps} from './keyboardProps';

// A browser makes room for its keyboard and scrolls to the focused field by itself.

export function KeyboardRoot({children}: PropsWithChildren): ReactElement {
    return <>{children}</>;
}

export function FormScroll({bottomOffset, ...props}: FormScrollProps): ReactElement {
    return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}

export async function hideKeyboard(): Promise<void> {
    Keyboard.dismiss();
}

export function useKeyboardHeight(): number {
    return 0;
}

export function KeyboardFooter({children}: KeyboardFooterProps): ReactElement {
    return <View>{children}</View>;
}
