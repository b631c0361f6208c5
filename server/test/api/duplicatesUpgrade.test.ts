import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {accepted, askedAbout, CHECKED} from '../support/client';
import {releasedStore, upgraded} from '../support/releases';

for (const release of ['0.1.0', '0.2.0']) {
    test(`the orders, payments, receipts and customers of ${release} are found as duplicates`, async t => {
        const store = await releasedStore(release);
        const {db} = store;
        const rewriteOne = async (table, fields) => {
            const row = await db.selectFrom(table).selectAll().orderBy('id').executeTakeFirstOrThrow();
            await db.updateTable(table).set(fields).where('id', '=', row.id).execute();
            return {...row, ...fields};
        };
        const payment = await rewriteOne('payments', {reference: 'चेक ००४४-१७'});
        const receipt = await rewriteOne('receipts', {supplier: 'É. K. Mills', reference: 'CH/0988'});
        const customer = await rewriteOne('customers', {
            name: 'Lake-Dairy',
            locality: 'LAKESIDE',
            phone: '+91 70000 00001',
        });
        // More than the upgrade reads at once.
        const copies = Array.from({length: 1000}, (_, place) => ({
            ...customer,
            id: `z${1000 + place}`,
            name: `Dealer ${place}`,
            phone: '',
        }));
        await db.insertInto('customers').values(copies).execute();

        const {admin, clock, close} = await upgraded(store);
        t.after(close);
        const enter = (name, fields) => admin.send(name, {...fields, ...CHECKED});
        const lines = [{productId: (await admin.all('listProducts'))[0]!.id, expectedQty: 1}];
        const delivery = {warehouseId: receipt.warehouseId, supplier: 'ek mills', reference: '988', lines};
        await askedAbout(
            enter('recordPayment', {customerId: payment.customerId, amount: 1, method: 'cash', reference: '4417'}),
            payment,
        );
        await askedAbout(enter('expectReceipt', delivery), receipt);
        await askedAbout(enter('createCustomer', {name: 'Another', phone: '7000000001'}), customer);
        await askedAbout(enter('createCustomer', {name: 'Lake Dairy', locality: 'Lakeside'}), customer);
        await askedAbout(enter('createCustomer', {name: 'Dealer 999', locality: 'Lakeside'}), copies.at(-1));
        await accepted(enter('createCustomer', {name: 'Another'}));

        const order = await admin.run('getOrder', {id: (await admin.all('listOrders', {status: 'booked'}))[0]!.id});
        clock.set(order.createdAt);
        await askedAbout(enter('bookOrder', {...order, clientRequestId: randomUUID()}), order);
    });
}
