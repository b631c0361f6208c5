import {randomUUID} from 'node:crypto';
import type {EndpointName, OrderDetail, PublicName} from '@feed-erp/domain';
import {accepted, type User} from './client';
import {newEmail, type TestCompany} from './company';

export type MemberEndpoint = Exclude<EndpointName, PublicName>;

export const csvFile = (...rows: string[]) => Buffer.from(rows.join('\n')).toString('base64');

/** Makes whatever records an endpoint needs, and gives an input that succeeds, with every id that it can take. */
export function validInputs(co: TestCompany): Record<MemberEndpoint, () => Promise<Record<string, unknown>>> {
    const {warehouseId, customerId, admin} = co;
    const given = (input: Record<string, unknown>) => async () => input;
    const productId = async (stock = 0) => (await co.addProduct(stock)).id;
    const order = async () => (await co.usualOrder()).order;
    const listed = async () => ({
        name: `Dealers ${randomUUID()}`,
        lines: [{productId: await productId(), unitDiscount: 5}],
    });
    const priceListId = async () => (await admin.run('createPriceList', await listed())).id;
    const pending = async () => accepted(co.expect([[await co.addProduct(0), 5]]));
    const delivery = {warehouseId, supplier: 'Feed Mill', reference: 'DN-9'};
    const invite = () => ({email: newEmail(), role: 'warehouse', warehouseId});
    const vehicle = {vehicleNo: 'V1', driverName: 'Driver'};
    const oneBagOf = ({lines}: OrderDetail) => [{orderLineId: lines[0]?.id, quantity: 1}];
    const started = async () => {
        const made = await co.usualOrder();
        return {...made, dispatch: await accepted(co.dispatch(made.order, [[made.feed, 1]]))};
    };
    const advance = async () =>
        co.sales.run('recordPayment', {customerId: (await co.addCustomer()).id, amount: 100, method: 'cash'});
    // Handing over the customers of `sales` would take the other inputs out of their reach.
    let leaver: Promise<User> | undefined;

    return {
        getProfile: given({}),
        changeProfile: given({name: 'Renamed'}),
        changeCompany: given({name: 'Renamed Feeds'}),
        listInvites: given({}),
        createInvite: async () => invite(),
        revokeInvite: async () => ({id: (await admin.run('createInvite', invite())).id}),
        listMembers: given({}),
        changeMember: given({id: co.manager.member.id, warehouseId}),
        issueResetCode: given({id: co.sales.member.id}),
        getResetCode: given({id: co.sales.member.id}),
        revokeResetCode: async () => {
            await admin.run('issueResetCode', {id: co.sales.member.id});
            return {id: co.sales.member.id};
        },
        listWarehouses: given({}),
        createWarehouse: async () => ({name: `Annex ${randomUUID()}`}),
        changeWarehouse: given({id: warehouseId, name: 'Central'}),
        listProducts: given({}),
        createProduct: async () => ({name: 'Bran', sku: randomUUID(), unit: 'bag', price: 1, reorderLevel: 0}),
        changeProduct: async () => ({id: await productId(), price: 2}),
        deleteProduct: async () => ({id: await productId()}),
        listPriceLists: given({}),
        listPriceListSummaries: given({}),
        getPriceList: async () => ({id: await priceListId()}),
        createPriceList: listed,
        changePriceList: async () => ({id: await priceListId(), ...(await listed())}),
        deletePriceList: async () => ({id: await priceListId()}),
        listStock: given({warehouseId}),
        listMovements: async () => ({warehouseId, productId: await productId(1)}),
        adjustStock: async () => ({warehouseId, productId: await productId(), quantity: 1, reason: 'Recount'}),
        listCustomers: given({}),
        listDebtors: given({}),
        syncDirectory: given({}),
        getCustomer: given({id: customerId}),
        createCustomer: given({name: 'Ford Farm', phone: '55555', locality: 'Ford'}),
        changeCustomer: given({id: customerId, creditLimit: null}),
        deleteCustomer: async () => ({id: (await co.addCustomer()).id}),
        countCustomersOf: given({id: co.sales.member.id}),
        handOverCustomers: async () => {
            const from = await (leaver ??= co.hire('sales'));
            await co.addCustomer({}, from);
            return {id: from.member.id, toMemberId: co.sales.member.id};
        },
        listOrders: given({warehouseId, customerId}),
        listOpenOrders: given({}),
        getOpenOrders: async () => ({ids: (await order()).id}),
        getOrder: async () => ({id: (await order()).id}),
        bookOrder: async () => {
            const lines = [{productId: await productId(1), quantity: 1}];
            return {clientRequestId: randomUUID(), customerId, warehouseId, lines};
        },
        amendOrder: async () => {
            const {id, revision} = await order();
            const lines = [{productId: await productId(1), quantity: 1}];
            return {id, expectedRevision: revision, warehouseId, lines};
        },
        cancelOrder: async () => ({id: (await order()).id, reason: 'Not wanted'}),
        closeOrder: async () => ({id: (await started()).order.id, reason: 'Not wanted'}),
        returnGoods: async () => {
            const sent = (await started()).order;
            return {id: sent.id, reason: 'Damp', lines: oneBagOf(sent)};
        },
        dispatchOrder: async () => {
            const booked = await order();
            return {...vehicle, orderId: booked.id, lines: oneBagOf(booked)};
        },
        createLoad: async () => {
            const booked = [await order(), await order()];
            return {...vehicle, orders: booked.map(each => ({orderId: each.id, lines: oneBagOf(each)}))};
        },
        undoDispatch: async () => ({id: (await started()).dispatch.id, reason: 'Wrong truck'}),
        listDispatches: given({warehouseId}),
        getDispatch: async () => ({id: (await started()).dispatch.id}),
        listVehicles: given({warehouseId}),
        listPayments: given({customerId}),
        recordPayment: async () => ({orderId: (await order()).id, amount: 1, method: 'upi'}),
        getPayment: async () => ({id: (await advance()).id}),
        reversePayment: async () => ({id: (await advance()).id, reason: 'Bounced'}),
        recordRefund: async () => ({customerId: (await advance()).customerId, amount: 10, method: 'cash'}),
        useCredit: async () => {
            const {customerId: id} = await advance();
            await co.usualOrder({customerId: id});
            return {id};
        },
        getAccount: given({id: customerId}),
        listStatement: given({id: customerId}),
        listReceipts: given({warehouseId}),
        getReceipt: async () => ({id: (await pending()).id}),
        expectReceipt: async () => ({...delivery, lines: [{productId: await productId(), expectedQty: 1}]}),
        receiveUnplanned: async () => ({...delivery, lines: [{productId: await productId(), receivedQty: 1}]}),
        confirmReceipt: async () => {
            const {id, lines} = await pending();
            return {id, lines: [{receiptLineId: lines[0]?.id, receivedQty: 5}]};
        },
        rejectReceipt: async () => ({id: (await pending()).id, reason: 'Damp'}),
        getDashboard: given({}),
        getWorkload: given({warehouseId}),
        getBackupStatus: given({}),
        importCustomers: async () => ({file: csvFile('Name,Balance', `Dairy ${randomUUID()},500`)}),
        importProducts: async () => ({warehouseId, file: csvFile('Name,Price,Stock', `Bran ${randomUUID()},900,5`)}),
        downloadSample: given({of: 'customers'}),
        downloadExport: given({from: '2027-03-01', to: '2027-03-31'}),
        getDownloadToken: given({}),
    };
}
