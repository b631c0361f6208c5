import {orderNumber} from '@feed-erp/domain';
import {sql} from 'kysely';
import type {Store} from '../../db/store';
import {toFigure} from '../../db/values';
import {BALANCE_COMPARISONS} from './balances';
import type {Comparison} from './comparison';
import {GOODS_COMPARISONS} from './goods';

interface Mismatch {
    kept: bigint;
    derived: bigint;
    id: string;
    label: string | null;
    year: bigint | null;
    serial: bigint | null;
}

function describe({figure, source, whole}: Comparison, {id, label, year, serial, kept, derived}: Mismatch): string {
    const show = (value: bigint): string => (whole ? String(value) : toFigure(value));
    const subject = label ?? orderNumber(Number(year), Number(serial));
    return `${JSON.stringify(subject)} (${id}): ${figure} is ${show(kept)}, but ${source} give ${show(derived)}.`;
}

/**
 * One sentence for each figure that disagrees with its records, over every company, from one snapshot. It works the
 * figures out again in SQL, apart from the code that keeps them, so that one mistake cannot hide itself.
 */
export function checkBooks(store: Store): Promise<string[]> {
    return store.read(async db => {
        const faults: string[] = [];
        for (const comparison of [...GOODS_COMPARISONS, ...BALANCE_COMPARISONS]) {
            const mismatches = sql<Mismatch>`select * from (${sql.raw(comparison.query)}) figures where kept <> derived`;
            for (const row of (await mismatches.execute(db)).rows) {
                faults.push(describe(comparison, row));
            }
        }
        return faults;
    });
}
