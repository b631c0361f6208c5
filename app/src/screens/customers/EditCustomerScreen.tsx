import {type Customer, formatForTyping} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {FormScreen} from '../../containers/FormScreen';
import {Loaded} from '../../containers/Loaded';
import {useRead} from '../../hooks/useRead';
import {useWriteForm} from '../../hooks/useWriteForm';
import type {RouteProps} from '../../navigation/routes';
import {CustomerFields} from './CustomerFields';

const TITLE = 'Edit customer';

export function EditCustomerScreen({route: {params}}: RouteProps<'EditCustomer'>): ReactElement {
    return (
        <Loaded title={TITLE} form reads={[useRead('getCustomer', {id: params.id})]}>
            {customer => <Form customer={customer} />}
        </Loaded>
    );
}

function Form({customer: {id, name, phone, locality, creditLimit, lat, lng}}: {customer: Customer}): ReactElement {
    const form = useWriteForm({
        endpoint: 'changeCustomer',
        subject: id,
        values: {name, phone, locality, creditLimit: formatForTyping(creditLimit), lat, lng},
        label: () => `changes to ${name}`,
    });
    return (
        <FormScreen title={TITLE} form={form} submitLabel="Save customer">
            <CustomerFields />
        </FormScreen>
    );
}
