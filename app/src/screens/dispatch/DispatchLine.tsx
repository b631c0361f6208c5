import {exceeds, isPositive, subtract} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {QuantityField} from '../../containers/QuantityField';
import {Text} from '../../components/Text';
import {useWorkspace} from '../../hooks/useWorkspace';
import {dotted} from '../../utils/formats';
import type {PlannedLine} from './plan';

export function DispatchLine({line, name}: {line: PlannedLine; name: string}): ReactElement {
    const {quantity, measure} = useWorkspace().formats;
    const {productName, unit, remaining, onHand, canGo} = line;
    const sent = isPositive(line.dispatchedQty) && `${quantity(line.dispatchedQty)} sent earlier`;
    return (
        <QuantityField
            name={name}
            productName={productName}
            unit={unit}
            detail={dotted(`${quantity(remaining)} to go`, sent, `${quantity(onHand)} on hand`)}>
            {(typed, fill) => {
                if (typed && exceeds(typed, canGo)) {
                    return (
                        <Notice tone="wrong" title={`${quantity(canGo)} can go`}>
                            <Button
                                label={`Take ${quantity(canGo)}`}
                                spoken={`Take ${quantity(canGo)} of ${productName}`}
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
}
