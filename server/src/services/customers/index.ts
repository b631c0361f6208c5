export {changeCustomer, createCustomer, deleteCustomer} from './changes';
export {syncDirectory} from '../directory/changeLog';
export {countCustomersOf, handOverCustomers} from './handover';
export {getCustomer, listCustomers} from './lookup';
