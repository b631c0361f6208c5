import {type Figure, type ImportResult, sum, ZERO} from '@feed-erp/domain';
import type {SheetRow} from '../../reading/sheet';
import {noteOn} from '../notes';
import {RowReader} from '../RowReader';
import type {Table} from '../table';
import {readBalance} from './balances';
import type {Field} from './columns';
import type {ReadRow} from './fields';

/** Holds the balances, the suppliers' among them, against the total that ends the list. */
export function checkFileTotal(
    table: Table<Field>,
    customers: ReadRow[],
    supplierRows: SheetRow[],
    money: (amount: Figure) => string,
): ImportResult['fileTotal'] {
    const {total} = table;
    if (!total?.has('openingBalance') && !total?.has('advance')) {
        return null;
    }
    const amount = readBalance(total);
    const suppliers = supplierRows.map(row => new RowReader(row, table));
    const balances = [...customers.map(({fields}) => fields.openingBalance), ...suppliers.map(readBalance)];
    if (!amount || [total, ...suppliers].some(row => row.faulty) || customers.some(row => row.balanceUnknown)) {
        table.notes.push(...noteOn("The file's total is not checked, as it or a balance cannot be read", [total]));
        return null;
    }
    const added = sum(balances.map(balance => balance ?? ZERO));
    if (added !== amount) {
        total.fault(
            'openingBalance',
            `The balances add up to ${money(added)}, but this total is ${money(amount)}. Look for a group or a subtotal among the rows, a missing row, or a lost Dr or Cr`,
        );
        table.faults.push(...total.faults);
    }
    return {amount, agrees: added === amount};
}
