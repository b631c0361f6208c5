import {fireEvent, render, screen} from '@testing-library/react-native';
import {Linking, View} from 'react-native';
import {PhoneLink} from '../../src/components/PhoneLink';
import {Row} from '../../src/components/Row';
import {paperTheme} from '../../src/styles/libraryThemes';
import {DARK, LIGHT} from '../../src/styles/theme';
import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';

test.each([
    ['98765 43210', 'tel:9876543210'],
    ['+91 (98765) 43-210', 'tel:+919876543210'],
    ['Shop 2: 98765 43210 / 91234 56789', 'tel:9876543210'],
    ['९८७६५ ४३२१०', 'tel:9876543210'],
])('%s dials %s', (phone, address) => {
    const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    render(<PhoneLink phone={phone} />);
    fireEvent.press(screen.getByRole('button', {name: `Call ${phone}`}));
    expect(open).toHaveBeenLastCalledWith(address);
});

test("a row's checkbox and the row are tapped apart", () => {
    const [onChange, onPress] = [jest.fn(), jest.fn()];
    render(<Row title="Lake Dairy" checkbox={{label: 'Load', checked: false, onChange}} onPress={onPress} />);
    fireEvent.press(screen.getByRole('checkbox', {name: 'Load', checked: false}));
    expect([onChange.mock.calls, onPress.mock.calls]).toEqual([[[true]], []]);
    fireEvent.press(screen.getByRole('button', {name: 'Lake Dairy'}));
    expect([onChange.mock.calls, onPress.mock.calls]).toEqual([[[true]], [[]]]);
});

test.each([
    ['light', LIGHT, MD3LightTheme],
    ['dark', DARK, MD3DarkTheme],
])("none of Paper's own hues is left in %s", (_, colors, stock) => {
    const kept = Object.entries(paperTheme(colors).colors).filter(([name, value]) => stock.colors[name] === value);
    expect(kept.map(([name]) => name)).toEqual(['shadow', 'scrim']);
});

test.each([
    [{style: {opacity: 0.6}}, 1],
    [{'aria-hidden': true}, 1],
    [{pointerEvents: 'none'}, 1],
    [{style: {padding: 4}}, 0],
    [{style: {opacity: 0.6}, collapsable: false}, 0],
])('a View that drops %j is reported %d times by the flattening check', (props, times) => {
    const report = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    render(<View {...props} children={<View />} />);
    screen.rerender(<View collapsable={props.collapsable} children={<View />} />);
    expect(report).toHaveBeenCalledTimes(times);
    report.mockRestore();
});
