import {type ReactElement, useState} from 'react';
import {Button, IconButton} from '../../components/Button';
import {Screen} from '../../containers/Screen';
import {SearchBox} from '../../components/SearchBox';
import {useAppNavigation} from '../../navigation/routes';
import {CustomerList, useCustomers} from './CustomerList';

export function CustomersScreen(): ReactElement {
    const navigation = useAppNavigation();
    const [text, setText] = useState('');
    const read = useCustomers(text);
    const add = (): void => navigation.navigate('NewCustomer');
    return (
        <Screen title="Customers" read={read} actions={<IconButton label="Add customer" icon="plus" onPress={add} />}>
            <SearchBox label="Search name, town or phone" onChange={setText} />
            <CustomerList
                read={read}
                searching={text !== ''}
                add={<Button label="Add" icon="plus" onPress={add} />}
                onChoose={customer => navigation.navigate('Customer', {customer})}
            />
        </Screen>
    );
}
