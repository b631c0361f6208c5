import {fireEvent} from '@testing-library/react-native';
import {field, meanwhile, tap} from './phone';
import {bookedOrder, company, starter} from './world';

const QUANTITY = 'Quantity of Calf Starter';
const AMOUNT = 'Amount (₹)';
const REASON = {Reason: 'Entered by mistake'};

let count = 0;
/** Keeps each record from looking like the one before. */
const next = () => (count = (count % 90) + 1);
const named = start => `${start} ${next()}`;

const bodyOf = async reply => (await reply).body;
const customer = by => company.addCustomer({name: named('Dairy'), phone: ''}, by);
const order = () => bookedOrder([starter, 4]);
const product = () => company.addProduct(0, {name: named('Bran')});
const priceList = () => company.admin.run('createPriceList', {name: named('Dealers'), lines: []});
const receipt = () => bodyOf(company.expect([[starter, 5]]));
const member = async () => (await company.hire('sales')).member;
const advance = async () =>
    company.sales.run('recordPayment', {customerId: (await customer()).id, amount: 100, method: 'cash'});
const dispatch = async () => bodyOf(company.dispatch(await order(), [[starter, 2]]));

const addStarter = () => tap('Add product', /^Calf Starter/);
const pick = (label, value) => meanwhile(() => fireEvent(field(label), 'valueChange', value));
const delivery = () => ({Supplier: 'Hill Mill', Reference: named('DN 100'), [QUANTITY]: '3'});

/**
 * How an Administrator makes each write of the endpoint table, or why the device does not store it.
 *
 * `screen` makes the records that it needs and gives its route, `prepare` is whatever comes before typing, `type` gives
 * the text for each field, and `send` names the buttons. With `formless` it is sent by a button on that screen.
 */
