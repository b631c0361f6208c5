import {expect, type Page} from '@playwright/test';
import type {Phone} from './phone';

const TARGET = 48;
export const NARROW = {viewport: {width: 320, height: 640}};

/** Enlarges text as a phone's setting does, except where the app holds it back: icons, tabs and huge figures. */
export function enlargeText(page: Page, scale: number): Promise<void> {
    return page.evaluate(by => {
        const texts = [
            ...document.querySelectorAll<HTMLElement>('[dir="auto"]:not([data-enlarged]), select:not([data-enlarged])'),
        ];
        for (const text of texts) {
            const {fontFamily, fontSize} = getComputedStyle(text);
            if (fontFamily.includes('Roboto') && parseFloat(fontSize) < 30 && !text.closest('[role="tab"]')) {
                text.dataset.enlarged = text.style.fontSize;
                text.style.fontSize = `${parseFloat(fontSize) * by}px`;
            }
        }
    }, scale);
}

/** A list draws only the rows near the screen, so with large text a later row may not be there to be tapped. */
export function restoreText(page: Page): Promise<void> {
    return page.evaluate(() => {
        for (const text of document.querySelectorAll<HTMLElement>('[data-enlarged]')) {
            text.style.fontSize = text.dataset.enlarged!;
            delete text.dataset.enlarged;
        }
    });
}

/** Controls that are too small for a thumb, and text that is cut off or runs past the screen's edge. */
export function layoutFaults(page: Page): Promise<string[]> {
    return page.evaluate(target => {
        const faults: string[] = [];
        const CONTROLS = 'button, input, select, [role="tab"], [role="radio"], [role="checkbox"]';
        for (const element of document.querySelectorAll<HTMLElement>(`${CONTROLS}, [dir="auto"]`)) {
            const {width, height, left, right} = element.getBoundingClientRect();
            const name = element.ariaLabel ?? element.innerText;
            // Paper draws the search box's magnifying glass as a button that does nothing.
            if (
                element.closest('[aria-hidden="true"], [data-testid="search-bar-icon"]') ||
                !element.checkVisibility()
            ) {
                continue;
            }
            if (element.matches(CONTROLS) && Math.round(Math.min(width, height)) < target) {
                faults.push(`"${name}" is ${width} by ${height}`);
            }
            const scrollsSideways = element.closest('[role="radiogroup"]');
            const cutOff = !element.matches('input, select') && element.scrollWidth > element.clientWidth + 1;
            if (cutOff || (!scrollsSideways && (left < -1 || right > innerWidth + 1))) {
                faults.push(`"${name}" is clipped`);
            }
        }
        return faults;
    }, TARGET);
}

/** Waits until nothing in sight is loading, and the fonts are in. */
export async function untilStill({page}: Phone): Promise<void> {
    await page.getByRole('heading').first().waitFor();
    // A list with more pages ends in a spinner, out of sight until it is scrolled to.
    await page.waitForFunction(() =>
        [...document.querySelectorAll('[role="progressbar"]:not([aria-hidden="true"] *)')].every(
            spinner => !spinner.checkVisibility() || spinner.getBoundingClientRect().top >= innerHeight,
        ),
    );
    await page.evaluate(() => document.fonts.ready);
}

/** Nothing on the screen is clipped or too small for a thumb. */
export async function expectToFit(phone: Phone, screen?: string): Promise<void> {
    await untilStill(phone);
    await expect.poll(() => layoutFaults(phone.page), screen).toEqual([]);
}
