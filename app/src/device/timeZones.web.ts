import type {RawTimeZone} from '@vvo/tzdb';

/** A file of its own, as only whoever creates the company needs it. */
export async function loadTimeZones(): Promise<RawTimeZone[]> {
    const {rawTimeZones} = await import('@vvo/tzdb');
    return rawTimeZones;
}
