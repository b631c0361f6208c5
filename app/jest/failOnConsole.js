/* eslint-env jest */
const {format} = require('node:util');

// React and the libraries report their faults on the console, so anything said there fails the test.
const said = [];
for (const level of ['error', 'warn']) {
    console[level] = (...parts) => said.push(format(...parts));
}

const expectSilence = () => expect(said.splice(0)).toEqual([]);
afterEach(expectSilence);
afterAll(expectSilence);
