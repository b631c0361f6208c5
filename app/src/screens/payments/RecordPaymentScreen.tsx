import {type ReactElement, useState} from 'react';
import {Loaded} from '../../containers/Loaded';
import {useOrder} from '../../hooks/useOpenOrders';
import {useRead} from '../../hooks/useRead';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {CustomerPaymentForm} from './CustomerPaymentForm';
import type {MoneyValues} from './MoneyFields';
import {OrderPaymentForm} from './OrderPaymentForm';

const TITLE = 'Record payment';

/** A payment on one order, or from the customer, whose form can be narrowed to one of their orders. */
export function RecordPaymentScreen({route: {params}}: RouteProps<'RecordPayment'>): ReactElement {
    const {orderId} = params;
    const navigation = useAppNavigation();
    const [typed, setTyped] = useState<MoneyValues>();
    const ofCustomer = orderId ? null : {id: params.customerId};
    const orderRead = useOrder(orderId);
    const customerRead = useRead('getCustomer', ofCustomer);
    const balanceRead = useRead('getAccount', ofCustomer);

    function narrow(chosenId: string, soFar: MoneyValues): void {
        setTyped(soFar);
        navigation.setParams({orderId: chosenId});
    }

    return orderId ? (
        <Loaded key={orderId} title={TITLE} form reads={[orderRead]}>
            {order => <OrderPaymentForm title={TITLE} order={order} typed={typed} />}
        </Loaded>
    ) : (
        <Loaded title={TITLE} form reads={[customerRead, balanceRead]}>
            {(customer, balance) => (
                <CustomerPaymentForm title={TITLE} customer={customer} balance={balance} onChooseOrder={narrow} />
            )}
        </Loaded>
    );
}
