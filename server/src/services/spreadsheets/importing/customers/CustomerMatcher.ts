import {fold, nationalNumber} from '@feed-erp/domain';

interface Contact {
    name: string;
    phone?: string;
    locality?: string;
}

const ANY = '*';

function partsOf({name, phone = '', locality = ''}: Contact): [name: string, phone: string, town: string] {
    return [fold(name), nationalNumber(phone), locality && `in ${fold(locality)}`];
}

/**
 * Finds the customers with the same name and phone, or else those with the same name whose phone and town do not
 * disagree, where a blank agrees with anything.
 * Each is filed under every way that it can be asked for, so that thousands with one name are no slower.
 */
export class CustomerMatcher<Entry> {
    private readonly filed = new Map<string, Entry[]>();

    add(contact: Contact, entry: Entry): void {
        const [name, phone, town] = partsOf(contact);
        for (const key of [phone, ANY].flatMap(each => [town, ANY].map(other => `${each}\n${other}\n${name}`))) {
            const entries = this.filed.get(key) ?? [];
            // Two are enough to know that a row is ambiguous.
            this.filed.set(key, entries.length < 2 ? [...entries, entry] : entries);
        }
    }

    find(contact: Contact): Entry[] {
        const [name, phone, town] = partsOf(contact);
        if (!this.filed.has(`${ANY}\n${ANY}\n${name}`)) {
            return [];
        }
        const agreeing = (part: string): string[] => (part ? [part, ''] : [ANY]);
        const under = (phones: string[], towns: string[]): Entry[] =>
            phones.flatMap(each => towns.flatMap(other => this.filed.get(`${each}\n${other}\n${name}`) ?? []));
        const samePhone = phone ? under([phone], [ANY]) : [];
        const inTown = under(samePhone.length > 0 ? [phone] : agreeing(phone), agreeing(town));
        return inTown.length > 0 ? inTown : samePhone;
    }
}
