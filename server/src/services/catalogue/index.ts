export {changeProduct, createProduct, deleteProduct, listProducts} from './products';
export {changeWarehouse, createWarehouse, listWarehouses} from './warehouses';
