import {
    add,
    dispatchable,
    type Figure,
    isPositive,
    type OrderDetail,
    type OrderLine,
    remainingOf,
    statusAfterDispatch,
    type StockRow,
    totalWeight,
    type ValidInput,
    ZERO,
} from '@feed-erp/domain';
import type {Question} from '../../components/Questions';
import type {Formats} from '../../utils/formats';

export interface PlannedLine extends OrderLine {
    remaining: Figure;
    onHand: Figure;
    /** The most that can leave now. */
    canGo: Figure;
}

export function planLines(order: OrderDetail, stock: StockRow[]): PlannedLine[] {
    return order.lines.map(line => {
        const remaining = remainingOf(line);
        const onHand = stock.find(({productId}) => productId === line.productId)?.onHand ?? ZERO;
        return {...line, remaining, onHand, canGo: dispatchable(remaining, onHand)};
    });
}

export function openLines(lines: PlannedLine[]): PlannedLine[] {
    return lines.filter(line => isPositive(line.remaining));
}

/** Differs whenever a colleague dispatches, cancels or closes the order. A payment leaves it as it was. */
export function progressOf(order: OrderDetail): string {
    return [order.status, ...order.lines.map(remainingOf)].join();
}

export function summary(order: OrderDetail, input: ValidInput<'dispatchOrder'>, formats: Formats): Question {
    const going = (line: OrderLine): Figure =>
        input.lines.find(({orderLineId}) => orderLineId === line.id)?.quantity ?? ZERO;
    const load = order.lines.map(line => ({...line, quantity: going(line)})).filter(line => isPositive(line.quantity));
    const weight = totalWeight(load);
    const status = statusAfterDispatch(
        order.lines.map(line => ({...line, dispatchedQty: add(line.dispatchedQty, going(line))})),
    );
    return {
        title: `Dispatch to ${order.customerName}?`,
        text:
            status === 'dispatched'
                ? `This completes ${order.number}.`
                : `The rest of ${order.number} stays in the queue.`,
        facts: [
            ...load.map(line => ({
                label: line.productName,
                value: formats.measure(line.quantity, line.unit),
                strong: true,
            })),
            weight !== null && {label: 'Weight', value: formats.measure(weight, 'kg')},
            {label: 'Vehicle', value: input.vehicleNo},
            {label: 'Driver', value: input.driverName},
        ],
        confirm: 'Confirm dispatch',
    };
}
