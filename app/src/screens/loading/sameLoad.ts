import {type Dispatch, type OrderDetail, standingDispatches} from '@feed-erp/domain';
import type {Question} from '../../components/Questions';
import type {Formats} from '../../utils/formats';
import {productFacts} from '../../utils/goods';
import {describeCarrier} from '../../utils/vehicles';
import {isTypedPart, type OrderValues} from './load';

/** The dispatches since the sheet was filled in that took a product of which the user has typed a part. */
export function possiblySame(typed: OrderValues, {timeline, dispatches}: OrderDetail): Dispatch[] {
    const since = timeline.filter(
        ({type, revision}) => type === 'dispatched' && (revision ?? 0) > typed.expectedRevision,
    );
    const parts = typed.lines.filter(isTypedPart).map(({orderLineId}) => orderLineId);
    const newer = since.length > 0 ? dispatches.slice(-since.length) : [];
    return standingDispatches(newer).filter(({lines}) => lines.some(({orderLineId}) => parts.includes(orderLineId)));
}

export function sameLoadQuestion(theirs: readonly Dispatch[], formats: Formats): Question {
    return {
        title: 'Is this the same load?',
        text: 'It was recorded while you were filling in yours. If it is the same, there is nothing more to record for this order.',
        facts: theirs.flatMap(({number, at, byName, lines, ...carrier}) => [
            ...productFacts(lines, formats),
            {label: 'Vehicle', value: describeCarrier(carrier)},
            {label: 'Recorded by', value: byName},
            {label: number, value: formats.moment(at)},
        ]),
        confirm: 'It is the same load',
        deny: 'It is another load',
    };
}
