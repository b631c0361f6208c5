import {type Endpoint, type EndpointName, ENDPOINTS} from './endpoints';

export interface EndpointRequest {
    method: Endpoint['method'];
    /** With the query, if there is one. */
    path: string;
    body?: object;
}

function queryString(fields: object): string {
    const pairs = Object.entries(fields).filter(([, value]) => value !== undefined && value !== null && value !== '');
    return pairs.map(([key, value], index) => `${index ? '&' : '?'}${key}=${encodeURIComponent(value)}`).join('');
}

/** The HTTP request that calls an endpoint with its `Input`. */
export function requestFor(name: EndpointName, {id = '', ...fields}: {id?: string}): EndpointRequest {
    const endpoint: Endpoint = ENDPOINTS[name];
    const {method} = endpoint;
    const path = endpoint.path.replace(':id', encodeURIComponent(id));
    return endpoint.body ? {method, path, body: fields} : {method, path: path + queryString(fields)};
}
