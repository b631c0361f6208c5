import {type NumberSearch, PHONE_MIN_DIGITS, readNumberSearch, vehicleKey} from '@feed-erp/domain';
import {sql} from 'kysely';
import {anyOf, type Condition, rowLimit, unindexed} from '../../db/fragments';
import type {Call} from '../core/call';
import {searchCustomers} from '../customers/search';
import {take} from '../customers/searchIndex';
import {type DispatchKey, latestDispatches} from './dispatchRanges';

/** One thing that typed text may mean: a vehicle, a customer or a number. */
interface Meaning {
    matches(key: DispatchKey): boolean;
    /** The same through an index, which reads every dispatch that it finds. */
    condition(): Condition;
    /** It may find so many that the latest dispatches fill a page sooner. */
    broad: boolean;
}

export interface DispatchSearch {
    matches(key: DispatchKey): boolean;
    /** The ids of the newest that match. */
    latestIds(before: string | undefined, limit: number): Promise<string[]>;
}

/** More vehicles or customers than this make a search broad. */
const FEW = 5;
/** A broad search reads this many pages of the register before it turns to the indexes. */
const PAGES_TO_READ = 40;
const MOST_TO_READ = 4_000;
/** One or two digits are somewhere in nearly every vehicle's number, so they are looked for only at its end. */
const FEW_DIGITS = /^\d{1,2}$/;

async function asVehicle({db}: Call, warehouseIds: string[], typed: string): Promise<Meaning[]> {
    const part = vehicleKey(typed);
    const rows = await db
        .selectFrom('vehicles')
        .select('key')
        .where('warehouseId', 'in', warehouseIds)
        .where(sql<boolean>`replace(key, ${part}, '') <> key`)
        .execute();
    const keys = new Set(rows.map(row => row.key).filter(key => !FEW_DIGITS.test(part) || key.endsWith(part)));
    const meaning: Meaning = {
        matches: dispatch => keys.has(dispatch.vehicleKey),
        condition: () => sql`"warehouseId" in (${sql.join(warehouseIds)}) and "vehicleKey" in ${anyOf([...keys])}`,
        broad: keys.size > FEW,
    };
    return keys.size > 0 ? [meaning] : [];
}

async function asCustomer(call: Call, typed: string): Promise<Meaning[]> {
    // A few digits mean a vehicle or a number, though some customer's phone has them too.
    if (/^\d+$/.test(vehicleKey(typed)) && vehicleKey(typed).length < PHONE_MIN_DIGITS) {
        return [];
    }
    const search = await searchCustomers(call, typed);
    const found = take(search.matches(), FEW + 1).length;
    const meaning: Meaning = {
        matches: dispatch => search.finds(dispatch.customerId),
        condition() {
            const customerIds = Array.from(search.matches(), customer => customer.id);
            return sql`"orderId" in (select id from orders where "customerId" in ${anyOf(customerIds)})`;
        },
        broad: found > FEW,
    };
    return found > 0 ? [meaning] : [];
}

/** The ids of the records with that serial, in that year or in any since the company's first order. */
async function numbered(
    {db, company, now}: Call,
    table: 'orders' | 'dispatches',
    {year, digits = ''}: NumberSearch,
): Promise<string[]> {
    const counters = await db.selectFrom('orderCounters').select('year').where('companyId', '=', company.id).execute();
    const last = now.getUTCFullYear() + 1;
    const first = Math.min(last, ...counters.map(counter => Number(counter.year)));
    const years = year ? [year] : Array.from({length: last - first + 1}, (_, place) => first + place);
    const rows = await db
        .selectFrom(table)
        .select('id')
        .where('companyId', '=', company.id)
        .where('year', 'in', years.map(BigInt))
        .where('serial', '=', BigInt(digits))
        .execute();
    return rows.map(row => row.id);
}

function withIds(column: 'id' | 'orderId', ids: string[]): Meaning[] {
    const meaning: Meaning = {
        matches: dispatch => ids.includes(dispatch[column]),
        condition: () => sql`${sql.ref(column)} in (${sql.join(ids)})`,
        broad: false,
    };
    return ids.length > 0 ? [meaning] : [];
}

async function asNumber(call: Call, typed: string): Promise<Meaning[]> {
    const search = readNumberSearch(typed);
    if (search?.digits) {
        return [
            ...(search.prefix === 'SO' ? [] : withIds('id', await numbered(call, 'dispatches', search))),
            ...(search.prefix === 'DN' ? [] : withIds('orderId', await numbered(call, 'orders', search))),
        ];
    }
    if (search?.prefix !== 'DN' || !search.year) {
        return [];
    }
    const year = BigInt(search.year);
    const condition = (): Condition => sql`"companyId" = ${call.company.id} and year = ${year}`;
    return [{matches: dispatch => dispatch.year === year, condition, broad: true}];
}

export async function searchDispatches(call: Call, warehouseIds: string[], typed: string): Promise<DispatchSearch> {
    const meanings = [
        ...(await asVehicle(call, warehouseIds, typed)),
        ...(await asCustomer(call, typed)),
        ...(await asNumber(call, typed)),
    ];
    const matches = (key: DispatchKey): boolean => meanings.some(meaning => meaning.matches(key));

    async function latestIds(before: string | undefined, limit: number): Promise<string[]> {
        if (meanings.some(meaning => meaning.broad)) {
            const count = Math.min(limit * PAGES_TO_READ, MOST_TO_READ);
            const latest = await latestDispatches(call, warehouseIds, before, count);
            const found = latest.filter(matches);
            if (found.length >= limit || latest.length < count) {
                return found.slice(0, limit).map(key => key.id);
            }
        }
        const ids = new Set<string>();
        for (const meaning of meanings) {
            const rows = await call.db
                .selectFrom('dispatches')
                .select('id')
                .where(meaning.condition())
                .where(unindexed('warehouseId'), 'in', warehouseIds)
                .$if(before !== undefined, query => query.where(unindexed('id'), '<', before ?? ''))
                .orderBy(unindexed('id'), 'desc')
                .limit(rowLimit(limit))
                .execute();
            rows.forEach(row => ids.add(row.id));
        }
        return [...ids].sort().reverse().slice(0, limit);
    }

    return {matches, latestIds};
}
