export {bookOrder} from './booking';
export {getOrder} from './detail';
export {dispatchOrder} from './dispatching';
export {cancelOrder, closeOrder} from './ending';
export {listOrders} from './listing';
export {listVehicles} from './vehicles';
