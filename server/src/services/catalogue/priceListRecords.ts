import {type Figure, LIMITS, type Page, type PriceList, type PriceListSummary} from '@feed-erp/domain';
import {idSet, oneOf, wanted} from '../../db/fragments';
import {type Given, prepared} from '../../db/prepared';
import type {Tables} from '../../db/tables';
import {toFigure} from '../../db/values';
import {type Call, type Query, requireInCompany} from '../core/call';
import {firstWithin, groupBy} from '../core/lists';
import {mapPage, nameCursor, pageByName, pageFrom, type Paging} from '../core/paging';

type PriceListRow = Tables['priceLists'];

const LINES_IN_PAGE = 2 * LIMITS.priceListLines;

export async function findPriceListRow(call: Call, id: string): Promise<PriceListRow> {
    const row = await call.db.selectFrom('priceLists').selectAll().where('id', '=', id).executeTakeFirst();
    return requireInCompany(call, 'price list', row);
}

function linesOn({db}: Call, lists: PriceListRow[]): Promise<Tables['priceListLines'][]> {
    return db
        .selectFrom('priceListLines')
        .selectAll()
        .where('priceListId', 'in', oneOf(lists.map(list => list.id)))
        .orderBy('priceListId')
        .orderBy('productId')
        .execute();
}

function toSummary({id, name, revision, productCount}: PriceListRow): PriceListSummary {
    return {id, name, revision, productCount: Number(productCount)};
}

function toPriceList(list: PriceListRow, rows: Tables['priceListLines'][] = []): PriceList {
    const lines = rows.map(({productId, unitDiscount}) => ({productId, unitDiscount: toFigure(unitDiscount)}));
    return {...toSummary(list), lines};
}

export async function findPriceList(call: Call, id: string): Promise<PriceList> {
    const row = await findPriceListRow(call, id);
    return toPriceList(row, await linesOn(call, [row]));
}

function pageOfRows({db, company}: Call, paging: Paging): Promise<Page<PriceListRow>> {
    return pageByName(db.selectFrom('priceLists').selectAll().where('companyId', '=', company.id), paging);
}

export const getPriceList: Query<'getPriceList'> = (call, {id}) => findPriceList(call, id);

export const listPriceListSummaries: Query<'listPriceListSummaries'> = async (call, paging) =>
    mapPage(await pageOfRows(call, paging), toSummary);

export const listPriceLists: Query<'listPriceLists'> = async (call, paging) => {
    const asked = await pageOfRows(call, paging);
    const fitting = firstWithin(asked.items, LINES_IN_PAGE, row => Number(row.productCount));
    const {items, nextCursor} = pageFrom(asked.items, fitting.length, nameCursor);
    const lines = groupBy(await linesOn(call, items), line => line.priceListId);
    return {items: items.map(row => toPriceList(row, lines.get(row.id))), nextCursor: nextCursor ?? asked.nextCursor};
};

// A subquery for each product: given a join, PostgreSQL may read the whole list.
const selectListed = prepared((db, given: Given<{priceListId: string; productIds: string}>) =>
    db
        .selectFrom(wanted(given.productIds))
        .select(({selectFrom}) => [
            'wanted.key',
            selectFrom('priceListLines')
                .select('unitDiscount')
                .where('priceListId', '=', given.priceListId)
                .whereRef('productId', '=', 'wanted.key')
                .as('unitDiscount'),
        ]),
);

/** What the list takes off each of these products, by product id. */
export async function listedDiscounts(
    {db}: Call,
    priceListId: string | null,
    productIds: string[],
): Promise<Map<string, Figure>> {
    const rows =
        priceListId && productIds.length > 0
            ? await selectListed(db, {priceListId, productIds: idSet(productIds)})
            : [];
    return new Map(rows.map(row => [row.key, toFigure(row.unitDiscount ?? 0n)]));
}
