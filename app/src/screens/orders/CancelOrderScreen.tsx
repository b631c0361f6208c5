import {isCancellable, ZERO} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Text} from '../../components/Text';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {RouteProps} from '../../navigation/routes';
import {EndOrderForm} from './EndOrderForm';
import {describeGoods} from './describeGoods';

export function CancelOrderScreen({route: {params}}: RouteProps<'CancelOrder'>): ReactElement {
    const {formats} = useWorkspace();
    return (
        <EndOrderForm
            id={params.id}
            action="Cancel order"
            endpoint="cancelOrder"
            cancelLabel="Keep order"
            noun="cancellation"
            appliesTo={isCancellable}
            totalAfter={() => ZERO}>
            {({remainingBags, remainingKg}) => (
                <Text>
                    {`Its ${describeGoods(remainingBags, remainingKg, formats)} will be available again. This cannot be undone.`}
                </Text>
            )}
        </EndOrderForm>
    );
}
