import assert from 'node:assert';
import {
    availability,
    describeAvailable,
    exceeds,
    type Figure,
    Problem,
    type ProblemFacts,
    type Shortage,
    ZERO,
} from '@feed-erp/domain';
import {idSet, wanted} from '../../db/fragments';
import {newId} from '../../db/ids';
import {type Given, prepared, preparedInsert} from '../../db/prepared';
import type {Hundredths, Tables} from '../../db/tables';
import {toFigure, toHundredths} from '../../db/values';
import {announce} from '../core/announce';
import {authorship, type Call, type WriteCall} from '../core/call';

/** A product, and what one warehouse has of it. */
export type ProductStock = Tables['products'] & {
    warehouseId: string;
    levelId: string | null;
    onHand: Hundredths;
    reserved: Hundredths;
};
export type WithStock<Line> = Line & {stock: ProductStock};

/** What a movement says of itself. With no `refId`, it refers to itself. */
export interface Cause extends Pick<Tables['stockMovements'], 'type' | 'note' | 'reference' | 'orderId'> {
    id?: string;
    refId?: string;
}

export interface Shift {
    /** Signed: what comes in or goes out. */
    move?: Figure;
    reserve?: Figure;
    release?: Figure;
    /** Where lines move for different reasons, as in a load. */
    cause?: Cause;
}

const selectStock = prepared((db, {warehouseId, productIds}: Given<{warehouseId: string; productIds: string}>) =>
    db
        .selectFrom(wanted(productIds))
        .innerJoin('products', 'products.id', 'wanted.key')
        .leftJoin('stockLevels', join =>
            join.onRef('productId', '=', 'products.id').on('warehouseId', '=', warehouseId),
        )
        .selectAll('products')
        .select(['stockLevels.id as levelId', 'onHand', 'reserved']),
);

const upsertLevels = preparedInsert('stockLevels', insert =>
    insert.onConflict(conflict =>
        conflict
            .columns(['productId', 'warehouseId'])
            .doUpdateSet(({ref}) => ({onHand: ref('excluded.onHand'), reserved: ref('excluded.reserved')})),
    ),
);

const insertMovements = preparedInsert('stockMovements');

/** Puts its product's stock on each line. What is `known`, having been read since the last shift, is not read again. */
export async function withStock<Line extends {productId: string}>(
    {db, company}: Call,
    warehouseId: string,
    lines: readonly Line[],
    known: readonly ProductStock[] = [],
): Promise<WithStock<Line>[]> {
    const stocks = new Map(known.filter(stock => stock.warehouseId === warehouseId).map(stock => [stock.id, stock]));
    const missing = new Set(lines.map(line => line.productId).filter(id => !stocks.has(id)));
    if (missing.size > 0) {
        for (const row of await selectStock(db, {warehouseId, productIds: idSet([...missing])})) {
            stocks.set(
                row.id,
                Object.assign(row, {warehouseId, onHand: row.onHand ?? 0n, reserved: row.reserved ?? 0n}),
            );
        }
    }
    return lines.map(line => {
        const stock = stocks.get(line.productId);
        if (stock?.companyId !== company.id) {
            throw new Problem('not_found', 'That product was not found.', {productId: line.productId});
        }
        // On Node 20, adding a field after a spread takes five times as long, and every booking comes through here.
        return Object.assign({}, line, {stock});
    });
}

export function requireUnarchived(lines: WithStock<unknown>[]): void {
    const archived = lines.find(line => line.stock.archived)?.stock;
    if (archived) {
        const {id: productId, name: productName} = archived;
        throw new Problem('wrong_state', `${productName} has been archived. Remove it to continue.`, {
            productId,
            productName,
        });
    }
}

export function refuseShortages(shortages: Shortage[], facts?: ProblemFacts): void {
    if (shortages.length > 0) {
        const detail = shortages.map(({productName, available}) => `${productName}: ${describeAvailable(available)}`);
        throw new Problem('insufficient_stock', detail.join('; '), {...shortages[0], shortages, ...facts});
    }
}

/** Each line's `quantity` is what it would take from what is available. */
export function requireAvailable(lines: WithStock<{quantity: Figure}>[]): void {
    refuseShortages(
        lines.flatMap(({quantity, stock}) => {
            const {available} = availability(toFigure(stock.onHand), toFigure(stock.reserved), ZERO);
            return exceeds(quantity, available) ? {productId: stock.id, productName: stock.name, available} : [];
        }),
    );
}

/**
 * The only way that stock changes. Whatever moves is written as a movement with its cause, so that on-hand stays the
 * sum of the movements. Lines may share a product. Their stock must have been read in this call, since its last shift.
 */
export async function shiftStock<Line>(
    call: WriteCall,
    warehouseId: string,
    lines: WithStock<Line>[],
    shiftOf: (line: Line) => Shift,
    sharedCause?: Cause,
): Promise<void> {
    const {db, now, company} = call;
    const {byMemberId, at} = authorship(call);
    const levels = new Map<string, Tables['stockLevels']>();
    const movements: Tables['stockMovements'][] = [];
    let changed = false;
    for (const line of lines) {
        const {id: productId, levelId, onHand, reserved} = line.stock;
        const {move = ZERO, reserve = ZERO, release = ZERO, cause = sharedCause} = shiftOf(line);
        const level = levels.get(productId) ?? {
            id: levelId ?? newId(now),
            productId,
            warehouseId,
            onHand,
            reserved,
            // Only a new level takes these.
            incoming: 0n,
            incomingOn: null,
            incomingThen: 0n,
        };
        const quantity = toHundredths(move);
        level.onHand += quantity;
        level.reserved += toHundredths(reserve) - toHundredths(release);
        levels.set(productId, level);
        changed ||= quantity !== 0n || reserve !== release;
        if (quantity) {
            assert(cause, 'Stock cannot move without a cause');
            const {id = newId(now), refId = id, type, note, reference, orderId} = cause;
            const companyId = company.id;
            movements.push({
                id,
                companyId,
                productId,
                warehouseId,
                type,
                quantity,
                refId,
                note,
                reference,
                orderId,
                byMemberId,
                at,
            });
        }
    }
    await upsertLevels(db, [...levels.values()]);
    await insertMovements(db, movements);

    if (changed) {
        announce(call, {type: 'stock.changed', warehouseId});
    }
    // A first use fixes the product's unit and stops it being deleted, which the catalogue shows.
    if (lines.some(line => !line.stock.levelId)) {
        announce(call, {type: 'product.changed'});
    }
}
