import {ZERO} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Row} from '../../components/Row';
import {ItemList} from '../../containers/ItemList';
import {Screen} from '../../containers/Screen';
import {usePages} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {dotted} from '../../utils/formats';
import {StockSummary} from './StockSummary';
import {useStockRow} from './useStockRow';

const EMPTY = {title: 'Nothing is reserved', hint: 'An order holds stock from its booking until its dispatch.'};

export function ReservedOrdersScreen({route: {params}}: RouteProps<'ReservedOrders'>): ReactElement {
    const {warehouseId, productId} = params;
    const {formats} = useWorkspace();
    const navigation = useAppNavigation();
    const row = useStockRow(warehouseId, productId).data;
    const read = usePages('listOrders', {warehouseId, productId, sort: 'oldest'});
    return (
        <Screen title="Reserved" read={read}>
            <ItemList
                read={read}
                empty={EMPTY}
                header={row && <StockSummary row={row} />}
                dateOf={order => order.createdAt}>
                {({id, customerName, number, customerLocality, deliverOn, reservedQty = ZERO}) => (
                    <Row
                        title={customerName}
                        subtitle={dotted(number, customerLocality)}
                        tags={[!!deliverOn && {label: `For ${formats.date(deliverOn)}`, tone: 'plain'}]}
                        figure={row ? formats.measure(reservedQty, row.unit) : formats.quantity(reservedQty)}
                        caption="reserved"
                        onPress={() => navigation.navigate('Order', {id})}
                    />
                )}
            </ItemList>
        </Screen>
    );
}
