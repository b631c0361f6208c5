import {type ReactElement, useState} from 'react';
import {Button, IconButton} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {SearchBox} from '../../components/SearchBox';
import {useGo} from '../../navigation/routes';
import {CustomerList, useCustomers} from './CustomerList';

export function CustomersScreen(): ReactElement {
    const go = useGo();
    const [text, setText] = useState('');
    const read = useCustomers(text);
    const add = (): void => go.navigate('NewCustomer');
    return (
        <Screen title="Customers" read={read} actions={<IconButton label="Add customer" icon="plus" onPress={add} />}>
            <SearchBox label="Search name, town or phone" onChange={setText} />
            <CustomerList
                read={read}
                searching={text !== ''}
                add={<Button label="Add" icon="plus" onPress={add} />}
                onChoose={customer => go.navigate('Customer', {customer})}
            />
        </Screen>
    );
}
