import type {ImportFault} from '@feed-erp/domain';
import type {z} from 'zod';
import {type Cell, isOpenQuote, type SheetRow} from '../reading/sheet';
import type {Column} from './header';

/** What a spreadsheet writes in an empty cell of an accounting column. */
const NOTHING = /^[-–—]+$/;
const EXPONENT = /^\d([.,]\d+)?e\+\d+$/i;
const CUT_SHORT = 'The spreadsheet has cut these digits short. Format the column as text, and type them again';
const LOST_LETTERS = 'Its letters were lost when the file was saved. Save the original as a workbook or as "CSV UTF-8"';
const PADDING = /(\.\d\d)0+(?!\d)/;
const QUOTED_LENGTH = 40;

/** What all rows of a file share. */
export interface Reading<Field extends string> {
    columns: Column<Field>[];
    /** For a fault in a field that has no column. */
    labels: Partial<Record<Field, string>>;
    /** Whether `500.000` is five hundred. */
    pointIsDecimal: boolean;
}

/** Reads one row's fields through the forms' own schemas. A field that is blank or at fault reads as undefined. */
export class RowReader<Field extends string> {
    readonly number: number;
    readonly faults: ImportFault[] = [];

    constructor(
        readonly row: SheetRow,
        private readonly reading: Reading<Field>,
    ) {
        this.number = row.number;
    }

    get faulty(): boolean {
        return this.faults.length > 0;
    }

    /** Of several columns for one field, the first that is filled counts. */
    columnOf(field: Field): Column<Field> | undefined {
        const {cells} = this.row;
        return this.reading.columns.find(each => each.field === field && !NOTHING.test(cells[each.index]?.text ?? '-'));
    }

    /** The cell as it is, at fault or not. */
    peek(field: Field): Cell | undefined {
        const column = this.columnOf(field);
        return column && this.row.cells[column.index];
    }

    has(field: Field): boolean {
        return this.columnOf(field) !== undefined;
    }

    fault(field: Field, message: string): undefined {
        const column = this.columnOf(field) ?? this.reading.columns.find(each => each.field === field);
        this.faults.push({row: this.number, column: column?.header || (this.reading.labels[field] ?? ''), message});
    }

    /** The same, with the cell's text, which tells the user what to look for. */
    refuse(field: Field, message: string): undefined {
        const text = this.peek(field)?.text ?? '';
        return this.fault(
            field,
            `"${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}": ${message}`,
        );
    }

    private cell(field: Field): Cell | undefined {
        const cell = this.peek(field);
        // An open quotation is a fault of the row's shape, whatever its column.
        return cell?.fault ? (isOpenQuote(cell) ? undefined : this.fault(field, cell.fault)) : cell;
    }

    /** The cell as text. */
    text(field: Field): string | undefined {
        return this.cell(field)?.text;
    }

    /** The same for a name, whose letters become question marks in an encoding that lacks them. */
    words(field: Field): string | undefined {
        const text = this.text(field);
        return text?.includes('??') ? this.refuse(field, LOST_LETTERS) : text;
    }

    /** The same for a phone number or a code, whose last digits a spreadsheet drops when it takes them for a number. */
    code(field: Field): string | undefined {
        const text = this.text(field)?.replace(/^'|^="(.*)"$/, '$1');
        return text && EXPONENT.test(text) ? this.refuse(field, CUT_SHORT) : text;
    }

    /** The cell as a number would be typed, with whatever stands beside it. */
    figure(field: Field): string | undefined {
        const cell = this.cell(field);
        if (!cell || cell.figure) {
            return cell?.figure;
        }
        // Tally's minus is "(-)".
        const text = cell.text.replace('(-)', '-');
        if (EXPONENT.test(text)) {
            return this.refuse(field, CUT_SHORT);
        }
        return this.reading.pointIsDecimal ? text.replace(PADDING, '$1') : text;
    }

    check<Value>(field: Field, schema: z.ZodType<Value>, given: string | undefined): NonNullable<Value> | undefined {
        if (given === undefined) {
            return undefined;
        }
        const {data, error} = schema.safeParse(given);
        return error ? this.refuse(field, error.issues[0]?.message ?? '') : (data ?? undefined);
    }
}
