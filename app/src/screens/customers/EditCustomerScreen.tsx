import type {ReactElement} from 'react';
import {Loaded} from '../../containers/Loaded';
import {useRead} from '../../hooks/useRead';
import type {RouteProps} from '../../navigation/routes';
import {CustomerForm} from './CustomerForm';

const TITLE = 'Edit customer';

export function EditCustomerScreen({route: {params}}: RouteProps<'EditCustomer'>): ReactElement {
    return (
        <Loaded title={TITLE} form reads={[useRead('getCustomer', {id: params.id})]}>
            {customer => <CustomerForm title={TITLE} customer={customer} />}
        </Loaded>
    );
}
