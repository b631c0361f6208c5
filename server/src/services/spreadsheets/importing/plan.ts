import type {ImportResult} from '@feed-erp/domain';
import {letterOf} from './grid';
import {shorten} from './notes';
import type {Table} from './table';

type Outcome = ImportResult['firstRows'][number]['outcome'];

export interface PlannedRecord {
    rows: {number: number}[];
    outcome: Outcome;
    /** The record as it will be saved. */
    describe(): {name: string; details: (string | false | null | undefined)[]};
}

/** What a file would do, worked out before anything is written. */
export interface Plan {
    result: ImportResult;
    save(): Promise<void>;
}

const ROWS_SHOWN = 5;
const FAULTS_SHOWN = 2_000;
const GROUPS_UNSEEN =
    "This has no bold or indents, so Tally's groups look like any other row. Check that none is among them.";

/** Whether a row's filled cells say anything that the record does not already. */
export function outcomeOf<Stored extends object>(before: Stored | undefined, given: Partial<Stored>): Outcome {
    if (!before) {
        return 'added';
    }
    const differs = Object.entries(given).some(
        ([name, value]) => value !== undefined && value !== before[name as keyof Stored],
    );
    return differs ? 'updated' : 'unchanged';
}

function describeColumns<Field extends string>({
    grid,
    columns,
    labels,
    rows,
}: Table<Field>): Pick<ImportResult, 'columns' | 'ignoredColumns' | 'sheetColumns'> {
    const sampled = rows.length > 0 ? rows.map(({row}) => row) : grid.body;
    const sheetColumns = grid.columns
        .map(({index, header}) => {
            const cell = sampled.find(({cells}) => cells[index])?.cells[index];
            const field = columns.find(column => column.index === index)?.field ?? null;
            return {
                letter: letterOf(index),
                header: shorten(header),
                sample: shorten(cell?.shown ?? cell?.text ?? ''),
                // A Dr/Cr column is a part of the balance.
                field: field === 'side' ? 'openingBalance' : field,
            };
        })
        .filter(({header, sample, field}) => header || sample || field);
    return {
        sheetColumns,
        columns: sheetColumns.flatMap(({header, field}) =>
            field ? {header, field: labels[field as Field] ?? field} : [],
        ),
        ignoredColumns: sheetColumns.flatMap(({header, field}) => (header && !field ? header : [])),
    };
}

export function resultOf<Field extends string>(
    table: Table<Field>,
    planned: PlannedRecord[],
    totals: Pick<ImportResult, 'balanceTotal' | 'fileTotal'> = {balanceTotal: null, fileTotal: null},
): ImportResult {
    const {grid, columns, notes} = table;
    const count = (outcome: Outcome): number => planned.filter(record => record.outcome === outcome).length;
    const faults = [...table.faults, ...table.rows.flatMap(row => row.faults)];
    const mayHideGroups =
        !totals.fileTotal?.agrees &&
        columns.some(({key, index}) => key === 'particulars' && !grid.body.some(({cells}) => cells[index]?.bold));
    return {
        saved: false,
        added: count('added'),
        updated: count('updated'),
        unchanged: count('unchanged'),
        leftOut: table.rows.length - planned.flatMap(({rows}) => rows).length,
        faults: faults
            .slice(0, FAULTS_SHOWN)
            .sort((a, b) => a.row - b.row)
            .map(fault => ({...fault, column: shorten(fault.column)})),
        faultCount: faults.length,
        headerRow: grid.headerRow,
        ...describeColumns(table),
        notes: mayHideGroups ? [...notes, GROUPS_UNSEEN] : notes,
        firstRows: planned.slice(0, ROWS_SHOWN).map(({rows, outcome, describe}) => {
            const {name, details} = describe();
            return {row: rows[0]?.number ?? 0, outcome, name, details: details.filter(detail => !!detail) as string[]};
        }),
        ...totals,
    };
}
