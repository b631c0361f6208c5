/* eslint-env jest */

// React records a stack for each element that it makes, and Jest's hundred frames make that slow.
Error.stackTraceLimit = 10;

// The libraries' own mocks.
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-device-info', () => require('react-native-device-info/jest/react-native-device-info-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// These libraries ship no mock. Only their native halves are replaced, so their own JavaScript still runs.
const {NativeModules, TextInput} = require('react-native');
Object.assign(NativeModules, require('./nativeModules'));

// React Native's stand-in for a text field lacks this command.
TextInput.prototype.setSelection = function (start, end) {
    this.selection = {start, end};
};

require('./flattening');
require('./clipping');
