import {matcherAsTyped, PHONE_MIN_DIGITS, readNumberSearch, searchKey, vehicleKey} from '@feed-erp/domain';
import {sql} from 'kysely';
import {among, anyHolds, type Condition, oneOf} from '../../../db/fragments';
import type {Call} from '../../core/call';
import type {Match, Search} from '../../core/finding';
import {searchCustomers} from '../../directory/search';
import {idsWithSerial, numberedIn} from './numbers';

/** One or two digits are somewhere in nearly every vehicle's number, so they are looked for only at its end. */
const FEW_DIGITS = /^\d{1,2}$/;

/** A few digits mean a vehicle or a number, though some customer's phone has them too. */
function mayBePerson(typed: string): boolean {
    const bare = vehicleKey(typed);
    return /\D/.test(bare) || bare.length >= PHONE_MIN_DIGITS;
}

async function asVehicleOrDriver({db}: Call, warehouseIds: string[], typed: string): Promise<Condition[]> {
    const known = await db
        .selectFrom('vehicles')
        .select(['key', 'driverName'])
        .distinct()
        .where('warehouseId', 'in', oneOf(warehouseIds))
        .execute();
    const [part, isTyped] = [vehicleKey(typed), matcherAsTyped(typed)];
    const vehicles = known.filter(({key}) => part && (FEW_DIGITS.test(part) ? key.endsWith(part) : key.includes(part)));
    const drivers = mayBePerson(typed)
        ? known.filter(({key, driverName}) => isTyped(searchKey(key ? driverName : `Collected ${driverName}`)))
        : [];
    const keysOf = (rows: typeof known): string[] => [...new Set(rows.map(({key}) => key))];
    const names = drivers.map(({driverName}) => driverName);
    const either = [...among('vehicleKey', keysOf(vehicles)), ...among('driverName', names)];
    const indexed = sql`dispatches."warehouseId" in ${oneOf(warehouseIds)}
        and "vehicleKey" in ${oneOf(keysOf([...vehicles, ...drivers]))}`;
    return either.length > 0 ? [sql`${indexed} and ${anyHolds(either)}`] : [];
}

async function asNumber(call: Call, typed: string): Promise<Condition[]> {
    const number = readNumberSearch(typed);
    if (!number?.digits) {
        return number?.prefix === 'DN' && number.year ? [numberedIn('dispatches', number.year)] : [];
    }
    return [
        ...among('dispatches.id', number.prefix === 'SO' ? [] : await idsWithSerial(call, 'dispatches', number)),
        ...among('dispatches.orderId', number.prefix === 'DN' ? [] : await idsWithSerial(call, 'orders', number)),
    ];
}

function toCustomers(customerIds: string[]): Match[] {
    return among('customerId', customerIds).map(theirs => ({
        lookUp: sql`"orderId" in (select id from orders where ${theirs})`,
        test: sql`(select ${theirs} from orders where orders.id = dispatches."orderId")`,
    }));
}

export async function searchDispatches(call: Call, warehouseIds: string[], typed: string): Promise<Search> {
    const asTyped = [...(await asVehicleOrDriver(call, warehouseIds, typed)), ...(await asNumber(call, typed))];
    const customers = mayBePerson(typed) && (await searchCustomers(call, typed));
    if (!customers || (customers.correctedFrom && asTyped.length > 0)) {
        return {matches: asTyped};
    }
    return {
        matches: [...asTyped, ...toCustomers(customers.ids)],
        correctedFrom: customers.correctedFrom,
    };
}
