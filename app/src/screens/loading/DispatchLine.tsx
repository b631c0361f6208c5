import {exceeds, isPositive, productNote, subtract} from '@feed-erp/domain';
import {memo, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {QuantityField} from '../../containers/QuantityField';
import {Text} from '../../components/Text';
import {useWorkspace} from '../../hooks/useWorkspace';
import {dotted} from '../../utils/formats';
import {sameProps} from '../../utils/sameProps';
import type {PlannedLine} from './load';

interface Props {
    planned: PlannedLine;
    /** Tells the line from another order's, on a sheet of several. */
    orderNumber?: string;
}

export const DispatchLine = memo(({planned, orderNumber}: Props): ReactElement => {
    const {quantity, measure} = useWorkspace().formats;
    const {line, field, remaining, onHand, canGo} = planned;
    const {productName, unit} = line;
    const spokenName = orderNumber ? `${productName} for ${orderNumber}` : productName;
    const sent = isPositive(line.dispatchedQty) && `${quantity(line.dispatchedQty)} sent earlier`;
    const progress = dotted(`${quantity(remaining)} to go`, sent, onHand && `${quantity(onHand)} on hand`);
    return (
        <QuantityField
            name={field}
            spokenName={spokenName}
            productName={productName}
            unit={unit}
            detail={[productNote(line), progress].filter(Boolean).join('\n')}>
            {(typed, fill) => {
                if (typed && exceeds(typed, canGo)) {
                    return (
                        <Notice tone="wrong" title={`${quantity(canGo)} can go`}>
                            <Button
                                label={`Take ${quantity(canGo)}`}
                                spoken={`Take ${quantity(canGo)} of ${spokenName}`}
                                look="outlined"
                                onPress={() => fill(canGo)}
                            />
                        </Notice>
                    );
                }
                return (
                    typed &&
                    exceeds(remaining, typed) && (
                        <Text kind="label" color="attention">
                            <Text kind="label" color="muted" struck>
                                {quantity(remaining)}
                            </Text>
                            {` ${quantity(typed)} now, ${measure(subtract(remaining, typed), unit)} later`}
                        </Text>
                    )
                );
            }}
        </QuantityField>
    );
}, sameProps);
