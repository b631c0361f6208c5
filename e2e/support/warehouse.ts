import {expect} from './fixtures';
import {layoutFaults} from './layout';
import type {Phone} from './phone';
import {untilStill} from './tour';

export const NARROW = {viewport: {width: 320, height: 640}};

/** Nothing on the screen is clipped or too small for a thumb. */
export async function expectToFit(phone: Phone, screen: string): Promise<void> {
    await untilStill(phone);
    expect.soft(await layoutFaults(phone.page), screen).toEqual([]);
}

/** The number of taps that `steps` take. */
export async function tapsFor(phone: Phone, steps: () => Promise<void>): Promise<number> {
    const before = phone.taps;
    await steps();
    return phone.taps - before;
}
