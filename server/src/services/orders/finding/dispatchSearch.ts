import {type NumberSearch, PHONE_MIN_DIGITS, readNumberSearch, vehicleKey} from '@feed-erp/domain';
import {type Expression, sql} from 'kysely';
import {type Condition, oneOf, rowLimit, unindexed} from '../../../db/fragments';
import type {Call} from '../../core/call';
import {type History, rowsOfMatches} from '../../directory/histories';
import {searchCustomers} from '../../directory/search';
import {type DispatchKey, latestDispatches, latestInRanges} from './dispatchRanges';
import {newestFirst} from '../records/dispatches';

type Found = Pick<DispatchKey, 'id' | 'customerId'>;

/** A search of the register, or one thing that its text may mean: a vehicle, a customer or a number. */
export interface DispatchSearch {
    matches(key: DispatchKey): boolean;
    /** The newest that match. */
    latest(before: string | undefined, limit: number): Promise<Found[]>;
}

/** The call, and the warehouses whose dispatches it searches. */
interface Register extends Call {
    warehouseIds: string[];
}

/** With more vehicles than this, the latest dispatches are likely to fill a page sooner than each vehicle's. */
const FEW_VEHICLES = 16;
const LATEST_TO_READ = 1_000;
/** One or two digits are somewhere in nearly every vehicle's number, so they are looked for only at its end. */
const FEW_DIGITS = /^\d{1,2}$/;

/**
 * The newest that meet a condition with an index of its own, which goes on in order of `id`, or of `column`. SQLite
 * leaves each range early if it can see that order. PostgreSQL, shown it, might walk every dispatch by id instead.
 */
function latestWhere(
    {db, store, warehouseIds}: Register,
    condition: Condition,
    {before, limit, column}: {before: string | undefined; limit: number; column?: 'serial'},
): Promise<Found[]> {
    const id: Expression<string> = store.engine === 'sqlite' && !column ? sql.ref('id') : unindexed('id');
    return db
        .selectFrom('dispatches')
        .select(['id', 'customerId'])
        .where(condition)
        .where(unindexed('warehouseId'), 'in', oneOf(warehouseIds))
        .$if(before !== undefined, query => query.where(id, '<', before ?? ''))
        .orderBy(column ?? id, 'desc')
        .limit(rowLimit(limit))
        .execute();
}

async function asVehicle(register: Register, typed: string): Promise<DispatchSearch[]> {
    const {db, warehouseIds} = register;
    const part = vehicleKey(typed);
    const containing = await db
        .selectFrom('vehicles')
        .select(['warehouseId', 'key'])
        .where('warehouseId', 'in', oneOf(warehouseIds))
        .where(sql<boolean>`replace(key, ${part}, '') <> key`)
        .execute();
    const vehicles = containing.filter(({key}) => !FEW_DIGITS.test(part) || key.endsWith(part));
    const keys = new Set(vehicles.map(vehicle => vehicle.key));
    const matches = (dispatch: DispatchKey): boolean => keys.has(dispatch.vehicleKey);

    async function latest(before: string | undefined, limit: number): Promise<Found[]> {
        if (vehicles.length <= FEW_VEHICLES) {
            const ranges = vehicles.map(
                ({warehouseId, key}): Condition => sql`"warehouseId" = ${warehouseId} and "vehicleKey" = ${key}`,
            );
            return latestInRanges(register, ranges, before, limit);
        }
        const found = (await latestDispatches(register, warehouseIds, before, LATEST_TO_READ)).filter(matches);
        const ofAny: Condition = sql`"warehouseId" in ${oneOf(warehouseIds)} and "vehicleKey" in ${oneOf([...keys])}`;
        return found.length >= limit ? found.slice(0, limit) : latestWhere(register, ofAny, {before, limit});
    }
    return keys.size > 0 ? [{matches, latest}] : [];
}

async function asCustomer(register: Register, typed: string): Promise<DispatchSearch[]> {
    // A few digits mean a vehicle or a number, though some customer's phone has them too.
    const bare = vehicleKey(typed);
    if (/^\d*$/.test(bare) && bare.length < PHONE_MIN_DIGITS) {
        return [];
    }
    const search = await searchCustomers(register, typed);

    function latest(before: string | undefined, limit: number): Promise<Found[]> {
        const history: History<Found> = {
            readAfter: (lastId, count) => latestDispatches(register, register.warehouseIds, lastId ?? before, count),
            readOf: (customerIds, count) =>
                latestWhere(register, sql`"customerId" in ${oneOf(customerIds)}`, {before, limit: count}),
        };
        return rowsOfMatches(history, search, limit);
    }
    return [{matches: dispatch => search.finds(dispatch.customerId), latest}];
}

/** The dispatches with that serial, or of the orders with it, in that year or in any since the company's first order. */
async function withSerial(
    register: Register,
    table: 'orders' | 'dispatches',
    {year, digits = ''}: NumberSearch,
): Promise<DispatchSearch[]> {
    const {db, company, now} = register;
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
    const ids = rows.map(row => row.id);
    const column = table === 'orders' ? 'orderId' : 'id';
    const search: DispatchSearch = {
        matches: dispatch => ids.includes(dispatch[column]),
        latest: (before, limit) =>
            latestWhere(register, sql`${sql.ref(column)} in (${sql.join(ids)})`, {before, limit}),
    };
    return ids.length > 0 ? [search] : [];
}

async function asNumber(register: Register, typed: string): Promise<DispatchSearch[]> {
    const number = readNumberSearch(typed);
    if (number?.digits) {
        return [
            ...(number.prefix === 'SO' ? [] : await withSerial(register, 'dispatches', number)),
            ...(number.prefix === 'DN' ? [] : await withSerial(register, 'orders', number)),
        ];
    }
    if (number?.prefix !== 'DN' || !number.year) {
        return [];
    }
    const year = BigInt(number.year);
    const ofYear: Condition = sql`"companyId" = ${register.company.id} and year = ${year}`;
    return [
        {
            matches: dispatch => dispatch.year === year,
            latest: (before, limit) => latestWhere(register, ofYear, {before, limit, column: 'serial'}),
        },
    ];
}

/** Finds whatever fits any meaning of the text, in one run by time, so that the register keeps its days. */
export async function searchDispatches(call: Call, warehouseIds: string[], typed: string): Promise<DispatchSearch> {
    const register = {...call, warehouseIds};
    const meanings = [
        ...(await asVehicle(register, typed)),
        ...(await asCustomer(register, typed)),
        ...(await asNumber(register, typed)),
    ];
    return {
        matches: key => meanings.some(meaning => meaning.matches(key)),
        async latest(before, limit) {
            const found = new Map<string, Found>();
            for (const meaning of meanings) {
                (await meaning.latest(before, limit)).forEach(each => found.set(each.id, each));
            }
            return [...found.values()].sort(newestFirst).slice(0, limit);
        },
    };
}
