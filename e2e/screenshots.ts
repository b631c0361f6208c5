// Makes the pictures in docs/pictures from the running app and its sample company.
import {fileURLToPath} from 'node:url';
import {type Browser, chromium} from '@playwright/test';
import {inScope, start} from '../server/test/operations/support/command';
import {passwordOf} from '../server/test/operations/support/demo';
import {LAUNCH, PHONE} from './support/browser';
import {untilStill} from './support/layout';
import {Phone} from './support/phone';
import {tour} from './support/tour';

/** Each picture is a row of screens from the tour, with their captions. */
const PICTURES: Record<string, Record<string, string>> = {
    roles: {
        'line-terms': 'Sales books 40 bags and 4 free',
        'stock-history': 'The warehouse sees them reserved',
        'dispatch-sheet': 'and dispatches them',
    },
    sales: {shortfall: 'Not enough stock', order: 'Order', 'change-summary': 'Change order', offline: 'No signal'},
    warehouse: {'ticked-orders': 'Dispatch', 'load-summary': 'The last tap', register: 'Register', receive: 'Receive'},
    payments: {statement: 'Statement', 'payment-summary': 'A lump sum', payments: 'Payments', debtors: 'Who owes'},
    admin: {dashboard: 'Dashboard', catalogue: 'Catalogue', team: 'Team', 'import-preview': 'Import'},
};

const STYLE = `
    body {display: inline-flex; gap: 24px; margin: 0; padding: 20px 24px 24px; background: #eee}
    figure {margin: 0; font: 600 19px sans-serif; color: #1b1f23; text-align: center}
    img {display: block; width: 390px; margin-top: 12px; border: 1px solid #aaa; border-radius: 18px}`;

async function photograph(browser: Browser): Promise<Map<string, Buffer>> {
    const wanted = Object.values(PICTURES).flatMap(Object.keys);
    const shots = new Map<string, Buffer>();
    await inScope(async scope => {
        const demo = await start(scope, ['demo', '--rate-limit', '0']);
        for (const role of ['sales', 'warehouse', 'admin'] as const) {
            const phone = new Phone(await (await browser.newContext(PHONE)).newPage());
            await phone.page.goto(demo.url);
            await tour(phone, role, passwordOf(demo), async screen => {
                if (wanted.includes(screen)) {
                    await untilStill(phone);
                    await phone.page.getByRole('status').waitFor({state: 'hidden'});
                    // Lets the pressed look of the last tap fade.
                    await phone.page.waitForTimeout(500);
                    shots.set(screen, await phone.page.screenshot());
                }
            });
        }
    });
    return shots;
}

const browser = await chromium.launch(LAUNCH);
try {
    const shots = await photograph(browser);
    const page = await browser.newPage();
    for (const [name, captions] of Object.entries(PICTURES)) {
        const figures = Object.entries(captions).map(
            ([screen, caption]) =>
                `<figure>${caption}<img src="data:image/png;base64,${shots.get(screen)!.toString('base64')}"></figure>`,
        );
        await page.setContent(`<!doctype html><style>${STYLE}</style>${figures.join('')}`);
        await page
            .locator('body')
            .screenshot({path: fileURLToPath(new URL(`../docs/pictures/${name}.png`, import.meta.url))});
    }
} finally {
    await browser.close();
}
