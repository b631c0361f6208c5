import {type Endpoint, ENDPOINTS} from '@feed-erp/domain';

/** From the endpoint table, so that a new write fails the random operations and the kills until it is among them. */
export const EVERY_WRITE = Object.entries<Endpoint>(ENDPOINTS)
    .filter(([, {method}]) => method !== 'GET')
    .map(([name, {method, path, action}]) => ({name, route: `${method} ${path}`, canBeWithdrawn: action !== 'public'}));
