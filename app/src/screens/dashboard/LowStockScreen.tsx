import type {ReactElement} from 'react';
import {ItemList} from '../../containers/ItemList';
import {Screen} from '../../containers/Screen';
import {usePages} from '../../hooks/useRead';
import {useWarehouses} from '../../hooks/useWarehouses';
import {stockKey, StockRowView} from '../stock/StockRowView';

const EMPTY = {title: 'Nothing is low', hint: 'A product appears here when less than its reorder level is available.'};

export function LowStockScreen(): ReactElement {
    const read = usePages('listStock', {low: 'true'});
    const {nameOf} = useWarehouses();
    return (
        <Screen title="Low stock" read={read}>
            <ItemList read={read} empty={EMPTY} keyOf={stockKey}>
                {row => <StockRowView row={row} warehouse={nameOf(row.warehouseId)} />}
            </ItemList>
        </Screen>
    );
}
