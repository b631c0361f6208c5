import {ROLE_NAMES} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {choicesOf, SelectField} from '../../components/Fields';
import {useWarehouses} from '../../hooks/useWarehouses';

export function RoleFields(): ReactElement {
    const {choices} = useWarehouses();
    const managing = useWatch({name: 'role'}) === 'warehouse';
    return (
        <>
            <SelectField name="role" label="Role" choices={choicesOf(ROLE_NAMES)} />
            {managing && <SelectField name="warehouseId" label="Warehouse" choices={choices} shouldUnregister />}
        </>
    );
}
