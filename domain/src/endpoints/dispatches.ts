import {pageOf} from '../entities/common';
import {dispatch, dispatchPage, vehicle} from '../entities/dispatches';
import {load} from '../entities/orders';
import {dispatchQuery, newDispatch, newLoad} from '../requests/dispatches';
import {reasonForChange} from '../requests/orders';
import {inWarehouse} from '../requests/queries';
import type {Endpoint} from './endpoint';

export const DISPATCH_ENDPOINTS = {
    dispatchOrder: {
        summary: 'Dispatch an order in full or in part',
        method: 'POST',
        path: '/dispatches',
        action: 'order.dispatch',
        body: newDispatch,
        reply: dispatch,
        creates: true,
    },
    createLoad: {
        summary: 'Dispatch several orders of one warehouse on one vehicle, all or none',
        method: 'POST',
        path: '/loads',
        action: 'order.dispatch',
        body: newLoad,
        reply: load,
        creates: true,
    },
    undoDispatch: {
        summary: 'Record that a dispatch never happened',
        method: 'POST',
        path: '/dispatches/:id/undo',
        action: 'dispatch.undo',
        body: reasonForChange,
        reply: dispatch,
    },
    listDispatches: {
        summary: 'The register: dispatches, newest first, with totals for their days',
        method: 'GET',
        path: '/dispatches',
        action: 'order.read',
        query: dispatchQuery,
        reply: dispatchPage,
        outdatedBy: ['order.changed', 'customer.changed'],
    },
    getDispatch: {
        summary: 'One dispatch, with all that its slip shows',
        method: 'GET',
        path: '/dispatches/:id',
        action: 'order.read',
        reply: dispatch,
        outdatedBy: ['order.changed', 'customer.changed'],
    },
    listVehicles: {
        summary: 'The latest vehicles, each with its last driver',
        method: 'GET',
        path: '/dispatches/vehicles',
        action: 'order.dispatch',
        query: inWarehouse,
        reply: pageOf(vehicle),
        outdatedBy: ['order.changed'],
    },
} as const satisfies Record<string, Endpoint>;
