import {fireEvent} from '@testing-library/react-native';
import {choose, field, fill, launch, launchAs, meanwhile, openTab, see, tabs, tap, title} from '../support/phone';
import {writeDraft} from '../support/steps';
import {bookedOrder, company, host, inNewWorld, mash, starter} from '../support/world';

// This file runs as Android and as iOS. Its tests take each role through the day's work.
inNewWorld();

const pick = (label, value) => meanwhile(() => fireEvent(field(label), 'valueChange', value));

test('a new company opens on a dashboard of zeros and an empty catalogue', async () => {
    await launch();
    await tap('Create company');
    await fill({
        'Company name': 'Hill Feeds',
        'First warehouse': 'Main',
        'Your name': 'Owner',
        'E-mail': 'owner@example.test',
        Password: host.PASSWORD,
    });
    await tap('Create company');
    expect(tabs()).toEqual(['Dashboard', 'Catalogue', 'Team', 'Receipts']);
    see('Booked today, 0', 'Waiting for dispatch, 0', 'Unpaid balance, ₹0', 'Low stock, 0');
    await openTab('Catalogue');
    see('No products in catalogue');
});

test('an invited Sales Executive lands on the Sales tabs', async () => {
    const {code} = await company.admin.run('createInvite', {email: 'invited@example.test', role: 'sales'});
    await launch();
    await tap('Accept invite');
    await fill({Code: code, 'New password': host.PASSWORD});
    await tap('Accept invite');
    expect(tabs()).toEqual(['Customers', 'Orders', 'Payments']);
});

test('Sales books, takes a payment and cancels', async () => {
    await launchAs(company.sales);
    await writeDraft();
    see('Total: ₹10,000', 'Weight: 2,000 kg', /95 available/);
    await tap('Book order');
    see(/SO-2027-00001/, 'Booked', 'Unpaid');

    await tap('Back', 'Record payment', /^SO-2027-00001/);
    await fill({'Amount (₹)': '4000'});
    await choose('UPI');
    await tap('Review payment', 'Confirm payment');
    see('Owes: ₹6,000');
    await openTab('Payments');
    see(/^Lake Dairy.*₹4,000 UPI/);

    await openTab('Orders');
    await tap(/^Lake Dairy.*Partial/, 'Cancel order');
    await fill({Reason: 'Ordered twice'});
    await tap('Cancel order');
    see('Cancelled', 'Refund due: ₹4,000');
    await tap('Back', 'Stock');
    see(/^Calf Starter.*95 bags available/);
});

test('Sales adds, finds, edits and deletes a customer', async () => {
    await launchAs(company.sales);
    await tap('Add customer');
    await fill({Name: 'Hill Poultry', Phone: '90000 11111', 'Village or town': 'Hilltop'});
    await tap('Save customer', 'Edit customer');
    await fill({'Credit limit (₹)': '1,00,000'});
    await tap('Save customer');
    see('Credit limit: ₹1,00,000');

    await tap('Back');
    await meanwhile(() => fireEvent.changeText(field('Search name, town or phone'), 'poultri'));
    await tap(/^Hill Poultry/, 'Delete customer', 'Delete customer');
    see('No customer matches');
    await tap('Profile');
    see('Role: Sales Executive');
});

test('the Warehouse Manager receives, rejects and enters stock', async () => {
    await company.expect([[starter, 100]], {supplier: 'North Mill'});
    await company.expect([[mash, 10]], {supplier: 'South Mill'});
    await launchAs(company.manager);
    expect(tabs()).toEqual(['Stock', 'Incoming, 2 waiting', 'Dispatch']);

    await openTab('Incoming');
    await tap(/^North Mill/);
    await fill({'Quantity of Calf Starter': '97'});
    await tap('Review receipt', 'Confirm receipt', /^South Mill/, 'Reject');
    await fill({Reason: 'Wet bags'});
    await tap('Reject receipt');
    see('No deliveries expected');

    await tap('Unplanned receipt', 'Add product', /^Layer Mash/);
    await fill({Supplier: 'East Mill', Reference: 'DN-9', 'Quantity of Layer Mash': '5'});
    await tap('Review receipt', 'Confirm receipt');
    await openTab('Stock');
    see(/^Layer Mash.*25 bags available/);
    await tap(/^Calf Starter.*192 bags available/, /^Received from North Mill/);
    see(/^Confirmed by Warehouse Manager/);
});

