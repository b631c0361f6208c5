export {changeCustomer, createCustomer, deleteCustomer} from './changes';
export {listDebtors} from './debtors';
export {syncDirectory} from './directory';
export {countCustomersOf, handOverCustomers} from './handover';
export {getCustomer, listCustomers} from './lookup';
