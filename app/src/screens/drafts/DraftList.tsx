import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {SectionHeader} from '../../components/Layout';
import {Row} from '../../components/Row';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {listDrafts} from '../../services/draft';
import {isAwaitingReply} from './bookingSlot';
import {describeTotal, draftTotals} from './pricing';

/** The orders that exist only on this device. Each is opened, and then booked by a tap. */
export function DraftList(): ReactElement {
    const {draft: store, writes, formats} = useWorkspace();
    const navigation = useAppNavigation();
    const drafts = listDrafts(useStore(store));
    const pending = useStore(writes.state);
    return (
        <>
            <SectionHeader title="Drafts" total={String(drafts.length)} />
            {drafts.map(draft => (
                <Row
                    key={draft.customer?.id ?? ''}
                    title={draft.customer ? `Draft for ${draft.customer.name}` : 'Draft with no customer yet'}
                    subtitle={draft.lines.map(line => line.productName).join(', ') || 'No products yet'}
                    figure={describeTotal(draftTotals(draft), formats)}
                    tags={[
                        {
                            label: isAwaitingReply(pending, draft.customer?.id) ? 'Not confirmed' : 'Not booked',
                            tone: 'attention',
                        },
                    ]}
                    cue="pencil-outline"
                    onPress={() =>
                        navigation.navigate('NewOrder', draft.customer ? {customer: draft.customer} : undefined)
                    }
                />
            ))}
        </>
    );
}
