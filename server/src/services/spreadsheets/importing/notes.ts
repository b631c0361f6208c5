const ROWS_NAMED = 10;
const LONGEST_TEXT = 60;

export function shorten(text: string): string {
    return [...text.slice(0, 2 * LONGEST_TEXT)].slice(0, LONGEST_TEXT).join('');
}

/** `Remark: rows 4 (Pune), 9 (Nashik) and 30 more.`, or no note if there are no rows. */
export function noteOn(remark: string, rows: {number: number; name?: string}[]): string[] {
    const named = rows.slice(0, ROWS_NAMED).map(({number, name}) => (name ? `${number} (${shorten(name)})` : number));
    const more = rows.length > ROWS_NAMED ? ` and ${rows.length - ROWS_NAMED} more` : '';
    return rows.length > 0 ? [`${remark}: ${rows.length === 1 ? 'row' : 'rows'} ${named.join(', ')}${more}.`] : [];
}
