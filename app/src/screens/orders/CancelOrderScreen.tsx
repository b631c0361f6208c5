import {isPositive} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Loaded} from '../../containers/Loaded';
import {Notice} from '../../components/Notice';
import {ReasonForm} from '../../containers/ReasonForm';
import {Text} from '../../components/Text';
import {useRead} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {RouteProps} from '../../navigation/routes';
import {OrderHeading} from './OrderHeading';

const ACTION = 'Cancel order';

export function CancelOrderScreen({route: {params}}: RouteProps<'CancelOrder'>): ReactElement {
    const {formats} = useWorkspace();
    return (
        <Loaded title={ACTION} form reads={[useRead('getOrder', {id: params.id})]}>
            {order => (
                <ReasonForm
                    action={ACTION}
                    endpoint="cancelOrder"
                    id={order.id}
                    label={`cancellation of ${order.number}`}
                    heading={<OrderHeading order={order} />}>
                    <Text>Its stock becomes available again. This cannot be undone.</Text>
                    {isPositive(order.paidAmount) && (
                        <Notice
                            tone="attention"
                            text={`${formats.money(order.paidAmount)} has been paid, and will show as a refund due.`}
                        />
                    )}
                </ReasonForm>
            )}
        </Loaded>
    );
}
