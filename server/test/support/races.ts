/** Runs a race several times, starting each side first in turn. */
export async function eitherWay(
    race: (both: <Result>(...sides: (() => Promise<Result>)[]) => Promise<Result[]>) => Promise<void>,
) {
    for (let round = 0; round < 3; round += 1) {
        await race((...sides) => Promise.all(sides.map(start => start())));
        await race(async (...sides) => (await Promise.all(sides.toReversed().map(start => start()))).reverse());
    }
}
