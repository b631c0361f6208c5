import {weigh} from '@feed-erp/domain';
import type {Question} from '../../components/Questions';
import {counted, type Formats} from '../../utils/formats';
import {cargoFigures, listGoods, productFacts, weightFacts} from '../../utils/goods';
import {type Carrier, carrierFacts} from '../../utils/vehicles';
import {truckText} from '../register/dispatchTexts';
import {goesInFull, goodsGoing, type leftShort, type PlannedOrder} from './load';

const NAMED_SHORT_ORDERS = 3;

/** Blank if no order ahead is left short. */
export function describeShort(short: ReturnType<typeof leftShort>, formats: Formats): string {
    const named = short
        .slice(0, NAMED_SHORT_ORDERS)
        .map(
            ({order, missing}) =>
                `${order.customerName}, ${order.number}, will be short of ${listGoods(missing, formats)}.`,
        );
    const more = short.length - named.length;
    const lead = `This takes stock that ${short.length > 1 ? 'orders ahead in the queue need' : 'an order ahead in the queue needs'}.`;
    return short.length > 0 ? [lead, ...named, ...(more ? [`So will ${more} more.`] : [])].join(' ') : '';
}

export function nameOfLoad(load: readonly PlannedOrder[], {collected, vehicleNo}: Carrier): string {
    const [first] = load;
    return first && load.length === 1
        ? `dispatch of ${first.order.number}`
        : `load of ${counted(load.length, 'order')}${collected ? ', collected' : ` on ${vehicleNo}`}`;
}

/** The truck's sheet, before the load is confirmed. */
export function loadText(load: readonly PlannedOrder[], carrier: Carrier, formats: Formats): string {
    const stops = load
        .map(planned => ({...planned.order, orderNote: planned.order.note, lines: goodsGoing([planned])}))
        .filter(({lines}) => lines.length > 0);
    return truckText({remarks: ['Not dispatched yet'], carrier, stops}, formats);
}

function outcomeOf(load: readonly PlannedOrder[]): string {
    const staying = load.filter(planned => !goesInFull(planned)).map(({order}) => order.number);
    if (staying.length > 0) {
        return `The rest of ${staying.join(', ')} stays in the queue.`;
    }
    return `This completes ${load.length === 1 ? load[0]?.order.number : 'all of them'}.`;
}

export function loadSummary(
    load: readonly PlannedOrder[],
    carrier: Carrier,
    warning: string,
    formats: Formats,
): Question {
    const goods = goodsGoing(load);
    const single = load.length === 1 ? load[0] : undefined;
    const drops = load.map(planned => ({
        label: planned.order.customerName,
        value: cargoFigures(weigh(goodsGoing([planned])), formats).figure,
        tone: goesInFull(planned) ? undefined : ('attention' as const),
    }));
    return {
        title: single ? `Dispatch to ${single.order.customerName}?` : `Dispatch ${load.length} orders?`,
        text: [outcomeOf(load), warning].filter(Boolean).join('\n\n'),
        facts: [
            ...productFacts(goods, formats),
            ...weightFacts(goods, formats),
            ...carrierFacts(carrier),
            ...(single ? [] : drops),
        ],
        confirm: 'Confirm dispatch',
    };
}
