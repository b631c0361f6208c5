import {field, fill, launch, seeNo, tap, title, wait} from '../support/phone';
import {company, host, inNewWorld, SERVER_URL} from '../support/world';

inNewWorld();

test.each([
    ['Server address', []],
    ['Code', ['Accept invite']],
])('a message with a link, pasted into %s, gives both the address and the code', async (label, taps) => {
    const {code} = await company.admin.run('createInvite', {email: 'route@example.test', role: 'sales'});
    await launch();
    await fill({'Server address': ''});
    await tap(...taps);
    await fill({[label]: `Join Valley Feeds:\n${SERVER_URL}/#invite=${code}\nIt works once.`});
    await wait();
    expect(field('Code')).toHaveDisplayValue(code);
    expect(field('Server address')).toHaveDisplayValue(SERVER_URL);
    seeNo('Keep me signed in');
    await fill({'New password': host.PASSWORD});
    await tap('Accept invite');
    expect(title()).toBe('Customers');
    seeNo(/home screen/);
});
