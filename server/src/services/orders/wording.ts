import {formatMeasure, type OrderLine} from '@feed-erp/domain';

/** `40 bags Dairy Pellet, 12.5 kg Mineral Mix`. */
export function describeGoods(
    lines: readonly Pick<OrderLine, 'productName' | 'quantity' | 'unit'>[],
    currency: string,
): string {
    return lines.map(line => `${formatMeasure(line.quantity, line.unit, currency)} ${line.productName}`).join(', ');
}

export function noteOf(...parts: (string | null | undefined)[]): string {
    return parts.filter(Boolean).join(' · ');
}
