export {listPayments, recordPayment} from './payments';
