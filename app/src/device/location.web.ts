import {fixOptions, withinDeadline, type Capture} from './capture';

export type {Capture};

export function captureLocation(): Promise<Capture> {
    return withinDeadline(
        new Promise(resolve => {
            navigator.geolocation.getCurrentPosition(
                ({coords}) => resolve({outcome: 'captured', lat: coords.latitude, lng: coords.longitude}),
                error => resolve({outcome: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'}),
                fixOptions,
            );
        }),
    );
}
