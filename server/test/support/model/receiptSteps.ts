import {anyReference, receiptsLike, typedReference} from './duplicates';
import {figure, type Goods, type Product, type Receipt, sumOf} from './records';
import {step, type StepMakers, type World} from './world';

const takeIn = ({moves}: World, {warehouseId, goods}: Omit<Receipt, 'id'>) =>
    moves.push(...goods.map(({product, quantity}) => ({warehouseId, product, quantity})));

const moveAtSender = ({moves}: World, {from, goods}: Omit<Receipt, 'id'>, sign: 1 | -1) =>
    from &&
    moves.push(...goods.map(({product, quantity}) => ({warehouseId: from, product, quantity: sign * quantity})));

export const quantityIn = ({goods}: {goods: Goods[]}, product: Product) =>
    sumOf(goods, line => (line.product === product ? line.quantity : 0));

const recording =
    (status: 'pending' | 'confirmed', transfer = false) =>
    (world: World) => {
        const {dice, receipts} = world;
        const again = dice.chance(30) ? dice.recent(receipts, () => true) : undefined;
        const warehouseId = again?.warehouseId ?? dice.oneOf(world.warehouseIds);
        const from = transfer ? world.warehouseIds.find(id => id !== warehouseId || dice.chance(8)) : undefined;
        const anyGoods = () => {
            const product = dice.oneOf(world.products);
            return {
                product,
                quantity: from ? dice.partOf(Math.max(0, world.available(from, product))) || 1 : 3 * dice.quantity(),
            };
        };
        const goods = again?.goods ?? Array.from({length: from ? dice.between(1, 2) : 3}, anyGoods);
        const day = status === 'pending' && dice.chance(70) ? world.day(dice.between(-1, 8)) : undefined;
        const [supplier, reference] = [from ?? dice.oneOf(['Feed Mill', 'Salt Works']), anyReference(dice)];
        const receipt = {warehouseId, from, day, supplier, reference, goods, status, at: world.now(), lineIds: {}};
        const field = status === 'pending' ? 'expectedQty' : 'receivedQty';
        return step({
            name: status === 'pending' ? 'expectReceipt' : 'receiveUnplanned',
            by: world.admin,
            input: {
                warehouseId,
                fromWarehouseId: from,
                expectedOn: day,
                supplier: from ? undefined : dice.oneOf([supplier, `${supplier.toUpperCase().replace(' ', '-')}.`]),
                reference: from && !reference ? undefined : typedReference(dice, reference),
                lines: goods.map(({product, quantity}) => ({productId: product.id, [field]: figure(quantity)})),
            },
            matches: receiptsLike(world, receipt),
            refusals: {
                invalid_input: from === warehouseId || (!!day && day < world.day()),
                insufficient_stock:
                    !!from && goods.some(({product}) => quantityIn(receipt, product) > world.available(from, product)),
                wrong_state: goods.some(({product}) => product.archived),
            },
            apply({id, lines}) {
                receipts.push({
                    ...receipt,
                    id,
                    lineIds: Object.fromEntries(lines.map(line => [line.productId, line.id])),
                });
                moveAtSender(world, receipt, -1);
                if (status === 'confirmed') {
                    takeIn(world, receipt);
                }
            },
            touches: {stock: true},
        });
    };

function decide(world: World) {
    const {dice} = world;
    const receipt = dice.recent(world.receipts, each => each.status === 'pending');
    if (!receipt) {
        return undefined;
    }
    const {id, lineIds} = receipt;
    const goods = world.products
        .filter(product => lineIds[product.id])
        .map(product => ({product, quantity: dice.partOf(quantityIn(receipt, product)) || 1}));
    const lines = goods.map(line => ({receiptLineId: lineIds[line.product.id], receivedQty: figure(line.quantity)}));
    const rejecting = dice.chance(30);
    return step({
        name: rejecting ? 'rejectReceipt' : 'confirmReceipt',
        by: world.admin,
        input: rejecting ? {id, reason: 'Wet'} : {id, lines},
        refusals: {
            invalid_input:
                !rejecting && !!receipt.from && goods.some(line => line.quantity > quantityIn(receipt, line.product)),
            wrong_state: receipt.status !== 'pending',
        },
        apply: () =>
            rejecting
                ? moveAtSender(world, Object.assign(receipt, {status: 'rejected'}), 1)
                : takeIn(world, Object.assign(receipt, {goods, status: 'confirmed'})),
        touches: {stock: true},
    });
}

export const RECEIPT_STEPS: StepMakers = {
    receive: [8, recording('confirmed')],
    expect: [2, recording('pending')],
    transfer: [3, recording('pending', true)],
    decide: [4, decide],
};
