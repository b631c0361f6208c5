import {pageOf} from '../entities/common';
import {dispatch, vehicle} from '../entities/dispatches';
import {newDispatch} from '../requests/dispatches';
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
