import type {z} from 'zod';
import {invite, member, profile, resetCode, signIn} from './entities/accounts';
import {product, warehouse} from './entities/catalogue';
import {pageOf} from './entities/common';
import {customer, customerDetail, directoryChanges} from './entities/customers';
import {dispatch, order, orderDetail, payment, vehicle} from './entities/orders';
import {receipt, stockMovement, stockRow} from './entities/stock';
import {dashboard, workload} from './entities/summaries';
import type {Action} from './permissions';
import {codeRedemption, credentials, memberChange, newCompany, newInvite, refreshTokenGiven} from './requests/accounts';
import {newProduct, newWarehouse, productChange, warehouseChange} from './requests/catalogue';
import {customerChange, newCustomer} from './requests/customers';
import {reasonGiven, write} from './requests/fields';
import {newDispatch, newOrder, newPayment} from './requests/orders';
import {
    customerQuery,
    directoryQuery,
    inWarehouse,
    movementQuery,
    orderQuery,
    paging,
    paymentQuery,
    receiptQuery,
    stockQuery,
} from './requests/queries';
import {newReceipt, receiptConfirmation, stockAdjustment, unplannedReceipt} from './requests/stock';

export interface Endpoint {
    summary: string;
    method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
    path: string;
    action: Action | 'public';
    query?: z.ZodType;
    body?: z.ZodType;
    /** Without one, the answer is 204. */
    reply?: z.ZodType;
    /** Answers 201, and 200 to a repeat. */
    creates?: true;
}

