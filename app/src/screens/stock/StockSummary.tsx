import {isNegative, type StockRow} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Block, Facts, Heading} from '../../components/Layout';
import {type Read, useAll} from '../../hooks/useRead';
import {useWarehouses} from '../../hooks/useWarehouses';
import {useWorkspace} from '../../hooks/useWorkspace';
import {dotted} from '../../utils/formats';
import {stockTags} from './StockRowView';

export function useStockRow(warehouseId: string, productId: string): Read<StockRow> {
    const read = useAll('listStock', {warehouseId});
    const data = read.data?.find(row => row.productId === productId);
    const gone = read.data && !data && !read.outdated;
    return {...read, data, error: gone ? new Error('This product is no longer stocked here.') : read.error};
}

export function StockSummary({row}: {row: StockRow}): ReactElement {
    const {formats} = useWorkspace();
    const warehouse = useWarehouses().nameOf(row.warehouseId);
    return (
        <>
            <Heading
                name={row.productName}
                reference={dotted(warehouse, `reorder below ${formats.quantity(row.reorderLevel)}`)}
                tags={stockTags(row, formats)}
            />
            <Block flush>
                <Facts
                    facts={[
                        {label: 'On hand', value: formats.measure(row.onHand, row.unit)},
                        {label: 'Reserved', value: formats.measure(row.reserved, row.unit)},
                        {
                            label: 'Available',
                            value: formats.measure(row.available, row.unit),
                            strong: true,
                            tone: isNegative(row.available) ? 'wrong' : undefined,
                        },
                    ]}
                />
            </Block>
        </>
    );
}
