/** Far fewer parameters to a statement than either engine allows. */
const ROWS_IN_BATCH = 200;

export async function inBatches<Row>(rows: readonly Row[], write: (batch: Row[]) => Promise<unknown>): Promise<void> {
    for (let start = 0; start < rows.length; start += ROWS_IN_BATCH) {
        await write(rows.slice(start, start + ROWS_IN_BATCH));
    }
}
