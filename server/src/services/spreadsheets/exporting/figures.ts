import {type Figure, lineTotal, type PricedLine, weightOf} from '@feed-erp/domain';
import {FifoMap} from 'toad-cache';
import type {Hundredths, Tables} from '../../../db/tables';
import {toFigure, toFigureOrNull} from '../../../db/values';

type Line = Tables['orderLines'];

export function asNumber(hundredths: Hundredths): number {
    return Number(hundredths) / 100;
}

const known = new FifoMap<number | null>(20_000);

/** Exact arithmetic is slow, and a year's lines repeat few quantities and prices. `key` holds all that `work` uses. */
function remembered(key: string, work: () => Figure | null): number | null {
    let result = known.get(key);
    if (result === undefined) {
        const figure = work();
        known.set(key, (result = figure && Number(figure)));
    }
    return result;
}

/** Null for bags of no known weight. */
export function kgOf({unit, bagWeightKg}: Pick<Line, 'unit' | 'bagWeightKg'>, quantity: Hundredths): number | null {
    return remembered(`${quantity}${unit}${bagWeightKg}`, () =>
        weightOf({unit, bagWeightKg: toFigureOrNull(bagWeightKg), quantity: toFigure(quantity)}),
    );
}

export function amountOf(line: Pick<Line, keyof PricedLine>): number | null {
    const {quantity, freeQty, unitPrice, unitDiscount} = line;
    return remembered(`${quantity} ${freeQty} ${unitPrice} ${unitDiscount}`, () =>
        lineTotal({
            quantity: toFigure(quantity),
            freeQty: toFigure(freeQty),
            unitPrice: toFigure(unitPrice),
            unitDiscount: toFigure(unitDiscount),
        }),
    );
}
