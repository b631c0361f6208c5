import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

export function diceFrom(seed: number) {
    const generator = xoroshiro128plus(seed);
    // The first values from neighbouring seeds are alike.
    generator.jump();
    const between = (least: number, most: number) => uniformInt(generator, least, most);
    const chance = (percent: number) => between(1, 100) <= percent;
    const oneOf = <Item>(items: readonly Item[]) => items[between(0, Math.max(0, items.length - 1))]!;

    return {
        between,
        chance,
        oneOf,
        quantity: () => (chance(50) ? oneOf([1, 50, 100, 1000]) : between(1, 3000)),
        /** Some of `whole`, all of it, or just too much, so that the edges are met often. */
        partOf: (whole: number) =>
            oneOf([Math.ceil(whole / 3), between(0, whole), whole, whole, whole + Number(chance(50))]),
        /** Mostly one of the latest that `suit`, sometimes any, and nothing if there is none. */
        recent<Item>(items: Item[], suit: (item: Item) => boolean): Item | undefined {
            const from = chance(85) ? items.filter(suit) : items;
            return oneOf(chance(80) ? from.slice(-6) : from);
        },
    };
}

export type Dice = ReturnType<typeof diceFrom>;
