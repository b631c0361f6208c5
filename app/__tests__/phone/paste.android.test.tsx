import {field, fill, restart, see, tap} from '../support/phone';
import {launchIntoDraft, reopenDraft} from '../support/steps';
import {fake, inNewWorld, storedText} from '../support/world';

inNewWorld();

/** The native field applies `maxLength` before it tells the app. */
const paste = (label, text) => fill({[label]: text.slice(0, field(label).props.maxLength)});

test('megabytes pasted into a quantity are refused, and leave a draft that Android can read back', async () => {
    await launchIntoDraft({'Layer Mash': '5', 'Calf Starter': '40'});
    await paste('Quantity of Calf Starter', 'forwarded '.repeat(300_000));
    await tap('Book order');
    see('Too long for a number');
    expect(fake.sent('bookOrder')).toEqual([]);
    expect((await storedText()).length).toBeLessThan(100_000);
    await restart();
    await reopenDraft();
    expect(field('Quantity of Layer Mash')).toHaveDisplayValue('5');
});
