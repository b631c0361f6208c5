import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../components/Button';
import {Notice} from '../components/Notice';
import {useDuplicateQuestion} from '../hooks/useDuplicateQuestion';
import {useWorkspace} from '../hooks/useWorkspace';
import {isUnseenRefusal} from '../services/pendingWrites';
import type {FormRoute} from '../services/storedWrites';

/** A reason can name every line of an order. Its form shows the whole. */
const REASON_LINES = 3;

/** A refusal that its form has not shown. It is on every screen and form, one at a time, until opened or dismissed. */
export function NotSaved(): ReactElement | null {
    const {writes} = useWorkspace();
    const navigation = useNavigation();
    const askIfSame = useDuplicateQuestion();
    const write = useStore(writes.state, state => Object.values(state).find(isUnseenRefusal));
    if (!write) {
        return null;
    }
    const {slot, label, problem, form} = write;

    // A second copy of a form that is still open under this one could send the same again.
    function goTo({name, params}: FormRoute): void {
        const routes = navigation.getState()?.routes ?? [];
        const open = routes.find(
            route => route.name === name && JSON.stringify(route.params) === JSON.stringify(params),
        );
        if (open !== routes.at(-1)) {
            navigation.dispatch(open ? StackActions.pop() : StackActions.push(name, params));
        }
    }

    return (
        <Notice strip tone="wrong" title={`Not saved: ${label}`} text={problem.message} lines={form && REASON_LINES}>
            <Button label="Dismiss" look="bare" onPress={() => writes.forget(slot)} />
            {(form || problem.code === 'possible_duplicate') && (
                <Button label="Open" onPress={() => (form ? goTo(form) : askIfSame(write))} />
            )}
        </Notice>
    );
}
