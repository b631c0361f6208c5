import {formatQuantity, LIMITS, Problem, quantity} from '@feed-erp/domain';
import {invalid} from '../../core/validation';

/** A workbook's number reads in two ways: a SKU is what it shows, such as `0025`, and an amount is its value. */
export interface Cell {
    text: string;
    figure?: string;
    /** The number in its format, which may hold a unit. */
    shown?: string;
    bold?: boolean;
    indent?: number;
    /** Why it cannot be read. */
    fault?: string;
}

/** A row with at least one filled cell. */
export interface SheetRow {
    /** As the spreadsheet numbers it. */
    number: number;
    cells: (Cell | undefined)[];
}

export type IsHeader = (text: string) => boolean;

export const HEADER_SEARCH_ROWS = 30;
/** With the titles above the header and the totals below. */
export const MOST_SHEET_ROWS = LIMITS.importRows + 2 * HEADER_SEARCH_ROWS;
export const MOST_COLUMNS = 200;
export const MOST_CELLS = 25 * MOST_SHEET_ROWS;

export function textCell(value: string): Cell | undefined {
    const text = value.normalize('NFC').replace(/\s+/g, ' ').trim();
    return text ? {text} : undefined;
}

export function unreadable(message: string): Problem {
    return invalid({path: 'file', message});
}

export function tooManyRows(): Problem {
    const most = formatQuantity(quantity.parse(LIMITS.importRows));
    return new Problem('too_large', `A file can have ${most} rows at most. Import it in parts.`);
}

export function tooManyCells(): Problem {
    return new Problem(
        'too_large',
        'This file has too many cells. Delete the columns that are not needed, or import it in parts.',
    );
}

/** What is left of a quotation that ran on into the following rows. */
export function isOpenQuote(cell: Cell | undefined): boolean {
    return cell?.text === '"' && !!cell.fault;
}
