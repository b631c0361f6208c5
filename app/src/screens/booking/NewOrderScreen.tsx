import {type ReactElement, useLayoutEffect, useState} from 'react';
import {Button} from '../../components/Button';
import {EmptyBox} from '../../components/Layout';
import {Screen} from '../../containers/Screen';
import {useWorkspace} from '../../hooks/useWorkspace';
import {slotOf} from '../../hooks/useWrite';
import type {RouteProps} from '../../navigation/routes';
import {BLANK_DRAFT} from '../../services/draft';
import {counted} from '../../utils/formats';
import {BookingForm} from './BookingForm';

/** Opens the draft. One that is under way for another customer is never replaced without asking. */
export function NewOrderScreen({route: {params}}: RouteProps<'NewOrder'>): ReactElement | null {
    const {draft, writes} = useWorkspace();
    const wanted = params?.customer ?? null;
    const [earlier] = useState(draft.getState);
    const [step, setStep] = useState<'ask' | 'start' | 'edit'>(() => {
        if (writes.state.getState()[slotOf('bookOrder')]) {
            return 'edit';
        }
        if (earlier.lines.length === 0) {
            return 'start';
        }
        return wanted && wanted.id !== earlier.customer?.id ? 'ask' : 'edit';
    });

    useLayoutEffect(() => {
        if (step === 'start') {
            draft.setState({...BLANK_DRAFT, customer: wanted});
            setStep('edit');
        }
    }, [step, draft, wanted]);

    if (step !== 'ask') {
        return step === 'edit' ? <BookingForm /> : null;
    }
    return (
        <Screen
            title="New order"
            modal
            footer={
                <>
                    <Button
                        label={`Discard it and start for ${wanted?.name}`}
                        look="outlined"
                        danger
                        onPress={() => setStep('start')}
                    />
                    <Button label="Continue that order" onPress={() => setStep('edit')} />
                </>
            }>
            <EmptyBox
                title="You have an unfinished order"
                hint={`${counted(earlier.lines.length, 'product')} for ${earlier.customer?.name ?? 'a customer not yet chosen'}. It has not been booked.`}
            />
        </Screen>
    );
}
