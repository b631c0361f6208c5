import AxeBuilder from '@axe-core/playwright';
import {start} from '../server/test/operations/support/command';
import {passwordOf} from '../server/test/operations/support/demo';
import {expect, test} from './support/fixtures';
import {enlargeText, layoutFaults, NARROW, restoreText, untilStill} from './support/layout';
import {tour} from './support/tour';

const SETTINGS = [
    {name: 'in light', colorScheme: 'light', scale: 1},
    {name: 'in dark with large text', colorScheme: 'dark', scale: 1.6},
] as const;
const RULES = ['color-contrast', 'button-name', 'label', 'select-name', 'aria-toggle-field-name', 'nested-interactive'];

for (const {name, colorScheme, scale} of SETTINGS) {
    test(`every screen is labelled, legible and unclipped at 320 wide, ${name}`, async ({scope, openApp}) => {
        test.slow();
        const demo = await start(scope, ['demo', '--rate-limit', '0']);
        for (const role of ['sales', 'warehouse', 'admin'] as const) {
            const phone = await openApp(demo.url, {...NARROW, colorScheme});
            await tour(phone, role, passwordOf(demo), async screen => {
                await untilStill(phone);
                await enlargeText(phone.page, scale);
                const {violations} = await new AxeBuilder({page: phone.page})
                    .exclude('[aria-hidden="true"]')
                    .withRules(RULES)
                    .setLegacyMode()
                    .analyze();
                const broken = violations.flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
                expect.soft([...broken, ...(await layoutFaults(phone.page))], screen).toEqual([]);
                await restoreText(phone.page);
            });
        }
    });
}
