import {can, type Customer, formatAmountForTyping, ZERO} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {SelectField, TextField} from '../../components/Fields';
import {Block} from '../../components/Layout';
import type {Question} from '../../components/Questions';
import {FormScreen} from '../../containers/FormScreen';
import {usePriceLists} from '../../hooks/usePriceLists';
import {useAll} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';
import {memberNames} from '../../utils/memberNames';
import {LocationField, type LocationState} from './LocationField';
import {OpeningBalanceField} from './OpeningBalanceField';
import {salesChoices} from './salesChoices';

interface Props {
    title: string;
    /** Left out, the form adds one. */
    customer?: Customer;
    onSaved?(customer: Customer): void;
}

const STILL_LOCATING: Question = {
    title: 'The location has not come yet',
    text: 'It usually takes a few seconds, and longer indoors.',
    confirm: 'Save without it',
    dismiss: 'Wait for it',
};

export function CustomerForm({title, customer, onSaved}: Props): ReactElement {
    const {member, formats} = useWorkspace();
    const manages = can(member, 'customer.manage');
    const members = useAll('listMembers', manages ? {} : null).data ?? [];
    const lists = usePriceLists().data?.map(list => ({value: list.id, label: list.name})) ?? [];
    const [location, setLocation] = useState<LocationState>('idle');
    const {name = '', phone = '', locality = '', creditLimit, lat = null, lng = null} = customer ?? {};
    const {openingBalance = ZERO, salesMemberId = member.id, salesMemberName = member.name} = customer ?? {};

    const form = useWriteForm({
        endpoint: customer ? 'changeCustomer' : 'createCustomer',
        subject: customer?.id,
        values: {
            ...{name, phone, locality, creditLimit: formatAmountForTyping(creditLimit), lat, lng},
            ...(manages && {
                salesMemberId,
                priceListId: customer?.priceListId ?? '',
                openingBalance: openingBalance === ZERO ? '' : formatAmountForTyping(openingBalance),
            }),
        },
        label: input => (customer ? `changes to ${name}` : `new customer ${input.name}`),
        review: () => (location === 'locating' ? STILL_LOCATING : undefined),
        onSaved,
    });
    return (
        <FormScreen title={title} form={form} submitLabel="Save customer">
            <Block>
                <TextField name="name" label="Name" autoFocus={!customer} />
                <TextField name="phone" label="Phone" keypad="phone" />
                <TextField name="locality" label="Village or town" />
                <TextField
                    name="creditLimit"
                    label={`Credit limit (${formats.symbol})`}
                    keypad="number"
                    hint="Blank means no limit. 0 means no credit."
                />
                {manages && (
                    <>
                        {lists.length > 0 && (
                            <SelectField
                                name="priceListId"
                                label="Price list"
                                choices={[{value: '', label: 'None'}, ...lists]}
                            />
                        )}
                        <OpeningBalanceField />
                        <SelectField
                            name="salesMemberId"
                            label="Sales Executive"
                            choices={[
                                {
                                    value: salesMemberId,
                                    label: memberNames(members).get(salesMemberId) ?? salesMemberName,
                                },
                                ...salesChoices(members, salesMemberId),
                            ]}
                        />
                    </>
                )}
                <LocationField state={location} onState={setLocation} />
            </Block>
        </FormScreen>
    );
}
