import {isNegative, isPositive, type StockRow} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Heading} from '../../components/Layout';
import {Tappable} from '../../components/Tappable';
import {Text} from '../../components/Text';
import {useWarehouses} from '../../hooks/useWarehouses';
import {useWorkspace} from '../../hooks/useWorkspace';
import {GUTTER, RADIUS, themedStyles, type Tone} from '../../styles/theme';
import {dotted} from '../../utils/formats';
import {describeProduct, stockTags} from './StockRowView';

function StockHeading({row}: {row: StockRow}): ReactElement {
    const {formats} = useWorkspace();
    const warehouse = useWarehouses().nameOf(row.warehouseId);
    const place = dotted(warehouse, `reorder below ${formats.quantity(row.reorderLevel)}`);
    return (
        <Heading
            name={row.productName}
            reference={`${describeProduct(row, formats)}\n${place}`}
            tags={stockTags(row, formats)}
        />
    );
}

function Tile({
    label,
    value,
    tone,
    onPress,
}: {
    label: string;
    value: string;
    tone?: Tone;
    onPress?(): void;
}): ReactElement {
    const styles = useStyles();
    const content = (
        <>
            <Text kind="label" color={onPress ? 'primary' : 'muted'}>
                {onPress ? `${label} ›` : label}
            </Text>
            <Text kind="figure" color={onPress ? 'primary' : tone}>
                {value}
            </Text>
        </>
    );
    return onPress ? (
        <Tappable label={`${label}: ${value}`} style={[styles.tile, styles.link]} onPress={onPress}>
            {content}
        </Tappable>
    ) : (
        <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
            {content}
        </View>
    );
}

export function StockSummary({row, onOpenReserved}: {row: StockRow; onOpenReserved?(): void}): ReactElement {
    const {measure} = useWorkspace().formats;
    const {unit, onHand, reserved, available} = row;
    return (
        <>
            <StockHeading row={row} />
            <View style={useStyles().tiles}>
                <Tile label="On hand" value={measure(onHand, unit)} />
                <Tile
                    label="Reserved"
                    value={measure(reserved, unit)}
                    onPress={isPositive(reserved) ? onOpenReserved : undefined}
                />
                <Tile
                    label="Available"
                    value={measure(available, unit)}
                    tone={isNegative(available) ? 'wrong' : undefined}
                />
            </View>
        </>
    );
}

const useStyles = themedStyles(colors => ({
    tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: GUTTER, paddingBottom: GUTTER},
    tile: {flexGrow: 1, maxWidth: '100%', gap: 2, padding: 10, borderRadius: RADIUS, backgroundColor: colors.band},
    link: {backgroundColor: colors.primaryTint},
}));
