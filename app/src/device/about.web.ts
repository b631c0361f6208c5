import {version} from '../../package.json';

export function appVersion(): string {
    return version;
}

export function deviceName(): string {
    return 'Web browser';
}
