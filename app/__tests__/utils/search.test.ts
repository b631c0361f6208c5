import {customerSearchKey} from '@feed-erp/domain';
import {createSearch} from '../../src/utils/search';

const CUSTOMERS = [
    ['Sunrise Poultry', 'Hilltop', '+91 98765 43210'],
    ['Lake Dairy', 'Riverside', '90000 11111'],
    ['Café Crème Farm', 'São Tomé', '080-2345-6789'],
    ['Blakeney Stores', 'Hilltop', '91111 22222'],
    ['Green Lake Traders', 'Market Road', '92222 33333'],
    ['किसान डेयरी', 'आणंद', '93333 44444'],
    ['कसान भंडार', 'आणंद', '94444 55555'],
    ['100% Feed_Store', 'Market Road', '95555 66666'],
];
const search = createSearch(
    CUSTOMERS.map(([name, locality, phone]) => ({key: customerSearchKey({name, locality, phone}), item: name})),
);

test.each([
    ['letter case', 'SUNRISE', ['Sunrise Poultry']],
    ['a missing letter', 'sunrse', ['Sunrise Poultry']],
    ['a wrong letter', 'poultri', ['Sunrise Poultry']],
    ['a wrong first letter', 'boultry', ['Sunrise Poultry']],
    ['swapped letters', 'poultyr', ['Sunrise Poultry']],
    ['accents left out', 'cafe creme sao', ['Café Crème Farm']],
    ['accents put in', 'dáiry', ['Lake Dairy']],
    ['words in any order, from name and town', 'hilltop poultry', ['Sunrise Poultry']],
    ['a misspelling among right words', 'tradrs lake', ['Green Lake Traders']],
    ['an Indic vowel sign', 'किसान', ['किसान डेयरी']],
    ['its absence', 'कसान', ['कसान भंडार']],
    ['a phone number spaced otherwise', '987 654-3210', ['Sunrise Poultry']],
    ['a country prefix that was not saved', '+91 90000 11111', ['Lake Dairy']],
    ['Devanagari digits', '९०००० १११११', ['Lake Dairy']],
    ['% and _ as plain characters', '% d_s', ['100% Feed_Store']],
    ['nothing for a number that is one digit out', '90000 11112', []],
    ['nothing when one word is nowhere', 'lake zzzzzz', []],
])('%s', (_case, text, found) => {
    expect(search(text)).toEqual(found);
});

test('a misspelling is corrected even when it spells a word of another item', () => {
    const among = createSearch(
        ['belapur broilers shiramwada', 'belpur dairy kolhalli', 'ganesh dairy shiramwada'].map(key => ({
            key,
            item: key,
        })),
    );
    expect(among('belpur')).toEqual(['belpur dairy kolhalli']);
    expect(among('belpur broilers')).toEqual(['belapur broilers shiramwada']);
    expect(among('shiramwada belpur')).toEqual(['belapur broilers shiramwada']);
    expect(among('ganesh kolhalli')).toEqual([]);
});

test('the start of a name comes before the start of a word, and that before the middle', () => {
    expect(search('lake')).toEqual(['Lake Dairy', 'Green Lake Traders', 'Blakeney Stores']);
    expect(search('lake', 2)).toEqual(['Lake Dairy', 'Green Lake Traders']);
});

test('blank text gives everything, by name', () => {
    expect(search('  ')).toHaveLength(CUSTOMERS.length);
    expect(search('', 3)).toEqual(['100% Feed_Store', 'Blakeney Stores', 'Café Crème Farm']);
});
