import {Share} from 'react-native';
import {fill, launch, launchAs, openTab, see, seeNo, signIn, tap} from '../support/phone';
import {company, inNewWorld} from '../support/world';

inNewWorld();
afterEach(() => jest.restoreAllMocks());

const WARNING = 'No other device can open this link';
const inviteBy = admin => admin.run('createInvite', {email: 'new@example.test', role: 'sales'});

async function openInvite() {
    await openTab('Team');
    await tap(/^new@example.test/);
}

async function sentLines() {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});
    await tap('Send link');
    return share.mock.lastCall[0].message.split('\n');
}

test("an invite and a reset code are each sent in one tap, as a link with the app's server address", async () => {
    const invite = await inviteBy(company.admin);
    const {id, name, email} = (await company.hire('sales', undefined, 'Field Desk')).member;
    const reset = await company.admin.run('issueResetCode', {id});
    await launchAs(company.admin);
    await openInvite();
    seeNo(WARNING);
    expect(await sentLines()).toEqual([
        expect.stringMatching(/^Join .+ as new@example.test:$/),
        `https://feed.test/#invite=${invite.code}`,
        expect.stringMatching(/^It works once, until .*17 Mar 2027, 11:30/),
    ]);

    await tap('Back', new RegExp(`^${name}`));
    expect((await sentLines()).slice(0, 2)).toEqual([
        expect.stringContaining(`Set a new password for ${email}`),
        `https://feed.test/#reset=${reset.code}`,
    ]);
});

test.each([
    ['localhost:8443', see],
    ['127.0.0.1', see],
    ['[::1]:8443', see],
    ['localhost.example.test', seeNo],
])('a link to %s is warned of only if that is loopback', async (address, expectation) => {
    await inviteBy(company.admin);
    await launch();
    await fill({'Server address': address});
    await signIn(company.admin);
    await openInvite();
    see('Send link');
    expectation(WARNING);
});

test("a colleague's invite has no code to read or send, and can be revoked", async () => {
    const {code} = await inviteBy(await company.hire('admin'));
    await launchAs(company.admin);
    await openInvite();
    see('Invited by another Administrator');
    seeNo(code, 'Send link');
    await tap('Revoke invite', 'Revoke invite');
    expect(await company.admin.all('listInvites')).toEqual([]);
});
