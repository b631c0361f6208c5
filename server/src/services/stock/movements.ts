import {add, isNegative, type StockMovement} from '@feed-erp/domain';
import type {SelectQueryBuilder} from 'kysely';
import type {Db} from '../../db/store';
import type {Tables} from '../../db/tables';
import {toFigure} from '../../db/values';
import {findProduct} from '../catalogue/products';
import {activeWarehouse, scopeOf} from '../catalogue/warehouses';
import type {Call, Command, Query} from '../core/call';
import {mapPage, pageNewestFirst} from '../core/paging';
import {refuseShortages, shiftStock, withHoldings} from './holdings';

type MovementRow = Tables['stockMovements'] & {byName: string};

function selectMovements(db: Db): SelectQueryBuilder<Tables, 'stockMovements' | 'members', MovementRow> {
    return db
        .selectFrom('stockMovements')
        .innerJoin('members', 'members.id', 'byMemberId')
        .selectAll('stockMovements')
        .select('name as byName');
}

function toMovement({companyId, quantity, ...plain}: MovementRow): StockMovement {
    return {...plain, quantity: toFigure(quantity)};
}

async function findMovement({db}: Call, id: string): Promise<StockMovement> {
    return toMovement(await selectMovements(db).where('stockMovements.id', '=', id).executeTakeFirstOrThrow());
}

export const listMovements: Query<'listMovements'> = async (call, {warehouseId, productId, ...paging}) => {
    const {column, id} = await scopeOf(call, warehouseId);
    let movements = selectMovements(call.db);
    if (productId) {
        movements = movements.where('productId', '=', (await findProduct(call, productId)).id);
    }
    // A product is the company's own, and naming the company too would offer the planner a worse index.
    if (!productId || column === 'warehouseId') {
        movements = movements.where(`stockMovements.${column}`, '=', id);
    }
    return mapPage(await pageNewestFirst(movements, 'stockMovements', paging), toMovement);
};

export const adjustStock: Command<'adjustStock'> = {
    recall: findMovement,
    async apply(call, {warehouseId, productId, quantity, reason}) {
        await activeWarehouse(call, warehouseId);
        const lines = await withHoldings(call, warehouseId, [{productId}]);
        refuseShortages(
            lines
                .map(({holding}) => ({productId, productName: holding.name, available: toFigure(holding.onHand)}))
                .filter(({available}) => isNegative(add(available, quantity))),
        );
        const cause = {type: 'adjustment', refId: call.madeId, note: reason, reference: null, orderId: null} as const;
        await shiftStock(call, warehouseId, lines, () => ({move: quantity}), cause);
        return findMovement(call, call.madeId);
    },
};
