import type {z} from 'zod';
import {ACCOUNT_ENDPOINTS} from './accounts';
import {BACKUP_ENDPOINTS} from './backups';
import {CATALOGUE_ENDPOINTS} from './catalogue';
import {CUSTOMER_ENDPOINTS} from './customers';
import {DISPATCH_ENDPOINTS} from './dispatches';
import {OPEN_ORDER_ENDPOINTS} from './openOrders';
import {ORDER_ENDPOINTS} from './orders';
import {PAYMENT_ENDPOINTS} from './payments';
import {SPREADSHEET_ENDPOINTS} from './spreadsheets';
import {STOCK_ENDPOINTS} from './stock';
import {SUMMARY_ENDPOINTS} from './summaries';

export {type Endpoint, WORKBOOK_TYPE} from './endpoint';

/** The whole API. The server's routes, its OpenAPI document and the app's client all come from this table. */
export const ENDPOINTS = {
    ...ACCOUNT_ENDPOINTS,
    ...CATALOGUE_ENDPOINTS,
    ...STOCK_ENDPOINTS,
    ...CUSTOMER_ENDPOINTS,
    ...ORDER_ENDPOINTS,
    ...OPEN_ORDER_ENDPOINTS,
    ...DISPATCH_ENDPOINTS,
    ...PAYMENT_ENDPOINTS,
    ...SUMMARY_ENDPOINTS,
    ...SPREADSHEET_ENDPOINTS,
    ...BACKUP_ENDPOINTS,
};

type Endpoints = typeof ENDPOINTS;
export type EndpointName = keyof Endpoints;
type NamesWith<Shape> = {[Name in EndpointName]: Endpoints[Name] extends Shape ? Name : never}[EndpointName];
export type ReadName = NamesWith<{outdatedBy: unknown}>;
export type DownloadName = NamesWith<{download: true}>;
export type PublicName = NamesWith<{action: 'public'}>;
export type WriteName = Exclude<EndpointName, ReadName | DownloadName | PublicName>;

type PathInput<Name extends EndpointName> = Endpoints[Name]['path'] extends `${string}:id${string}`
    ? {id: string}
    : unknown;
type SchemaOf<Name extends EndpointName> = Endpoints[Name] extends {body: infer Body}
    ? Body
    : Endpoints[Name] extends {query: infer Query}
      ? Query
      : z.ZodType<object, object>;

/** What a client sends: the path's `id` and the fields of the query or body, in one object. */
export type Input<Name extends EndpointName> = PathInput<Name> & z.input<SchemaOf<Name>>;
/** The same once it has passed its schema. */
export type ValidInput<Name extends EndpointName> = PathInput<Name> & z.output<SchemaOf<Name>>;
export type Reply<Name extends EndpointName> = Endpoints[Name] extends {reply: infer Schema} ? z.output<Schema> : void;
