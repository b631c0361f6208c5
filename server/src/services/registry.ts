import type {PublicName, ReadName, WriteName} from '@feed-erp/domain';
import {createCompany} from './accounts/companies';
import {createInvite, listInvites, revokeInvite} from './accounts/invites';
import {changeMember, listMembers} from './accounts/members';
import {redeemCode} from './accounts/redemption';
import {issueResetCode} from './accounts/resetCodes';
import {refresh, signIn, signOut} from './accounts/signIns';
import {changeProduct, createProduct, deleteProduct, listProducts} from './catalogue/products';
import {changeWarehouse, createWarehouse, listWarehouses} from './catalogue/warehouses';
import type {Command, GuestCall, Query, Service} from './core/call';
import {changeCustomer, createCustomer, deleteCustomer} from './customers/changes';
import {syncDirectory} from './customers/directory';
import {getCustomer, listCustomers} from './customers/lookup';
import {bookOrder} from './orders/booking';
import {getOrder} from './orders/detail';
import {dispatchOrder} from './orders/dispatching';
import {cancelOrder, closeOrder} from './orders/ending';
import {listOrders} from './orders/listing';
import {listPayments, recordPayment} from './payments/payments';
import {listVehicles} from './orders/vehicles';
import {listStock} from './stock/listing';
import {adjustStock, listMovements} from './stock/movements';
import {getReceipt, listReceipts} from './stock/receipts';
import {confirmReceipt, expectReceipt, receiveUnplanned, rejectReceipt} from './stock/receiving';
import {getDashboard, getWorkload} from './summaries';

export const GUEST_SERVICES: {[Name in PublicName]: Service<Name, GuestCall>} = {
    createCompany,
    signIn,
    redeemCode,
    refresh,
    signOut,
};

export const QUERIES: {[Name in ReadName]: Query<Name>} = {
    getProfile: async ({member, company}) => ({member, company}),
    listInvites,
    listMembers,
    listWarehouses,
    listProducts,
    listStock,
    listMovements,
    listCustomers,
    syncDirectory,
    getCustomer,
    listOrders,
    getOrder,
    listVehicles,
    listPayments,
    listReceipts,
    getReceipt,
    getDashboard,
    getWorkload,
};

export const COMMANDS: {[Name in WriteName]: Command<Name>} = {
    createInvite,
    revokeInvite,
    changeMember,
    issueResetCode,
    createWarehouse,
    changeWarehouse,
    createProduct,
    changeProduct,
    deleteProduct,
    adjustStock,
    createCustomer,
    changeCustomer,
    deleteCustomer,
    bookOrder,
    cancelOrder,
    closeOrder,
    dispatchOrder,
    recordPayment,
    expectReceipt,
    receiveUnplanned,
    confirmReceipt,
    rejectReceipt,
};
