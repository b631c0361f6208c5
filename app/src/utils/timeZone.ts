import {MINUTE_MS} from '@feed-erp/domain';
import {IANAZone, SystemZone, type Zone} from 'luxon';

const NUMERIC = {year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric'} as const;

/**
 * Luxon finds a zone's offset by asking Intl for a 24-hour time. On iOS that is the system's formatter, which the
 * phone's 12-hour setting can overrule, and each afternoon would then be half a day out. This reads either clock.
 */
class TimeZone extends IANAZone {
    private readonly clock = new Intl.DateTimeFormat('en-US', {...NUMERIC, timeZone: this.name});

    override offset(ms: number): number {
        const parts = Object.fromEntries(this.clock.formatToParts(ms).map(({type, value}) => [type, value]));
        const [year = 0, month = 0, day, hour = 0, minute] = Object.keys(NUMERIC).map(part => Number(parts[part]));
        const hours = parts.dayPeriod ? (hour % 12) + (/^p/i.test(parts.dayPeriod) ? 12 : 0) : hour % 24;
        return Date.UTC(year, month - 1, day, hours, minute) / MINUTE_MS - Math.floor(ms / MINUTE_MS);
    }
}

/** Hermes on iOS does not know every name, Asia/Kolkata among them. A company's phones are nearly always in its zone. */
export function zoneNamed(name: string): Zone {
    return IANAZone.isValidZone(name) ? new TimeZone(name) : SystemZone.instance;
}
