import {
    absolute,
    type Figure,
    formatMoney,
    IMPORT_FIELDS,
    isNegative,
    sum,
    type ValidInput,
    ZERO,
} from '@feed-erp/domain';
import type {WriteCall} from '../../../core/call';
import {withChanges} from '../../../core/changes';
import {type CustomerToSave, saveCustomers} from '../../../customers/saving';
import type {SheetRow} from '../../reading/sheet';
import {otherColumns, readGrid} from '../grid';
import {noteOn} from '../notes';
import {outcomeOf, type Plan, type PlannedRecord, resultOf} from '../plan';
import {A_TOTAL} from '../sifting';
import {type Table, tableOf} from '../table';
import {chooseColumns, type Field, HEADERS, type Row} from './columns';
import {type Fields, readRows} from './fields';
import {checkFileTotal} from './fileTotal';
import {recordsOf} from './records';
import {referencesOf} from './references';

type Input = ValidInput<'importCustomers'>;

const SUBTOTAL = /\b(sub)?total[\s:.)]{0,3}$|^(carried|brought)\b/i;
const KIND_HEADER = /group|type|category/;
const SUPPLIER = /^(supplier|vendor|(sundry )?creditor)s?$/i;
/** Any other balance may be a running one. */
const OWED_ON_A_BILL = /^(pendingamount|outstanding)$/;

async function readCustomerTable(input: Input): Promise<{table: Table<Field>; suppliers: SheetRow[]}> {
    const grid = await readGrid(input, HEADERS);
    const columns = chooseColumns(grid);
    const kinds = otherColumns(grid, columns, KIND_HEADER);
    const suppliers: SheetRow[] = [];
    function sieve(row: SheetRow, name: string): string | undefined {
        if (SUBTOTAL.test(name)) {
            return A_TOTAL;
        }
        if (kinds.some(({index}) => SUPPLIER.test(row.cells[index]?.text ?? ''))) {
            suppliers.push(row);
            return 'a supplier';
        }
        return undefined;
    }
    const table = tableOf(grid, {columns, labels: IMPORT_FIELDS.customers, headers: HEADERS, keys: ['name'], sieve});
    return {table, suppliers};
}

export async function planCustomers(call: WriteCall, input: Input): Promise<Plan> {
    const {table, suppliers} = await readCustomerTable(input);
    const money = (amount: Figure): string => formatMoney(amount, call.company.currency);
    const balanceColumns = table.columns.filter(({field}) => field === 'openingBalance' || field === 'advance');
    const rowsAddUp = table.itemised && balanceColumns.every(({key}) => OWED_ON_A_BILL.test(key));
    const references = await referencesOf(call);
    const read = readRows(table, references);
    const fileTotal = checkFileTotal(table, read, suppliers, money);
    const records = await recordsOf(call, read, rowsAddUp);
    const planned: PlannedRecord[] = [];
    const toSave: CustomerToSave[] = [];
    const balances: Figure[] = [];
    const balanceIgnored: Row[] = [];

    function describe(fields: Fields, stored = fields): ReturnType<PlannedRecord['describe']> {
        const {name, phone, locality, creditLimit} = withChanges(stored, fields);
        const {openingBalance: owed = ZERO, salesMemberId, priceListId} = fields;
        const balance = owed !== ZERO && `${isNegative(owed) ? 'advance' : 'owes'} ${money(absolute(owed))}`;
        const seller = references.salesMember.find(({id}) => id === salesMemberId)?.name;
        const list = references.priceList.find(({id}) => id === priceListId)?.name;
        return {name, details: [locality, phone, creditLimit && `limit ${money(creditLimit)}`, balance, seller, list]};
    }

    for (const {stored, rows, fields} of records.filter(record => !record.rows.some(row => row.faulty))) {
        if (stored?.hasHistory && fields.openingBalance) {
            balanceIgnored.push(...rows);
            fields.openingBalance = undefined;
        }
        balances.push(fields.openingBalance ?? ZERO);
        const outcome = outcomeOf<Fields>(stored, fields);
        if (outcome !== 'unchanged') {
            toSave.push(stored ? {...fields, id: stored.id} : fields);
        }
        planned.push({rows, outcome, describe: () => describe(fields, stored)});
    }

    table.notes.push(
        ...noteOn('The balance is ignored for customers who already have an order or a payment', balanceIgnored),
    );
    return {
        result: resultOf(table, planned, {balanceTotal: balanceColumns.length > 0 ? sum(balances) : null, fileTotal}),
        async save() {
            await saveCustomers(call, toSave);
        },
    };
}
