/** What a colleague may have entered already. Each list of matches is oldest first. */
import {DAY_MS, type Member} from '@feed-erp/domain';
import type {Dice} from './dice';
import type {Customer, Goods, Receipt} from './records';
import type {World} from './world';

type Figures = Map<object, number>;

const SPELLINGS = [
    (number: number) => `${number}`,
    (number: number) => `No. 00${number}`,
    (number: number) => [...`${number}`].map(digit => '०१२३४५६७८९'[Number(digit)]).join('-'),
];

/** A reference is a number, or 0 for none, and the model never sees how it was typed. */
export const anyReference = (dice: Dice) => dice.oneOf([0, dice.between(8, 14)]);
export const typedReference = (dice: Dice, number: number) => (number ? dice.oneOf(SPELLINGS)(number) : 'by hand');

function byProduct(goods: Goods[]): Figures {
    const sums: Figures = new Map();
    goods.forEach(({product, quantity}) => quantity && sums.set(product, (sums.get(product) ?? 0) + quantity));
    return sums;
}

function compared(these: Goods[], those: Goods[]) {
    const [a, b] = [byProduct(these), byProduct(those)];
    const common = [...a.keys()].filter(product => b.has(product));
    const products = common.length === a.size && common.length === b.size;
    return {overlap: common.length > 0, products, goods: products && common.every(each => a.get(each) === b.get(each))};
}

export const ordersLike = ({now}: World, {account}: Customer, lines: Goods[]) =>
    account.orders.filter(
        order => !order.cancelled && now() - order.at <= 2 * DAY_MS && compared(order.lines, lines).goods,
    );

export const paymentsLike = (
    {now}: World,
    {account, tenders}: Customer,
    {by, amount, reference, refund}: {by: Member; amount: number; reference: number; refund: boolean},
) =>
    account.payments.filter(other => {
        const tender = tenders.get(other.id)!;
        const recent = now() - tender.at <= (tender.by === by.id ? DAY_MS / 2 : 30 * DAY_MS);
        const alike =
            reference && tender.reference ? reference === tender.reference : recent && amount === other.amount;
        return alike && !other.reversed && 'refund' in other === refund;
    });

export const receiptsLike = ({now, receipts}: World, receipt: Omit<Receipt, 'id'>) =>
    receipts.filter(other => {
        const [age, same] = [now() - other.at, compared(other.goods, receipt.goods)];
        const alike =
            other.reference && receipt.reference
                ? other.reference === receipt.reference &&
                  (other.supplier === receipt.supplier || (age <= 30 * DAY_MS && same.overlap))
                : age <= 2 * DAY_MS && same.goods;
        const awaited = receipt.status === 'confirmed' && other.status === 'pending' && same.products;
        return other.warehouseId === receipt.warehouseId && other.status !== 'rejected' && (alike || awaited);
    });
