import type {ReactElement} from 'react';
import {TextField} from '../../components/Fields';
import {FormScreen} from '../../containers/FormScreen';
import {SaveWithButton} from '../catalogue/SaveWithButton';
import {Block} from '../../components/Layout';
import {useWriteForm} from '../../hooks/useWriteForm';
import type {RouteProps} from '../../navigation/routes';

const ONLY_WHEN_IDLE = 'This works only when it has no stock, no open work and no active manager.';

export function WarehouseFormScreen({route: {params}}: RouteProps<'WarehouseForm'>): ReactElement {
    const warehouse = params?.warehouse;
    const form = useWriteForm({
        endpoint: warehouse ? 'changeWarehouse' : 'createWarehouse',
        subject: warehouse?.id,
        values: {name: warehouse?.name ?? ''},
        label: ({name}) => (warehouse ? `changes to ${name}` : `new warehouse ${name}`),
    });
    return (
        <FormScreen title={warehouse ? 'Edit warehouse' : 'Add warehouse'} form={form} submitLabel="Save warehouse">
            <Block>
                <TextField name="name" label="Name" autoFocus={!warehouse} />
                {warehouse && (
                    <SaveWithButton
                        label={warehouse.active ? 'Deactivate' : 'Reactivate'}
                        form={form}
                        change={{active: !warehouse.active}}
                        warning={
                            warehouse.active
                                ? {title: `Deactivate ${warehouse.name}?`, text: ONLY_WHEN_IDLE}
                                : undefined
                        }
                    />
                )}
            </Block>
        </FormScreen>
    );
}
