import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../components/Button';
import {Notice} from '../components/Notice';
import {useAsk} from '../components/Questions';
import {useDuplicateQuestion} from '../hooks/useDuplicateQuestion';
import {useOffline, useWorkspace} from '../hooks/useWorkspace';
import {isUnseenRefusal, type PendingWrite} from '../services/pendingWrites';

interface Props {
    write: PendingWrite;
    strip?: boolean;
    /** After the answer to Send again, or the wait for one. */
    onResent?(): void;
}

const LOOK_FIRST = 'It may be saved already. Look for it in the list before you enter it again.';

/** A write whose reply never came. It can be sent again or dropped, and either way it is saved once at most. */
export function Unconfirmed({write, strip, onResent}: Props): ReactElement {
    const {writes} = useWorkspace();
    const offline = useOffline();
    const ask = useAsk();

    async function drop(): Promise<void> {
        const text = 'The server will say whether it was saved. If it was not, it never will be.';
        if (await ask({title: `Drop the ${write.label}?`, text, confirm: 'Drop it', danger: true})) {
            await writes.withdraw(write.slot);
        }
    }

    async function giveUp(): Promise<void> {
        const title = `Stop tracking the ${write.label}?`;
        if (await ask({title, text: LOOK_FIRST, confirm: 'Stop tracking', danger: true})) {
            await writes.forget(write.slot);
        }
    }

    const advice = offline ? 'Connect, then send it again or drop it.' : 'No reply came.';
    return (
        <Notice
            tone="attention"
            strip={strip}
            title={`Not confirmed: ${write.label}`}
            text={`${write.obstacle ?? advice} Sending again never makes a second one.`}>
            {!!write.obstacle && <Button label="Give up" look="bare" onPress={giveUp} />}
            <Button label="Drop" look="outlined" disabled={offline || write.asking} onPress={drop} />
            <Button
                label="Send again"
                disabled={offline}
                busy={write.asking}
                onPress={() => writes.resend(write.slot).then(onResent)}
            />
        </Notice>
    );
}

/** Every unconfirmed write, on every screen outside a form, so that none is forgotten. */
export function UnconfirmedWrites(): ReactElement | null {
    const {writes} = useWorkspace();
    const navigation = useNavigation();
    const askIfSame = useDuplicateQuestion();
    // One at a time, so that several never crowd the screen out.
    const write = useStore(writes.state, state => Object.values(state).find(each => each?.status === 'unconfirmed'));
    const unreadableSlot = useStore(writes.unreadable, ({slots}) => slots[0]);

    // That question needs no form, so a member who is still here is asked at once.
    async function askIfDuplicate(slot: string): Promise<void> {
        const answered = writes.state.getState()[slot];
        if (isUnseenRefusal(answered) && answered.problem.code === 'possible_duplicate' && navigation.isFocused()) {
            await askIfSame(answered);
        }
    }

    if (write?.status === 'unconfirmed') {
        return <Unconfirmed strip write={write} onResent={() => askIfDuplicate(write.slot)} />;
    }
    return unreadableSlot === undefined ? null : (
        <Notice strip tone="attention" title="Not confirmed: a change that this device cannot read" text={LOOK_FIRST}>
            <Button label="Dismiss" look="bare" onPress={() => writes.forget(unreadableSlot)} />
        </Notice>
    );
}
