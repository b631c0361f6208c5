import type {Figure, ImportResult} from '@feed-erp/domain';
import type {Headers} from './header';
import type {Table} from './table';

export type Outcome = ImportResult['firstRows'][number]['outcome'];

export interface PlannedRow {
    row: number;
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
const LONGEST_HEADER = 60;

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

export function resultOf<Field extends string>(
    {columns, ignoredColumns, faults, notes}: Table<Field>,
    headers: Headers<Field>,
    planned: PlannedRow[],
    balanceTotal: Figure | null = null,
): ImportResult {
    const count = (outcome: Outcome): number => planned.filter(row => row.outcome === outcome).length;
    const short = (header: string): string => [...header].slice(0, LONGEST_HEADER).join('');
    return {
        saved: false,
        added: count('added'),
        updated: count('updated'),
        unchanged: count('unchanged'),
        faults: faults
            .sort((a, b) => a.row - b.row)
            .slice(0, FAULTS_SHOWN)
            .map(fault => ({...fault, column: short(fault.column)})),
        faultCount: faults.length,
        columns: columns.map(({header, field}) => ({header: short(header), field: headers[field as Field][0]})),
        ignoredColumns: ignoredColumns.map(short),
        notes,
        firstRows: planned.slice(0, ROWS_SHOWN).map(({row, outcome, describe}) => {
            const {name, details} = describe();
            return {row, outcome, name, details: details.filter(detail => !!detail) as string[]};
        }),
        balanceTotal,
    };
}
