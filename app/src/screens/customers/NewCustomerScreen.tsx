import type {ReactElement} from 'react';
import {FormScreen} from '../../containers/FormScreen';
import {useWriteForm} from '../../hooks/useWriteForm';
import {useShowAfterForm} from '../../navigation/useShowAfterForm';
import {CustomerFields, type CustomerValues} from './CustomerFields';

const BLANK: CustomerValues = {name: '', phone: '', locality: '', creditLimit: '', lat: null, lng: null};

export function NewCustomerScreen(): ReactElement {
    const show = useShowAfterForm();
    const form = useWriteForm({
        endpoint: 'createCustomer',
        values: BLANK,
        label: ({name}) => `new customer ${name}`,
        onSaved: customer => show('Customer', {customer}),
    });
    return (
        <FormScreen title="Add customer" form={form} submitLabel="Save customer">
            <CustomerFields isNew />
        </FormScreen>
    );
}
