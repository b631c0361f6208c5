import {ACCOUNT_TABLES, type AccountTables} from './accounts';
import {CATALOGUE_TABLES, type CatalogueTables} from './catalogue';
import {CUSTOMER_TABLES, type CustomerTables} from './customers';
import {ORDER_TABLES, type OrderTables} from './orders';
import {PAYMENT_TABLES, type PaymentTables} from './payments';
import {REQUEST_TABLES, type RequestTables} from './requests';
import {STOCK_TABLES, type StockTables} from './stock';

export type {Flag, Hundredths} from './columns';

export interface Tables
    extends AccountTables, RequestTables, CatalogueTables, CustomerTables, OrderTables, PaymentTables, StockTables {}

/** Every table, each after those that it refers to. Copying their rows in this order moves a whole database. */
export const TABLE_NAMES = [
    ...ACCOUNT_TABLES,
    ...REQUEST_TABLES,
    ...CATALOGUE_TABLES,
    ...CUSTOMER_TABLES,
    ...ORDER_TABLES,
    ...PAYMENT_TABLES,
    ...STOCK_TABLES,
] as const satisfies readonly (keyof Tables)[];
