import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {App} from '../../src/App';
import {REPLY_DEADLINE_MS} from '../../src/services/transport';
import {credentialsOf, elapse, fake} from './world';

/** Long enough for a tap's requests, the refetches that they cause and a search's pause. */
const MOMENT_MS = 500;

export const wait = (ms = MOMENT_MS) => elapse(ms, act);
export const waitOutTheDeadline = () => wait(REPLY_DEADLINE_MS + 2_000);

export async function launch() {
    render(<App transport={fake.transport} />);
    await wait();
}

/** Kills the app, with whatever it had under way, and starts it again, at once or later. */
export async function restart(closedMs = 0) {
    const reopenedAt = Date.now() + closedMs;
    fake.abandon();
    // This also sets the clock back to its start.
    jest.clearAllTimers();
    jest.setSystemTime(reopenedAt);
    await act(async () => screen.unmount());
    await launch();
}

/** Does something away from the phone, and gives the phone a moment to hear of it. */
export async function meanwhile(job) {
    let result;
    await act(async () => (result = await job()));
    await wait();
    return result;
}

export const button = name => screen.getByRole('button', {name});
export const field = label => screen.getByLabelText(label);

async function press(control, times = 1) {
    expect(control).toBeEnabled();
    // A handler's promise is not awaited: it may be waiting for the clock, or for the next tap.
    await act(async () => {
        for (let count = 0; count < times; count += 1) {
            fireEvent.press(control);
        }
    });
    await wait();
}

/** Taps each button in turn. */
export async function tap(...names) {
    for (const name of names) {
        await press(button(name));
    }
}

export const choose = name => press(screen.getByRole('radio', {name}));
export const tick = name => press(screen.getByRole('checkbox', {name}));
/** On iOS a tab is a button that is selected or not. */
const tabControls = () =>
    screen
        .getAllByRole(Platform.OS === 'ios' ? 'button' : 'tab')
        .filter(control => control.props.accessibilityState.selected !== undefined);
export const tabs = () => tabControls().map(control => control.props.accessibilityLabel);
export const tab = label => tabControls().find(control => control.props.accessibilityLabel.startsWith(label));
export const openTab = label => press(tab(label));

/** Both taps land before the screen has been drawn again. */
export const doubleTap = name => press(button(name), 2);

/** The touch screen's clock, which runs on from one test to the next. */
let touchedAt = 0;

/** Taps at a point, and lets `thenMs` pass. Other taps here have no position, as a screen reader's have none. */
export async function tapAt(control, {x = 200, y = 700, thenMs = 200} = {}) {
    const nativeEvent = {pageX: x, pageY: y, timestamp: touchedAt};
    await act(async () => {
        fireEvent.press(control, {nativeEvent});
    });
    touchedAt += thenMs;
    await wait(thenMs);
}

beforeEach(() => {
    touchedAt += 60_000;
});

/** Types into each field, by its label. */
export async function fill(values) {
    for (const [label, text] of Object.entries(values)) {
        await act(async () => fireEvent.changeText(field(label), text));
    }
}

export async function signIn(user) {
    const {email, password} = credentialsOf(user);
    await fill({'E-mail': email, Password: password});
    await tap('Sign in');
}

export async function launchAs(user) {
    await launch();
    await signIn(user);
}

/** Finds words that are shown, or that a screen reader is given for a row or a figure. */
const showing = words => [...screen.queryAllByText(words), ...screen.queryAllByLabelText(words)];

export function see(...all) {
    for (const words of all) {
        if (!showing(words).length) {
            const shown = screen
                .queryAllByText(/./)
                .map(text => text.children.filter(part => typeof part === 'string').join(''));
            throw new Error(`Expected to see ${words} among: ${shown.join(' | ')}`);
        }
    }
}

export function seeNo(...all) {
    expect(all.filter(words => showing(words).length)).toEqual([]);
}

/** The title of the screen in front. */
export const title = () => screen.getAllByRole('heading')[0].children.join('');
