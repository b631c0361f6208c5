import {type Figure, LIMITS} from '@feed-erp/domain';
import {sql} from 'kysely';
import {newId} from '../../../../db/ids';
import {activeWarehouse} from '../../../catalogue/warehouses';
import type {WriteCall} from '../../../core/call';
import {invalid} from '../../../core/validation';
import {receiveAtOnce} from '../../../stock/receiving';

export interface OpeningStock {
    /** False, and nothing is added, for a product that has had a movement in this warehouse. */
    add(productId: string, quantity: Figure): boolean;
    /** Enters it all as confirmed receipts. */
    receive(): Promise<void>;
}

async function onlyWarehouse({db, company}: WriteCall): Promise<string> {
    const active = db
        .selectFrom('warehouses')
        .select('id')
        .where('companyId', '=', company.id)
        .where('active', '=', 1n);
    const [only, another] = await active.execute();
    if (!only || another) {
        throw invalid({path: 'warehouseId', message: 'Choose the warehouse that this stock is in'});
    }
    return only.id;
}

export async function openingStockAt(call: WriteCall, chosenId?: string | null): Promise<OpeningStock> {
    const warehouseId = chosenId ?? (await onlyWarehouse(call));
    await activeWarehouse(call, warehouseId);
    const moved = await call.db
        .selectFrom('products')
        .select('id')
        .where('companyId', '=', call.company.id)
        .where(
            sql<boolean>`exists (select 1 from "stockMovements" where "productId" = products.id and "warehouseId" = ${warehouseId})`,
        )
        .execute();
    const withHistory = new Set(moved.map(({id}) => id));
    const lines: {productId: string; receivedQty: Figure}[] = [];
    return {
        add: (productId, receivedQty) => !withHistory.has(productId) && lines.push({productId, receivedQty}) > 0,
        async receive() {
            for (let part = 1; lines.length > 0; part += 1) {
                const receipt = {warehouseId, supplier: 'Opening stock', reference: `Import ${part}`};
                await receiveAtOnce(call, newId(call.now), {...receipt, lines: lines.splice(0, LIMITS.lines)});
            }
        },
    };
}
