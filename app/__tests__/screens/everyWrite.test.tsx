import {ENDPOINTS} from '@feed-erp/domain';
import {screen} from '@testing-library/react-native';
import {TAB_HOME} from '../../src/navigation/routes';
import {EVERY_WRITE} from '../support/everyWrite';
import {field, fill, launchAs, meanwhile, restart, see, seeNo, tap, wait} from '../support/phone';
import {setAirplaneMode} from '../support/steps';
import {company, fake, inNewWorld, storedText} from '../support/world';

inNewWorld();

const REFUSED = 'The server refused this.';
const WITHDRAWN = 'It was not saved, and now it never will be.';
const [DONE, NOT_SAVED, NOT_CONFIRMED] = [/^Done: /, /^Not saved: /, /^Not confirmed: /];

const navigation = () =>
    screen.UNSAFE_root.find(({props}) => props.route?.name === TAB_HOME && !!props.navigation).props.navigation;
const forms = () => navigation().getParent().getParent();
const goTo = (...route) => meanwhile(() => navigation().navigate(...route));
const openForms = () => forms().getState().routes.slice(1);
const close = () => meanwhile(() => (openForms().length > 0 ? forms() : navigation()).goBack());

test('every write of the endpoint table has a row', () => {
    const writes = Object.keys(ENDPOINTS).filter(
        name => ENDPOINTS[name].method !== 'GET' && ENDPOINTS[name].action !== 'public',
    );
    expect(Object.keys(EVERY_WRITE).sort()).toEqual(writes.sort());
});

/** Where its form is when the answer comes. */
const PLACES = {
    open: async () => undefined,
    closed: close,
    'under another': () => goTo('ChangePassword'),
    'gone with a restart': restart,
};

/** A write that is lost has no answer until the buttons in `ask` are tapped. One with no `reason` is saved. */
const ENDINGS = {
    refused: {reason: REFUSED},
    'lost and refused': {ask: ['Send again'], reason: REFUSED},
    'lost and withdrawn': {ask: ['Drop', 'Drop it'], reason: WITHDRAWN},
    saved: {},
    'lost and saved': {ask: ['Send again']},
};

/** Every write meets each ending and each place. */
const SHORT_WALK = [
    ['refused', 'closed'],
    ['lost and withdrawn', 'open'],
    ['lost and refused', 'gone with a restart'],
    ['saved', 'under another'],
];

/** One write for each piece of code that sends them also meets the other pairs. A lost one has no buttons in another form. */
const WALKING_FURTHER = ['bookOrder', 'amendOrder', 'createLoad', 'deleteCustomer'];
const OTHER_PAIRS = [
    ['refused', 'open'],
    ['refused', 'under another'],
    ['lost and refused', 'open'],
    ['lost and refused', 'closed'],
    ['lost and withdrawn', 'closed'],
    ['lost and withdrawn', 'gone with a restart'],
    ['saved', 'open'],
    ['saved', 'closed'],
    ['lost and saved', 'open'],
    ['lost and saved', 'closed'],
    ['lost and saved', 'gone with a restart'],
];

describe.each(Object.entries(EVERY_WRITE).filter(([, row]) => row.send))('%s', (name, row) => {
    let route, typed;

    async function enter() {
        // The last "Done" goes by itself.
        await (route && wait(5_500));
        route = await meanwhile(row.screen);
        await goTo(...route);
        await row.prepare?.();
        typed = row.type?.() ?? {};
        await fill(typed);
    }

    async function send({place, ask, reason}) {
        const answer = fake.holdRequest(name, ask ? 'lost' : reason && 'refused');
        await tap(...row.send);
        await PLACES[place]();
        seeNo(NOT_SAVED);
        await meanwhile(answer);
        if (ask) {
            see(NOT_CONFIRMED);
            await setAirplaneMode(false);
            if (reason === REFUSED) {
                fake.refuse(name, 'wrong_state');
            }
            await tap(...ask);
        }
    }

    /** Ends with the write ready to be sent again. */
    async function expectNotSaved({place, reason}) {
        see(reason);
        seeNo(DONE, NOT_CONFIRMED);
        if (row.formless) {
            see(NOT_SAVED);
            await tap('Dismiss');
            await (place === 'under another' ? close() : goTo(...route));
        } else if (place !== 'open') {
            see(NOT_SAVED);
            await tap('Open');
            see(reason);
            expect(openForms()).toHaveLength(1);
        }
        seeNo(NOT_SAVED);
        Object.entries(typed).forEach(([label, text]) => expect(field(label)).toHaveDisplayValue(text));
    }

    async function expectSaved({place}) {
        if (place === 'under another') {
            see('Save password');
            await close();
        }
        // Using credit leaves the payment form open.
        if (name === 'useCredit' && openForms().length > 0) {
            await close();
        }
        expect(openForms()).toEqual([]);
        see(DONE);
        seeNo(NOT_SAVED, NOT_CONFIRMED);
        expect(await storedText()).not.toContain('|write|');
    }

    test('is seen to end as it did, wherever its form is, and what was typed is kept until it is saved', async () => {
        await launchAs(company.admin);
        let entered = false;
        for (const [how, place] of [...SHORT_WALK, ...(WALKING_FURTHER.includes(name) ? OTHER_PAIRS : [])]) {
            const ending = {...ENDINGS[how], place};
            try {
                await (entered || enter());
                await send(ending);
                await (ending.reason ? expectNotSaved(ending) : expectSaved(ending));
            } catch (error) {
                error.message = `When ${how}, its form ${place}: ${error.message}`;
                throw error;
            }
            entered = !!ending.reason;
        }
    });
});
