import {fill, launchAs, meanwhile, openTab, see, tap, tick} from '../support/phone';
import {bookedOrder, company, fake, inNewWorld, mash, starter} from '../support/world';

inNewWorld();

test('a refused load opens as it was typed, though one of its orders has left the queue', async () => {
    const [first, second] = [await bookedOrder([starter, 10]), await bookedOrder([mash, 5])];
    await launchAs(company.manager);
    await openTab('Dispatch');
    await tick(`Load ${first.number}`);
    await tick(`Load ${second.number}`);
    await tap('Load truck');
    await tap(/^Layer Mash for/);
    await fill({
        [`Quantity of Layer Mash for ${second.number}`]: '3',
        'Vehicle number': 'MH 1',
        'Driver name': 'Driver',
    });
    const arrive = fake.holdRequest('createLoad');
    await tap('Review dispatch', 'Confirm dispatch', 'Cancel');
    await meanwhile(() => company.cancel(first));
    await meanwhile(arrive);

    await tap('Open');
    see(`Lake Dairy · ${first.number}`, /^Cancelled by Sales Executive/);
    await tap('Leave it off', 'Review dispatch', 'Confirm dispatch');
    await company.assertStock(mash, 17, 2);
});