test('the Warehouse Manager sees a booking live, and dispatches it in two loads', async () => {
    await launchAs(company.manager);
    await meanwhile(() => bookedOrder([starter, 40]));
    see(/^Calf Starter, 95 on hand · 40 reserved, 55 bags available/);

    await openTab('Dispatch, 1 waiting');
    await tap(/^Lake Dairy/);
    await fill({'Quantity of Calf Starter': '25', 'Vehicle number': 'KA 01 AB 1234', 'Driver name': 'Night Driver'});
    await tap('Review dispatch', 'Confirm dispatch');
    await company.assertStock(starter, 70, 15);

    await tap(/^Lake Dairy.*Partially Dispatched/);
    await choose(/^KA 01 AB 1234/);
    await tap('Review dispatch', 'Confirm dispatch');
    see('Nothing to dispatch');
    await tap('Register');
    see(/^Lake Dairy, DN-2027-00001.*25 bags/, /^Lake Dairy, DN-2027-00002.*15 bags/, /KA 01 AB 1234/);
    await company.assertStock(starter, 55, 0);
});

test('the Admin closes a remainder and adjusts stock', async () => {
    await company.dispatch(await bookedOrder([starter, 40]), [[starter, 25]]);
    await company.admin.run('changeProduct', {id: mash.id, reorderLevel: 30});
    await launchAs(company.admin);
    await tap('Booked today, 1 ₹10,000', /^Lake Dairy/, 'Close remainder');
    await fill({Reason: 'No more wanted'});
    await tap('Close remainder');
    see('Total: ₹6,250');

    await tap('Back', 'Back', 'Low stock, 1', /^Layer Mash/, 'Adjust stock');
    await fill({'Quantity of Layer Mash': '2', Reason: 'Torn bags'});
    await tap('Review adjustment', 'Confirm adjustment');
    see('On hand: 18 bags');
});

test('the Admin keeps the catalogue and expects a delivery', async () => {
    await launchAs(company.admin);
    await openTab('Catalogue');
    await tap('Add product');
    await fill({Name: 'Goat Pellets', SKU: 'GP-1', 'Bag weight (kg)': '30', 'Price (₹ a bag)': '900'});
    await tap('Save product', /^Layer Mash/, 'Archive product', 'Archive product');
    see(/^Goat Pellets.*₹900/, /^Layer Mash.*Archived/);

    await openTab('Receipts');
    await tap('New receipt', 'Add product', /^Goat Pellets/);
    await fill({Supplier: 'West Mill', Reference: 'PO-1', 'Quantity of Goat Pellets': '60'});
    await tap('Review receipt', 'Save receipt', /^West Mill/);
    see('Pending', /60 bags expected/);
});

test('the Admin runs the team', async () => {
    await launchAs(company.admin);
    await openTab('Team');
    await tap('Add warehouse');
    await fill({Name: 'Riverside'});
    await tap('Save warehouse');
    see('Riverside');

    await tap('Invite');
    await fill({'E-mail': 'invited@example.test'});
    await pick('Role', 'warehouse');
    await pick('Warehouse', company.warehouseId);
    await pick('Role', 'sales');
    await tap('Create invite');
    const [invite] = await company.admin.all('listInvites');
    expect(invite).toMatchObject({role: 'sales', warehouseId: null});
    see(invite.code);

    await tap('Back', 'Sales Executive, Sales Executive', 'Change role or warehouse');
    await pick('Role', 'warehouse');
    await pick('Warehouse', company.warehouseId);
    await tap('Save member', 'Later', 'Issue password reset code');
    expect(title()).toBe('Member');
    see('Role: Warehouse Manager', 'Warehouse: Central', /^Pass this code on/);
});
