import {add, atLeastZero, exceeds, type Figure, isPositive, least, subtract, sum} from './decimal';
import type {CustomerBalance, Due} from './entities/payments';
import {fold} from './text';

interface Allocation<Item> {
    item: Item;
    amount: Figure;
}

export interface PaymentPlan {
    creditUsed: Figure;
    /** What goes to each due that gets anything, from the credit and the payment together. */
    allocations: Allocation<Due>[];
    /** What goes to dues after the last that the balance lists. */
    toLaterDues: Figure;
    /** The part of the payment that is left over. */
    advance: Figure;
    /** Negative when they are left in credit. */
    owedAfter: Figure;
}

/** What a customer owes, wherever a balance shows and in the credit check. Negative when they are in credit. */
export function amountOwed({outstanding, credit}: {outstanding: Figure; credit: Figure}): Figure {
    return subtract(outstanding, credit);
}

/** No limit never warns, and neither does reaching the limit exactly. */
export function exceedsCreditLimit(creditLimit: Figure | null, owed: Figure, total: Figure): boolean {
    return creditLimit !== null && exceeds(add(owed, total), creditLimit);
}

/** Spreads an amount over the items in turn, each taking up to its `room`, until either runs out. */
export function allocate<Item>(
    amount: Figure,
    items: Iterable<Item>,
    room: (item: Item) => Figure,
): Allocation<Item>[] {
    const allocations: Allocation<Item>[] = [];
    let left = amount;
    for (const item of items) {
        if (!isPositive(left)) {
            break;
        }
        const part = least(left, room(item));
        if (isPositive(part)) {
            allocations.push({item, amount: part});
            left = subtract(left, part);
        }
    }
    return allocations;
}

/** A payment from the customer first uses their credit, then pays the oldest dues. Use credit is a payment of 0. */
export function planPayment(
    balance: Pick<CustomerBalance, 'outstanding' | 'credit' | 'dues'>,
    amount: Figure,
): PaymentPlan {
    const {outstanding, credit, dues} = balance;
    const creditUsed = least(credit, outstanding);
    const paid = least(add(credit, amount), outstanding);
    const allocations = allocate(paid, dues, due => due.balanceDue);
    return {
        creditUsed,
        allocations,
        toLaterDues: subtract(paid, sum(allocations.map(allocation => allocation.amount))),
        advance: atLeastZero(subtract(amount, subtract(outstanding, creditUsed))),
        owedAfter: subtract(amountOwed(balance), amount),
    };
}

/** Two references are the same whatever their letter case, spacing and separators. */
export function referenceKey(reference: string): string {
    return fold(reference).replace(/[ #./:-]/g, '');
}
