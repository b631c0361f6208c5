import {type BrowserContext, type BrowserContextOptions, test as base, expect} from '@playwright/test';
import {inScope, type Scope, scratch, serve, type Serving} from '../../server/test/operations/support/command';
import {PHONE} from './browser';
import {PASSWORD, setUpCompany} from './company';
import {Phone} from './phone';

interface Fixtures {
    /** For starting a server of the test's own. */
    scope: Scope;
    company: Awaited<ReturnType<typeof setUpCompany>>;
    /** Opens the app on a new phone. An uncaught error or a blocked script on any of them fails the test. */
    openApp(url: string, options?: BrowserContextOptions): Promise<Phone>;
    phoneOf(member: {email: string}, options?: BrowserContextOptions): Promise<Phone>;
}

export const test = base.extend<Fixtures, {server: Serving}>({
    // A worker's tests share one server, each with a company of its own.
    server: [({}, provide) => inScope(async scope => provide(await serve(scope, scratch()))), {scope: 'worker'}],
    scope: ({}, provide) => inScope(provide),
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
