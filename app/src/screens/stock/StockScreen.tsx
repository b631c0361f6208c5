import type {StockRow} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {ItemList} from '../../containers/ItemList';
import {SectionHeader} from '../../components/Layout';
import {Screen} from '../../containers/Screen';
import {SearchBox} from '../../components/SearchBox';
import {WarehouseChoices} from '../../containers/WarehouseChoices';
import {useAll} from '../../hooks/useRead';
import {useSearch} from '../../hooks/useSearch';
import {useWarehouses} from '../../hooks/useWarehouses';
import {stockKey, StockRowView} from './StockRowView';

const wordsOf = ({productName, sku}: StockRow): string => `${productName} ${sku}`;

export function StockScreen(): ReactElement {
    const warehouses = useWarehouses();
    // Looking at another warehouse's stock must not move an unfinished order there.
    const [chosenId, setChosenId] = useState<string>();
    const warehouseId = chosenId ?? warehouses.currentId;
    const [text, setText] = useState('');
    const read = useAll('listStock', warehouseId ? {warehouseId} : null);
    const data = useSearch(read.data, wordsOf, text);
    const noWarehouse = !warehouseId && warehouses.read.data !== undefined;
    const empty = text
        ? {title: 'No product matches', hint: 'Try fewer letters.'}
        : {title: 'No products in catalogue', hint: 'The Administrator adds products in Catalogue.'};
    return (
        <Screen title="Stock" read={read}>
            <SearchBox label="Search products" onChange={setText} />
            <WarehouseChoices value={warehouseId} onChange={setChosenId} />
            <SectionHeader title={warehouses.nameOf(warehouseId) ?? 'Warehouse'} />
            <ItemList
                read={
                    warehouseId
                        ? {...read, data, correctedFrom: data?.correctedFrom, key: read.key + text}
                        : {...warehouses.read, data: noWarehouse ? [] : undefined}
                }
                empty={
                    noWarehouse ? {title: 'No active warehouse', hint: 'The Administrator adds one in Team.'} : empty
                }
                keyOf={stockKey}>
                {row => <StockRowView row={row} />}
            </ItemList>
        </Screen>
    );
}
