import type {Fact} from '../components/Layout';
import {dotted} from './formats';

export const COLLECTED = 'Collected';

/** How goods leave, on a dispatch or on the form for one. */
export interface Carrier {
    collected?: boolean;
    vehicleNo?: string | null;
    driverName?: string | null;
    driverPhone?: string | null;
}

export function vehicleOf({collected, vehicleNo}: Carrier): string {
    return collected ? COLLECTED : (vehicleNo ?? '');
}

export function describeCarrier(carrier: Carrier): string {
    return dotted(vehicleOf(carrier), carrier.driverName);
}

/** The vehicle and its driver, as far as they are named. */
export function carrierFacts({collected, vehicleNo, driverName, driverPhone}: Carrier): Fact[] {
    const facts = collected
        ? [{label: 'Collected by', value: dotted(driverName || 'The customer', driverPhone), strong: true}]
        : [
              {label: 'Vehicle', value: vehicleNo ?? '', strong: true},
              {label: 'Driver', value: dotted(driverName, driverPhone)},
          ];
    return facts.filter(({value}) => value);
}
