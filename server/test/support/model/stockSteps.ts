import {csvFile} from '../scene';
import {figure, figureIfAny} from './records';
import {step, type StepMakers} from './world';

const HIGHEST_PRICE = 30_000;

export const STOCK_STEPS: StepMakers = {
    adjust: [
        3,
        ({dice, admin, warehouseIds, products, moves, onHand}) => {
            const [warehouseId, product] = [dice.oneOf(warehouseIds), dice.oneOf(products)];
            const there = onHand(warehouseId, product);
            const quantity = dice.chance(40) ? dice.quantity() : -dice.partOf(there) || -1;
            const seen = dice.oneOf([undefined, there, there, there, there + 1, there - 1]);
            const changed = (seen ?? there) !== there;
            return step({
                name: 'adjustStock',
                by: admin,
                input: {
                    warehouseId,
                    productId: product.id,
                    quantity: figure(quantity),
                    reason: 'Recount',
                    expectedOnHand: figureIfAny(seen),
                },
                refusals: {changed, insufficient_stock: !changed && there + quantity < 0},
                apply: () => moves.push({warehouseId, product, quantity}),
                touches: {stock: true},
            });
        },
    ],
    editProduct: [
        3,
        ({dice, admin, products}) => {
            const product = products.find(each => each.archived) ?? dice.oneOf(products);
            const price = dice.chance(35) ? dice.between(0, HIGHEST_PRICE) : product.price;
            const bagWeight = product.bagWeight && dice.chance(30) ? dice.oneOf([2500, 5000]) : product.bagWeight;
            const archived = dice.chance(15);
            return step({
                name: 'changeProduct',
                by: admin,
                input: {id: product.id, price: figure(price), bagWeightKg: bagWeight && figure(bagWeight), archived},
                refusals: {},
                apply: () => Object.assign(product, {price, bagWeight, archived}),
            });
        },
    ],
    importPrices: [
        1,
        ({dice, admin, products}) => {
            const [product, price] = [dice.oneOf(products), dice.between(0, HIGHEST_PRICE)];
            return step({
                name: 'importProducts',
                by: admin,
                input: {file: csvFile('SKU,Rate', `${product.sku},${figure(price)}`)},
                refusals: {},
                apply: () => (product.price = price),
            });
        },
    ],
};
