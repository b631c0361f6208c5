import {Problem, reachOf, type Warehouse} from '@feed-erp/domain';
import type {SelectQueryBuilder} from 'kysely';
import {type ById, prepared} from '../../db/prepared';
import type {Db} from '../../db/store';
import type {Tables} from '../../db/tables';
import {named, sortKeyOf, toFlag} from '../../db/values';
import {announce} from '../core/announce';
import {type Call, type Command, requireInCompany, type Query, requireWarehouseReach} from '../core/call';
import {countRows, requireCapacity} from '../core/capacity';
import {mapPage, pageByName} from '../core/paging';
import {duplicate} from '../core/validation';

type WarehouseRow = Tables['warehouses'];

/** The column and value that keep a list to one warehouse, or else to the company. */
export interface Scope {
    column: 'companyId' | 'warehouseId';
    id: string;
}

function toWarehouse({id, companyId, name, active}: WarehouseRow): Warehouse {
    return {id, companyId, name, active: Boolean(active)};
}

export function newWarehouseRow(id: string, companyId: string, name: string, active = true): WarehouseRow {
    return {id, companyId, ...named(name), active: toFlag(active), openOrders: 0n, unpaidBalance: 0n};
}

const selectWarehouse = prepared((db, {id}: ById) => db.selectFrom('warehouses').selectAll().where('id', '=', id));

export async function findWarehouse(call: Call, id: string): Promise<WarehouseRow> {
    const [row] = await selectWarehouse(call.db, {id});
    const warehouse = requireInCompany(call, 'warehouse', row);
    requireWarehouseReach(call, id);
    return warehouse;
}

export async function activeWarehouse(call: Call, id: string): Promise<WarehouseRow> {
    const warehouse = await findWarehouse(call, id);
    if (!warehouse.active) {
        throw new Problem('wrong_state', `The warehouse ${warehouse.name} has been deactivated.`);
    }
    return warehouse;
}

/** With no warehouse asked for, a manager gets their own and every other role gets all. */
export async function scopeOf(call: Call, asked: string | null | undefined): Promise<Scope> {
    const {member, action, company} = call;
    const id = asked ? (await findWarehouse(call, asked)).id : member.warehouseId;
    return id && (asked || reachOf(member.role, action) === 'warehouse')
        ? {column: 'warehouseId', id}
        : {column: 'companyId', id: company.id};
}

export function selectWarehousesIn(db: Db, scope: Scope): SelectQueryBuilder<Tables, 'warehouses', WarehouseRow> {
    return db
        .selectFrom('warehouses')
        .selectAll()
        .where(scope.column === 'warehouseId' ? 'id' : 'companyId', '=', scope.id);
}

/** The warehouses in `scopeOf`. */
export async function warehouseIdsFor(call: Call, asked?: string | null): Promise<string[]> {
    return (await selectWarehousesIn(call.db, await scopeOf(call, asked)).execute()).map(row => row.id);
}

async function replay(call: Call, id: string): Promise<Warehouse> {
    return toWarehouse(await findWarehouse(call, id));
}

async function whatKeepsOpen({db}: Call, {id, companyId, openOrders}: WarehouseRow): Promise<string | undefined> {
    const obstacles = {
        'has stock': db.selectFrom('stockLevels').select('id').where('warehouseId', '=', id).where('onHand', '>', 0n),
        'has pending receipts': db
            .selectFrom('receipts')
            .select('id')
            .where(where => where.and({warehouseId: id, status: 'pending'})),
        'has a transfer on its way to another warehouse': db
            .selectFrom('receipts')
            .select('id')
            .where(where => where.and({companyId, status: 'pending', fromWarehouseId: id})),
        'has an active manager': db
            .selectFrom('members')
            .select('id')
            .where(where => where.and({companyId, warehouseId: id, role: 'warehouse', active: 1n})),
    };
    for (const [obstacle, query] of Object.entries(obstacles)) {
        if (await query.executeTakeFirst()) {
            return obstacle;
        }
    }
    return openOrders > 0n ? 'has orders waiting for dispatch' : undefined;
}

/** A warehouse is only ever shown by its name. */
async function requireUnusedName({db, company}: Call, name: string): Promise<void> {
    const holder = await db
        .selectFrom('warehouses')
        .select(['name', 'active'])
        .where(where => where.and({companyId: company.id, sortKey: sortKeyOf(name)}))
        .executeTakeFirst();
    if (holder) {
        throw duplicate('name', `There is already a ${holder.active ? '' : 'deactivated '}warehouse ${holder.name}`);
    }
}

export const listWarehouses: Query<'listWarehouses'> = async ({db, company}, paging) => {
    const warehouses = db.selectFrom('warehouses').selectAll().where('companyId', '=', company.id);
    return mapPage(await pageByName(warehouses, paging), toWarehouse);
};

export const createWarehouse: Command<'createWarehouse'> = {
    replay,
    async apply(call, {name, active}) {
        await requireUnusedName(call, name);
        const count = await countRows(call.db.selectFrom('warehouses').where('companyId', '=', call.company.id));
        requireCapacity('warehouses', count + 1);
        const row = newWarehouseRow(call.newRecordId, call.company.id, name, active);
        await call.db.insertInto('warehouses').values(row).execute();
        announce(call, {type: 'team.changed', id: row.id});
        return toWarehouse(row);
    },
};

export const changeWarehouse: Command<'changeWarehouse'> = {
    replay,
    async apply(call, {id, ...given}) {
        const before = await findWarehouse(call, id);
        const {name = before.name, active = Boolean(before.active)} = given;
        const obstacle = before.active && !active && (await whatKeepsOpen(call, before));
        if (obstacle) {
            throw new Problem('in_use', `${before.name} cannot be deactivated while it ${obstacle}.`);
        }
        const change = {...named(name), active: toFlag(active)};
        // Twins from before names had to differ stay editable.
        if (change.sortKey !== before.sortKey) {
            await requireUnusedName(call, name);
        }
        await call.db.updateTable('warehouses').set(change).where('id', '=', id).execute();
        announce(call, {type: 'team.changed', id});
        return toWarehouse({...before, ...change});
    },
};
