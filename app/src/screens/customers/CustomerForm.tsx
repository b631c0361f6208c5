import {amountOwed, can, type Customer, formatForTyping, nationalNumber, ZERO} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {SelectField, TextField} from '../../components/Fields';
import {Block} from '../../components/Layout';
import type {Question} from '../../components/Questions';
import {FormScreen} from '../../containers/FormScreen';
import {useAll} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';
import {balanceFact} from '../payments/wording';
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
    const {member, formats, call} = useWorkspace();
    const manages = can(member, 'customer.manage');
    const members = useAll('listMembers', manages ? {} : null).data ?? [];
    const [location, setLocation] = useState<LocationState>('idle');
    const {name = '', phone = '', locality = '', creditLimit, lat = null, lng = null} = customer ?? {};
    const {openingBalance = ZERO, salesMemberId = member.id, salesMemberName = member.name} = customer ?? {};

    async function askIfPhoneTaken(typed: string | null | undefined): Promise<Question | undefined> {
        if (!typed || nationalNumber(typed) === nationalNumber(phone)) {
            return undefined;
        }
        const other = (await call('listCustomers', {phone: typed, limit: 2})).items.find(({id}) => id !== customer?.id);
        return (
            other && {
                title: `${other.name} has this phone number`,
                text: 'Save only if this is another customer. Each has a balance and a credit limit of their own.',
                facts: [
                    !!other.locality && {label: 'Village or town', value: other.locality},
                    {label: 'Phone', value: other.phone},
                    {label: 'Sales Executive', value: other.salesMemberName},
                    other.creditLimit !== null && {label: 'Credit limit', value: formats.money(other.creditLimit)},
                    balanceFact(amountOwed(other), formats),
                ],
                confirm: 'It is another customer',
            }
        );
    }

    const form = useWriteForm({
        endpoint: customer ? 'changeCustomer' : 'createCustomer',
        subject: customer?.id,
        values: {
            ...{name, phone, locality, creditLimit: formatForTyping(creditLimit), lat, lng},
            ...(manages && {
                salesMemberId,
                openingBalance: openingBalance === ZERO ? '' : formatForTyping(openingBalance),
            }),
        },
        label: input => (customer ? `changes to ${name}` : `new customer ${input.name}`),
        lookAlike: input => askIfPhoneTaken(input.phone),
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
                        <OpeningBalanceField />
                        <SelectField
                            name="salesMemberId"
                            label="Sales Executive"
                            choices={[
                                {value: salesMemberId, label: salesMemberName},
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
