import {absolute, can, isNegative, isPositive, type StockMovement, subtract} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {ItemList} from '../../containers/ItemList';
import {Row} from '../../components/Row';
import type {TagProps} from '../../components/Tag';
import {Screen} from '../../containers/Screen';
import {usePages} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {dotted, type Formats} from '../../utils/formats';
import {StockSummary} from './StockSummary';
import {useStockRow} from './useStockRow';

interface Kind {
    icon: string;
    lead?: string;
}

const KINDS: Record<StockMovement['type'], Kind> = {
    receipt: {icon: 'tray-arrow-down', lead: 'Received from'},
    dispatch: {icon: 'truck-outline', lead: 'Dispatched to'},
    adjustment: {icon: 'tune-vertical', lead: 'Adjusted:'},
};

/** An undo or a return, which its note tells apart. */
const CAME_BACK: Kind = {icon: 'keyboard-return', lead: 'Back from'};
/** Its note says where it went, or came back from. */
const TRANSFER: Kind = {icon: 'swap-horizontal'};
/** For a type from a newer server. */
const OTHER: Kind = {icon: 'swap-vertical', lead: 'Moved:'};

function kindOf({type, quantity, transfer}: StockMovement): Kind {
    if (transfer) {
        return TRANSFER;
    }
    return type === 'dispatch' && !isNegative(quantity) ? CAME_BACK : (KINDS[type] ?? OTHER);
}

/** What has become of goods that were sent to another warehouse. */
function transferTag({transfer, quantity}: StockMovement, formats: Formats): TagProps | undefined {
    if (!transfer || !isNegative(quantity)) {
        return undefined;
    }
    const {status, receivedQty} = transfer;
    if (receivedQty === null) {
        return status === 'pending' ? {label: 'On its way', tone: 'info'} : {label: 'Rejected', tone: 'wrong'};
    }
    const lost = subtract(absolute(quantity), receivedQty);
    const received = `${formats.quantity(receivedQty)} received`;
    return isPositive(lost)
        ? {label: `${received}, ${formats.quantity(lost)} short`, tone: 'attention'}
        : {label: received, tone: 'good'};
}

function MovementRow({movement}: {movement: StockMovement}): ReactElement {
    const {type, quantity, orderId, refId} = movement;
    const {member, formats} = useWorkspace();
    const navigation = useAppNavigation();
    const openOrder = orderId ? () => navigation.navigate('Order', {id: orderId}) : undefined;
    // A transfer's receipt is another warehouse's, which the sending manager cannot read.
    const opensReceipt = movement.transfer
        ? can(member, 'receipt.expect')
        : type === 'receipt' && can(member, 'receipt.read');
    const {icon, lead} = kindOf(movement);
    return (
        <Row
            icon={icon}
            title={lead ? `${lead} ${movement.note}` : movement.note}
            tags={[transferTag(movement, formats)]}
            subtitle={`${dotted(movement.reference, formats.time(movement.at))}\nby ${movement.byName}`}
            figure={
                isNegative(quantity) ? `−${formats.quantity(absolute(quantity))}` : `+${formats.quantity(quantity)}`
            }
            figureTone={isNegative(quantity) ? undefined : 'good'}
            onPress={opensReceipt ? () => navigation.navigate('Receipt', {id: refId}) : openOrder}
        />
    );
}

export function StockHistoryScreen({route: {params}}: RouteProps<'StockHistory'>): ReactElement {
    const {warehouseId, productId} = params;
    const {member} = useWorkspace();
    const navigation = useAppNavigation();
    const row = useStockRow(warehouseId, productId).data;
    const read = usePages('listMovements', {warehouseId, productId});
    return (
        <Screen
            title="Stock history"
            read={read}
            footer={
                row &&
                can(member, 'stock.adjust') && (
                    <Button
                        label="Adjust stock"
                        look="outlined"
                        onPress={() => navigation.navigate('AdjustStock', params)}
                    />
                )
            }>
            <ItemList
                read={read}
                header={
                    row && (
                        <StockSummary row={row} onOpenReserved={() => navigation.navigate('ReservedOrders', params)} />
                    )
                }
                empty={{title: 'No movements yet', hint: 'Stock comes in when a receipt is confirmed.'}}
                dateOf={movement => movement.at}>
                {movement => <MovementRow movement={movement} />}
            </ItemList>
        </Screen>
    );
}
