import {scratch, serve} from '../server/test/operations/support/command';
import {setUpCompany, PASSWORD} from './support/company';
import {expect, test} from './support/fixtures';
import {enlargeText, expectToFit, NARROW} from './support/layout';

test('Dashboard tells the Administrator that the backup failed', async ({scope, openApp}) => {
    const server = await serve(scope, scratch(), ['--backup-dir', '/dev/null']);
    const {admin} = await setUpCompany(server);
    await expect.poll(() => server.output.stderr, {timeout: 20_000}).toContain('The daily backup failed');
    const phone = await openApp(server.url, NARROW);
    await phone.signIn(admin.email, PASSWORD);

    await expect(phone.page.getByRole('alert')).toContainText(/The daily backup failed.*There is no backup yet/);
    await enlargeText(phone.page, 1.6);
    await expectToFit(phone);
});
