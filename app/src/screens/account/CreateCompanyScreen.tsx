import {LIMITS} from '@feed-erp/domain';
import {SystemZone} from 'luxon';
import type {ReactElement} from 'react';
import {TextField} from '../../components/Fields';
import {GuestForm} from './GuestForm';

const BLANK = {companyName: '', currency: 'INR', warehouseName: '', name: '', email: '', password: ''};

export function CreateCompanyScreen(): ReactElement {
    return (
        <GuestForm
            title="Create company"
            endpoint="createCompany"
            values={{...BLANK, timeZone: SystemZone.instance.name}}>
            {() => (
                <>
                    <TextField name="companyName" label="Company name" autoFocus />
                    <TextField name="currency" label="Currency code" keypad="code" hint="It cannot be changed later." />
                    <TextField name="warehouseName" label="First warehouse" />
                    <TextField name="name" label="Your name" hint="You will be the company's Administrator." />
                    <TextField name="email" label="E-mail" keypad="email" />
                    <TextField
                        name="password"
                        label="Password"
                        keypad="newPassword"
                        hint={`${LIMITS.passwordMinLength} characters or more.`}
                    />
                </>
            )}
        </GuestForm>
    );
}
