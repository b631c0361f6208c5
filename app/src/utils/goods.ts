import {
    add,
    type Figure,
    type Goods,
    isPositive,
    type Named,
    toldApart,
    weigh,
    type Weighed,
    weightOf,
} from '@feed-erp/domain';
import type {Fact} from '../components/Layout';
import {dotted, type Formats} from './formats';

type NamedGoods = Goods & Named;

/** One entry for each product: what has to be fetched from the stacks. */
export function byProduct(goods: readonly NamedGoods[]): NamedGoods[] {
    const totals = new Map<string, NamedGoods>();
    for (const each of goods) {
        const earlier = totals.get(each.productId);
        totals.set(each.productId, earlier ? {...earlier, quantity: add(earlier.quantity, each.quantity)} : each);
    }
    return toldApart([...totals.values()]);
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

/** Follows a weight that leaves some bags out. */
export function notWeighed(bags: Figure, {measure}: Formats): string | undefined {
    return isPositive(bags) ? `+ ${measure(bags, 'bag')} not weighed` : undefined;
}

/** The bags, and under them what is known of the weight. Goods that are all sold by the kg have only their weight. */
export function cargoFigures(cargo: Weighed, formats: Formats): {figure: string; caption?: string} {
    const {bags, kg, knownWeightKg, unweighedBags} = cargo;
    const weight = formats.measure(knownWeightKg, 'kg');
    if (!isPositive(bags) && isPositive(kg)) {
        return {figure: weight};
    }
    const caption = [weight, notWeighed(unweighedBags, formats)].filter(Boolean).join(' ');
    return {figure: formats.measure(bags, 'bag'), caption: isPositive(knownWeightKg) ? caption : undefined};
}

/** `120 bags · 6,000 kg`, or `126 bags · 6,000 kg + 6 bags not weighed`. */
export function describeCargo(cargo: Weighed, formats: Formats): string {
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

/** The weight that is known, and the products that it leaves out. Nothing if no product has a weight. */
export function weightFacts(goods: readonly NamedGoods[], formats: Formats): (Fact | false)[] {
    const {knownWeightKg} = weigh(goods);
    if (!isPositive(knownWeightKg)) {
        return [];
    }
    const unweighed = byProduct(goods.filter(each => weightOf(each) === null));
    return [
        {label: 'Weight', value: formats.measure(knownWeightKg, 'kg')},
        unweighed.length > 0 && {label: 'Not in the weight', value: listGoods(unweighed, formats), tone: 'attention'},
    ];
}
