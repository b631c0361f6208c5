import type {TimelineEntry} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Row} from '../../components/Row';
import {useWorkspace} from '../../hooks/useWorkspace';
import {dotted} from '../../utils/formats';

const STEPS: Record<TimelineEntry['type'], {icon: string; verb: string}> = {
    booked: {icon: 'clipboard-check-outline', verb: 'Booked'},
    credit_confirmed: {icon: 'alert-outline', verb: 'Credit warning confirmed'},
    dispatched: {icon: 'truck-outline', verb: 'Dispatched'},
    payment: {icon: 'cash', verb: 'Payment recorded'},
    cancelled: {icon: 'close-circle-outline', verb: 'Cancelled'},
    closed: {icon: 'lock-outline', verb: 'Remainder closed'},
};

export function describeStep({type, byName, note}: TimelineEntry): string {
    return dotted(`${STEPS[type].verb} by ${byName}`, note);
}

export function Timeline({entries}: {entries: TimelineEntry[]}): ReactElement[] {
    const {formats} = useWorkspace();
    return entries.map(({type, at, byName, note}, index) => (
        <Row
            key={index}
            icon={STEPS[type].icon}
            title={`${STEPS[type].verb} by ${byName}`}
            subtitle={`${formats.moment(at)}\n${note}`.trim()}
        />
    ));
}
