import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {Choices} from '../components/Choices';
import {FieldFrame} from '../components/Fields';
import {useWorkspace} from '../hooks/useWorkspace';

/** Today and a week beyond it, so that every weekday is a tap away. */
const DAYS_OFFERED = 8;

interface Props {
    label: string;
    /** What having no day is called. */
    none: string;
    value: string | null;
    error?: string;
    wrap?: boolean;
    onChange(day: string | null): void;
}

export function DayChoices({label, none, value, error, wrap, onChange}: Props): ReactElement {
    const {formats} = useWorkspace();
    const today = DateTime.fromISO(formats.today, {zone: 'utc'});
    const coming = Array.from({length: DAYS_OFFERED}, (_, days) => today.plus({days}).toFormat('yyyy-MM-dd'));
    const days = [...new Set([...coming, value ?? []].flat())].sort();
    return (
        <FieldFrame label={label} error={error}>
            <Choices
                flush
                wrap={wrap}
                label={label}
                choices={[{value: '', label: none}, ...days.map(day => ({value: day, label: formats.date(day)}))]}
                value={value ?? ''}
                onChange={day => onChange(day || null)}
            />
        </FieldFrame>
    );
}
