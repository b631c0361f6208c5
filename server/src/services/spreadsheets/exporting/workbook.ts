/**
 * hucre writes the workbook with a header and one pattern row on each sheet, and the rows then take the pattern's place.
 * It streams only a single sheet, and takes 3 µs for a cell, of which a year has millions.
 */
import assert from 'node:assert';
import {Problem} from '@feed-erp/domain';
import {strFromU8, unzipSync} from 'fflate';
import type {CellStyle, WriteSheet} from 'hucre';
import {writeXlsx, XLSX_MAX_ROWS_PER_SHEET} from 'hucre/xlsx';
import {zipFiles} from './zip';

/** Null and empty text leave the cell empty. */
export type Row = (string | number | null)[];

export interface SheetToWrite {
    name: string;
    /** By header. */
    columns: Record<string, keyof typeof KINDS>;
    batches: AsyncIterable<Row[]> | Iterable<Row[]>;
}

const KINDS = {
    unit: {width: 8},
    name: {width: 28},
    word: {width: 17},
    /** Stays text when it is typed over, so that a phone number or a SKU keeps its digits. */
    code: {width: 17, style: {numFmt: '@'}},
    quantity: {width: 14},
    money: {width: 17, style: {numFmt: '#,##0.00'}},
    time: {width: 18, style: {numFmt: 'yyyy-mm-dd hh:mm', alignment: {horizontal: 'left'}}},
} satisfies Record<string, {width: number; style?: CellStyle}>;

const ENTITIES: Record<string, string> = {'&': '&amp;', '<': '&lt;', '>': '&gt;'};
/** Markup, what XML cannot hold, and an underscore that would be read as the start of an escape. */
const SPECIAL = /[&<>\p{Cc}\uFFFE\uFFFF]|_(?=x[\dA-Fa-f]{4}_)/u;

function escapeOf(character: string): string {
    return ENTITIES[character] ?? `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
}

function escaped(text: string): string {
    return SPECIAL.test(text) ? text.replace(new RegExp(SPECIAL, 'gu'), escapeOf) : text;
}

function patternOf({name, columns}: SheetToWrite): WriteSheet {
    const kinds = Object.values(columns);
    const headerStyles = kinds.map((kind): CellStyle => ({
        font: {name: 'Calibri', size: 11, bold: true},
        alignment: {horizontal: kind === 'quantity' || kind === 'money' ? 'right' : 'left'},
    }));
    return {
        name,
        freezePane: {rows: 1},
        columns: kinds.map(kind => KINDS[kind]),
        rows: [Object.keys(columns), kinds.map(() => 0)],
        cells: new Map(headerStyles.map((style, index) => [`0,${index}`, {style}])),
    };
}

/** What stands before and after the row's number in a cell's tag. */
interface Column {
    start: string;
    asNumber: string;
    asText: string;
}

/** `style` is the pattern cell's attribute, or empty. */
function columnOf(letter: string, style: string): Column {
    return {start: `<c r="${letter}`, asNumber: `"${style}><v>`, asText: `"${style} t="str"><v>`};
}

/** Text is stored as text whatever it begins with, so none becomes a formula. */
function rowXml(row: Row, number: string, columns: Column[]): string {
    let cells = '';
    columns.forEach(({start, asNumber, asText}, index) => {
        const value = row[index];
        if (typeof value === 'number') {
            cells += `${start}${number}${asNumber}${value}</v></c>`;
        } else if (value) {
            cells += `${start}${number}${asText}${escaped(value)}</v></c>`;
        }
    });
    return `<row r="${number}">${cells}</row>`;
}

async function* filled(pattern: string, {name, batches}: SheetToWrite): AsyncGenerator<Buffer> {
    const [head, cells, foot] = pattern.split(/<row r="2">(.*)<\/row>/);
    assert(head && cells && foot);
    const patterns = [...cells.matchAll(/<c r="([A-Z]+)2"(.*?)>/g)];
    const columns = patterns.map(([, letter = '', style = '']) => columnOf(letter, style));
    const styles = patterns.map(([, , style = '']) => style.replace('s=', 'style='));
    // The size is optional, and not known yet. A column's style is that of the cells which a user adds to it.
    yield Buffer.from(
        head.replace(/<dimension .*?>/, '').replace(/<col min="(\d+)"/g, (tag, number) => tag + styles[number - 1]),
    );
    let count = 1;
    for await (const rows of batches) {
        if (count + rows.length > XLSX_MAX_ROWS_PER_SHEET) {
            throw new Problem('too_large', `${name} has more rows than a sheet can hold. Choose fewer days.`);
        }
        if (rows.length > 0) {
            // Row by row, as one name in another script would slow the encoding of all the text that it is joined to.
            yield Buffer.concat(rows.map(row => Buffer.from(rowXml(row, String(++count), columns))));
        }
    }
    yield Buffer.from(foot);
}

export async function writeWorkbook(sheets: SheetToWrite[]): Promise<Buffer> {
    const parts = unzipSync(
        await writeXlsx({sheets: sheets.map(patternOf), properties: {creator: 'Feed Business ERP'}}),
    );
    return zipFiles(
        Object.entries(parts).map(([path, bytes]) => {
            const sheet = sheets.find((_, index) => path === `xl/worksheets/sheet${index + 1}.xml`);
            return [path, sheet ? filled(strFromU8(bytes), sheet) : [bytes]];
        }),
    );
}
