import type {TimelineEntry, TimelineType} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Row} from '../../components/Row';
import {useWorkspace} from '../../hooks/useWorkspace';
import {dotted} from '../../utils/formats';
import {inWords} from '../../utils/labels';

interface Step {
    icon: string;
    verb: string;
}

const STEPS: Record<TimelineType, Step> = {
    booked: {icon: 'clipboard-check-outline', verb: 'Booked'},
    credit_confirmed: {icon: 'alert-outline', verb: 'Credit warning confirmed'},
    amended: {icon: 'pencil-outline', verb: 'Changed'},
    dispatched: {icon: 'truck-outline', verb: 'Dispatched'},
    undone: {icon: 'undo', verb: 'Dispatch undone'},
    returned: {icon: 'keyboard-return', verb: 'Return recorded'},
    cancelled: {icon: 'close-circle-outline', verb: 'Cancelled'},
    closed: {icon: 'lock-outline', verb: 'Remainder closed'},
    payment: {icon: 'cash', verb: 'Payment recorded'},
    payment_moved: {icon: 'swap-horizontal', verb: 'Payment moved'},
    payment_reversed: {icon: 'cash-remove', verb: 'Payment reversed'},
    refund: {icon: 'cash-refund', verb: 'Refund recorded'},
};

/** A newer server may send a type that this release does not know. */
function stepOf(type: TimelineType): Step {
    return STEPS[type] ?? {icon: 'information-outline', verb: inWords(type)};
}

export function describeStep({type, byName, note}: TimelineEntry): string {
    return dotted(`${stepOf(type).verb} by ${byName}`, note);
}

export function Timeline({entries}: {entries: TimelineEntry[]}): ReactElement[] {
    const {formats} = useWorkspace();
    return entries.map(({type, at, byName, note}, index) => (
        <Row
            key={index}
            icon={stepOf(type).icon}
            title={`${stepOf(type).verb} by ${byName}`}
            subtitle={`${formats.moment(at)}\n${note}`.trim()}
        />
    ));
}
