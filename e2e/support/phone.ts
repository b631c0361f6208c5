import type {Locator, Page} from '@playwright/test';

type Name = string | RegExp;

/** What the app takes for a double tap, with a margin on the distance for a layout that is still moving. */
const DOUBLE_TAP = {ms: 400, distance: 48};

/** The app in a window, handled as a user does: by what the screen in front says. It counts the taps. */
export class Phone {
    taps = 0;
    private lastTap = {x: 0, y: 0, at: 0};

    constructor(readonly page: Page) {}

    private role(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
        return this.page.getByRole(role, {name, exact: true});
    }

    button(name: Name): Locator {
        return this.role('button', name);
    }

    tab(label: string): Locator {
        return this.role('tab', new RegExp(`^${label}`));
    }

    heading(name: Name): Locator {
        return this.role('heading', name);
    }

    field(label: Name): Locator {
        return this.role('textbox', label);
    }

    /** A labelled figure, or a row that cannot be tapped. */
    fact(name: Name): Locator {
        return this.role('group', name);
    }

    /** The row that can be tapped, by the words that it starts with. */
    row(start: string): Locator {
        return this.button(new RegExp(`^${start.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`));
    }

    text(words: Name): Locator {
        // Other tabs stay drawn behind the one in front, hidden only from screen readers.
        const inFront = this.page.locator(':not([aria-hidden="true"] *):visible');
        return this.page.getByText(words, {exact: true}).and(inFront);
    }

    question(): Locator {
        return this.page.getByRole('dialog');
    }

    async tap(target: Name | Locator): Promise<void> {
        this.taps += 1;
        const control = typeof target === 'string' || target instanceof RegExp ? this.button(target) : target;
        const point = await this.centreOf(control);
        // The app takes a tap that is quick and in the same place for a double tap, so a person's pause is kept there.
        if (Math.hypot(point.x - this.lastTap.x, point.y - this.lastTap.y) < DOUBLE_TAP.distance) {
            await this.page.waitForTimeout(Math.max(0, this.lastTap.at + DOUBLE_TAP.ms - Date.now()));
        }
        await control.tap();
        this.lastTap = {...point, at: Date.now()};
    }

    /**
     * Two taps on one spot, the second once `next` is under the finger. They are stamped 200 ms apart, as a touch
     * screen stamps them, however long a busy machine takes between them.
     */
    async doubleTap(control: Locator, next = control): Promise<void> {
        await this.page.waitForTimeout(DOUBLE_TAP.ms);
        const {x, y} = await this.centreOf(control);
        const session = await this.page.context().newCDPSession(this.page);
        const touch = async (at: number): Promise<void> => {
            const timestamp = at / 1000;
            await session.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: [{x, y}], timestamp});
            await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: [], timestamp});
        };
        const start = Date.now();
        await touch(start);
        await Promise.all([next.waitFor(), this.page.waitForTimeout(200)]);
        await touch(start + 200);
        // Whatever the second tap did has time to show.
        await this.page.waitForTimeout(DOUBLE_TAP.ms);
    }

    private centreOf(control: Locator): Promise<{x: number; y: number}> {
        return control.evaluate(element => {
            element.scrollIntoView({block: 'nearest', inline: 'nearest'});
            const {x, y, width, height} = element.getBoundingClientRect();
            return {x: x + width / 2, y: y + height / 2};
        });
    }

    open(tab: string): Promise<void> {
        return this.tap(this.tab(tab));
    }

    choose(name: Name): Promise<void> {
        return this.tap(this.role('radio', name));
    }

    tick(name: Name): Promise<void> {
        return this.tap(this.role('checkbox', name));
    }

    async select(label: string, choice: string): Promise<void> {
        await this.role('combobox', label).selectOption({label: choice});
    }

    async fill(fields: Record<string, string>): Promise<void> {
        for (const [label, value] of Object.entries(fields)) {
            await this.field(label).fill(value);
        }
    }

    async signIn(email: string, password: string): Promise<void> {
        await this.fill({'E-mail': email, Password: password});
        await this.tap('Sign in');
        await this.button('Profile').waitFor();
    }
}
