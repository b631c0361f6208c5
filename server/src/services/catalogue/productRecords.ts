import type {Product} from '@feed-erp/domain';
import {type SelectQueryBuilder, sql, type SqlBool} from 'kysely';
import type {Db} from '../../db/store';
import type {Tables} from '../../db/tables';
import {toFigure, toFigureOrNull} from '../../db/values';

type ProductRow = Tables['products'] & {used: SqlBool};

export function selectProducts(db: Db): SelectQueryBuilder<Tables, 'products', ProductRow> {
    const used = sql<SqlBool>`exists (select 1 from "stockLevels" where "productId" = products.id)`;
    return db.selectFrom('products').selectAll().select(used.as('used'));
}

export function toProduct(row: ProductRow): Product {
    const {id, companyId, name, sku, unit} = row;
    return {
        id,
        companyId,
        name,
        sku,
        unit,
        bagWeightKg: toFigureOrNull(row.bagWeightKg),
        price: toFigure(row.price),
        reorderLevel: toFigure(row.reorderLevel),
        archived: Boolean(row.archived),
        used: Boolean(row.used),
    };
}
