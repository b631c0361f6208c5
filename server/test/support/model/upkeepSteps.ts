import {managing} from './office';
import type {Customer} from './records';
import {step, type StepMakers, type World} from './world';

const SHED_NAMES = ['Shed', 'SHED', 'Yard', 'central'];
const SPARE_SKUS = ['S1', 's1', 'S2', 'p0'];

const isAmong = (name: string, others: string[]) => others.some(other => other.toLowerCase() === name.toLowerCase());
const hasHistory = ({account}: Customer) =>
    account.orders.length + account.payments.length > 0 || account.opening !== 0;

function addWarehouse(world: World) {
    const {sheds} = world.office;
    const [{by, barred}, name] = [managing(world), world.dice.oneOf(SHED_NAMES)];
    return step({
        name: 'createWarehouse',
        by,
        input: {name},
        refusals: {...barred, duplicate: isAmong(name, ['Central', ...sheds.map(shed => shed.name)])},
        apply: ({id}) => sheds.push({id, name, active: true}),
    });
}

function editWarehouse(world: World) {
    const {dice, office} = world;
    const [{by, barred}, shed] = [managing(world), dice.recent(office.sheds, () => true)];
    if (!shed) {
        return undefined;
    }
    const change = {name: dice.chance(50) ? shed.name : dice.oneOf(SHED_NAMES), active: dice.chance(50)};
    const others = office.sheds.filter(other => other !== shed).map(other => other.name);
    return step({
        name: 'changeWarehouse',
        by,
        input: {id: shed.id, ...change},
        refusals: {
            ...barred,
            duplicate: isAmong(change.name, ['Central', ...others]),
            in_use: !change.active && office.hires.some(({member}) => member.active && member.warehouseId === shed.id),
        },
        apply: () => Object.assign(shed, change),
    });
}

function addProduct(world: World) {
    const {spareProducts} = world.office;
    const [{by, barred}, sku] = [managing(world), world.dice.oneOf(SPARE_SKUS)];
    const taken = [...world.products, ...spareProducts].map(product => product.sku);
    return step({
        name: 'createProduct',
        by,
        input: {name: sku, sku, unit: 'kg', price: 1, reorderLevel: 0},
        refusals: {...barred, duplicate: isAmong(sku, taken)},
        apply: ({id}) => spareProducts.push({id, sku}),
    });
}

function deleteProduct(world: World) {
    const {spareProducts} = world.office;
    const {by, barred} = managing(world);
    const product = world.dice.oneOf([...spareProducts, world.moves.at(-1)?.product]);
    return (
        product &&
        step({
            name: 'deleteProduct',
            by,
            input: {id: product.id},
            refusals: {...barred, in_use: !spareProducts.includes(product)},
            apply: () => spareProducts.splice(spareProducts.indexOf(product), 1),
        })
    );
}

function deleteCustomer({dice, customers, seller}: World) {
    const [by, customer] = [seller(), dice.recent(customers, each => !hasHistory(each))];
    return (
        customer &&
        step({
            name: 'deleteCustomer',
            by,
            input: {id: customer.id},
            refusals: {
                forbidden: by.role !== 'admin' && by.id !== customer.salesMemberId,
                in_use: hasHistory(customer),
            },
            apply: () => customers.splice(customers.indexOf(customer), 1),
        })
    );
}

function renameCompany(world: World) {
    const [{by, barred}, name] = [managing(world), `Feeds ${world.now()}`];
    return step({
        name: 'changeCompany',
        by,
        input: {name},
        refusals: barred,
        apply: () => (world.office.companyName = name),
    });
}

export const UPKEEP_STEPS: StepMakers = {
    addWarehouse: [1, addWarehouse],
    editWarehouse: [1, editWarehouse],
    addProduct: [1, addProduct],
    deleteProduct: [1, deleteProduct],
    deleteCustomer: [1, deleteCustomer],
    renameCompany: [0, renameCompany],
};
