import {isPositive} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {IconButton} from '../../components/Button';
import {Block, Heading, SectionHeader} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {useScreenful} from '../../hooks/useScreenful';
import {useWorkspace} from '../../hooks/useWorkspace';
import {dotted} from '../../utils/formats';
import {describeChanges} from '../orders/OrderChanges';
import {useChangedSince} from '../queue/OrderNews';
import {dayTag, standingTags} from '../queue/tags';
import {DispatchLine} from './DispatchLine';
import type {PlannedOrder} from './load';

interface Props {
    planned: PlannedOrder;
    /** Its place among several, such as "Order 2 of 4". A sheet of one has none. */
    place?: string;
    changed: boolean;
    onLeaveOff(): void;
}

export function OrderOnSheet({planned: {order, lines}, place, changed, onLeaveOff}: Props): ReactElement {
    const {formats} = useWorkspace();
    const {number, customerName, note} = order;
    // Opening the sheet marks the order as seen. A change that is still to be read is told in the footer.
    const [since] = useState(useChangedSince(order));
    const changes = changed ? '' : describeChanges(order, since);
    const reference = dotted(number, order.customerLocality);
    const tags = [
        changed && ({label: 'Changed', tone: 'attention'} as const),
        dayTag(order, formats),
        ...standingTags(order),
    ];
    const empty = !changed && !lines.some(({going}) => isPositive(going));
    return (
        <>
            {place ? (
                <>
                    <SectionHeader title={place} />
                    <Row
                        title={customerName}
                        subtitle={reference}
                        tags={tags}
                        action={<IconButton label={`Leave ${number} off`} icon="close" onPress={onLeaveOff} />}
                    />
                </>
            ) : (
                <Heading name={customerName} reference={reference} tags={tags} />
            )}
            {!!(note || changes) && (
                <Block flush={!place}>
                    {!!changes && <Notice tone="attention" text={changes} />}
                    {!!note && <Notice tone="info" title="Note" text={note} />}
                </Block>
            )}
            {!place && <SectionHeader title="Going now" />}
            {useScreenful(lines).map(line => (
                <DispatchLine key={line.field + line.line.id} planned={line} orderNumber={place && number} />
            ))}
            {empty && !!place && (
                <Block>
                    <Notice tone="wrong" text="Nothing of this order is going. Enter a quantity, or leave it off." />
                </Block>
            )}
        </>
    );
}
