import type {SelectOnFocusProps} from './keyboardProps';

/**
 * Safari puts its caret in after the focus, so the text is selected again a moment later, unless typing has begun.
 * `selectTextOnFocus` selects then regardless, which on a busy device loses the first digits.
 */
function selectFocusedField(): void {
    const field = document.activeElement as HTMLInputElement;
    const {value} = field;
    field.select();
    setTimeout(() => field === document.activeElement && field.value === value && field.select());
}

export function useSelectOnFocus(): SelectOnFocusProps {
    return {onFocus: selectFocusedField};
}
