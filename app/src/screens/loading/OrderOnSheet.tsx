import {isPositive} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {IconButton} from '../../components/Button';
import {Block, Heading, SectionHeader} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {useWorkspace} from '../../hooks/useWorkspace';
import {dotted} from '../../utils/formats';
import {ORDER_TAGS, tagOf} from '../../utils/labels';
import {DispatchLine} from './DispatchLine';
import type {PlannedOrder} from './load';
import {dayTag} from '../queue/QueueRow';

interface Props {
    planned: PlannedOrder;
    /** Its place among several, such as "Order 2 of 4". A sheet of one has none. */
    place?: string;
    changed: boolean;
    onLeaveOff(): void;
}

export function OrderOnSheet({planned: {order, lines}, place, changed, onLeaveOff}: Props): ReactElement {
    const {formats} = useWorkspace();
    const {number, customerName, status, note} = order;
    const reference = dotted(number, order.customerLocality);
    const tags = [
        changed && ({label: 'Changed', tone: 'attention'} as const),
        dayTag(order, formats),
        status !== 'booked' && tagOf(ORDER_TAGS, status),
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
            {!!note && (
                <Block flush={!place}>
                    <Notice tone="info" title="Note" text={note} />
                </Block>
            )}
            {!place && <SectionHeader title="Going now" />}
            {lines.map(line => (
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
