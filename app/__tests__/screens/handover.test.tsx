import {fireEvent} from '@testing-library/react-native';
import {field, launchAs, meanwhile, openTab, see, tap, title} from '../support/phone';
import {company, inNewWorld} from '../support/world';

inNewWorld();

const pick = (label, value) => meanwhile(() => fireEvent(field(label), 'valueChange', value));

test("all of a member's customers are handed over at once", async () => {
    const other = await company.hire('sales', undefined, 'Route Sales');
    await company.addCustomer({name: 'Hill Poultry'});
    await launchAs(company.admin);
    await openTab('Team');
    await tap('Sales Executive, Sales Executive', 'Hand over customers', 'Review handover');
    see('Required');
    await pick('New Sales Executive', other.member.id);
    await tap('Review handover');
    see('Hand over 2 customers?', 'From: Sales Executive', 'To: Route Sales');
    await tap('Confirm handover');
    const customers = await company.admin.all('listCustomers');
    expect(customers.map(customer => customer.salesMemberName)).toEqual(['Route Sales', 'Route Sales']);
});

test('members of one name are told apart by their e-mail, in the team, the choice and the summary', async () => {
    const {member: one} = await company.hire('sales', undefined, 'Route Sales');
    const {member: other} = await company.hire('sales', undefined, 'route sales');
    const names = [`Route Sales (${one.email})`, `route sales (${other.email})`];
    await launchAs(company.admin);
    await openTab('Team');
    see(...names);
    await tap('Sales Executive, Sales Executive', 'Hand over customers');
    const choices = field('New Sales Executive').props.items.map(item => item.label);
    expect(choices).toEqual(['Choose…', 'Administrator', ...names]);
    await pick('New Sales Executive', other.id);
    await tap('Review handover');
    see('From: Sales Executive', `To: ${names[1]}`);
});

test('a change of role offers the handover, if the member has customers', async () => {
    await launchAs(company.admin);
    await openTab('Team');
    await tap(/^Warehouse Manager/, 'Change role or warehouse');
    await pick('Role', 'admin');
    await tap('Save member');
    expect(title()).toBe('Member');

    await tap('Back', /^Sales Executive/, 'Change role or warehouse');
    await pick('Role', 'warehouse');
    await pick('Warehouse', company.warehouseId);
    await tap('Save member');
    see('Sales Executive is now Warehouse Manager, and is still the Sales Executive of 1 customer.');
    await tap('Hand over');
    expect(title()).toBe('Hand over customers');
    await tap('Cancel');
    expect(title()).toBe('Member');
});
