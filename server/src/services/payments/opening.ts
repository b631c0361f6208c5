import type {Hundredths, Tables} from '../../db/tables';
import {toFigure} from '../../db/values';
import {authorship, type WriteCall} from '../core/call';
import {findCustomerRow} from '../directory/records';
import type {BalanceChange} from './account';
import {allocationsOf, changeAllocations, takingBack} from './allocations';
import {openingCorrected} from './wording';

type Customer = Tables['customers'];

export interface OpeningChange {
    balances: Pick<Customer, 'openingBalance' | 'openingUnallocated' | 'outstanding' | 'credit' | 'statementLength'>;
    change: BalanceChange;
    entry: Tables['statementEntries'];
}

const aboveZero = (amount: Hundredths): Hundredths => (amount > 0n ? amount : 0n);

/** Takes back, newest first, what has been paid on the old balance or from the old advance beyond the new one. */
async function makeRoom(call: WriteCall, customer: Customer, openingBalance: Hundredths): Promise<Customer> {
    const allocated = customer.openingBalance - customer.openingUnallocated;
    const [side, excess] =
        allocated > 0n
            ? (['debtId', allocated - aboveZero(openingBalance)] as const)
            : (['moneyId', -allocated - aboveZero(-openingBalance)] as const);
    if (excess <= 0n) {
        return customer;
    }
    const changes = takingBack(await allocationsOf(call, customer.id, side, customer.id), toFigure(excess));
    await changeAllocations(call, customer.id, changes, openingCorrected(call));
    return findCustomerRow(call, customer.id);
}

/** Frees what is in the way of a new opening balance, and gives what to store, so that many can be stored at once. */
export async function changeOpeningBalance(
    call: WriteCall,
    customer: Customer,
    openingBalance: Hundredths,
): Promise<OpeningChange> {
    const before = await makeRoom(call, customer, openingBalance);
    const amount = openingBalance - before.openingBalance;
    const openingUnallocated = before.openingUnallocated + amount;
    const change = {
        outstanding: aboveZero(openingUnallocated) - aboveZero(before.openingUnallocated),
        credit: aboveZero(-openingUnallocated) - aboveZero(-before.openingUnallocated),
    };
    const [outstanding, credit] = [before.outstanding + change.outstanding, before.credit + change.credit];
    const statementLength = before.statementLength + 1n;
    return {
        balances: {openingBalance, openingUnallocated, outstanding, credit, statementLength},
        change,
        entry: {
            customerId: customer.id,
            serial: statementLength,
            kind: before.openingBalance ? 'opening_corrected' : 'opening',
            amount,
            balance: outstanding - credit,
            orderId: null,
            paymentId: null,
            ...authorship(call),
        },
    };
}
