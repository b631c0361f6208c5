import type {ReactElement} from 'react';
import {FormScreen} from '../../containers/FormScreen';
import {Block, Heading} from '../../components/Layout';
import {useWriteForm} from '../../hooks/useWriteForm';
import type {RouteProps} from '../../navigation/routes';
import {RoleFields} from './RoleFields';

export function EditMemberScreen({route: {params}}: RouteProps<'EditMember'>): ReactElement {
    const {id, name, email, role, warehouseId} = params.member;
    const form = useWriteForm({
        endpoint: 'changeMember',
        subject: id,
        values: {role, warehouseId: warehouseId ?? ''},
        label: () => `changes to ${name}`,
    });
    return (
        <FormScreen title="Change role" form={form} submitLabel="Save member">
            <Heading name={name} reference={email} />
            <Block flush>
                <RoleFields />
            </Block>
        </FormScreen>
    );
}
