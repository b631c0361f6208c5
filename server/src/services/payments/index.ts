export {useCredit} from './credit';
export {listDebtors} from './debtors';
export {getPayment} from './detail';
export {getAccount} from './dues';
export {listPayments} from './listing';
export {recordPayment, recordRefund, reversePayment} from './recording';
export {listStatement} from './statement';
