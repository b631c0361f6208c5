import DeviceInfo from 'react-native-device-info';

export function appVersion(): string {
    return DeviceInfo.getVersion();
}

/** The model and its system. The name that the owner gave the phone is private, and needs a permission. */
export function deviceName(): string {
    return `${DeviceInfo.getModel()}, ${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`;
}
