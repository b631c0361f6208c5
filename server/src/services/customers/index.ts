export {changeCustomer, createCustomer, deleteCustomer} from './changes';
export {listDebtors} from '../balances/debtors';
export {syncDirectory} from '../directory/changeLog';
export {countCustomersOf, handOverCustomers} from './handover';
export {getCustomer, listCustomers} from './lookup';
