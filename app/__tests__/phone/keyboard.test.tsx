import {act, fireEvent} from '@testing-library/react-native';
import {Dimensions, StyleSheet} from 'react-native';
import {button, field, fill, see, tap} from '../support/phone';
import {launchIntoDraft} from '../support/steps';
import {allOrders, inNewWorld} from '../support/world';
import {keepsSwipes, keyboard, KEYBOARD_HEIGHT, pressKeys, touch} from './standIns/keyboard';
import {launchIntoNewCustomer} from './steps';

// The library's own record of the keyboard runs, on the stand-in's events. Its two views need a real layout.
jest.mock('react-native-keyboard-controller', () => {
    require('react-native').NativeModules.KeyboardController = {addListener() {}, removeListeners() {}};
    return {
        ...require('react-native-keyboard-controller/jest'),
        ...jest.requireActual('react-native-keyboard-controller/src/hooks/useKeyboardState'),
    };
});

const QUANTITY = 'Quantity of Calf Starter';

inNewWorld();
beforeAll(() => Dimensions.set({window: {width: 360, height: 740, scale: 2, fontScale: 1}}));

function closest(element, matches) {
    return element && (matches(element.props) ? element : closest(element.parent, matches));
}

describe('typing over a figure', () => {
    test('25 over 40 books 25, by one tap with the keyboard still open', async () => {
        await launchIntoDraft();
        await touch(QUANTITY);
        await pressKeys('25');
        expect(closest(field(QUANTITY), props => props.keyboardShouldPersistTaps === 'handled')).toBeTruthy();
        await tap('Book order');
        expect(await allOrders()).toMatchObject([{total: '6250.00'}]);
    });

    test('12500.50 arrives whole, though its figures shrink on the way', async () => {
        await launchIntoDraft();
        await touch(QUANTITY);
        await pressKeys('12500.50');
        expect(field(QUANTITY)).toHaveDisplayValue('12500.50');
        expect(StyleSheet.flatten(field(QUANTITY).props.style).fontSize).toBeLessThan(46);
    });

    test('an amount is replaced, and a name is added to', async () => {
        await launchIntoNewCustomer();
        await fill({'Credit limit (₹)': '5000'});
        await touch('Credit limit (₹)');
        await pressKeys('80');
        await touch('Name');
        await pressKeys(' 2');
        expect(field('Credit limit (₹)')).toHaveDisplayValue('80');
        expect(field('Name')).toHaveDisplayValue('Hill Poultry 2');
    });

    test('a swipe that starts on the quantity scrolls the form', async () => {
        await launchIntoDraft();
        expect(keepsSwipes(QUANTITY)).toBe(false);
    });
});

describe('the open keyboard', () => {
    test("leaves a picker's last row above it", async () => {
        await launchIntoDraft();
        await tap('Add product');
        const covered = props => StyleSheet.flatten(props.style)?.paddingBottom === KEYBOARD_HEIGHT;
        expect(closest(button(/^Layer Mash/), covered)).toBeNull();
        await touch('Search products');
        expect(closest(button(/^Layer Mash/), covered)).toBeTruthy();
    });

    test("carries a form's button, and the focused field is kept clear of both", async () => {
        await launchIntoNewCustomer();
        await touch('Village or town');
        const footer = closest(button('Save customer'), props => props.onLayout);
        await act(async () => fireEvent(footer, 'layout', {nativeEvent: {layout: {height: 68}}}));
        expect(closest(footer, props => props.offset)).toBeTruthy();
        expect(closest(field('Village or town'), props => 'bottomOffset' in props).props.bottomOffset).toBe(68);
    });

    test('closes for a question, whose buttons it would cover', async () => {
        await launchIntoNewCustomer();
        await touch('Name');
        await tap('Cancel');
        see('Discard what you typed?');
        expect(keyboard.shown).toBe(false);
    });
});
