import {cpSync, readFileSync, symlinkSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import type {Page} from '@playwright/test';
import {launch, REPOSITORY, scratch, serve, until} from '../server/test/operations/support/command';
import {LAUNCH} from './support/browser';
import {newEmail, PASSWORD, setUpCompany} from './support/company';
import {expect, test} from './support/fixtures';
import {unreliableLink} from './support/link';
import {Phone} from './support/phone';
import {addCustomer, draftOrder, OFFLINE, QUANTITY} from './support/steps';

// A service worker does not register past a certificate warning.
test.use({launchOptions: {...LAUNCH, args: [...LAUNCH.args!, '--ignore-certificate-errors']}});

const KEEP = 'Keep me signed in';

async function staySignedIn(phone: Phone, {email}): Promise<Phone> {
    await phone.tick(KEEP);
    await phone.signIn(email, PASSWORD);
    await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
    return phone;
}

async function anotherTab({page}: Phone): Promise<Phone> {
    const tab = new Phone(await page.context().newPage());
    await tab.page.goto(page.url());
    return tab;
}

/** All that IndexedDB holds, with bytes as text and each key as whether it can be exported. */
function lasting({page}: Phone): Promise<string> {
    return page.evaluate(async () => {
        const resultOf = <Result>(request: IDBRequest<Result>) =>
            new Promise<Result>(resolve => (request.onsuccess = () => resolve(request.result)));
        const database = await resultOf(indexedDB.open('keyval-store'));
        const values = await resultOf(database.transaction('keyval').objectStore('keyval').getAll());
        return JSON.stringify(values, (_, value) =>
            value instanceof ArrayBuffer ? new TextDecoder().decode(value) : (value.extractable ?? value),
        );
    });
}

/** Presses Back, and waits until the app is ready for the next press. */
async function back(page: Page): Promise<void> {
    await page.goBack();
    await page.waitForFunction(() => history.state);
}

/** The built command, with an app that differs as a later build's does: its script, and the files that name it. */
function laterBuild(): string[] {
    const folder = scratch();
    cpSync(join(REPOSITORY, 'dist'), folder, {recursive: true, filter: path => !/\.(br|gz)$/.test(path)});
    symlinkSync(join(REPOSITORY, 'node_modules'), join(folder, 'node_modules'));
    const read = (file: string) => readFileSync(join(folder, 'web', file), 'utf8');
    const write = (file: string, text: string) => writeFileSync(join(folder, 'web', file), text);
    const [script] = /assets\/index-[\w-]+\.js/.exec(read('index.html'))!;
    write('assets/later.js', `document.body.dataset.build = 'later';${read(script)}`);
    write('index.html', read('index.html').replace(script, 'assets/later.js'));
    write('sw.js', read('sw.js').replace(script, 'assets/later.js').replaceAll('revision:"', 'revision:"later'));
    return [process.execPath, join(folder, 'feed-erp.mjs')];
}

test('the app installs, and a kept sign-in opens with the server stopped', async ({scope, openApp}) => {
    const server = await serve(scope, scratch());
    const company = await setUpCompany(server);
    await company.stock(95);
    const order = await company.book(40);
    const first = await staySignedIn(await openApp(server.url), company.sales);
    const devtools = await first.page.context().newCDPSession(first.page);
    const {errors, data} = await devtools.send('Page.getAppManifest');
    const {display, icons} = JSON.parse(data!);
    expect([errors, display, icons.length]).toEqual([[], 'standalone', 3]);
    const forApple = await first.page.locator('[rel=apple-touch-icon]').getAttribute('href');
    for (const icon of [forApple, ...icons.map(({src}) => src)]) {
        const reply = await first.page.request.get(new URL(icon, server.url).href);
        expect(reply.headers()['content-type']).toBe('image/png');
    }
    for (const saved of [order.number, 'listProducts', 'listWarehouses']) {
        await expect.poll(() => lasting(first)).toContain(saved);
    }
    const stored =
        (await lasting(first)) + (await first.page.evaluate(() => JSON.stringify([localStorage, sessionStorage])));
    expect(stored).toContain('"key":false');
    expect(stored).not.toContain('refreshToken');
    const held = await first.page.evaluate(async () => {
        const requests = await Promise.all((await caches.keys()).map(async name => (await caches.open(name)).keys()));
        return requests.flat().map(({url}) => new URL(url).pathname);
    });
    expect(held.filter(path => !path.startsWith('/assets/')).sort()).toEqual(['/index.html', '/manifest.webmanifest']);

    await server.stop();
    const sales = await anotherTab(first);
    await first.page.close();
    await expect(sales.text(OFFLINE)).toBeVisible();
    await draftOrder(sales, '7');
    await sales.page.context().setOffline(true);
    await sales.page.reload();
    await sales.open('Orders');
    await expect(sales.row(`Hill Dairy, ${order.number}`)).toBeVisible();
    await sales.tap(sales.row('Draft for Hill Dairy'));
    await expect(sales.field(QUANTITY)).toHaveValue('7');
});

test('tabs of a kept sign-in renew in turn and end together, beside a tab of its own', async ({
    server,
    company,
    openApp,
}) => {
    const first = await openApp(server.url);
    const manager = await anotherTab(first);
    await manager.signIn(company.manager.email, PASSWORD);
    await staySignedIn(first, company.sales);
    const second = await anotherTab(first);
    await expect(second.row('Hill Dairy')).toBeVisible();

    const sent: string[] = [];
    let slowest = Promise.resolve<unknown>(undefined);
    await first.page.context().route('**/auth/refresh', async route => {
        sent.push(route.request().postDataJSON().refreshToken);
        await slowest;
        await route.continue();
    });
    async function refuseToken({page}: Phone): Promise<void> {
        const json = {code: 'unauthenticated', detail: 'Expired', status: 401};
        await page.route('**/me', route => route.fulfill({status: 401, json}), {times: 1});
    }
    const answered = (status: number) =>
        Promise.all(
            [first, second].map(({page}) =>
                page.waitForResponse(reply => reply.url().endsWith('/me') && reply.status() === status),
            ),
        );
    for (const name of ['Field Desk', 'Route Desk']) {
        await Promise.all([first, second].map(refuseToken));
        slowest = answered(401);
        const renewed = slowest.then(() => answered(200));
        await company.admin.send('PATCH', '/company', {name});
        await renewed;
    }
    expect(sent.length).toBeGreaterThanOrEqual(4);
    expect(new Set(sent).size).toBe(sent.length);

    // With no signal, so that it is not the server that tells the other tab.
    await first.page.context().setOffline(true);
    await second.tap('Profile');
    await second.tap('Sign out');
    await second.tap(second.question().getByRole('button', {name: 'Sign out'}));
    await expect(first.button('Sign in')).toBeVisible();
    await expect.poll(() => lasting(first)).toBe('[]');
    await manager.page.reload();
    await expect(manager.tab('Dispatch')).toBeVisible();
});

test('Back closes a picker, asks about typed text, goes back one screen and at last leaves', async ({
    company,
    phoneOf,
}) => {
    await company.stock(95);
    const sales = await phoneOf(company.sales);
    const {page} = sales;
    await sales.tap(sales.row('Hill Dairy'));
    await sales.tap('New order');
    await sales.tap('Add product');
    for (const shown of ['Book order', 'New order', 'Add customer']) {
        await back(page);
        await expect(sales.button(shown)).toBeVisible();
    }

    await addCustomer(sales, 'Lake Poultry');
    await back(page);
    await expect(sales.heading('Discard what you typed?')).toBeVisible();
    await back(page);
    await expect(sales.field('Name')).toHaveValue('Lake Poultry');
    await back(page);
    await sales.tap('Discard');
    await expect(sales.button('Add customer')).toBeVisible();
    await page.evaluate(() => history.back());
    await expect(page).toHaveURL('about:blank');
});

test('a later build waits for an open form, and keeps the draft and the unconfirmed write', async ({
    scope,
    openApp,
}) => {
    const data = scratch();
    const server = await serve(scope, data);
    const company = await setUpCompany(server);
    await company.stock(95);
    const sales = await staySignedIn(await openApp(server.url), company.sales);
    const lose = await unreliableLink(sales);
    const idle = await anotherTab(sales);
    await draftOrder(sales, '7');
    lose('/orders', 'request');
    await sales.tap('Book order');
    await expect(sales.button('Send again')).toBeVisible();
    await sales.tap('Cancel');
    await sales.tap('Back');
    await addCustomer(sales, 'Lake Poultry');

    await server.stop();
    const later = launch(['serve', '--data', data, '--port', String(server.port)], {command: laterBuild()});
    scope.after(() => later.child.kill() && later.ended);
    await until(() => later.output.stdout.includes('is serving at'), 'the later build');
    for (const tab of [sales, idle]) {
        // It spares the wait for the next attempt to connect.
        await tab.page.evaluate(() => dispatchEvent(new Event('online')));
        await expect(tab.text(OFFLINE)).toHaveCount(0);
    }
    const isLater = ({page}: Phone) => expect(page.locator('body')).toHaveAttribute('data-build', 'later');
    await isLater(idle);
    await expect(idle.button('Send again')).toBeVisible();
    await expect(sales.field('Name')).toHaveValue('Lake Poultry');

    await sales.tap('Cancel');
    await sales.tap('Discard');
    await isLater(sales);
    await sales.tap(sales.row('Hill Dairy'));
    await sales.tap('New order');
    await expect(sales.page.getByLabel(QUANTITY)).toHaveValue('7');
    await sales.tap('Send again');
    await expect.poll(() => company.admin.list('/orders')).toMatchObject([{total: '1750.00'}]);
});

test("an invite's link needs a name and a password, and a reset code's link a password", async ({
    server,
    company,
    openApp,
}) => {
    const email = newEmail();
    const invite = await company.admin.post('/invites', {email, role: 'sales'});
    const phone = await openApp(`${server.url}/#invite=${invite.code}`);
    await expect(phone.field('Code')).toHaveValue(invite.code);
    await expect(phone.page.getByRole('checkbox', {name: KEEP})).toBeChecked();
    await expect(phone.page).toHaveURL(`${server.url}/`);
    await phone.fill({'Your name': 'Route Desk', 'New password': PASSWORD});
    await phone.tap('Accept invite');
    await expect(phone.text(/^To add this app to your home screen/)).toContainText(email);

    const member = (await company.admin.list('/members')).find(({name}) => name === 'Route Desk');
    const reset = await company.admin.post(`/members/${member.id}/reset`, {});
    await phone.page.goto(`${server.url}/#invite=${invite.code}`);
    await expect(phone.text(/^You are signed in here as Route Desk/)).toBeVisible();
    await phone.tap('Cancel');
    await expect(phone.tab('Orders')).toBeVisible();
    await phone.page.goto(`${server.url}/#reset=${reset.code}`);
    await phone.fill({'New password': `${PASSWORD} again`});
    await expect(phone.field('Your name')).toHaveCount(0);
    await phone.tap('Accept invite');
    await expect(phone.tab('Orders')).toBeVisible();
});
