import {screen} from '@testing-library/react-native';
import {button, fill, launch, tap, wait} from '../support/phone';
import {inNewWorld} from '../support/world';

inNewWorld();

test("a country's name puts its own zone first, above the zones that are spelt alike", async () => {
    await launch();
    await tap('Create company', /^Time zone/);
    for (const [typed, zone] of [
        ['india', /^Asia\/Kolkata/],
        ['indi', /^Asia\/Kolkata/],
        ['Niger', /^Africa\/Niamey/],
        ['guinea ', /^Africa\/Conakry/],
        ['south africa', /^Africa\/Johannesburg/],
    ]) {
        await fill({'Search country or city': typed});
        await wait();
        expect([typed, screen.getAllByRole('button', {name: /UTC/}).indexOf(button(zone))]).toEqual([typed, 0]);
    }
});
