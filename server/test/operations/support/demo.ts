import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {signIn} from './client';
import type {Serving} from './command';
import {dispatchOf} from './trade';

export const passwordOf = (demo: Serving) => /^Password: (\S+)$/m.exec(demo.banner)![1];

/** Signs in with nothing but what the demo printed. */
export async function demoMembers(demo: Serving) {
    const as = role => signIn(demo, new RegExp(`${role} +(\\S+)`).exec(demo.banner)![1], passwordOf(demo));
    return {
        admin: await as('Administrator'),
        sales: await as('Sales Executive'),
        manager: await as('Warehouse Manager'),
    };
}

export async function assertBooksAndDispatches(demo: Serving) {
    const {sales, manager} = await demoMembers(demo);
    const {warehouseId} = (await manager.get('/me')).member;
    const {productId, onHand} = (await manager.list('/stock')).find(row => Number(row.available) >= 10);
    const [{id: customerId}] = await sales.list('/customers');

    const booking = {customerId, warehouseId, lines: [{productId, quantity: 10}], confirmCredit: true};
    const order = await sales.post('/orders', {...booking, clientRequestId: randomUUID()});
    await manager.post('/dispatches', dispatchOf(order, 10));

    assert.equal((await sales.get(`/orders/${order.id}`)).status, 'dispatched');
    const after = (await manager.list('/stock')).find(row => row.productId === productId);
    assert.equal(Number(after.onHand), Number(onHand) - 10);
}
