import type {ReactElement} from 'react';
import {useShowAfterForm} from '../../hooks/useShowAfterForm';
import {CustomerForm} from './CustomerForm';

export function NewCustomerScreen(): ReactElement {
    const show = useShowAfterForm();
    return <CustomerForm title="Add customer" onSaved={customer => show('Customer', {customer})} />;
}
