import {type Dispatch, type Goods, type Named, standingDispatches, weigh, withProductNote} from '@feed-erp/domain';
import {counted, dotted, type Formats} from '../../utils/formats';
import {describeCargo, productFacts, weightFacts} from '../../utils/goods';
import {paragraphs} from '../../utils/message';
import {type Carrier, carrierFacts} from '../../utils/vehicles';

export const UNDONE = 'Undone: these goods did not leave';

export function slipText(dispatch: Dispatch, formats: Formats): string {
    const {lines, orderNote} = dispatch;
    return paragraphs(
        [`Slip ${dispatch.number}`, formats.fullMoment(dispatch.at), dispatch.undoneAt && UNDONE],
        [
            dispatch.customerName,
            dotted(dispatch.customerLocality, dispatch.customerPhone),
            `Order ${dispatch.orderNumber}`,
        ],
        [
            ...productFacts(lines.map(withProductNote), formats),
            ...weightFacts(lines, formats),
            orderNote && `Note: ${orderNote}`,
        ],
        [...carrierFacts(dispatch), `Sent by: ${dispatch.byName}`],
    );
}

interface Stop extends Pick<Dispatch, 'customerName' | 'customerLocality' | 'customerPhone' | 'orderNote'> {
    lines: (Goods & Named)[];
}

interface Truck {
    /** When it left, or what the reader must know before relying on the list. */
    remarks: (string | false | undefined)[];
    carrier: Carrier;
    stops: Stop[];
}

/** For the driver and the loaders. */
export function truckText({remarks, carrier, stops}: Truck, formats: Formats): string {
    const goods = stops.flatMap(({lines}) => lines);
    return paragraphs(
        [carrier.collected ? 'Collection sheet' : dotted('Truck sheet', counted(stops.length, 'stop')), ...remarks],
        carrierFacts(carrier),
        ...stops.map((stop, index) => [
            `${index + 1}. ${stop.customerName}`,
            dotted(stop.customerLocality, stop.customerPhone),
            ...productFacts(stop.lines, formats),
            stop.orderNote && `Note: ${stop.orderNote}`,
        ]),
        stops.length > 1 ? ['To fetch', ...productFacts(goods, formats)] : [],
        [`Total: ${describeCargo(weigh(goods), formats)}`],
    );
}

/** The sheet of a trip as the register lists it, newest first. `caveat` says why that may not be all of it. */
export function tripText(trip: [Dispatch, ...Dispatch[]], caveat: string | undefined, formats: Formats): string {
    const stops = standingDispatches(trip).reverse();
    const undone = trip.length - stops.length;
    const remarks = [
        formats.fullMoment(trip[0].at),
        caveat,
        undone > 0 && `Left out: ${counted(undone, 'undone slip')}`,
    ];
    return truckText({remarks, carrier: trip[0], stops}, formats);
}
