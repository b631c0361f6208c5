import {dispatchNumber, orderNumber} from '@feed-erp/domain';
import {rowLimit} from '../../db/fragments';
import type {Db} from '../../db/store';

export interface LastNumbers {
    company: string;
    order?: string;
    dispatch?: string;
}

/** Each company's newest numbers. It reads the database of any release, and the first had none for dispatches. */
export async function lastNumbersIn(db: Db): Promise<LastNumbers[]> {
    const dispatches = (await db.introspection.getTables()).find(table => table.name === 'dispatches');
    const lastOf = async (
        table: 'orders' | 'dispatches',
        format: typeof orderNumber,
        companyId: string,
    ): Promise<string | undefined> => {
        const last = await db
            .selectFrom(table)
            .select(['year', 'serial'])
            .where('companyId', '=', companyId)
            .orderBy('year', 'desc')
            .orderBy('serial', 'desc')
            .limit(rowLimit(1))
            .executeTakeFirst();
        return last && format(Number(last.year), Number(last.serial));
    };
    const numbered = dispatches?.columns.some(column => column.name === 'serial');
    const companies = await db.selectFrom('companies').select(['id', 'name']).orderBy('id').execute();
    return Promise.all(
        companies.map(async ({id, name}) => ({
            company: name,
            order: dispatches && (await lastOf('orders', orderNumber, id)),
            dispatch: numbered ? await lastOf('dispatches', dispatchNumber, id) : undefined,
        })),
    );
}
