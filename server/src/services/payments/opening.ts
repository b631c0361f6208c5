import {toFigure} from '../../db/values';
import type {WriteCall} from '../core/call';
import {asBalances, type Opening, postOpeningBalances} from '../balances/posting';
import {allocationsOf, changeAllocations, takingBack} from './allocations';
import {openingCorrected} from './wording';

/** Takes back, newest first, what has been paid on the old balance or from the old advance beyond the new one. */
async function makeRoom(call: WriteCall, opening: Opening): Promise<Opening> {
    const {id, openingBalance, openingUnallocated} = opening.customer;
    const allocated = openingBalance - openingUnallocated;
    const room = asBalances(opening.openingBalance);
    const [side, excess] =
        allocated > 0n
            ? (['debtId', allocated - room.outstanding] as const)
            : (['moneyId', -allocated - room.credit] as const);
    if (excess <= 0n) {
        return opening;
    }
    const changes = takingBack(await allocationsOf(call, id, side, id), toFigure(excess));
    await changeAllocations(call, id, changes, openingCorrected(call));
    const customer = await call.db.selectFrom('customers').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    return {...opening, customer};
}

export async function setOpeningBalances(call: WriteCall, openings: readonly Opening[]): Promise<void> {
    const freed: Opening[] = [];
    for (const opening of openings) {
        freed.push(await makeRoom(call, opening));
    }
    await postOpeningBalances(call, freed);
}
