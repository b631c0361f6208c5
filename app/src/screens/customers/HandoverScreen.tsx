import type {Member} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {SelectField} from '../../components/Fields';
import {Block, Heading} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {FormScreen} from '../../containers/FormScreen';
import {Loaded} from '../../containers/Loaded';
import {useAll, useRead} from '../../hooks/useRead';
import {useWriteForm} from '../../hooks/useWriteForm';
import type {RouteProps} from '../../navigation/routes';
import {counted} from '../../utils/formats';
import {memberNames} from '../../utils/memberNames';
import {salesChoices} from './salesChoices';

const TITLE = 'Hand over customers';

export function HandoverScreen({route: {params}}: RouteProps<'Handover'>): ReactElement {
    const {memberId} = params;
    return (
        <Loaded title={TITLE} form reads={[useAll('listMembers', {}), useRead('countCustomersOf', {id: memberId})]}>
            {(members, {count}) => <Form memberId={memberId} members={members} count={count} />}
        </Loaded>
    );
}

function Form({memberId, members, count}: {memberId: string; members: Member[]; count: number}): ReactElement {
    const names = memberNames(members);
    const nameOf = (id: string): string => names.get(id) ?? '';
    const customers = counted(count, 'customer');
    const form = useWriteForm({
        endpoint: 'handOverCustomers',
        subject: memberId,
        values: {toMemberId: ''},
        blocked: count === 0,
        extraInput: () => ({expectedCount: count}),
        label: ({toMemberId}) => `handover of ${customers} to ${nameOf(toMemberId)}`,
        review: ({toMemberId}) => ({
            title: `Hand over ${customers}?`,
            facts: [
                {label: 'From', value: nameOf(memberId)},
                {label: 'To', value: nameOf(toMemberId)},
            ],
            confirm: 'Confirm handover',
        }),
    });
    return (
        <FormScreen title={TITLE} form={form} submitLabel="Review handover">
            <Heading name={nameOf(memberId)} reference={`Sales Executive of ${customers}`} />
            <Block flush>
                {count === 0 && !form.write.pending && (
                    <Notice tone="attention" text="Nothing to hand over: they have no customers left." />
                )}
                <Text>Whoever takes them over can edit them, and change or cancel their orders.</Text>
                <SelectField name="toMemberId" label="New Sales Executive" choices={salesChoices(members, memberId)} />
            </Block>
        </FormScreen>
    );
}
