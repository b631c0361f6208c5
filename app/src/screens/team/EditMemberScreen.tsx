import {ROLE_NAMES} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {FormScreen} from '../../containers/FormScreen';
import {Block, Heading} from '../../components/Layout';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';
import {type RouteProps, useAppNavigation} from '../../navigation/routes';
import {RoleFields} from './RoleFields';
import {useHandoverOffer} from './useHandoverOffer';

export function EditMemberScreen({route: {params}}: RouteProps<'EditMember'>): ReactElement {
    const {id, name, email, role, warehouseId} = params.member;
    const navigation = useAppNavigation();
    const isSelf = useWorkspace().member.id === id;
    const {offerHandover} = useHandoverOffer(id);
    const form = useWriteForm({
        endpoint: 'changeMember',
        subject: id,
        values: {role, warehouseId: warehouseId ?? ''},
        label: () => `changes to ${name}`,
        async onSaved(saved) {
            // An Administrator who steps down has lost the right to hand over.
            const mayHandOver = saved.role !== role && saved.role !== 'sales' && !isSelf;
            if (mayHandOver && (await offerHandover(`${name} is now ${ROLE_NAMES[saved.role]}`))) {
                navigation.replace('Handover', {memberId: id});
            } else {
                navigation.goBack();
            }
        },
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
