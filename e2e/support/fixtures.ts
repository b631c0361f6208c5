import {type BrowserContext, type BrowserContextOptions, test as base, expect} from '@playwright/test';
import {scratch} from '../../server/test/operations/support/command';
import {PHONE} from './browser';
import {PASSWORD, setUpCompany} from './company';
import {Phone} from './phone';
import {type Running, startServer} from './server';

interface Fixtures {
    /** A server of the test's own, with no data. */
    server: Running;
    company: Awaited<ReturnType<typeof setUpCompany>>;
    /** Opens the app on a new phone. An uncaught error or a blocked script on any of them fails the test. */
    openApp(url: string, options?: BrowserContextOptions): Promise<Phone>;
    phoneOf(member: {email: string}, options?: BrowserContextOptions): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
    async server({}, provide) {
        const server = await startServer(['serve', '--data', scratch(), '--signup']);
        await provide(server);
        await server.stop();
    },
    async company({server}, provide) {
        await provide(await setUpCompany(server));
    },
    async openApp({browser}, provide) {
        const contexts: BrowserContext[] = [];
        const errors: string[] = [];
        await provide(async (url, options) => {
            const context = await browser.newContext({...PHONE, ...options});
            contexts.push(context);
            const page = await context.newPage();
            page.on('pageerror', error => errors.push(error.message));
            page.on('console', line => /Content.Security.Policy/i.test(line.text()) && errors.push(line.text()));
            await page.goto(url);
            return new Phone(page);
        });
        await Promise.all(contexts.map(context => context.close()));
        expect(errors).toEqual([]);
    },
    async phoneOf({server, openApp}, provide) {
        await provide(async ({email}, options) => {
            const phone = await openApp(server.url, options);
            await phone.signIn(email, PASSWORD);
            return phone;
        });
    },
});

export {expect};
