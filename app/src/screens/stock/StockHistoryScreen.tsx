import {absolute, can, isNegative, type StockMovement} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {ItemList} from '../../containers/ItemList';
import {Row} from '../../components/Row';
import {Screen} from '../../containers/Screen';
import {usePages} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';
import {StockSummary} from './StockSummary';
import {useStockRow} from './useStockRow';

interface Kind {
    icon: string;
    lead: string;
}

const KINDS: Record<StockMovement['type'], Kind> = {
    receipt: {icon: 'tray-arrow-down', lead: 'Received from'},
    dispatch: {icon: 'truck-outline', lead: 'Dispatched to'},
    adjustment: {icon: 'tune-vertical', lead: 'Adjusted:'},
};

/** An undo or a return, which its note tells apart. */
const CAME_BACK: Kind = {icon: 'keyboard-return', lead: 'Back from'};
/** For a type from a newer server. */
const OTHER: Kind = {icon: 'swap-vertical', lead: 'Moved:'};

function kindOf({type, quantity}: StockMovement): Kind {
    return type === 'dispatch' && !isNegative(quantity) ? CAME_BACK : (KINDS[type] ?? OTHER);
}

function MovementRow({movement}: {movement: StockMovement}): ReactElement {
    const {type, quantity, orderId, refId} = movement;
    const {member, formats} = useWorkspace();
    const navigation = useAppNavigation();
    const openOrder = orderId ? () => navigation.navigate('Order', {id: orderId}) : undefined;
    const opensReceipt = type === 'receipt' && can(member, 'receipt.read');
    const {icon, lead} = kindOf(movement);
    return (
        <Row
            icon={icon}
            title={`${lead} ${movement.note}`}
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
