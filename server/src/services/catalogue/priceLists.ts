/** The one writer of price lists. */
import {type PriceList, Problem} from '@feed-erp/domain';
import {anyOf, unindexed} from '../../db/fragments';
import {preparedInsert} from '../../db/prepared';
import {named, sortKeyOf, toHundredths} from '../../db/values';
import {announce} from '../core/announce';
import {type Call, type Command, nothing, type WriteCall} from '../core/call';
import {countRows, requireCapacity} from '../core/capacity';
import {duplicate} from '../core/validation';
import {findPriceList} from './priceListRecords';

type Lines = PriceList['lines'];

const insertLines = preparedInsert('priceListLines');

async function requireFreeName({db, company}: Call, id: string, name: string): Promise<void> {
    const namesake = await db
        .selectFrom('priceLists')
        .select('name')
        .where('companyId', '=', company.id)
        .where('sortKey', '=', sortKeyOf(name))
        .where('id', '<>', id)
        .executeTakeFirst();
    if (namesake) {
        throw duplicate('name', `There is already a price list named ${namesake.name}`);
    }
}

async function requireProducts({db, company}: Call, lines: Lines): Promise<void> {
    const rows = await db
        .selectFrom('products')
        .select('id')
        .where('id', 'in', anyOf(lines.map(line => line.productId)))
        .where(unindexed('companyId'), '=', company.id)
        .execute();
    const known = new Set(rows.map(row => row.id));
    const unknown = lines.find(line => !known.has(line.productId));
    if (unknown) {
        throw new Problem('not_found', 'That product was not found.', {productId: unknown.productId});
    }
}

function linesNotIn(others: Lines, lines: Lines): Lines {
    const discounts = new Map(others.map(line => [line.productId, line.unitDiscount]));
    return lines.filter(line => discounts.get(line.productId) !== line.unitDiscount);
}

/** Writes only the lines that differ, as most changes are to a few rates of a long list. */
async function replaceLines(call: WriteCall, priceListId: string, before: Lines, after: Lines): Promise<void> {
    const [dropped, added] = [linesNotIn(after, before), linesNotIn(before, after)];
    await requireProducts(call, added);
    await call.db
        .deleteFrom('priceListLines')
        .where('priceListId', '=', priceListId)
        .where('productId', 'in', anyOf(dropped.map(line => line.productId)))
        .execute();
    await insertLines(
        call.db,
        added.map(({productId, unitDiscount}) => ({priceListId, productId, unitDiscount: toHundredths(unitDiscount)})),
    );
    announce(call, {type: 'product.changed', id: priceListId});
}

export const createPriceList: Command<'createPriceList'> = {
    replay: findPriceList,
    async apply(call, {name, lines}) {
        const {db, company, newRecordId: id} = call;
        await requireFreeName(call, id, name);
        requireCapacity(
            'priceLists',
            1 + (await countRows(db.selectFrom('priceLists').where('companyId', '=', company.id))),
        );
        await db
            .insertInto('priceLists')
            .values({id, companyId: company.id, ...named(name), revision: id, productCount: BigInt(lines.length)})
            .execute();
        await replaceLines(call, id, [], lines);
        return findPriceList(call, id);
    },
};

export const changePriceList: Command<'changePriceList'> = {
    replay: findPriceList,
    async apply(call, change) {
        const before = await findPriceList(call, change.id);
        const {id, name = before.name, lines = before.lines, expectedRevision = before.revision} = change;
        if (expectedRevision !== before.revision) {
            throw new Problem('changed', `${before.name} has changed since you opened it.`);
        }
        await requireFreeName(call, id, name);
        await call.db
            .updateTable('priceLists')
            .set({...named(name), revision: call.newRecordId, productCount: BigInt(lines.length)})
            .where('id', '=', id)
            .execute();
        await replaceLines(call, id, before.lines, lines);
        return findPriceList(call, id);
    },
};

export const deletePriceList: Command<'deletePriceList'> = {
    replay: nothing,
    async apply(call, {id}) {
        const {db} = call;
        const {name, lines} = await findPriceList(call, id);
        const holder = await db
            .selectFrom('customers')
            .select('name')
            .where('priceListId', '=', id)
            .limit(1)
            .executeTakeFirst();
        if (holder) {
            throw new Problem('in_use', `${name} is the price list of ${holder.name}, so it cannot be deleted.`);
        }
        await replaceLines(call, id, lines, []);
        await db.deleteFrom('priceLists').where('id', '=', id).execute();
    },
};

export async function removeFromPriceLists({db, newRecordId: revision}: WriteCall, productId: string): Promise<void> {
    const left = await db
        .deleteFrom('priceListLines')
        .where('productId', '=', productId)
        .returning('priceListId')
        .execute();
    await db
        .updateTable('priceLists')
        .set(column => ({revision, productCount: column('productCount', '-', 1n)}))
        .where('id', 'in', anyOf(left.map(line => line.priceListId)))
        .execute();
}
