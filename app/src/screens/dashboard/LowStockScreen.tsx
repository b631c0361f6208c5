import type {ReactElement} from 'react';
import {ItemList} from '../../containers/ItemList';
import {Screen} from '../../containers/Screen';
import {useRead} from '../../hooks/useRead';
import {useWarehouses} from '../../hooks/useWarehouses';
import {stockKey, StockRowView} from '../stock/StockRowView';

const EMPTY = {title: 'Nothing is low', hint: 'A product appears here when less than its reorder level is available.'};

export function LowStockScreen(): ReactElement {
    const read = useRead('getDashboard', {});
    const {nameOf} = useWarehouses();
    return (
        <Screen title="Low stock" read={read}>
            <ItemList read={{...read, data: read.data?.lowStock}} empty={EMPTY} keyOf={stockKey}>
                {row => <StockRowView row={row} warehouse={nameOf(row.warehouseId)} />}
            </ItemList>
        </Screen>
    );
}
