import {expect, test} from './support/fixtures';
import {expectToFit, NARROW} from './support/layout';

test('a browser offers a slip to its share sheet, and copies it only if it has none', async ({company, phoneOf}) => {
    await company.stock(95);
    await company.dispatch(await company.book(40), 40);
    const manager = await phoneOf(company.manager, NARROW);
    const {page} = manager;
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await manager.open('Dispatch');
    await manager.tap('Register');
    await manager.tap(manager.row('Hill Dairy'));

    await page.evaluate(`void (navigator.share = async ({text}) => {
        window.offered = text;
        throw new DOMException('Dismissed', 'AbortError');
    })`);
    await manager.tap('Send as text');
    await expect.poll(() => page.evaluate('window.offered')).toContain('Slip DN-');
    await expect(manager.button('Copied').or(manager.question())).toHaveCount(0);

    await page.evaluate('navigator.share = undefined');
    await manager.tap('Send as text');
    await expect(manager.button('Copied')).toBeVisible();
    await expectToFit(manager, 'copied');
    expect(await page.evaluate('navigator.clipboard.readText()')).toBe(await page.evaluate('window.offered'));
});
