import type {DirectoryEntry} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {useStore} from 'zustand';
import {IconButton} from '../../components/Button';
import type {Fact} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {useAsk} from '../../components/Questions';
import {useShowAfterForm} from '../../hooks/useShowAfterForm';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useTrackedWrite} from '../../hooks/useWrite';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {blankDraft, type Draft, findDraft, isStarted, moveDraft, removeDraft, saveDraft} from '../../services/draft';
import {isPending} from '../../services/pendingWrites';
import {bookingSubject} from '../drafts/bookingSlot';
import {draftTotals} from '../drafts/pricing';
import {BookingForm} from './BookingForm';
import {moveQuestion, rateChanges} from './questions';
import {useOrderForm} from './useOrderForm';

/** Opens the customer's draft, or starts one. */
export function NewOrderScreen({route: {params}}: RouteProps<'NewOrder'>): ReactElement {
    const {draft: store, writes, formats, directory, priceLists} = useWorkspace();
    const [newRates, setNewRates] = useState<Fact[]>([]);
    const ask = useAsk();
    const show = useShowAfterForm();
    const navigation = useAppNavigation();
    const customer = params?.customer ?? null;
    const subject = useStore(writes.state, pending => bookingSubject(pending, customer?.id));
    const stored = useStore(store, state => findDraft(state, customer?.id));
    const booking = useTrackedWrite('bookOrder', subject);
    // A held form shows what was sent, whatever another tab has typed since.
    const draft = (isPending(booking) && (booking.typed as Draft | undefined)) || stored || blankDraft(customer);

    const form = useOrderForm({
        endpoint: 'bookOrder',
        subject,
        draft,
        totalsOf: draftTotals,
        requestFor: (input, sent) => ({
            input,
            label: `order of ${formats.money(draftTotals(sent).total)} for ${customer?.name}`,
            typed: sent,
        }),
        onChange(changed) {
            setNewRates([]);
            saveDraft(store, changed);
        },
        onSaved: ({id}) => show('Order', {id}),
    });

    /** Whether what has been written goes with them. Nothing, if the user would rather not turn to them at all. */
    async function movesTo(chosen: DirectoryEntry): Promise<boolean | undefined> {
        const theirs = findDraft(store.getState(), chosen.id);
        if (isStarted(draft) && theirs && isStarted(theirs)) {
            const text = 'Each customer has one draft. This one stays under Drafts, in Orders.';
            return ask({title: `${chosen.name} already has a draft`, text, deny: 'Open their draft'});
        }
        return !customer || !isStarted(draft) || ask(moveQuestion(draft, chosen, formats));
    }

    /** Gives the rates that the move has changed. */
    function moveTo(chosen: DirectoryEntry): Fact[] {
        const listId = directory.state.getState().copy?.byId.get(chosen.id)?.priceListId;
        moveDraft(store, customer?.id, chosen, priceLists.discountsOf(listId));
        return rateChanges(draft, findDraft(store.getState(), chosen.id) ?? draft, formats);
    }

    async function choose(chosen: DirectoryEntry): Promise<void> {
        const moves = chosen.id === customer?.id ? undefined : await movesTo(chosen);
        if (moves !== undefined) {
            setNewRates(moves ? moveTo(chosen) : []);
            form.reset();
            navigation.setParams({customer: chosen});
        }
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
            notice={
                newRates.length > 0 &&
                isStarted(draft) && (
                    <Notice
                        strip
                        tone="info"
                        title={`Repriced for ${customer?.name}`}
                        text={newRates.map(({label, value}) => `${label}: ${value}`).join('\n')}
                    />
                )
            }
            onChooseCustomer={choose}
        />
    );
}
