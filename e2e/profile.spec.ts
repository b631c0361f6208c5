import {newEmail, PASSWORD} from './support/company';
import {expect, test} from './support/fixtures';
import {expectToFit} from './support/layout';
import type {Phone} from './support/phone';

const SMALL = {viewport: {width: 320, height: 568}};

async function expectNeat(phone: Phone, heading: string) {
    await expect(phone.heading(heading)).toBeVisible();
    await expectToFit(phone);
}

test('a company is created from a device whose zone is an offset', async ({server, openApp}) => {
    const phone = await openApp(server.url, {...SMALL, timezoneId: 'GMT+05:30'});
    await phone.tap('Create company');
    await phone.fill({
        'Company name': 'Valley Feeds',
        'Currency code': 'RUP',
        'First warehouse': 'Main',
        'Your name': 'Office',
        'E-mail': newEmail(),
        Password: PASSWORD,
    });
    await phone.tap('Create company');
    await expect(phone.text(/^Not a known currency/)).toBeVisible();
    await expect(phone.text('Required')).toBeVisible();
    await expectNeat(phone, 'Create company');

    await phone.fill({'Currency code': 'inr'});
    await phone.tap('Time zone, Choose…');
    await expect(phone.button(/^Asia\//).first()).toContainText('UTC+5:30');
    await expectNeat(phone, 'Time zone');
    await phone.tap(phone.row('Asia/Kolkata'));
    await phone.tap('Create company');
    await phone.tap('Profile');
    await expect(phone.fact('Time zone: Asia/Kolkata')).toBeVisible();
});

test('an Administrator changes names and their password, which signs their other phone out', async ({
    company,
    phoneOf,
}) => {
    const [admin, other] = [await phoneOf(company.admin, SMALL), await phoneOf(company.admin)];
    await admin.tap('Profile');
    await expectNeat(admin, 'Profile');
    for (const [title, label, name] of [
        ['Change name', 'Your name', 'Head Office'],
        ['Rename company', 'Company name', 'Valley Feeds'],
    ]) {
        await admin.tap(title);
        await expectNeat(admin, title);
        await admin.fill({[label]: name});
        await admin.tap('Save name');
        await expect(admin.heading(name)).toBeVisible();
    }

    await admin.tap('Change password');
    await expectNeat(admin, 'Change password');
    await admin.fill({'Current password': PASSWORD, 'New password': 'another password'});
    await admin.tap('Save password');
    await expect(admin.text('Done: new password')).toBeVisible();
    await expect(other.text(/sign-in has ended/)).toBeVisible();
    await other.signIn(company.admin.email, 'another password');
    await expect(admin.heading('Head Office')).toBeVisible();
});

test('a reset code is revoked, and a deactivation leads to the handover', async ({company, phoneOf}) => {
    const admin = await phoneOf(company.admin, SMALL);
    await admin.open('Team');
    await expectNeat(admin, 'Warehouses');
    await admin.tap(admin.row('Sales Desk'));
    await admin.tap('Issue password reset code');
    await expect(admin.text(/^Pass this code on/)).toBeVisible();
    await expectNeat(admin, 'Member');
    for (const label of ['Revoke reset code', 'Deactivate']) {
        await admin.tap(label);
        await admin.tap(admin.question().getByRole('button', {name: label}));
        await expect(admin.text(/^Pass this code on/)).toHaveCount(0);
    }
    await admin.tap('Hand over');
    await expect(admin.heading('Hand over customers')).toBeVisible();
});
