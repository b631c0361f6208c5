import {figure} from './records';
import {step, type StepMakers, type World} from './world';

const NAMES = ['Dealers', 'DEALERS', 'Farms', 'Societies'];

const mostlyAdmin = (world: World) => (world.dice.chance(85) ? world.admin : world.seller());

function saveList(world: World) {
    const {dice, products, priceLists} = world;
    const [by, name] = [mostlyAdmin(world), dice.oneOf(NAMES)];
    const list = dice.chance(60) ? dice.recent(priceLists, () => true) : undefined;
    const offs = new Map(products.filter(() => dice.chance(70)).map(product => [product, dice.partOf(product.price)]));
    const lines = [...offs].map(([product, off]) => ({productId: product.id, unitDiscount: figure(off)}));
    return step({
        name: list ? 'changePriceList' : 'createPriceList',
        by,
        input: {...(list && {id: list.id}), name, lines},
        refusals: {
            forbidden: by.role !== 'admin',
            duplicate: priceLists.some(other => other !== list && other.name.toLowerCase() === name.toLowerCase()),
        },
        apply: ({id}) => (list ? Object.assign(list, {name, offs}) : priceLists.push({id, name, offs})),
    });
}

function giveList(world: World) {
    const [by, customer] = [mostlyAdmin(world), world.customer()];
    const priceList = world.dice.oneOf([undefined, ...world.priceLists]);
    return (
        customer &&
        step({
            name: 'changeCustomer',
            by,
            input: {id: customer.id, priceListId: priceList?.id ?? null},
            refusals: {
                forbidden:
                    by.role !== 'admin' && (priceList !== customer.priceList || by.id !== customer.salesMemberId),
            },
            apply: () => (customer.priceList = priceList),
        })
    );
}

function deleteList(world: World) {
    const {dice, priceLists, customers} = world;
    const unused = priceLists.filter(each => !customers.some(customer => customer.priceList === each));
    const [by, list] = [mostlyAdmin(world), dice.recent(priceLists, each => unused.includes(each))];
    return (
        list &&
        step({
            name: 'deletePriceList',
            by,
            input: {id: list.id},
            refusals: {forbidden: by.role !== 'admin', in_use: !unused.includes(list)},
            apply: () => priceLists.splice(priceLists.indexOf(list), 1),
        })
    );
}

export const PRICE_LIST_STEPS: StepMakers = {
    saveList: [3, saveList],
    giveList: [4, giveList],
    deleteList: [1, deleteList],
};
