export {listStock} from './listing';
export {adjustStock, listMovements} from './movements';
export {getReceipt, listReceipts} from './receipts';
export {confirmReceipt, expectReceipt, receiveUnplanned, rejectReceipt} from './receiving';
