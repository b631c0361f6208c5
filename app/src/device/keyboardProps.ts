import type {PropsWithChildren, Ref} from 'react';
import type {ScrollView, ScrollViewProps, TextInput} from 'react-native';

export interface FormScrollProps extends ScrollViewProps {
    /** The height of a footer that rides on the keyboard, which the focused field must clear too. */
    bottomOffset?: number;
    ref?: Ref<ScrollView>;
}

export interface SelectOnFocusProps {
    ref?(field: Pick<TextInput, 'setSelection'> | null): void;
    onFocus(): void;
}

export interface KeyboardFooterProps extends PropsWithChildren {
    /** The safe-area padding that the children already have at the bottom. An open keyboard covers it. */
    bottomInset: number;
}
