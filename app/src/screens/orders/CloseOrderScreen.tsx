import {closedTotals, type Figure, isClosable, isPositive, type OrderDetail, remainingOf} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Facts} from '../../components/Layout';
import {Text} from '../../components/Text';
import {useToldApart} from '../../hooks/useToldApart';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {RouteProps} from '../../navigation/routes';
import {loweredTerms} from '../../utils/terms';
import {EndOrderForm} from './EndOrderForm';

function closedTotal(order: OrderDetail): Figure {
    return closedTotals(order.lines, order).total;
}

export function CloseOrderScreen({route: {params}}: RouteProps<'CloseOrder'>): ReactElement {
    const {formats} = useWorkspace();
    const {money, measure} = formats;
    const tellApart = useToldApart();
    return (
        <EndOrderForm
            id={params.id}
            action="Close remainder"
            endpoint="closeOrder"
            noun="closing"
            appliesTo={isClosable}
            totalAfter={closedTotal}>
            {order => (
                <>
                    <Text>What has not gone out becomes available again and is not billed. This cannot be undone.</Text>
                    <Facts
                        facts={[
                            ...tellApart(order).lines.map(
                                line =>
                                    isPositive(remainingOf(line)) && {
                                        label: line.productName,
                                        value: `${measure(remainingOf(line), line.unit)} released`,
                                    },
                            ),
                            ...loweredTerms(tellApart(order), closedTotals(order.lines, order).lines, formats),
                            {label: 'Total now', value: money(order.total)},
                            {label: 'New total', value: money(closedTotal(order)), strong: true},
                        ]}
                    />
                </>
            )}
        </EndOrderForm>
    );
}
