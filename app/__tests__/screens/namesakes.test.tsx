import {fill, launchAs, openTab, see, tap, tick} from '../support/phone';
import {bookedOrder, company, inNewWorld, starter} from '../support/world';

inNewWorld();

const [FINE, COARSE] = ['Bran (FINE · 40 kg bag)', 'Bran (COARSE · 40 kg bag)'];

let fine, coarse;
beforeEach(async () => {
    fine = await company.addProduct(20, {name: 'Bran', sku: 'FINE', bagWeightKg: 40});
    coarse = await company.addProduct(20, {name: 'Bran', sku: 'COARSE', bagWeightKg: 40});
});

const both = () => [
    [fine, 5],
    [coarse, 2],
];

async function launchInto(tab: string) {
    await launchAs(company.manager);
    await openTab(tab);
}

describe('two products of one name are told apart', () => {
    test('in the queue and on a load, though they are on different orders', async () => {
        await bookedOrder([fine, 5], [starter, 1]);
        await bookedOrder([coarse, 2]);
        await launchInto('Dispatch');
        see(`5 ${FINE}, 1 Calf Starter`, `2 ${COARSE}`);
        await tick('Load SO-2027-00001');
        await tick('Load SO-2027-00002');
        await tap('Load truck');
        await fill({'Vehicle number': 'MH 1', 'Driver name': 'Driver'});
        await tap('Review dispatch');
        see('Dispatch 2 orders?', `${FINE}: 5 bags`, `${COARSE}: 2 bags`);
    });

    test('in the register, on a slip, and when it is undone or returned', async () => {
        await company.dispatch(await bookedOrder(...both()), both());
        await launchInto('Dispatch');
        await tap('Register');
        see(`5 ${FINE}, 2 ${COARSE}`);
        await tap(/^Lake Dairy/);
        see(`${FINE}: 5 bags`, `${COARSE}: 2 bags`);
        await tap('Undo');
        see(`${FINE}: 5 bags`, `${COARSE}: 2 bags`);
        await tap('Cancel', 'Order', 'Return goods', `All 2 of ${COARSE}`);
        await fill({Reason: 'Refused'});
        await tap('Review return');
        see(`${COARSE}, back on hand: 2 bags`);
    });

    test('in the summary of an expected receipt', async () => {
        await company.expect(both(), {supplier: 'Hill Mill'});
        await launchInto('Incoming');
        await tap(/^Hill Mill/, `${FINE} as expected`, `${COARSE} as expected`, 'Review receipt');
        see(`${FINE}: 5 bags`, `${COARSE}: 2 bags`);
    });

    test('in the summary of an unplanned receipt', async () => {
        await launchInto('Incoming');
        await tap('Unplanned receipt', 'Add product', /^Bran, FINE/, 'Add product', /^Bran, COARSE/);
        await fill({
            Supplier: 'Hill Mill',
            Reference: '7',
            [`Quantity of ${FINE}`]: '5',
            [`Quantity of ${COARSE}`]: '2',
        });
        await tap('Review receipt');
        see(`${FINE}: 5 bags`, `${COARSE}: 2 bags`);
    });

    test('when the remainder of an order is closed', async () => {
        await company.dispatch(await bookedOrder(...both()), [[fine, 1]]);
        await launchAs(company.admin);
        await tap(/^Orders/, /^Lake Dairy/, 'Close remainder');
        see(`${FINE}: 4 bags released`, `${COARSE}: 2 bags released`);
    });

    test("by their bags, in an order's timeline", async () => {
        const small = await company.addProduct(9, {name: 'Calf Starter', bagWeightKg: 10});
        const order = await bookedOrder([starter, 5], [small, 2]);
        const {body} = await company.amend(order, [
            [starter, 5],
            [small, 3],
        ]);
        expect(body.timeline.map(({note}) => note.split(' · ')[0])).toEqual([
            '5 bags Calf Starter (50 kg bag), 2 bags Calf Starter (10 kg bag)',
            'Calf Starter (10 kg bag) 2 → 3 bags',
        ]);
    });

    test('and of one that is archived, only that is marked', async () => {
        await bookedOrder(...both());
        await company.admin.run('changeProduct', {id: coarse.id, archived: true});
        await launchInto('Dispatch');
        see(`5 Bran, 2 ${COARSE}`);
    });
});
