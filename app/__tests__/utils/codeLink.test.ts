import {readCodeLink, writeCodeLink} from '../../src/utils/codeLink';

const INVITE = {serverUrl: 'https://feeds.example.test:8443', kind: 'invite', code: 'AB23CD45'} as const;

test('an invite is written after the address', () => {
    expect(writeCodeLink(INVITE)).toBe('https://feeds.example.test:8443/#invite=AB23CD45');
});

test.each([
    ['Join us: https://feeds.example.test:8443/#invite=AB23CD45.\nIt works once.', INVITE],
    ['See https://example.test, then (https://feeds.example.test:8443#invite=AB23CD45)', INVITE],
    ['https://feeds.example.test:8443/?from=chat#invite=AB23CD45', INVITE],
    ['https://[fd00::1]/Feed/#reset=AB23CD45', {...INVITE, serverUrl: 'https://[fd00::1]/Feed', kind: 'reset'}],
    ['AB23CD45', undefined],
    ['http://feeds.example.test/#invite=AB23CD45', undefined],
    ['https://feeds.example.test/#invite=', undefined],
])('%j is read as %j', (text, link) => {
    expect(readCodeLink(text)).toEqual(link);
});
