import {isPositive} from '@feed-erp/domain';
import {memo, type ReactElement, type RefObject, useState} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../components/Button';
import {Block, Heading, SectionHeader} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {useScreenful} from '../../hooks/useScreenful';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useColors} from '../../styles/theme';
import {dotted} from '../../utils/formats';
import {sameProps} from '../../utils/sameProps';
import {describeChanges} from '../orders/OrderChanges';
import {useChangedSince} from '../queue/OrderNews';
import {dayTag, standingTags} from '../queue/tags';
import {DispatchLine} from './DispatchLine';
import type {PlannedOrder} from './load';

interface Props {
    planned: PlannedOrder;
    /** It is the only order on the sheet. */
    alone: boolean;
    changed: boolean;
    leaveOff: RefObject<(orderId: string) => void>;
}

export const OrderOnSheet = memo(({planned: {order, lines}, alone, changed, leaveOff}: Props): ReactElement => {
    const {formats} = useWorkspace();
    const {band} = useColors();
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
            {alone ? (
                <Heading name={customerName} reference={reference} tags={tags} />
            ) : (
                <View style={{backgroundColor: band}}>
                    <Row
                        title={customerName}
                        subtitle={reference}
                        tags={tags}
                        action={
                            <IconButton
                                label={`Leave ${number} off`}
                                icon="close"
                                onPress={() => leaveOff.current(order.id)}
                            />
                        }
                    />
                </View>
            )}
            {!!(note || changes) && (
                <Block flush={alone}>
                    {!!changes && <Notice tone="attention" text={changes} />}
                    {!!note && <Notice tone="info" title="Note" text={note} />}
                </Block>
            )}
            {alone && <SectionHeader title="Going now" />}
            {useScreenful(lines).map(line => (
                <DispatchLine key={line.field + line.line.id} planned={line} orderNumber={alone ? undefined : number} />
            ))}
            {empty && !alone && (
                <Block>
                    <Notice tone="wrong" text="Nothing of this order is going. Enter a quantity, or leave it off." />
                </Block>
            )}
        </>
    );
}, sameProps);
