import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {useOffline, useWorkspace} from '../hooks/useWorkspace';
import type {PendingWrite} from '../services/pendingWrites';
import {Button} from '../components/Button';
import {Notice} from '../components/Notice';
import {useAsk} from '../components/Questions';

interface Props {
    write: PendingWrite;
    strip?: boolean;
    onResend(): void;
}

/** A write whose reply never came, and the one tap that settles it. */
export function Unconfirmed({write, strip, onResend}: Props): ReactElement {
    const {writes} = useWorkspace();
    const offline = useOffline();
    const ask = useAsk();

    async function giveUp(): Promise<void> {
        const text = 'It may be saved already. Look for it in the list before you enter it again.';
        if (await ask({title: `Stop tracking the ${write.label}?`, text, confirm: 'Stop tracking', danger: true})) {
            await writes.forget(write.slot);
        }
    }

    const advice = offline ? 'Connect, then send it again.' : 'No reply came.';
    return (
        <Notice
            tone="attention"
            strip={strip}
            title={`Not confirmed: ${write.label}`}
            text={`${write.obstacle ?? advice} Sending again never makes a second one.`}>
            {!!write.obstacle && <Button label="Give up" look="bare" onPress={giveUp} />}
            <Button label="Send again" disabled={offline} busy={write.sending} onPress={onResend} />
        </Notice>
    );
}

/** Every unconfirmed write, on every screen outside a form, so that none is forgotten. */
export function UnconfirmedWrites(): ReactElement | null {
    const {writes} = useWorkspace();
    const ask = useAsk();
    // One at a time, so that several never crowd the screen out.
    const write = useStore(writes.state, state => Object.values(state).find(pending => pending?.unconfirmed));

    async function resend({slot, label}: PendingWrite): Promise<void> {
        const outcome = await writes.resend(slot);
        if (outcome.status === 'refused') {
            await ask({title: `Not saved: ${label}`, text: outcome.problem.message, dismiss: 'Close'});
        }
    }

    return write ? <Unconfirmed strip write={write} onResend={() => resend(write)} /> : null;
}
