import {exceeds, isPositive, productNote, subtract} from '@feed-erp/domain';
import {memo, type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {Glyph} from '../../components/Glyph';
import {Notice} from '../../components/Notice';
import {QuantityField} from '../../containers/QuantityField';
import {Tappable} from '../../components/Tappable';
import {Text} from '../../components/Text';
import {useWorkspace} from '../../hooks/useWorkspace';
import {GUTTER, hairline, themedStyles} from '../../styles/theme';
import {dotted} from '../../utils/formats';
import {sameProps} from '../../utils/sameProps';
import type {PlannedLine} from './load';

interface Props {
    planned: PlannedLine;
    /** Tells the line from another order's, on a sheet of several. */
    orderNumber?: string;
}

/** Among several orders, a line that goes in full is a row that a tap opens. Once open, it stays so. */
export const DispatchLine = memo(({planned, orderNumber}: Props): ReactElement => {
    const styles = useStyles();
    const {quantity, measure} = useWorkspace().formats;
    const {line, field, going, remaining, onHand, canGo} = planned;
    const {productName, unit} = line;
    const spokenName = orderNumber ? `${productName} for ${orderNumber}` : productName;
    const differs = going !== remaining || exceeds(going, canGo);
    const [open, setOpen] = useState(differs);
    if (differs && !open) {
        setOpen(true);
    }
    if (orderNumber && !open) {
        return (
            <Tappable
                label={`${spokenName}, all ${measure(going, unit)}`}
                style={styles.row}
                onPress={() => setOpen(true)}>
                <Text style={styles.name}>{productName}</Text>
                <Text kind="strong">{measure(going, unit)}</Text>
                <Glyph name="pencil-outline" size={20} />
            </Tappable>
        );
    }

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

const useStyles = themedStyles(colors => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: GUTTER,
        paddingVertical: 4,
        ...hairline(colors),
    },
    name: {flex: 1},
}));
