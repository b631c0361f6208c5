import {choose, field, fill, see, seeNo, tap} from '../support/phone';
import {launchIntoDispatch} from '../support/steps';
import {bookedOrder, company, inNewWorld, mash} from '../support/world';

inNewWorld();

test('goods are collected before any vehicle is known, and the register, slip and order say so', async () => {
    await launchIntoDispatch();
    await tap('Go back');
    await choose('Collected');
    seeNo('Vehicle number');
    expect(field('Who collects')).toHaveDisplayValue('Night Driver');
    await fill({'Who collects': 'His son'});
    await tap('Review dispatch');
    see('Collected by: His son');
    await tap('Confirm dispatch', 'Register');
    see('Collected · His son');
    await tap(/^Lake Dairy/);
    see('Collected by: His son');
    await tap('Order');
    see('25 bags collected');
});

test("a recent vehicle's driver does not become the collector, and a vehicle can still be typed", async () => {
    await company.dispatch(await bookedOrder([mash, 1]), [[mash, 1]]);
    await launchIntoDispatch();
    await tap('Go back');
    await choose(/^KA 05 MX 7310/);
    await choose('Collected');
    await tap('Review dispatch');
    see('Collected by: The customer');
    await tap('Go back', 'Enter a vehicle instead', 'Review dispatch');
    seeNo('Confirm dispatch');
    await fill({'Vehicle number': 'MH 1', 'Driver name': 'Hired Driver'});
    see('MH 1 · Hired Driver');
    await tap('Review dispatch', 'Confirm dispatch');
    expect((await company.admin.all('listDispatches'))[0]).toMatchObject({collected: false, vehicleNo: 'MH 1'});
});
