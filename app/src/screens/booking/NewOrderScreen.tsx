import type {DirectoryEntry} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {useStore} from 'zustand';
import {IconButton} from '../../components/Button';
import {useAsk} from '../../components/Questions';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {RouteProps} from '../../navigation/routes';
import {useShowAfterForm} from '../../hooks/useShowAfterForm';
import {blankDraft, findDraft, isStarted, removeDraft, saveDraft} from '../../services/draft';
import {BookingForm} from './BookingForm';
import {bookingSubject} from './bookingSlot';
import {draftTotals} from './pricing';
import {useOrderForm} from './useOrderForm';

/** Opens the customer's draft, or starts one. */
export function NewOrderScreen({route: {params}}: RouteProps<'NewOrder'>): ReactElement {
    const {draft: store, writes, formats} = useWorkspace();
    const ask = useAsk();
    const show = useShowAfterForm();
    const [customer, setCustomer] = useState(params?.customer ?? null);
    const draft = useStore(store, state => findDraft(state, customer?.id)) ?? blankDraft(customer);

    const form = useOrderForm({
        endpoint: 'bookOrder',
        subject: useStore(writes.state, pending => bookingSubject(pending, customer?.id)),
        draft,
        totalsOf: draftTotals,
        requestFor: (input, sent) => ({
            input,
            label: `order of ${formats.money(draftTotals(sent).total)} for ${customer?.name}`,
        }),
        onChange: changed => saveDraft(store, changed),
        onSaved: ({id}) => show('Order', {id}),
    });

    /** What has been written moves to the chosen customer, unless that would overwrite a draft of theirs. */
    async function choose(chosen: DirectoryEntry): Promise<void> {
        const theirs = findDraft(store.getState(), chosen.id);
        if (chosen.id === customer?.id) {
            return;
        }
        if (!theirs || !isStarted(theirs)) {
            saveDraft(store, {...draft, customer: chosen}, draft);
        } else if (isStarted(draft)) {
            const text = 'Each customer has one draft. This one stays under Drafts, in Orders.';
            if (!(await ask({title: `${chosen.name} already has a draft`, text, confirm: 'Open their draft'}))) {
                return;
            }
        }
        form.reset();
        setCustomer(chosen);
    }

    async function discard(): Promise<void> {
        if (await ask({title: 'Discard this order?', confirm: 'Discard', dismiss: 'Keep editing', danger: true})) {
            form.reset();
            await removeDraft(store, customer?.id);
        }
    }

    return (
        <BookingForm
            form={form}
            title="New order"
            submitLabel="Book order"
            actions={
                isStarted(draft) &&
                !form.write.pending && (
                    <IconButton label="Discard this order" icon="trash-can-outline" onPress={discard} />
                )
            }
            onChooseCustomer={choose}
        />
    );
}
