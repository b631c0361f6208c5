// The icon, on Android's adaptive canvas: 108 units square, of which a launcher shows at most the middle 72.

export const BLUE = '#1557B0';

/** One pointed kernel from its base, leaning clockwise from upright by the given angle. */
function kernel(x: number, y: number, degrees: number): string {
    const angle = (degrees * Math.PI) / 180;
    const at = (across: number, along: number): string =>
        [x + across * Math.cos(angle) + along * Math.sin(angle), y + across * Math.sin(angle) - along * Math.cos(angle)]
            .map(value => value.toFixed(2))
            .join(',');
    return `M${at(0, 0)}C${at(3.4, 2)} ${at(3, 6.5)} ${at(0, 9.5)}C${at(-3, 6.5)} ${at(-3.4, 2)} ${at(0, 0)}Z`;
}

const hem = 'M37.6,29.6Q54,32.4 70.4,29.6Q71.8,29.4 71.2,30.8L69,35.6H39L36.8,30.8Q36.2,29.4 37.6,29.6Z';
const body =
    'M38.8,37.6H69.2C73.4,47 73.8,63 71.4,73L72.6,77Q73,78.6 71.4,78.4Q54,76.6 36.6,78.4Q35,78.6 35.4,77L36.6,73C34.2,63 34.6,47 38.8,37.6Z';
const stalk = 'M53.3,52.5H54.7V72.5H53.3Z';
const kernels = [kernel(54, 51.5, 0), ...[55.5, 61.5, 67.5].flatMap(y => [kernel(55.3, y, 48), kernel(52.7, y, -48)])];

/** A feed sack. Filled even-odd, the ear of grain is a hole in it, so it also serves as the one-colour icon. */
export const SACK = [hem, body, stalk, ...kernels].join('');

/** The blue square behind the sack, which spans the middle of the canvas. */
export function tile(radius: number): string {
    const corner = (dx: number, dy: number): string => `a${radius},${radius} 0 0 1 ${dx * radius},${dy * radius}`;
    const side = 72 - 2 * radius;
    return `M${18 + radius},18h${side}${corner(1, 1)}v${side}${corner(-1, 1)}h${-side}${corner(-1, -1)}v${-side}${corner(1, -1)}Z`;
}
