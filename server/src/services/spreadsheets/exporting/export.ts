import {formatQuantity, LIMITS, Problem, quantity} from '@feed-erp/domain';
import type {File, ReadAsCaller} from '../../core/call';
import {countOrders} from '../../orders/finding/ranges';
import {balancesSheet, stockSheet} from './positionSheets';
import {spanOf} from './span';
import {dispatchesSheet, ordersSheet, paymentsSheet} from './tradeSheets';
import {writeWorkbook} from './workbook';

/** Each company's latest export. A second waits for it, as side by side they would double the memory and the wait. */
const underWay = new Map<string, Promise<unknown>>();

export async function exportDays(read: ReadAsCaller, days: {from: string; to: string}): Promise<File> {
    const {companyId, span} = await read(async ({db, company}) => {
        const ofDays = spanOf(days, company.timeZone);
        const scope = {column: 'companyId', id: company.id} as const;
        if ((await countOrders(db, {scope, direction: 'asc', ...ofDays})) > LIMITS.exportOrders) {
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
