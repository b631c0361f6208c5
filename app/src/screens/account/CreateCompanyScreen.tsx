import {isTimeZone, knownTimeZone, newCompany} from '@feed-erp/domain';
import {SystemZone} from 'luxon';
import type {ReactElement} from 'react';
import {TextField} from '../../components/Fields';
import {GuestForm} from './GuestForm';
import {NewPasswordField} from './NewPasswordField';
import {TimeZoneField} from './TimeZoneField';

/** The server would fall back on its own zone, which may be far from the company's. */
const WITH_ZONE = newCompany.extend({timeZone: knownTimeZone});
const BLANK = {companyName: '', currency: 'INR', warehouseName: '', name: '', email: '', password: ''};

export function CreateCompanyScreen(): ReactElement {
    const deviceZone = SystemZone.instance.name;
    return (
        <GuestForm
            title="Create company"
            endpoint="createCompany"
            schema={WITH_ZONE}
            values={{...BLANK, timeZone: isTimeZone(deviceZone) ? deviceZone : ''}}>
            {() => (
                <>
                    <TextField name="companyName" label="Company name" autoFocus />
                    <TextField name="currency" label="Currency code" keypad="code" hint="It cannot be changed later." />
                    <TimeZoneField />
                    <TextField name="warehouseName" label="First warehouse" />
                    <TextField name="name" label="Your name" hint="You will be the company's Administrator." />
                    <TextField name="email" label="E-mail" keypad="email" />
                    <NewPasswordField name="password" label="Password" />
                </>
            )}
        </GuestForm>
    );
}
