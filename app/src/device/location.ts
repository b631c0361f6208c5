import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {PERMISSIONS, requestMultiple, RESULTS, type Permission} from 'react-native-permissions';
import {fixOptions, withinDeadline, type Capture} from './capture';

/** Android ignores a request for the precise location unless the approximate one is asked for with it. */
function locationPermissions(): Permission[] {
    return Platform.OS === 'android'
        ? [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]
        : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];
}

async function askAndLocate(): Promise<Capture> {
    const answers = Object.values(await requestMultiple(locationPermissions()));
    if (!answers.includes(RESULTS.GRANTED)) {
        return {outcome: answers.includes(RESULTS.UNAVAILABLE) ? 'unavailable' : 'denied'};
    }
    return new Promise((resolve, reject) => {
        Geolocation.getCurrentPosition(
            ({coords}) => resolve({outcome: 'captured', lat: coords.latitude, lng: coords.longitude}),
            reject,
            // Someone who declines Google's "location accuracy" dialog still gets a fix from GPS alone.
            {...fixOptions, forceRequestLocation: true},
        );
    });
}

/** Asks for permission and reads the device's position once. Always resolves. */
export function captureLocation(): Promise<Capture> {
    return withinDeadline(askAndLocate());
}
