import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {Choices} from '../../components/Choices';
import {FieldFrame, TextBox} from '../../components/Fields';
import {useToday} from '../../hooks/useToday';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {OrderForm} from './useOrderForm';

/** Today and a week beyond it, so that every weekday is a tap away. */
const DAYS_OFFERED = 8;

export function DeliveryFields({form: {draft, change, errorAt}}: {form: OrderForm}): ReactElement {
    const {formats} = useWorkspace();
    const today = DateTime.fromISO(useToday(), {zone: 'utc'});
    const coming = Array.from({length: DAYS_OFFERED}, (_, days) => today.plus({days}).toFormat('yyyy-MM-dd'));
    const days = [...new Set([...coming, draft.deliverOn ?? []].flat())].sort();
    return (
        <>
            <FieldFrame label="Delivery day" error={errorAt('deliverOn')}>
                <Choices
                    flush
                    wrap
                    label="Delivery day"
                    choices={[
                        {value: '', label: 'Any day'},
                        ...days.map(day => ({value: day, label: formats.date(day)})),
                    ]}
                    value={draft.deliverOn ?? ''}
                    onChange={day => change({deliverOn: day || null})}
                />
            </FieldFrame>
            <TextBox
                label="Note for the warehouse"
                keypad="sentence"
                value={draft.note}
                error={errorAt('note')}
                onChange={note => change({note})}
            />
        </>
    );
}
