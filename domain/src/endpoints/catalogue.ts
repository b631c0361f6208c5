import {product, warehouse} from '../entities/catalogue';
import {pageOf} from '../entities/common';
import {newProduct, newWarehouse, productChange, warehouseChange} from '../requests/catalogue';
import {write} from '../requests/fields';
import {paging} from '../requests/queries';
import type {Endpoint} from './endpoint';

export const CATALOGUE_ENDPOINTS = {
    listWarehouses: {
        summary: 'Warehouses, by name',
        method: 'GET',
        path: '/warehouses',
        action: 'warehouse.read',
        query: paging,
        reply: pageOf(warehouse),
        outdatedBy: ['team.changed'],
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
        outdatedBy: ['product.changed'],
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
} as const satisfies Record<string, Endpoint>;
