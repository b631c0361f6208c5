import {
    type EndpointName,
    type Member,
    type ProblemCode,
    type PublicName,
    type Reply,
    type WriteName,
} from '@feed-erp/domain';
import {runEndpoint} from '../../../src/services/execute';
import type {Fields} from '../client';
import {testCompany} from '../company';
import type {TestServer} from '../server';
import type {Dice} from './dice';
import {newOffice} from './office';
import {
    type Customer,
    type Dispatch,
    figure,
    type Move,
    type Order,
    type PriceList,
    type Product,
    type Receipt,
    remainderOf,
    sumOf,
} from './records';

/** The test company is in India. */
const ZONE_OFFSET_MS = 330 * 60_000;
const PRICES = [25_000, 201, 1];

type AnyWrite = WriteName | PublicName;

/** One write, with what the rules say of it. */
export interface Step<Name extends AnyWrite = AnyWrite> {
    name: Name;
    by: Member;
    input: Fields<Name>;
    /** Each refusal that applies. With none, the write must be saved. */
    refusals: Partial<Record<ProblemCode, boolean>>;
    /** For a write that can ask about them, its possible duplicates. */
    matches?: {id: string}[];
    /** Makes the same change in the model. */
    apply(reply: Reply<Name>): void;
    /** What to compare straight afterwards. */
    touches?: {orders?: Order[]; customers?: Customer[]; stock?: true};
}

export const step = <Name extends AnyWrite>(made: Step<Name>) => made as unknown as Step;

/** By name: how often it comes once it has been saved, and what makes it, or nothing if there is no record for it yet. */
export type StepMakers = Record<string, [weight: number, make: (world: World) => Step | undefined]>;

/** A company on the server with two warehouses and three products, beside the model's records of it. */
export async function newWorld(server: TestServer, dice: Dice) {
    const co = await testCompany(server);
    const [admin, sales, manager] = [co.admin.member, co.sales.member, co.manager.member];
    const colleague = (await co.hire('sales')).member;
    const warehouseIds = [co.warehouseId, await co.addWarehouse()];
    await co.admin.run('deleteCustomer', {id: co.customerId});
    const products: Product[] = [];
    for (const [index, price] of PRICES.entries()) {
        const [sku, bagWeight] = [`P${index}`, index ? null : 5000];
        const fields = {
            name: sku,
            sku,
            price: figure(price),
            unit: index ? 'kg' : 'bag',
            bagWeightKg: index ? null : 50,
        };
        products.push({id: (await co.addProduct(0, fields)).id, sku, price, bagWeight, archived: false});
    }

    const [customers, orders, dispatches, moves]: [Customer[], Order[], Dispatch[], Move[]] = [[], [], [], []];
    const now = () => server.clock.now().getTime();
    const onHand = (warehouseId: string, product: Product) =>
        sumOf(moves, move => (move.warehouseId === warehouseId && move.product === product ? move.quantity : 0));
    const reserved = (warehouseId: string, product: Product) =>
        sumOf(orders, order =>
            order.warehouseId === warehouseId && !order.cancelled
                ? sumOf(order.lines, line => (line.product === product ? remainderOf(line) : 0))
                : 0,
        );

    return {
        ...{dice, admin, sales, colleague, manager, warehouseIds, products, customers, orders, dispatches, moves},
        ...{now, onHand, reserved},
        priceLists: [] as PriceList[],
        office: newOffice(co.admin.company.name),
        receipts: [] as Receipt[],
        available: (warehouseId: string, product: Product) =>
            onHand(warehouseId, product) - reserved(warehouseId, product),
        seller: () => dice.oneOf([admin, sales, colleague]),
        customer: () => dice.recent(customers, () => true),
        /** The company's date, `days` from now. */
        day: (days = 0) => new Date(now() + ZONE_OFFSET_MS + days * 86_400_000).toISOString().slice(0, 10),
        /** With no transport, which makes long runs several times quicker. */
        call: <Name extends EndpointName>(name: Name, input: Fields<Name> = {}, actor = admin) =>
            runEndpoint(server.store, name, input as never, {actor, now: server.clock.now}),
    };
}

export type World = Awaited<ReturnType<typeof newWorld>>;

export function nextNumber(world: World, prefix: string, numbered: {number: string}[]) {
    const start = `${prefix}-${world.day().slice(0, 4)}-`;
    return start + String(numbered.filter(each => each.number.startsWith(start)).length + 1).padStart(5, '0');
}

/** Mostly the order's revision, and sometimes an older one or, where it may be left out, none. */
export function revisionSeen({dice}: World, order: Order, required = false) {
    const stale = order.revision > 1 && dice.chance(8);
    const current = required || dice.chance(70) ? order.revision : undefined;
    return {stale, expectedRevision: stale ? dice.between(1, order.revision - 1) : current};
}

/** A refusal that comes before any check of state, stock or money. */
export const firstOfAll = (code: ProblemCode, refusals: Step['refusals']): Step['refusals'] => ({
    [code]: true,
    forbidden: refusals.forbidden,
    invalid_input: refusals.invalid_input,
});

export const unlessStale = (stale: boolean, refusals: Step['refusals']): Step['refusals'] =>
    stale ? firstOfAll('changed', refusals) : refusals;
