import {LIMITS, Problem} from '@feed-erp/domain';
import {readDelimited} from './delimited';
import {type IsHeader, type SheetRow, unreadable} from './sheet';
import {readWorkbook} from './workbook';

const ZIP = '504b0304';
/** How both an xls workbook and one with a password begin. */
const COMPOUND_FILE = 'd0cf11e0';

export async function readSheet(base64: string, isHeader: IsHeader): Promise<SheetRow[]> {
    if (/[^\w+/=\s-]/.test(base64)) {
        throw unreadable("Must be the file's bytes in base64");
    }
    const bytes = Buffer.from(base64, 'base64');
    if (bytes.length > LIMITS.importBytes) {
        throw new Problem(
            'too_large',
            `A file can be ${LIMITS.importBytes / 1024 / 1024} MB at most. Import it in parts.`,
        );
    }
    const start = bytes.toString('hex', 0, 4);
    if (start === COMPOUND_FILE) {
        throw unreadable('It is an old xls workbook, or has a password. Save it as xlsx, with no password');
    }
    return start === ZIP ? readWorkbook(bytes) : readDelimited(bytes, isHeader);
}
