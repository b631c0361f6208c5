import {type Figure, isPositive} from '@feed-erp/domain';
import type {Formats} from '../../utils/formats';

/** `40 bags`, `12.5 kg`, or `40 bags + 12.5 kg` where products are sold both ways. */
export function describeGoods(bags: Figure, kg: Figure, {measure}: Formats): string {
    const loose = isPositive(kg) && measure(kg, 'kg');
    return [(isPositive(bags) || !loose) && measure(bags, 'bag'), loose].filter(Boolean).join(' + ');
}
