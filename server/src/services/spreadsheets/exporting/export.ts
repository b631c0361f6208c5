import {formatQuantity, LIMITS, Problem, quantity} from '@feed-erp/domain';
import fastq from 'fastq';
import {warehouseIdsFor} from '../../catalogue/warehouses';
import type {Call, File} from '../../core/call';
import {measureOrders} from '../../orders/finding/filter';
import {dayBookSheet} from './dayBookSheet';
import {dispatchesSheet} from './dispatchesSheet';
import {ordersSheet} from './ordersSheet';
import {paymentsSheet} from './paymentsSheet';
import {balancesSheet, stockSheet} from './positionSheets';
import {receiptsSheet} from './receiptsSheet';
import {type Span, spanOf} from './span';
import {writeWorkbook} from './workbook';

const SHEETS = [ordersSheet, dispatchesSheet, paymentsSheet, balancesSheet, stockSheet, dayBookSheet, receiptsSheet];

/** One at a time: each holds a connection and its workbook, and adds to the wait of every other request. */
const exporting = fastq.promise((job: () => Promise<Buffer>) => job(), 1);
/** Each company's latest export. Its next joins the queue after that one, so no company keeps the others out. */
const underWay = new Map<string, Promise<unknown>>();

async function workbookOf(call: Call, span: Span): Promise<Buffer> {
    const orders = {warehouseIds: await warehouseIdsFor(call), booked: span};
    if ((await measureOrders(call, orders, 'count(*)')) > LIMITS.exportOrders) {
        const most = formatQuantity(quantity.parse(LIMITS.exportOrders));
        throw new Problem('too_large', `An export can have ${most} orders at most. Choose fewer days.`);
    }
    return writeWorkbook(SHEETS.map(sheet => sheet(call, span)));
}

export async function exportDays(call: Omit<Call, 'db'>, days: {from: string; to: string}): Promise<File> {
    const {store, company} = call;
    // A write is dated before it commits, so one that is under way may belong to a day that has passed.
    await store.write(company.id, async () => undefined);
    const written = (underWay.get(company.id) ?? Promise.resolve()).then(() =>
        exporting.push(() => store.longRead(db => workbookOf({...call, db}, spanOf(days, company.timeZone)))),
    );
    underWay.set(
        company.id,
        written.then(
            () => undefined,
            () => undefined,
        ),
    );
    return {name: `feed-erp-${days.from}-to-${days.to}.xlsx`, bytes: await written};
}
