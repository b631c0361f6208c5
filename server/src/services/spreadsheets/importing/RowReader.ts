import type {ImportFault} from '@feed-erp/domain';
import type {z} from 'zod';
import type {Cell, SheetRow} from '../reading/sheet';
import type {Column, Headers} from './header';

/** What a spreadsheet writes in an empty cell of an accounting column. */
const NOTHING = /^[-–—]+$/;
const EXPONENT = /^\d([.,]\d+)?e\+\d+$/i;
const CUT_SHORT = 'The spreadsheet has cut these digits short. Format the column as text, and type them again';
const QUOTED_LENGTH = 40;

/** Reads one row's fields through the forms' own schemas. A field that is blank or at fault reads as undefined. */
export class RowReader<Field extends string> {
    readonly number: number;
    faulty = false;

    constructor(
        private readonly row: SheetRow,
        private readonly columns: Column<Field>[],
        private readonly headers: Headers<Field>,
        private readonly faults: ImportFault[],
    ) {
        this.number = row.number;
    }

    /** Of several columns for one field, the first that is filled counts. */
    private columnOf(field: Field): Column<Field> | undefined {
        const {cells} = this.row;
        return this.columns.find(each => each.field === field && !NOTHING.test(cells[each.index]?.text ?? '-'));
    }

    has(field: Field): boolean {
        return this.columnOf(field) !== undefined;
    }

    fault(field: Field, message: string): undefined {
        const column = this.columnOf(field) ?? this.columns.find(each => each.field === field);
        this.faults.push({row: this.number, column: column?.header || this.headers[field][0], message});
        this.faulty = true;
    }

    /** The same, with the cell's text, which tells the user what to look for. */
    refuse(field: Field, message: string): undefined {
        const text = this.row.cells[this.columnOf(field)?.index ?? -1]?.text ?? '';
        return this.fault(
            field,
            `"${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}": ${message}`,
        );
    }

    private cell(field: Field): Cell | undefined {
        const cell = this.row.cells[this.columnOf(field)?.index ?? -1];
        return cell?.fault ? this.fault(field, cell.fault) : cell;
    }

    /** The cell as text. */
    text(field: Field): string | undefined {
        return this.cell(field)?.text;
    }

    /** The same for a phone number or a code, whose last digits a spreadsheet drops when it takes them for a number. */
    code(field: Field): string | undefined {
        const text = this.text(field)?.replace(/^'|^="(.*)"$/, '$1');
        return text && EXPONENT.test(text) ? this.refuse(field, CUT_SHORT) : text;
    }

    /** The cell as a number would be typed, with whatever stands beside it. */
    figure(field: Field): string | undefined {
        const cell = this.cell(field);
        return cell?.figure ?? (EXPONENT.test(cell?.text ?? '') ? this.refuse(field, CUT_SHORT) : cell?.text);
    }

    check<Value>(field: Field, schema: z.ZodType<Value>, given: string | undefined): NonNullable<Value> | undefined {
        if (given === undefined) {
            return undefined;
        }
        const {data, error} = schema.safeParse(given);
        return error ? this.refuse(field, error.issues[0]?.message ?? '') : (data ?? undefined);
    }
}

/** A row, seen for some of its fields. */
export type FieldReader<Field extends string> = Pick<RowReader<Field>, 'has' | 'text' | 'figure' | 'check' | 'refuse'>;
