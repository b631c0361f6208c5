import {absolute, isNegative, productNote, type StockRow, unitName} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Row} from '../../components/Row';
import type {TagList} from '../../components/Tag';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {dotted, type Formats} from '../../utils/formats';
import {incomingTag} from '../../utils/incoming';
import {ARCHIVED_TAG} from '../../utils/labels';

export function stockTags(row: StockRow, formats: Formats & {today: string}): TagList {
    const {available, low, archived} = row;
    const short = isNegative(available);
    return [
        short && {label: `Short by ${formats.quantity(absolute(available))}`, tone: 'wrong'},
        low && !short && !archived && {label: 'Low stock', tone: 'attention'},
        incomingTag(row, formats),
        archived && ARCHIVED_TAG,
    ];
}

/** `DP-50 · 50 kg bag · ₹250`. */
export function describeProduct(row: StockRow, formats: Formats): string {
    return dotted(productNote(row), formats.money(row.price));
}

export function stockKey({warehouseId, productId}: StockRow): string {
    return warehouseId + productId;
}

export function StockRowView({row, warehouse}: {row: StockRow; warehouse?: string}): ReactElement {
    const {formats} = useWorkspace();
    const navigation = useAppNavigation();
    const {warehouseId, productId, available} = row;
    return (
        <Row
            title={row.productName}
            subtitle={warehouse}
            workings={dotted(`${formats.quantity(row.onHand)} on hand`, `${formats.quantity(row.reserved)} reserved`)}
            detail={describeProduct(row, formats)}
            tags={stockTags(row, formats)}
            figure={formats.quantity(available)}
            figureTone={isNegative(available) ? 'wrong' : undefined}
            caption={`${unitName(row.unit, available)} available`}
            onPress={() => navigation.navigate('StockHistory', {warehouseId, productId})}
        />
    );
}
