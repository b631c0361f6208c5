import type {SelectOnFocusProps} from './keyboardProps';

export function useSelectOnFocus(): SelectOnFocusProps {
    return {selectTextOnFocus: true};
}
