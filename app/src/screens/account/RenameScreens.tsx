import type {ReactElement} from 'react';
import {TextField} from '../../components/Fields';
import {Block} from '../../components/Layout';
import {FormScreen} from '../../containers/FormScreen';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';

interface Props {
    title: string;
    label: string;
    endpoint: 'changeProfile' | 'changeCompany';
    current: string;
}

function RenameForm({title, label, endpoint, current}: Props): ReactElement {
    const form = useWriteForm({endpoint, values: {name: current}, label: ({name}) => `new name ${name}`});
    return (
        <FormScreen title={title} form={form} submitLabel="Save name">
            <Block>
                <TextField name="name" label={label} autoFocus />
            </Block>
        </FormScreen>
    );
}

export function ChangeNameScreen(): ReactElement {
    const {member} = useWorkspace();
    return <RenameForm title="Change name" label="Your name" endpoint="changeProfile" current={member.name} />;
}

export function RenameCompanyScreen(): ReactElement {
    const {company} = useWorkspace();
    return <RenameForm title="Rename company" label="Company name" endpoint="changeCompany" current={company.name} />;
}
