import type {Duplicate} from '@feed-erp/domain';
import {useAsk} from '../components/Questions';
import {removeBookedDraft} from '../services/draft';
import type {RefusedWrite} from '../services/pendingWrites';
import {useWorkspace} from './useWorkspace';

const NOUNS: Record<Duplicate['kind'], string> = {
    order: 'order',
    payment: 'payment',
    refund: 'refund',
    receipt: 'delivery',
    customer: 'customer',
};

const IF_EXPECTED = 'A delivery that is still expected adds its stock when you confirm it. ';

/**
 * Shows the records that a write was refused for looking like, and resolves to whether the member said that it is the
 * same one. If it is another it is sent again, naming them. With no answer it stays refused.
 */
export function useDuplicateQuestion(): (write: RefusedWrite) => Promise<boolean> {
    const {writes, connection, draft, toast, member, formats} = useWorkspace();
    const ask = useAsk();
    return async write => {
        const {duplicates = [], duplicateIds} = write.problem?.facts ?? {};
        const noun = NOUNS[duplicates[0]?.kind ?? 'order'];
        const same = await ask({
            title: `Is this ${noun} already recorded?`,
            text: `Not saved yet: ${write.label}. ${write.name === 'receiveUnplanned' ? IF_EXPECTED : ''}Yours looks like:`,
            records: duplicates.map(({title, details, byMemberId, byName, at}) => [
                title,
                ...details,
                `Entered by ${byMemberId === member.id ? 'you' : byName}, ${formats.moment(at)}`,
            ]),
            confirm: 'It is the same one',
            deny: `It is another ${noun}`,
        });
        if (same) {
            if (write.name === 'bookOrder') {
                await removeBookedDraft(draft, write);
            }
            await writes.forget(write.slot);
            toast.setState({message: `Nothing was added, as that ${noun} is already recorded.`, done: false});
        } else if (same === false) {
            await writes.submit({...write, notDuplicateOf: duplicateIds}, connection.getState().offline);
        }
        return !!same;
    };
}
