import {act, fireEvent} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard, Platform, StyleSheet} from 'react-native';
import {field, meanwhile} from '../../support/phone';

export const KEYBOARD_HEIGHT = 300;

/** The field that has the focus, as ReactEditText.kt and RCTTextInputComponentView.mm keep it. */
let focused;
export const keyboard = {shown: false};

/** The events that react-native-keyboard-controller's native half sends. */
function setShown(shown: boolean) {
    keyboard.shown = shown;
    for (const name of shown ? ['keyboardWillShow', 'keyboardDidShow'] : ['keyboardWillHide', 'keyboardDidHide']) {
        DeviceEventEmitter.emit(`KeyboardController::${name}`, {height: shown ? KEYBOARD_HEIGHT : 0});
    }
}

beforeEach(() => {
    setShown(false);
    jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => setShown(false));
});

const selectAll = () => focused.input.setSelection(0, focused.input.props.value.length);

/** Taps a field at the end of its text. On a tap, only Android honours `selectTextOnFocus`. */
export function touch(label: string) {
    return meanwhile(() => {
        const {instance: input} = field(label).parent;
        const {value, selectTextOnFocus} = input.props;
        focused = {label, input, selectsAtLayout: Platform.OS === 'android' && selectTextOnFocus};
        input.setSelection(focused.selectsAtLayout ? 0 : value.length, value.length);
        setShown(true);
        fireEvent(field(label), 'focus');
    });
}

/** Each key replaces the selection. A new font size lays the field out, and Android's first layout selects again. */
export async function pressKeys(keys: string) {
    const {label, input} = focused;
    const fontSize = () => StyleSheet.flatten(input.props.style).fontSize;
    for (const key of keys) {
        const [{value}, {start, end}, sizeBefore] = [input.props, input.selection, fontSize()];
        input.setSelection(start + 1, start + 1);
        await act(async () => fireEvent.changeText(field(label), value.slice(0, start) + key + value.slice(end)));
        if (focused.selectsAtLayout && fontSize() !== sizeBefore) {
            selectAll();
            focused.selectsAtLayout = false;
        }
    }
}

/** ReactEditText.onTouchEvent keeps a swipe if the field can scroll, as one line that is not at the left always can. */
export function keepsSwipes(label: string) {
    const {multiline, style} = field(label).props;
    return Platform.OS === 'android' && !multiline && ['center', 'right'].includes(StyleSheet.flatten(style).textAlign);
}

/** An open keyboard takes Android's Back for itself. Otherwise the activity hands it to BackHandler.android.js. */
export function pressBack() {
    return meanwhile(() => (keyboard.shown ? setShown(false) : DeviceEventEmitter.emit('hardwareBackPress')));
}