export const EVERY_WRITE = {
    bookOrder: {
        screen: async () => ['NewOrder', {customer: await customer()}],
        prepare: addStarter,
        type: () => ({[QUANTITY]: '3'}),
        send: ['Book order'],
    },
    amendOrder: {
        screen: async () => ['ChangeOrder', {id: (await order()).id}],
        type: () => ({[QUANTITY]: '3'}),
        send: ['Review change', 'Confirm change'],
    },
    cancelOrder: {
        screen: async () => ['CancelOrder', {id: (await order()).id}],
        type: () => REASON,
        send: ['Cancel order'],
    },
    closeOrder: {
        screen: async () => ['CloseOrder', {id: (await dispatch()).orderId}],
        type: () => REASON,
        send: ['Close remainder'],
    },
    createLoad: {
        screen: async () => ['DispatchSheet', {warehouseId: company.warehouseId, orderId: (await order()).id}],
        type: () => ({[QUANTITY]: '3', 'Vehicle number': 'KA 01 AB 1234', 'Driver name': 'Night Driver'}),
        send: ['Review dispatch', 'Confirm dispatch'],
    },
    dispatchOrder: 'The app sends a load of one.',
    undoDispatch: {
        screen: () => dispatch().then(({id, orderId}) => ['UndoDispatch', {id, orderId}]),
        type: () => REASON,
        send: ['Undo dispatch'],
    },
    returnGoods: {
        screen: async () => ['ReturnGoods', {id: (await dispatch()).orderId}],
        type: () => ({[QUANTITY]: '1', ...REASON}),
        send: ['Review return', 'Confirm return'],
    },

    expectReceipt: {
        screen: () => ['NewReceipt', {unplanned: false}],
        prepare: addStarter,
        type: delivery,
        send: ['Review receipt', 'Save receipt'],
    },
    receiveUnplanned: {
        screen: () => ['NewReceipt', {unplanned: true}],
        prepare: addStarter,
        type: delivery,
        send: ['Review receipt', 'Confirm receipt'],
    },
    confirmReceipt: {
        screen: async () => ['Receive', {id: (await receipt()).id}],
        type: () => ({[QUANTITY]: '3'}),
        send: ['Review receipt', 'Confirm receipt'],
    },
    rejectReceipt: {
        screen: async () => ['RejectReceipt', {id: (await receipt()).id}],
        type: () => REASON,
        send: ['Reject receipt'],
    },
    adjustStock: {
        screen: () => ['AdjustStock', {warehouseId: company.warehouseId, productId: starter.id}],
        type: () => ({[QUANTITY]: '1', ...REASON}),
        send: ['Review adjustment', 'Confirm adjustment'],
    },

    recordPayment: {
        screen: async () => ['RecordPayment', {customerId: (await customer()).id}],
        type: () => ({[AMOUNT]: '4,000'}),
        send: ['Review payment', 'Confirm payment'],
    },
    recordRefund: {
        screen: async () => ['Refund', {customerId: (await advance()).customerId}],
        type: () => ({[AMOUNT]: '60'}),
        send: ['Review refund', 'Confirm refund'],
    },
    reversePayment: {
        screen: async () => ['ReversePayment', {id: (await advance()).id}],
        type: () => REASON,
        send: ['Reverse payment'],
    },
    useCredit: {
        formless: true,
        async screen() {
            const {customerId} = await advance();
            await company.book([[starter, 1]], {customerId});
            return ['RecordPayment', {customerId}];
        },
        send: ['Use credit', 'Use credit'],
    },

    createCustomer: {screen: () => ['NewCustomer'], type: () => ({Name: named('Poultry')}), send: ['Save customer']},
    changeCustomer: {
        screen: async () => ['EditCustomer', {id: (await customer()).id}],
        type: () => ({Name: named('Poultry')}),
        send: ['Save customer'],
    },
    deleteCustomer: {
        formless: true,
        screen: async () => ['Customer', {customer: await customer()}],
        send: ['Delete customer', 'Delete customer'],
    },
    handOverCustomers: {
        screen: async () => ['Handover', {memberId: (await customer(company.admin)).salesMemberId}],
        prepare: () => pick('New Sales Executive', company.sales.member.id),
        send: ['Review handover', 'Confirm handover'],
    },

    createProduct: {
        screen: () => ['ProductForm'],
        type: () => ({Name: named('Pellets'), SKU: named('GP'), 'Price (₹ a bag)': '900'}),
        send: ['Save product'],
    },
    changeProduct: {
        screen: async () => ['ProductForm', {product: await product()}],
        type: () => ({'Price (₹ a bag)': '900'}),
        send: ['Save product'],
    },
    deleteProduct: {
        formless: true,
        screen: async () => ['ProductForm', {product: await product()}],
        send: ['Delete product', 'Delete product'],
    },
    createPriceList: {
        screen: () => ['PriceListForm'],
        type: () => ({Name: named('Farms')}),
        send: ['Save price list'],
    },
    changePriceList: {
        screen: async () => ['PriceListForm', {id: (await priceList()).id}],
        type: () => ({Name: named('Farms')}),
        send: ['Save price list'],
    },
    deletePriceList: {
        formless: true,
        screen: async () => ['PriceListForm', {id: (await priceList()).id}],
        send: ['Delete price list', 'Delete price list'],
    },
    importCustomers: 'A file is too large to store, and one that is imported twice adds nothing.',
    importProducts: 'As for customers.',

    createWarehouse: {screen: () => ['WarehouseForm'], type: () => ({Name: named('Annex')}), send: ['Save warehouse']},
    changeWarehouse: {
        screen: async () => [
            'WarehouseForm',
            {warehouse: await company.admin.run('createWarehouse', {name: named('Shed')})},
        ],
        type: () => ({Name: named('Annex')}),
        send: ['Save warehouse'],
    },
    createInvite: {
        screen: () => ['NewInvite'],
        type: () => ({'E-mail': `invited${next()}@example.test`}),
        send: ['Create invite'],
    },
    revokeInvite: {
        formless: true,
        async screen() {
            const invite = await company.admin.run('createInvite', {
                email: `invited${next()}@example.test`,
                role: 'sales',
            });
            return ['Invite', {invite}];
        },
        send: ['Revoke invite', 'Revoke invite'],
    },
    changeMember: {
        screen: async () => ['EditMember', {member: await member()}],
        prepare: () => pick('Role', 'admin'),
        send: ['Save member'],
    },
    issueResetCode: {
        formless: true,
        screen: async () => ['Member', {id: (await member()).id}],
        send: ['Issue password reset code'],
    },
    revokeResetCode: {
        formless: true,
        async screen() {
            const {id} = company.sales.member;
            await company.admin.run('issueResetCode', {id});
            return ['Member', {id}];
        },
        send: ['Revoke reset code', 'Revoke reset code'],
    },
    changeProfile: {screen: () => ['ChangeName'], type: () => ({'Your name': named('Owner')}), send: ['Save name']},
    changeCompany: {
        screen: () => ['RenameCompany'],
        type: () => ({'Company name': named('Feeds')}),
        send: ['Save name'],
    },
};
