export {changeCustomer, createCustomer, deleteCustomer} from './changes';
export {syncDirectory} from './directory';
export {getCustomer, listCustomers} from './lookup';
