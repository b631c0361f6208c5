import {type ImportResult, importResult} from '@feed-erp/domain';
import {findWarehouse} from '../catalogue/warehouses';
import {type Call, type Command, NothingSaved, type WriteCall} from '../core/call';
import type {Plan} from './importing/plan';

async function carryOut(call: WriteCall, {result, save}: Plan, dryRun?: boolean): Promise<ImportResult> {
    if (dryRun || result.faultCount > 0) {
        throw new NothingSaved(result);
    }
    await save();
    const saved = {...result, saved: true};
    await call.db
        .insertInto('imports')
        .values({id: call.newRecordId, companyId: call.company.id, result: JSON.stringify(saved)})
        .execute();
    return saved;
}

async function replay({db}: Call, id: string): Promise<ImportResult> {
    const {result} = await db.selectFrom('imports').select('result').where('id', '=', id).executeTakeFirstOrThrow();
    return importResult.parse(JSON.parse(result));
}

// The readers and their libraries are loaded when first needed, which keeps them out of an idle server's memory.
export const importCustomers: Command<'importCustomers'> = {
    replay,
    async apply(call, {file, dryRun}) {
        const {planCustomers} = await import('./importing/customers');
        return carryOut(call, await planCustomers(call, file), dryRun);
    },
};

export const importProducts: Command<'importProducts'> = {
    replay,
    async apply(call, {file, dryRun, warehouseId}) {
        if (warehouseId) {
            await findWarehouse(call, warehouseId);
        }
        const {planProducts} = await import('./importing/products');
        return carryOut(call, await planProducts(call, file, warehouseId), dryRun);
    },
};
