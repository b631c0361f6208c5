import type {DownloadName, PublicName, ReadName, WriteName} from '@feed-erp/domain';
import * as accounts from './accounts';
import * as backups from './backups';
import * as catalogue from './catalogue';
import * as customers from './customers';
import * as openOrders from './openOrders';
import * as orders from './orders';
import * as payments from './payments';
import * as spreadsheets from './spreadsheets';
import * as stock from './stock';
import * as summaries from './summaries';
import type {Command, Download, GuestCall, Query, Service} from './core/call';

/** Each area exports its services under the names of their endpoints. The types below ask for every one. */
const SERVICES = {
    ...accounts,
    ...backups,
    ...catalogue,
    ...customers,
    ...openOrders,
    ...orders,
    ...payments,
    ...spreadsheets,
    ...stock,
    ...summaries,
};

export const GUEST_SERVICES: {[Name in PublicName]: Service<Name, GuestCall>} = SERVICES;
export const QUERIES: {[Name in ReadName]: Query<Name>} = SERVICES;
export const DOWNLOADS: {[Name in DownloadName]: Download<Name>} = SERVICES;
export const COMMANDS: {[Name in WriteName]: Command<Name>} = SERVICES;
