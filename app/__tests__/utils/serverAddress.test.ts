import {serverAddress} from '../../src/utils/serverAddress';

test.each([
    ['feeds.example.test', 'https://feeds.example.test'],
    [' HTTPS://Feeds.Example.Test:8443/ ', 'https://feeds.example.test:8443'],
    ['192.168.1.20:8443', 'https://192.168.1.20:8443'],
    ['[fd00::1]:8443', 'https://[fd00::1]:8443'],
    ['example.test/Feed/', 'https://example.test/Feed'],
    ['\u200efeeds.example.test:८४४३', 'https://feeds.example.test:8443'],
])('%j is kept as %s', (typed, kept) => {
    expect(serverAddress.parse(typed)).toBe(kept);
});

test.each([
    ['  ', /^Required/],
    ['http://feeds.example.test', /must use https/],
    ['HTTP://feeds.example.test', /must use https/],
    ['ftp://feeds.example.test', /^Enter an address/],
    ['https://', /^Enter an address/],
    ['feeds example.test', /^Enter an address/],
    ['sales@example.test', /^Enter an address/],
    ['feeds.example.test/?page=1', /^Enter an address/],
    ['feeds.example.test:port', /^Enter an address/],
])('%j is refused', (typed, message) => {
    expect(serverAddress.safeParse(typed).error.issues).toMatchObject([{message: expect.stringMatching(message)}]);
});
