import assert from 'node:assert/strict';
import {DateTime} from 'luxon';
import type {Client} from '../operations/support/client';

/** The sample company's amendment, load, return and accounts, with figures worked out from its quantities and prices. */
export async function assertShowsChangesAndAccounts(admin: Client) {
    const customer = async (q: string) => (await admin.list('/customers', {q}))[0];
    const orderOf = async (q: string) => admin.get(`/orders/${(await admin.list('/orders', {q}))[0].id}`);

    const later = await orderOf('Amrut');
    const day = DateTime.fromISO(later.createdAt, {zone: 'Asia/Kolkata'}).plus({days: 3}).toISODate();
    assert.deepEqual([later.status, later.note, later.deliverOn], ['booked', 'Back gate, before noon', day]);

    const raised = await orderOf('Bhima');
    // 25 bags at 1,720 and 12 at 840, each raised by 5.
    assert.deepEqual([raised.revision, raised.total], [2, '65880.00']);

    const [{loadId}] = (await orderOf('Shetkari')).dispatches;
    const truck = (await admin.list('/dispatches')).filter(dispatch => dispatch.loadId === loadId);
    assert.deepEqual(truck.map(dispatch => dispatch.weightKg).sort(), ['2000.00', '3000.00', '500.00']);

    const returned = await orderOf('Hilltop');
    // 4 bags at 2,150 came back after it was paid.
    assert.deepEqual([returned.lines[0].returnedQty, returned.refundDue], ['4.00', '8600.00']);

    const [ahead, behind] = [await customer('Baliraja'), await customer('Samruddhi')];
    assert.deepEqual([ahead.outstanding, ahead.credit], ['0.00', '25000.00']);
    // And 36 bags at 1,580 and 24 at 1,360.
    assert.deepEqual([behind.openingBalance, behind.outstanding], ['42000.00', '131520.00']);
}