/** The whole API. The server's routes, its OpenAPI document and the app's client all come from this table. */
export const ENDPOINTS = {
    createCompany: {
        summary: 'Create a company, its first warehouse and its Administrator',
        method: 'POST',
        path: '/companies',
        action: 'public',
        body: newCompany,
        reply: signIn,
        creates: true,
    },
    signIn: {
        summary: 'Sign in',
        method: 'POST',
        path: '/auth/login',
        action: 'public',
        body: credentials,
        reply: signIn,
    },
    redeemCode: {
        summary: 'Accept an invite, or set a new password with a reset code',
        method: 'POST',
        path: '/invites/accept',
        action: 'public',
        body: codeRedemption,
        reply: signIn,
    },
    refresh: {
        summary: 'Renew the access token',
        method: 'POST',
        path: '/auth/refresh',
        action: 'public',
        body: refreshTokenGiven,
        reply: signIn,
    },
    signOut: {
        summary: 'End a sign-in',
        method: 'POST',
        path: '/auth/logout',
        action: 'public',
        body: refreshTokenGiven,
    },
    getProfile: {
        summary: 'The signed-in member and their company',
        method: 'GET',
        path: '/me',
        action: 'profile.read',
        reply: profile,
    },

    listInvites: {
        summary: 'Invites that can still be accepted',
        method: 'GET',
        path: '/invites',
        action: 'team.manage',
        query: paging,
        reply: pageOf(invite),
    },
    createInvite: {
        summary: 'Invite a member',
        method: 'POST',
        path: '/invites',
        action: 'team.manage',
        body: newInvite,
        reply: invite,
        creates: true,
    },
    revokeInvite: {
        summary: 'Revoke an invite',
        method: 'DELETE',
        path: '/invites/:id',
        action: 'team.manage',
        query: write,
    },
    listMembers: {
        summary: 'Members, by name',
        method: 'GET',
        path: '/members',
        action: 'team.manage',
        query: paging,
        reply: pageOf(member),
    },
    changeMember: {
        summary: 'Change a role or warehouse, deactivate or reactivate',
        method: 'PATCH',
        path: '/members/:id',
        action: 'team.manage',
        body: memberChange,
        reply: member,
    },
    issueResetCode: {
        summary: 'Issue a code that sets a new password',
        method: 'POST',
        path: '/members/:id/reset',
        action: 'team.manage',
        body: write,
        reply: resetCode,
    },

    listWarehouses: {
        summary: 'Warehouses, by name',
        method: 'GET',
        path: '/warehouses',
        action: 'warehouse.read',
        query: paging,
        reply: pageOf(warehouse),
    },
    createWarehouse: {
        summary: 'Add a warehouse',
        method: 'POST',
        path: '/warehouses',
        action: 'warehouse.write',
        body: newWarehouse,
        reply: warehouse,
        creates: true,
    },
    changeWarehouse: {
        summary: 'Rename, deactivate or reactivate a warehouse',
        method: 'PATCH',
        path: '/warehouses/:id',
        action: 'warehouse.write',
        body: warehouseChange,
        reply: warehouse,
    },
    listProducts: {
        summary: 'Products, by name, archived ones too',
        method: 'GET',
        path: '/products',
        action: 'catalogue.read',
        query: paging,
        reply: pageOf(product),
    },
    createProduct: {
        summary: 'Add a product',
        method: 'POST',
        path: '/products',
        action: 'catalogue.write',
        body: newProduct,
        reply: product,
        creates: true,
    },
    changeProduct: {
        summary: 'Edit or archive a product',
        method: 'PATCH',
        path: '/products/:id',
        action: 'catalogue.write',
        body: productChange,
        reply: product,
    },
    deleteProduct: {
        summary: 'Delete a product that was never used',
        method: 'DELETE',
        path: '/products/:id',
        action: 'catalogue.write',
        query: write,
    },

    listStock: {
        summary: 'Stock of each product, by name',
        method: 'GET',
        path: '/stock',
        action: 'stock.read',
        query: stockQuery,
        reply: pageOf(stockRow),
    },
    listMovements: {
        summary: 'Stock movements, newest first',
        method: 'GET',
        path: '/stock/movements',
        action: 'stock.read',
        query: movementQuery,
        reply: pageOf(stockMovement),
    },
    adjustStock: {
        summary: 'Correct on-hand stock',
        method: 'POST',
        path: '/stock/adjustments',
        action: 'stock.adjust',
        body: stockAdjustment,
        reply: stockMovement,
        creates: true,
    },

    listCustomers: {
        summary: 'Customers, by name',
        method: 'GET',
        path: '/customers',
        action: 'customer.read',
        query: customerQuery,
        reply: pageOf(customer),
    },
    syncDirectory: {
        summary: "Changes to the phone's searchable copy of the customers",
        method: 'GET',
        path: '/customers/directory',
        action: 'customer.read',
        query: directoryQuery,
        reply: directoryChanges,
    },
    getCustomer: {
        summary: 'One customer',
        method: 'GET',
        path: '/customers/:id',
        action: 'customer.read',
        reply: customerDetail,
    },
    createCustomer: {
        summary: 'Add a customer',
        method: 'POST',
        path: '/customers',
        action: 'customer.add',
        body: newCustomer,
        reply: customer,
        creates: true,
    },
    changeCustomer: {
        summary: 'Edit a customer',
        method: 'PATCH',
        path: '/customers/:id',
        action: 'customer.change',
        body: customerChange,
        reply: customer,
    },
    deleteCustomer: {
        summary: 'Delete a customer with no orders',
        method: 'DELETE',
        path: '/customers/:id',
        action: 'customer.change',
        query: write,
    },

    listOrders: {
        summary: 'Orders, newest first',
        method: 'GET',
        path: '/orders',
        action: 'order.read',
        query: orderQuery,
        reply: pageOf(order),
    },
    getOrder: {
        summary: 'One order, with its lines and history',
        method: 'GET',
        path: '/orders/:id',
        action: 'order.read',
        reply: orderDetail,
    },
    bookOrder: {
        summary: 'Book an order and reserve its stock',
        method: 'POST',
        path: '/orders',
        action: 'order.book',
        body: newOrder,
        reply: orderDetail,
        creates: true,
    },
    cancelOrder: {
        summary: 'Cancel an order with nothing dispatched',
        method: 'POST',
        path: '/orders/:id/cancel',
        action: 'order.cancel',
        body: reasonGiven,
        reply: orderDetail,
    },
    closeOrder: {
        summary: 'Close the remainder of a partly dispatched order',
        method: 'POST',
        path: '/orders/:id/close',
        action: 'order.close',
        body: reasonGiven,
        reply: orderDetail,
    },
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
    },
    listPayments: {
        summary: 'Payments, newest first',
        method: 'GET',
        path: '/payments',
        action: 'payment.read',
        query: paymentQuery,
        reply: pageOf(payment),
    },
    recordPayment: {
        summary: 'Record a payment on an order',
        method: 'POST',
        path: '/payments',
        action: 'payment.record',
        body: newPayment,
        reply: payment,
        creates: true,
    },

    listReceipts: {
        summary: 'Receipts, newest first',
        method: 'GET',
        path: '/receipts',
        action: 'receipt.read',
        query: receiptQuery,
        reply: pageOf(receipt),
    },
    getReceipt: {summary: 'One receipt', method: 'GET', path: '/receipts/:id', action: 'receipt.read', reply: receipt},
    expectReceipt: {
        summary: 'Record expected incoming stock',
        method: 'POST',
        path: '/receipts',
        action: 'receipt.expect',
        body: newReceipt,
        reply: receipt,
        creates: true,
    },
    receiveUnplanned: {
        summary: 'Create and confirm a receipt in one step',
        method: 'POST',
        path: '/receipts/unplanned',
        action: 'receipt.receive',
        body: unplannedReceipt,
        reply: receipt,
        creates: true,
    },
    confirmReceipt: {
        summary: 'Confirm a receipt and add its stock',
        method: 'POST',
        path: '/receipts/:id/confirm',
        action: 'receipt.receive',
        body: receiptConfirmation,
        reply: receipt,
    },
    rejectReceipt: {
        summary: 'Reject a receipt',
        method: 'POST',
        path: '/receipts/:id/reject',
        action: 'receipt.receive',
        body: reasonGiven,
        reply: receipt,
    },

    getDashboard: {
        summary: "The company's four figures",
        method: 'GET',
        path: '/dashboard',
        action: 'dashboard.read',
        reply: dashboard,
    },
    getWorkload: {
        summary: 'How many orders and receipts are waiting',
        method: 'GET',
        path: '/workload',
        action: 'receipt.read',
        query: inWarehouse,
        reply: workload,
    },
} as const satisfies Record<string, Endpoint>;

type Endpoints = typeof ENDPOINTS;
export type EndpointName = keyof Endpoints;
export type ReadName = {[Name in EndpointName]: Endpoints[Name]['method'] extends 'GET' ? Name : never}[EndpointName];
export type PublicName = {
    [Name in EndpointName]: Endpoints[Name]['action'] extends 'public' ? Name : never;
}[EndpointName];
export type WriteName = Exclude<EndpointName, ReadName | PublicName>;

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
