import {add, exceeds, type Figure} from './decimal';

/** No limit never warns, and neither does reaching the limit exactly. */
export function exceedsCreditLimit(creditLimit: Figure | null, outstanding: Figure, total: Figure): boolean {
    return creditLimit !== null && exceeds(add(outstanding, total), creditLimit);
}
