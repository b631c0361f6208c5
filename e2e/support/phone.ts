import type {Locator, Page} from '@playwright/test';

type Name = string | RegExp;

/** The app in a window, handled as a user does: by what the screen in front says. It counts the taps. */
export class Phone {
    taps = 0;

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
        await (typeof target === 'string' || target instanceof RegExp ? this.button(target) : target).tap();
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
