import {fill, launchAs, openTab, see, seeNo, tap, wait} from '../support/phone';
import {setAirplaneMode} from '../support/steps';
import {bookedOrder, company, inNewWorld, starter} from '../support/world';

inNewWorld();

const DEALER = {slip: 'dairi', right: 'dairy', row: /Lake Dairy/};
const PRODUCT = {slip: 'startr', right: 'starter', row: /^Calf Starter/};
const [BY_NAME, BY_NUMBER] = ['Search name, town or phone', 'Search number or customer'];

const SEARCHES = [
    {role: 'sales', way: ['Customers'], box: BY_NAME, ...DEALER},
    {role: 'sales', way: ['Orders'], box: BY_NUMBER, ...DEALER},
    {role: 'sales', way: ['Orders'], box: BY_NUMBER, offline: true, ...DEALER},
    {role: 'sales', way: ['Orders', 'New order', /^Choose customer/], box: BY_NAME, ...DEALER},
    {role: 'sales', way: ['Orders', 'Stock'], box: 'Search products', ...PRODUCT},
    {role: 'sales', way: ['Customers', /^Lake Dairy/, 'New order', 'Add product'], box: 'Search products', ...PRODUCT},
    {role: 'sales', way: ['Payments'], box: 'Search customer or reference', ...DEALER},
    {role: 'manager', way: ['Dispatch'], box: BY_NUMBER, ...DEALER},
    {role: 'manager', way: ['Dispatch', 'Register'], box: 'Vehicle, driver, dealer or number', ...DEALER},
    {role: 'admin', way: ['Catalogue'], box: 'Search name or SKU', ...PRODUCT},
];

for (const {role, way, box, offline, slip, right, row} of SEARCHES) {
    test(`${way.join(', ')}${offline ? ', offline' : ''}: a corrected search says so`, async () => {
        const order = await bookedOrder([starter, 20]);
        await company.dispatch(order, [[starter, 5]]);
        await company.pay(order, 100);
        await launchAs(company[role]);
        await openTab(String(way[0]));
        await tap(...way.slice(1));
        if (offline) {
            await setAirplaneMode(true);
        }

        await fill({[box]: slip});
        await wait(500);
        see(row, `No match for “${slip}”. Showing similar spellings.`);
        await fill({[box]: right});
        await wait(500);
        see(row);
        seeNo(/similar spellings/);
    });
}
