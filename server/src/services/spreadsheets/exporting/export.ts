import {formatQuantity, LIMITS, Problem, quantity} from '@feed-erp/domain';
import {warehouseIdsFor} from '../../catalogue/warehouses';
import type {File, ReadAsCaller} from '../../core/call';
import {measureOrders} from '../../orders/finding/filter';
import {balancesSheet, stockSheet} from './positionSheets';
import {spanOf} from './span';
import {dispatchesSheet, ordersSheet, paymentsSheet} from './tradeSheets';
import {writeWorkbook} from './workbook';

/** Each company's latest export. A second waits for it, as side by side they would double the memory and the wait. */
const underWay = new Map<string, Promise<unknown>>();

export async function exportDays(read: ReadAsCaller, days: {from: string; to: string}): Promise<File> {
    const {companyId, span} = await read(async call => {
        const {company} = call;
        const ofDays = spanOf(days, company.timeZone);
        const orders = {warehouseIds: await warehouseIdsFor(call), booked: ofDays};
        if ((await measureOrders(call, orders, 'count(*)')) > LIMITS.exportOrders) {
            const most = formatQuantity(quantity.parse(LIMITS.exportOrders));
            throw new Problem('too_large', `An export can have ${most} orders at most. Choose fewer days.`);
        }
        return {companyId: company.id, span: ofDays};
    });
    const sheets = [
        ordersSheet(read, span),
        dispatchesSheet(read, span),
        paymentsSheet(read, span),
        balancesSheet(read),
        stockSheet(read),
    ];
    const written = (underWay.get(companyId) ?? Promise.resolve()).then(() => writeWorkbook(sheets));
    underWay.set(
        companyId,
        written.then(
            () => undefined,
            () => undefined,
        ),
    );
    return {name: `feed-erp-${days.from}-to-${days.to}.xlsx`, bytes: await written};
}
