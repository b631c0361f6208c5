import {absolute, type Figure, formatMoney, isNegative, PAYMENT_METHOD_NAMES} from '@feed-erp/domain';
import {referenceDigitsOf} from '../../db/matchKeys';
import {toHundredths} from '../../db/values';
import type {Call} from '../core/call';
import {hasReference, idsSince, type Match, newestFirst, refuseDuplicates} from '../core/duplicates';
import {findPayment} from '../orders/records/payments';
import {noteOf} from '../orders/writer/wording';

const COLLEAGUES_DAYS = 30;
/** A member remembers what they took yesterday, and a dealer may well pay one sum every day. */
const OWN_DAYS = 0.5;

interface Money {
    customerId: string;
    /** Negative for a refund. */
    amount: Figure;
    reference: string;
}

async function findAlike(call: Call, {customerId, amount, reference}: Money): Promise<{id: string}[]> {
    const digits = referenceDigitsOf(reference);
    const standing = call.db
        .selectFrom('payments')
        .select('id')
        .where('customerId', '=', customerId)
        .where('amount', isNegative(amount) ? '<' : '>', 0n)
        .where('reversedAt', 'is', null)
        .$call(newestFirst);
    const sameAmount = standing
        .where('amount', '=', toHundredths(amount))
        .where('id', '>', idsSince(call, COLLEAGUES_DAYS))
        .where(where => where('byMemberId', '<>', call.member.id).or('id', '>', idsSince(call, OWN_DAYS)));
    if (!digits) {
        return sameAmount.execute();
    }
    return [
        ...(await sameAmount.where('referenceDigits', '=', '').execute()),
        ...(await standing.where(hasReference(digits)).execute()),
    ];
}

async function describePayment(call: Call, id: string): Promise<Match> {
    const {amount, method, reference, orderNumber, byMemberId, at} = await findPayment(call, id);
    return {
        id,
        kind: isNegative(amount) ? 'refund' : 'payment',
        title: formatMoney(absolute(amount), call.company.currency),
        details: [noteOf(PAYMENT_METHOD_NAMES[method], reference, orderNumber)],
        byMemberId,
        at,
    };
}

export function refuseDuplicatePayments(call: Call, money: Money, notDuplicateOf: string[] | undefined): Promise<void> {
    return refuseDuplicates(
        call,
        notDuplicateOf,
        () => findAlike(call, money),
        ({id}) => describePayment(call, id),
    );
}
