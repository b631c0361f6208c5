import {readFileSync} from 'node:fs';
import type {Locator} from '@playwright/test';
import {PASSWORD} from './company';
import type {Phone} from './phone';

export const QUANTITY = 'Quantity of Dairy Pellet';
export const EXTRAS = /^Discount, freight, day, note/;
export const OFFLINE = 'Offline – changes paused';

export function stockRow(phone: Phone, onHand: number, reserved: number, available: number): Locator {
    return phone.row(`Dairy Pellet, ${onHand} on hand · ${reserved} reserved, ${available} bags available`);
}

export function savedOnDevice({page}: Phone): Promise<string> {
    return page.evaluate(() => JSON.stringify(sessionStorage));
}

export async function createCompany(phone: Phone, email: string): Promise<void> {
    await phone.tap('Create company');
    await phone.fill({
        'Company name': 'Valley Feeds',
        'Currency code': ' inr',
        'First warehouse': 'Main',
        'Your name': 'Head Office',
        'E-mail': email,
        Password: PASSWORD,
    });
    await phone.tap('Create company');
}

/** From the Admin's tabs. Gives the code that the screen shows. */
export async function invite(phone: Phone, email: string, warehouse?: string): Promise<string> {
    await phone.open('Team');
    await phone.tap('Invite');
    await phone.fill({'E-mail': email});
    if (warehouse) {
        await phone.select('Role', 'Warehouse Manager');
        await phone.select('Warehouse', warehouse);
    }
    await phone.tap('Create invite');
    const code = await shownCode(phone);
    await phone.tap('Back');
    return code;
}

export function shownCode(phone: Phone): Promise<string> {
    return phone.text(/^[A-Z\d]{8}$/).innerText();
}

export async function acceptInvite(phone: Phone, code: string, password = PASSWORD): Promise<void> {
    await phone.tap('Accept invite');
    await phone.fill({Code: ` ${code.toLowerCase()} `, 'New password': password});
    await phone.tap('Accept invite');
}

export async function addDairyPellet(phone: Phone, quantity: string): Promise<void> {
    await phone.tap('Add product');
    await phone.tap(phone.question().getByRole('button', {name: /^Dairy Pellet/}));
    await phone.fill({[QUANTITY]: quantity});
}

/** From Customers, up to the last tap. */
export async function draftOrder(phone: Phone, quantity: string): Promise<void> {
    await phone.tap(phone.row('Hill Dairy'));
    await phone.tap('New order');
    await addDairyPellet(phone, quantity);
}

export async function openFirstOrder(phone: Phone): Promise<void> {
    await phone.open('Orders');
    await phone.tap(phone.button(/^Hill Dairy, SO-\d+-00001/));
}

/** From the dispatch sheet. */
export async function dispatchBags(phone: Phone, quantity?: string): Promise<void> {
    await phone.fill({
        ...(quantity && {[QUANTITY]: quantity}),
        'Vehicle number': 'MH 15 XX 0101',
        'Driver name': 'Route Driver',
    });
    await phone.tap('Review dispatch');
    await phone.tap('Confirm dispatch');
}

/** From the payment form. */
export async function pay(phone: Phone, amount?: string): Promise<void> {
    await phone.fill(amount ? {'Amount (₹)': amount} : {});
    await phone.tap('Review payment');
    await phone.tap('Confirm payment');
}

export async function addCustomer(phone: Phone, name: string): Promise<void> {
    await phone.tap('Add customer');
    await phone.fill({Name: name, Phone: '00000 54321', 'Village or town': 'Hilltown'});
}

export async function download(phone: Phone, label: string): Promise<Buffer> {
    const started = new Promise<string>(resolve => {
        const listen = page => page.on('download', file => resolve(file.path()));
        listen(phone.page);
        phone.page.context().on('page', listen);
    });
    await phone.tap(label);
    return readFileSync(await started);
}

/** The number of taps that `steps` take. */
export async function tapsFor(phone: Phone, steps: () => Promise<void>): Promise<number> {
    const before = phone.taps;
    await steps();
    return phone.taps - before;
}
