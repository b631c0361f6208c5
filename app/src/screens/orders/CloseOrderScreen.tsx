import {closedTotals, isPositive, remainingOf} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Facts} from '../../components/Layout';
import {Loaded} from '../../containers/Loaded';
import {ReasonForm} from '../../containers/ReasonForm';
import {Text} from '../../components/Text';
import {useRead} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {RouteProps} from '../../navigation/routes';
import {OrderHeading} from './OrderHeading';

const ACTION = 'Close remainder';

export function CloseOrderScreen({route: {params}}: RouteProps<'CloseOrder'>): ReactElement {
    const {formats} = useWorkspace();
    return (
        <Loaded title={ACTION} form reads={[useRead('getOrder', {id: params.id})]}>
            {order => (
                <ReasonForm
                    action={ACTION}
                    endpoint="closeOrder"
                    id={order.id}
                    label={`closing of ${order.number}`}
                    heading={<OrderHeading order={order} />}>
                    <Text>What has not gone out becomes available again and is not billed. This cannot be undone.</Text>
                    <Facts
                        facts={[
                            ...order.lines.map(
                                line =>
                                    isPositive(remainingOf(line)) && {
                                        label: line.productName,
                                        value: `${formats.measure(remainingOf(line), line.unit)} released`,
                                    },
                            ),
                            {label: 'Total now', value: formats.money(order.total)},
                            {
                                label: 'New total',
                                value: formats.money(closedTotals(order.lines, order).total),
                                strong: true,
                            },
                        ]}
                    />
                </ReasonForm>
            )}
        </Loaded>
    );
}
