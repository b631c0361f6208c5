import {createAccounts} from './20270106060000-accounts';
import {createTrade} from './20270106061000-trade';
import {addSignInSafety} from './20270106140000-sign-in-safety';
import {addOrderChanges} from './20270106141000-order-changes';
import {addCustomerAccounts} from './20270106142000-customer-accounts';
import {nameRequestRecords} from './20270106143000-request-ids';
import {createImports} from './20270106144000-imports';
import {addDuplicateKeys} from './20270106210000-duplicates';
import {dropIndexes} from './20270106211000-fewer-indexes';
import {indexStatementTimes} from './20270106213000-statement-times';
import {indexEveryBalance} from './20270106215000-balances-index';
import {addDealerTerms} from './20270106220000-dealer-terms';
import {addIncomingStock} from './20270106221000-incoming-stock';
import {keepDayBook} from './20270106230000-day-book';

/** In order. A released migration is never edited: a change to the schema is a new one. */
export const MIGRATIONS = {
    '20270106060000-accounts': createAccounts,
    '20270106061000-trade': createTrade,
    '20270106140000-sign-in-safety': addSignInSafety,
    '20270106141000-order-changes': addOrderChanges,
    '20270106142000-customer-accounts': addCustomerAccounts,
    '20270106143000-request-ids': nameRequestRecords,
    '20270106144000-imports': createImports,
    '20270106210000-duplicates': addDuplicateKeys,
    '20270106211000-fewer-indexes': dropIndexes,
    '20270106213000-statement-times': indexStatementTimes,
    '20270106215000-balances-index': indexEveryBalance,
    '20270106220000-dealer-terms': addDealerTerms,
    '20270106221000-incoming-stock': addIncomingStock,
    '20270106230000-day-book': keepDayBook,
};
