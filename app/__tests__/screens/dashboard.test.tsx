import {screen} from '@testing-library/react-native';
import {launchAs, see, tap, wait} from '../support/phone';
import {bookedOrder, company, inNewWorld, starter} from '../support/world';

inNewWorld();

test("Dashboard shows the day's value and weight, and the new day after the company's midnight", async () => {
    await company.dispatch(await bookedOrder([starter, 40]), [[starter, 25]]);
    jest.setSystemTime(Date.parse('2027-03-10T23:59:45+05:30'));
    await launchAs(company.admin);
    see('Booked today, 1 ₹10,000', 'Dispatched today, 1,250 kg');
    await wait(20_000);
    see('Booked today, 0', 'Dispatched today, 0 kg', 'Waiting for dispatch, 1');
});

test('Unpaid balance opens those who owe, largest first, less their credit and with the age of the oldest due', async () => {
    const cancelled = await bookedOrder([starter, 8]);
    await company.pay(cancelled, 2_000);
    await company.cancel(cancelled);
    await bookedOrder([starter, 40]);
    await company.addCustomer({name: 'Hill Poultry', phone: '', locality: '', openingBalance: 9_000}, company.admin);
    await company.addCustomer({name: 'Paid Up Farm'});
    jest.setSystemTime(Date.parse('2027-03-13T00:10:00+05:30'));
    await launchAs(company.admin);
    await tap('Unpaid balance, ₹17,000');
    expect(screen.getAllByRole('button', {name: /owed/})).toEqual(
        [
            'Hill Poultry, ₹9,000 owed, Oldest due: over 3 days (opening balance)',
            'Lake Dairy, Lakeside · 98765 43987, ₹8,000 owed, Oldest due: 3 days · ₹10,000 outstanding, less ₹2,000 of credit',
        ].map(name => screen.getByRole('button', {name})),
    );
    await tap(/^Lake Dairy/);
    see('Owes: ₹8,000', '₹2,000 of credit');
});

test('dues that credit covers are no unpaid balance, and those who hold credit are listed', async () => {
    await bookedOrder([starter, 16]);
    await company.admin.run('changeCustomer', {id: company.customerId, openingBalance: -4_000});
    await company.addCustomer({name: 'Hill Poultry', phone: '', locality: '', openingBalance: -900}, company.admin);
    await launchAs(company.admin);
    await tap('Unpaid balance, ₹0 ₹900 in credit');
    see(/^Lake Dairy.* nothing owed, ₹4,000 outstanding, less ₹4,000 of credit$/, 'Hill Poultry, ₹900 in credit');
});

test("the day's weight says what it leaves out", async () => {
    const lines = [
        [starter, 40],
        [await company.addProduct(50, {name: 'Bran'}), 6],
    ];
    await company.dispatch(await bookedOrder(...lines), lines);
    await launchAs(company.admin);
    see('Dispatched today, 2,000 kg + 6 bags not weighed');
});
