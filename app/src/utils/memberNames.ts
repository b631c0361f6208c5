import {fold, type Member} from '@feed-erp/domain';

/** By id. Members who share a name have their e-mail after it. */
export function memberNames(members: readonly Member[]): Map<string, string> {
    const folded = members.map(({name}) => fold(name));
    const shared = new Set(folded.filter((name, index) => folded.indexOf(name) !== index));
    return new Map(members.map(({id, name, email}) => [id, shared.has(fold(name)) ? `${name} (${email})` : name]));
}
