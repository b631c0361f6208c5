import {type RawTimeZone, rawTimeZones} from '@vvo/tzdb';

/** Hermes has no list of zones, so this one is the library's. Metro loads it on first use. */
export function loadTimeZones(): Promise<RawTimeZone[]> {
    return Promise.resolve(rawTimeZones);
}
