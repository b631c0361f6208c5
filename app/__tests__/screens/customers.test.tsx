import {fireEvent, screen} from '@testing-library/react-native';
import {FlatList, Linking, NativeModules} from 'react-native';
import {requestMultiple} from 'react-native-permissions';
import {choose, field, fill, launchAs, meanwhile, see, seeNo, tap, wait} from '../support/phone';
import {launchIntoLakeDairy} from '../support/steps';
import {company, inNewWorld} from '../support/world';

inNewWorld();

const SEARCH = 'Search name, town or phone';
const customerNamed = async name => (await company.admin.all('listCustomers')).filter(found => found.name === name);
const listed = () => screen.UNSAFE_getAllByType(FlatList).at(-1).props;
const pick = (label, value) => meanwhile(() => fireEvent(field(label), 'valueChange', value));

test('a search lists every customer of a town, with their balances, and starts again for other text', async () => {
    for (let number = 1; number <= 40; number += 1) {
        await company.addCustomer({name: `Dealer ${number}`, locality: number > 25 ? 'Upland Road' : 'Upland Market'});
    }
    await launchAs(company.sales);
    await fill({[SEARCH]: 'market'});
    await wait();
    expect(listed().data).toHaveLength(25);

    await fill({[SEARCH]: 'upland'});
    await wait();
    expect(listed().data.map(customer => customer.owed)).toEqual(Array(40).fill('0.00'));
    expect(listed().onEndReached).toBeUndefined();

    const scroll = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    await fill({[SEARCH]: 'lake'});
    expect(scroll).toHaveBeenCalledWith({offset: 0, animated: false});
    see(/^Lake Dairy/);
});

test('a customer needs only a name, and can be edited without the rest', async () => {
    await launchAs(company.sales);
    await tap('Add customer');
    seeNo('Opening balance (₹)');
    await fill({Name: 'Hill Poultry'});
    await tap('Save customer', 'Edit customer');
    await fill({'Credit limit (₹)': '5,000'});
    await tap('Save customer');
    seeNo(/^Call /);
    see('Credit limit: ₹5,000', /^Sales Executive changed it from no limit · Today, 11:30/);
    expect(await customerNamed('Hill Poultry')).toMatchObject([{phone: '', locality: ''}]);
});

test('a tap on the phone number dials it', async () => {
    const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await launchIntoLakeDairy(company.sales);
    await tap('Call 98765 43987');
    expect(open).toHaveBeenCalledWith('tel:9876543987');
});

describe('Save before the location has come', () => {
    let giveFix;
    beforeEach(async () => {
        jest.mocked(requestMultiple).mockResolvedValueOnce({'android.permission.ACCESS_FINE_LOCATION': 'granted'});
        NativeModules.RNFusedLocation.getCurrentPosition.mockImplementationOnce((_options, onFix) => {
            giveFix = () => onFix({coords: {latitude: 22.5, longitude: 72.9}});
        });
        await launchAs(company.sales);
        await tap('Add customer');
        await fill({Name: 'Hill Poultry'});
        await tap('Capture location', 'Save customer');
        see('The location has not come yet');
    });

    test('can wait for it', async () => {
        await tap('Wait for it');
        await meanwhile(giveFix);
        await tap('Save customer');
        expect(await customerNamed('Hill Poultry')).toMatchObject([{lat: 22.5, lng: 72.9}]);
    });

    test('can go without it', async () => {
        await tap('Save without it');
        expect(await customerNamed('Hill Poultry')).toMatchObject([{lat: null, lng: null}]);
    });
});

test('an Administrator sets an opening balance, turns it into an advance, and clears it', async () => {
    await launchIntoLakeDairy(company.admin);
    await tap('Edit customer');
    await fill({'Opening balance (₹)': '₹ 1,500'});
    await tap('Save customer');
    see('Owes: ₹1,500');
    seeNo('Delete customer');

    await tap('Edit customer');
    await choose('It is an advance');
    await tap('Save customer');
    see('In credit: ₹1,500');

    await tap('Edit customer');
    expect(field('Opening balance (₹)')).toHaveDisplayValue('1500');
    await fill({'Opening balance (₹)': ''});
    await fill({'Opening balance (₹)': 'Rs. 900'});
    await tap('Save customer');
    see('In credit: ₹900');

    await tap('Edit customer');
    await fill({'Opening balance (₹)': ''});
    await tap('Save customer');
    see('Owes: ₹0');
});

test('an Administrator gives one customer to another Sales Executive', async () => {
    const other = await company.hire('sales', undefined, 'Route Sales');
    await launchIntoLakeDairy(company.admin);
    await tap('Edit customer');
    await pick('Sales Executive', other.member.id);
    await tap('Save customer');
    see('Sales Executive: Route Sales');
});

test('a customer who is handed to a colleague can no longer be edited', async () => {
    await launchIntoLakeDairy(company.sales);
    see('Edit customer');
    const salesMemberId = company.admin.member.id;
    await meanwhile(() => company.admin.run('changeCustomer', {id: company.customerId, salesMemberId}));
    seeNo('Edit customer');
});
