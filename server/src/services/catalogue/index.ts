export {getPriceList, listPriceLists, listPriceListSummaries} from './priceListRecords';
export {changePriceList, createPriceList, deletePriceList} from './priceLists';
export {changeProduct, createProduct, deleteProduct, listProducts} from './products';
export {changeWarehouse, createWarehouse, listWarehouses} from './warehouses';
