import {useRef} from 'react';
import type {TextInput} from 'react-native';
import type {SelectOnFocusProps} from './keyboardProps';

/**
 * Props that select a field's text when it takes the focus, so that typing replaces it. React Native's own
 * `selectTextOnFocus` selects again on Android at the field's next layout, in the middle of typing, and on iOS only
 * when code gives the focus.
 */
export function useSelectOnFocus(value: string): SelectOnFocusProps {
    const input = useRef<Pick<TextInput, 'setSelection'>>(null);
    return {
        ref: field => {
            input.current = field;
        },
        onFocus: () => input.current?.setSelection(0, value.length),
    };
}
