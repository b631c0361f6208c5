import {describeAvailable, type Figure, Problem, type Shortage, ZERO} from '@feed-erp/domain';
import {idSet, wanted} from '../../db/fragments';
import {newId} from '../../db/ids';
import {type Given, prepared, preparedInsert} from '../../db/prepared';
import type {Hundredths, Tables} from '../../db/tables';
import {toHundredths} from '../../db/values';
import {announce} from '../core/announce';
import {authorship, type Call, requireInCompany, type WriteCall} from '../core/call';

/** A product, and what one warehouse has of it. */
type ProductStock = Tables['products'] & {levelId: string | null; onHand: Hundredths; reserved: Hundredths};
export type WithStock<Line> = Line & {stock: ProductStock};

interface Shift {
    /** Signed: what comes in or goes out. */
    move?: Figure;
    reserve?: Figure;
    release?: Figure;
}

type Cause = Pick<Tables['stockMovements'], 'type' | 'refId' | 'note' | 'reference' | 'orderId'>;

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

/** Puts its product's stock on each line. No two lines may name one product. */
export async function withStock<Line extends {productId: string}>(
    call: Call,
    warehouseId: string,
    lines: readonly Line[],
): Promise<WithStock<Line>[]> {
    const rows = await selectStock(call.db, {warehouseId, productIds: idSet(lines.map(line => line.productId))});
    const stocks = new Map(rows.map(row => [row.id, {...row, onHand: row.onHand ?? 0n, reserved: row.reserved ?? 0n}]));
    return lines.map(line =>
        Object.assign({}, line, {stock: requireInCompany(call, 'product', stocks.get(line.productId))}),
    );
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

export function refuseShortages(shortages: Shortage[]): void {
    if (shortages.length > 0) {
        const detail = shortages.map(({productName, available}) => `${productName}: ${describeAvailable(available)}`);
        throw new Problem('insufficient_stock', detail.join('; '), {...shortages[0], shortages});
    }
}

/**
 * The only way that stock changes. Whatever moves is written as a movement with `cause`, so that on-hand stays the
 * sum of the movements. The stock must have been read in this same call.
 */
export async function shiftStock<Line>(
    call: WriteCall,
    warehouseId: string,
    lines: WithStock<Line>[],
    shiftOf: (line: Line) => Shift,
    cause?: Cause,
): Promise<void> {
    const {db, now, company} = call;
    const shifts = lines.map(line => {
        const {move = ZERO, reserve = ZERO, release = ZERO} = shiftOf(line);
        return {stock: line.stock, moved: toHundredths(move), reserved: toHundredths(reserve) - toHundredths(release)};
    });
    const levels = shifts.map(({stock, moved, reserved}) => ({
        id: stock.levelId ?? newId(now),
        productId: stock.id,
        warehouseId,
        onHand: stock.onHand + moved,
        reserved: stock.reserved + reserved,
    }));
    await upsertLevels(db, levels);

    const moves = shifts.filter(shift => shift.moved);
    if (cause && moves.length > 0) {
        const shared = {companyId: company.id, warehouseId, ...cause, ...authorship(call)};
        const movementId = (): string => (cause.type === 'adjustment' ? cause.refId : newId(now));
        await insertMovements(
            db,
            moves.map(({stock, moved}) => ({id: movementId(), productId: stock.id, quantity: moved, ...shared})),
        );
    }
    if (shifts.some(shift => shift.moved || shift.reserved)) {
        announce(call, {type: 'stock.changed', warehouseId});
    }
    // A first use fixes the product's unit and stops it being deleted, which the catalogue shows.
    if (shifts.some(shift => !shift.stock.levelId)) {
        announce(call, {type: 'product.changed'});
    }
}
