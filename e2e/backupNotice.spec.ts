import {setUpCompany, PASSWORD} from './support/company';
import {expect, test} from './support/fixtures';
import {enlargeText, layoutFaults} from './support/layout';
import {startServer} from './support/server';

test('Dashboard tells the Administrator that the backup failed', async ({openApp}) => {
    const server = await startServer(['serve', '--backup-dir', '/dev/null']);
    try {
        const {admin} = await setUpCompany(server);
        await expect.poll(() => server.output.stderr, {timeout: 20_000}).toContain('The daily backup failed');
        const phone = await openApp(server.url, {viewport: {width: 320, height: 640}});
        await phone.signIn(admin.email, PASSWORD);

        await expect(phone.page.getByRole('alert')).toContainText(/The daily backup failed.*There is no backup yet/);
        await enlargeText(phone.page, 1.6);
        expect(await layoutFaults(phone.page)).toEqual([]);
    } finally {
        await server.stop();
    }
});
