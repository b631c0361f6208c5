import {ROLE_NAMES} from '@feed-erp/domain';
import {type ReactElement, useEffect} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {choicesOf, SelectField} from '../../components/Fields';
import {useWarehouses} from '../../hooks/useWarehouses';

export function RoleFields(): ReactElement {
    const {choices} = useWarehouses();
    const {watch, setValue} = useFormContext();
    const managing = useWatch({name: 'role'}) === 'warehouse';

    // A warehouse is chosen for a role. It is emptied, not dropped from the form, so that the schema asks for it again.
    useEffect(
        () =>
            watch((_values, {name}) => name === 'role' && setValue('warehouseId', '', {shouldDirty: true})).unsubscribe,
        [watch, setValue],
    );

    return (
        <>
            <SelectField name="role" label="Role" choices={choicesOf(ROLE_NAMES)} />
            {managing && <SelectField name="warehouseId" label="Warehouse" choices={choices} />}
        </>
    );
}
