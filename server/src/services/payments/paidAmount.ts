import * as ledger from '../orders/ledger';

export const savePaidAmount =
    ledger.savePaidAmount ?? ((call, order, paidAmount, note) => ledger.saveOrderChange(call, order, {paidAmount}, note));
