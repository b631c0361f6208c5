import {
    add,
    type Cargo,
    type Goods,
    isPositive,
    type OrderDetail,
    type OrderLine,
    productNote,
    remainingOf,
    totalWeight,
} from '@feed-erp/domain';
import type {Fact} from '../components/Layout';
import {dotted, type Formats} from './formats';

export type NamedGoods = Goods & Pick<OrderLine, 'productId' | 'productName'>;

/** The lines that have something left, each with that as its quantity. */
export function goodsToGo({lines}: OrderDetail): OrderLine[] {
    return lines.map(line => ({...line, quantity: remainingOf(line)})).filter(line => isPositive(line.quantity));
}

export function withBagWeight(goods: NamedGoods): NamedGoods {
    const note = productNote({bagWeightKg: goods.bagWeightKg});
    return note ? {...goods, productName: `${goods.productName} (${note})`} : goods;
}

/** One entry for each product: what has to be fetched from the stacks. */
export function byProduct(goods: readonly NamedGoods[]): NamedGoods[] {
    const totals = new Map<string, NamedGoods>();
    for (const each of goods) {
        const earlier = totals.get(each.productId);
        totals.set(each.productId, earlier ? {...earlier, quantity: add(earlier.quantity, each.quantity)} : each);
    }
    const products = [...totals.values()];
    const hasTwin = (each: NamedGoods): boolean =>
        products.some(other => other !== each && other.productName === each.productName);
    return products.map(each => (hasTwin(each) ? withBagWeight(each) : each));
}

/** `40 Calf Starter, 12.5 kg Molasses`. */
export function listGoods(goods: readonly NamedGoods[], {measure, quantity: plain}: Formats): string {
    return goods
        .map(
            ({productName, unit, quantity}) =>
                `${unit === 'bag' ? plain(quantity) : measure(quantity, unit)} ${productName}`,
        )
        .join(', ');
}

/** The bags, and under them the weight of everything. Goods that are all sold by the kg have only their weight. */
export function cargoFigures({bags, kg, weightKg}: Cargo, {measure}: Formats): {figure: string; caption?: string} {
    if (!isPositive(bags) && isPositive(kg)) {
        return {figure: measure(kg, 'kg')};
    }
    const loose = isPositive(kg) ? `+ ${measure(kg, 'kg')}` : undefined;
    return {figure: measure(bags, 'bag'), caption: weightKg === null ? loose : measure(weightKg, 'kg')};
}

/** `120 bags · 6,000 kg`. */
export function describeCargo(cargo: Cargo, formats: Formats): string {
    const {figure, caption} = cargoFigures(cargo, formats);
    return dotted(figure, caption);
}

export function productFacts(goods: readonly NamedGoods[], {measure}: Formats): Fact[] {
    return byProduct(goods).map(each => ({
        label: each.productName,
        value: measure(each.quantity, each.unit),
        strong: true,
    }));
}

export function weightFact(goods: readonly NamedGoods[], {measure}: Formats): Fact | null {
    const weight = totalWeight(goods);
    return weight && {label: 'Weight', value: measure(weight, 'kg')};
}
