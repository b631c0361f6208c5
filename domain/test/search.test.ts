import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createSearch, customerSearchKey, type Search, searchKey} from '../src';

const CUSTOMERS = [
    ['100% Feed_Store', 'Market Road', '95555 66666'],
    ['Blakeney Stores', 'Hilltop', '91111 22222'],
    ['Café Crème Farm', 'São Tomé', '080-2345-6789'],
    ['D’Souza Farms', '', ''],
    ['Das Kumar Agro', 'Upland', '96666 77777'],
    ['Green Lake Traders', 'Market Road', '92222 33333'],
    ['Lake Dairy', 'Riverside', '90000 11111'],
    ['S K Agro', 'Upland', '98765 00000'],
    ['S.K. Agro', 'Upland', '97777 88888'],
    ['SK Agro', 'Upland', '98888 99999'],
    ['Sunrise Poultry', 'Hilltop', '+91 98765 43210'],
    ['किसान डेयरी', 'आणंद', '93333 44444'],
    ['कसान भंडार', 'आणंद', '94444 55555'],
] as const;
const SK_AGROS = ['S K Agro', 'S.K. Agro', 'SK Agro'];
const search = createSearch(
    CUSTOMERS.map(([name, locality, phone]) => ({key: customerSearchKey({name, locality, phone}), item: name})),
);

function among(...texts: string[]): Search<string> {
    return createSearch(texts.map(item => ({key: searchKey(item), item})));
}

const CASES: [string, string, string[]][] = [
    ['letter case', 'SUNRISE', ['Sunrise Poultry']],
    ['a missing letter', 'sunrse', ['Sunrise Poultry']],
    ['a wrong letter', 'poultri', ['Sunrise Poultry']],
    ['a wrong first letter', 'boultry', ['Sunrise Poultry']],
    ['swapped letters', 'poultyr', ['Sunrise Poultry']],
    ['accents left out', 'cafe creme sao', ['Café Crème Farm']],
    ['accents put in', 'dáiry', ['Lake Dairy']],
    ['words in any order, from name and town', 'hilltop poultry', ['Sunrise Poultry']],
    ['a misspelling among right words', 'tradrs lake', ['Green Lake Traders']],
    ['initials run together', 'sk agro', SK_AGROS],
    ['initials with stops', 'S.K.Agro', SK_AGROS],
    ['initials with spaces', 's k agro', SK_AGROS],
    ['words run together', 'greenlake', ['Green Lake Traders']],
    ['an apostrophe left out', 'dsouza', ['D’Souza Farms']],
    ['an apostrophe of another shape', "d'souza", ['D’Souza Farms']],
    ['a space for an apostrophe', 'd souza', ['D’Souza Farms']],
    ['an Indic vowel sign', 'किसान', ['किसान डेयरी']],
    ['its absence', 'कसान', ['कसान भंडार']],
    ['a phone number spaced otherwise', '987 654-3210', ['Sunrise Poultry']],
    ['a country prefix that was not saved', '+91 90000 11111', ['Lake Dairy']],
    ['a country prefix and half a number', '+91 98765', ['S K Agro', 'Sunrise Poultry']],
    ['the same without a space', '+9198765', ['S K Agro', 'Sunrise Poultry']],
    ['a trunk prefix and half a number', '098765', ['S K Agro', 'Sunrise Poultry']],
    ['a name and a prefixed number', 'agro +91 98765', ['S K Agro']],
    ['Devanagari digits', '९०००० १११११', ['Lake Dairy']],
    ['% and _ as plain characters', '% d_s', ['100% Feed_Store']],
    ['nothing for the signs of a pattern', '[a-z]* \\ ^ {2} $ | ?', []],
    ['nothing for a number that is one digit out', '90000 11112', []],
    ['nothing when one word is nowhere', 'lake zzzzzz', []],
];
for (const [name, text, found] of CASES) {
    test(`search: ${name}`, () => assert.deepEqual([...search(text)], found));
}

test('a SKU is found however it is hyphenated', () => {
    const skus = ['Pellet DP-50', 'Pellet DP50', 'Pellet DP 50', 'Pellet D-P/50'];
    for (const text of ['dp50', 'DP-50', 'dp 50', 'dp–50', 'd-p-50']) {
        assert.deepEqual(among(...skus, 'Pellet DP-25')(text).sort(), [...skus].sort(), text);
    }
});

test('a misspelling is corrected even when it spells a word of another record', () => {
    const found = among('belapur broilers shiramwada', 'belpur dairy kolhalli', 'ganesh dairy shiramwada');
    assert.deepEqual(found('belpur'), ['belpur dairy kolhalli']);
    assert.deepEqual([...found('belpur broilers')], ['belapur broilers shiramwada']);
    assert.deepEqual([...found('shiramwada belpur')], ['belapur broilers shiramwada']);
    assert.deepEqual(found('ganesh kolhalli'), []);
});

test('only what was found by another spelling says what it was corrected from', () => {
    assert.deepEqual(
        ['Sunrse', 'tradrs lake', 'sunrise', 'cafe creme', 'zzzzzz', ''].map(text => search(text).correctedFrom),
        ['Sunrse', 'tradrs lake', undefined, undefined, undefined, undefined],
    );
    assert.equal(among('belapur broilers', 'belpur dairy')('belpur broilers').correctedFrom, 'belpur broilers');
});

test('the start of a name comes before the start of a word, and that before the middle', () => {
    assert.deepEqual(search('lake'), ['Lake Dairy', 'Green Lake Traders', 'Blakeney Stores']);
});

test('blank text, or a country prefix alone, gives everything in the order given', () => {
    for (const text of ['  ', '+', '+91 ']) {
        assert.deepEqual(
            search(text),
            CUSTOMERS.map(([name]) => name),
        );
    }
});

test('an exact order number comes first, then numbers that end so, then customers', () => {
    const orders = [
        ['SO-2026-00007', 'Lake Dairy 9000023000'],
        ['SO-2026-00123', 'Lake Dairy'],
        ['SO-2027-00230', 'Sunrise Poultry'],
        ['SO-2027-00023', 'Sunrise Poultry'],
    ] as const;
    const found = createSearch(orders.map(([number, words]) => ({key: searchKey(words), number, item: number})));
    assert.deepEqual(found('23'), ['SO-2027-00023', 'SO-2026-00123', 'SO-2026-00007']);
    assert.deepEqual(found('SO-2026'), ['SO-2026-00007', 'SO-2026-00123']);
    for (const text of ['so 2026 123', 'SO202600123', '#00123', 'SO-2026-00123']) {
        assert.deepEqual(found(text), ['SO-2026-00123'], text);
    }
    assert.deepEqual(found('DN-2026'), []);
    assert.deepEqual([...found('sunrse')], ['SO-2027-00230', 'SO-2027-00023']);
});
