import {anyReference, receiptsLike, typedReference} from './duplicates';
import {figure, type Receipt, sumOf} from './records';
import {step, type StepMakers, type World} from './world';

const takeIn = ({moves}: World, {warehouseId, goods}: Omit<Receipt, 'id'>) =>
    moves.push(...goods.map(({product, quantity}) => ({warehouseId, product, quantity})));

const recording = (status: 'pending' | 'confirmed') => (world: World) => {
    const {dice, receipts} = world;
    const again = dice.chance(30) ? dice.recent(receipts, () => true) : undefined;
    const goods =
        again?.goods ?? [1, 2, 3].map(() => ({product: dice.oneOf(world.products), quantity: 3 * dice.quantity()}));
    const warehouseId = again?.warehouseId ?? dice.oneOf(world.warehouseIds);
    const [supplier, reference] = [dice.oneOf(['Feed Mill', 'Salt Works']), anyReference(dice)];
    const receipt = {warehouseId, supplier, reference, goods, status, at: world.now(), lineIds: {}};
    const field = status === 'pending' ? 'expectedQty' : 'receivedQty';
    return step({
        name: status === 'pending' ? 'expectReceipt' : 'receiveUnplanned',
        by: world.admin,
        input: {
            warehouseId,
            supplier: dice.oneOf([supplier, `${supplier.toUpperCase().replace(' ', '-')}.`]),
            reference: typedReference(dice, reference),
            lines: goods.map(({product, quantity}) => ({productId: product.id, [field]: figure(quantity)})),
        },
        matches: receiptsLike(world, receipt),
        refusals: {wrong_state: goods.some(({product}) => product.archived)},
        apply({id, lines}) {
            receipts.push({...receipt, id, lineIds: Object.fromEntries(lines.map(line => [line.productId, line.id]))});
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
        .map(product => {
            const expected = sumOf(receipt.goods, line => (line.product === product ? line.quantity : 0));
            return {product, quantity: dice.partOf(expected) || 1};
        });
    const lines = goods.map(line => ({receiptLineId: lineIds[line.product.id], receivedQty: figure(line.quantity)}));
    const rejecting = dice.chance(30);
    return step({
        name: rejecting ? 'rejectReceipt' : 'confirmReceipt',
        by: world.admin,
        input: rejecting ? {id, reason: 'Wet'} : {id, lines},
        refusals: {wrong_state: receipt.status !== 'pending'},
        apply: () =>
            rejecting
                ? (receipt.status = 'rejected')
                : takeIn(world, Object.assign(receipt, {goods, status: 'confirmed'})),
        touches: {stock: true},
    });
}

export const RECEIPT_STEPS: StepMakers = {
    receive: [8, recording('confirmed')],
    expect: [2, recording('pending')],
    decide: [2, decide],
};
