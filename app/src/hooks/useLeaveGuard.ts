import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useAsk} from '../components/Questions';

/** Asks before Cancel or Android's back button drops typed text. Gives the way to leave without being asked. */
export function useLeaveGuard(hasTypedText: boolean): (go: () => void) => void {
    const navigation = useNavigation();
    const ask = useAsk();
    const finished = useRef(false);
    usePreventRemove(hasTypedText, async ({data}) => {
        const question = {title: 'Discard what you typed?', confirm: 'Discard', dismiss: 'Keep editing', danger: true};
        if (finished.current || (await ask(question))) {
            navigation.dispatch(data.action);
        }
    });
    return go => {
        finished.current = true;
        go();
    };
}
