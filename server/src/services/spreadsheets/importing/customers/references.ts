import {can, fold} from '@feed-erp/domain';
import type {Call} from '../../../core/call';
import type {Row} from './columns';

/** The records that a cell can name, each with the folded texts that name it. */
export type References = Record<'salesMember' | 'priceList', {id: string; name: string; keys: string[]}[]>;

const UNKNOWN = {
    salesMember: 'No active Sales Executive has this name or e-mail',
    priceList: 'No price list has this name. Add it in Catalogue first',
};

export async function referencesOf({db, company}: Call): Promise<References> {
    const members = await db
        .selectFrom('members')
        .selectAll()
        .where('companyId', '=', company.id)
        .where('active', '=', 1n)
        .execute();
    const lists = await db
        .selectFrom('priceLists')
        .select(['id', 'name'])
        .where('companyId', '=', company.id)
        .execute();
    return {
        salesMember: members
            .filter(member => can(member, 'customer.change'))
            .map(({id, name, email}) => ({id, name, keys: [fold(name), fold(email)]})),
        priceList: lists.map(({id, name}) => ({id, name, keys: [fold(name)]})),
    };
}

/** The id of the record that the cell names. */
export function readReference(row: Row, field: keyof References, references: References): string | undefined {
    const key = fold(row.text(field) ?? '');
    if (!key) {
        return undefined;
    }
    const [found, another] = references[field].filter(({keys}) => keys.includes(key));
    // No two price lists share a name.
    if (another) {
        return row.refuse(field, 'Two members have this name. Give the e-mail');
    }
    return found?.id ?? row.refuse(field, UNKNOWN[field]);
}
