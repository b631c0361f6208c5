/** What an Administrator looks after beside the trade. Those who trade, and what they trade in, are left as they are. */
import assert from 'node:assert/strict';
import {DAY_MS, type Member} from '@feed-erp/domain';
import type {World} from './world';

export interface Hire {
    member: Member;
    password: string;
}

/** An invite, or with `hire` a reset code. */
export interface Code extends Pick<Member, 'email' | 'role' | 'warehouseId'> {
    id?: string;
    code: string;
    hire?: Hire;
    issuedBy: string;
    at: number;
    state: 'open' | 'used' | 'withdrawn';
}

export interface Session {
    hire: Hire;
    refreshToken: string;
    usedAt: number;
    ended: boolean;
}

export const newOffice = (companyName: string) => ({
    companyName,
    hires: [] as Hire[],
    codes: [] as Code[],
    sessions: [] as Session[],
    sheds: [] as {id: string; name: string; active: boolean}[],
    spareProducts: [] as {id: string; sku: string}[],
});

export const isUsable = ({now}: World, {state, at}: Code) => state === 'open' && now() < at + 7 * DAY_MS;

/** Mostly the first Administrator, and otherwise anyone but `except`, with what that leads to. */
export function managing({dice, admin, sales, office}: World, except?: Member) {
    const others = [sales, ...office.hires.map(hire => hire.member)].filter(member => member !== except);
    const by = dice.chance(75) ? admin : dice.oneOf(others);
    return {by, barred: {member_inactive: !by.active, forbidden: by.role !== 'admin'}};
}

export async function compareOffice(world: World) {
    const {office, admin, sales, colleague, manager} = world;
    const members = [admin, sales, colleague, manager, ...office.hires.map(hire => hire.member)];
    const warehouses = world.warehouseIds.map((id, index) => ({
        id,
        name: ['Central', 'Riverside'][index],
        active: true,
    }));
    const lists = [
        ['listMembers', members, ['name', 'email', 'role', 'warehouseId', 'active']],
        ['listInvites', office.codes.filter(code => !code.hire && isUsable(world, code)), ['email', 'role']],
        ['listWarehouses', [...warehouses, ...office.sheds], ['name', 'active']],
        ['listProducts', [...world.products, ...office.spareProducts], ['sku']],
        ['listCustomers', world.customers, ['name']],
    ] as const;
    for (const [name, expected, fields] of lists) {
        const told = (records: readonly object[]) =>
            records.map(each => ['id', ...fields].map(field => each[field])).sort();
        assert.deepEqual(told((await world.call(name, {limit: '200'})).items), told(expected));
    }
    assert.equal((await world.call('getProfile')).company.name, office.companyName);
}
