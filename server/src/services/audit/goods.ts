import {type Comparison, named, ofOrder, ORDER, overWarehouseOrders} from './comparison';

const OPEN = `o.status in ('booked', 'partially_dispatched')`;

function ofStock(kept: string, totals: string): string {
    return `select s.id, ${named(`p.name || ' at ' || w.name`)}, ${kept} as kept, coalesce(t.total, 0) as derived
        from "stockLevels" s join products p on p.id = s."productId" join warehouses w on w.id = s."warehouseId"
        left join (${totals} group by 1, 2) t on t."productId" = s."productId" and t."warehouseId" = s."warehouseId"`;
}

const RECEIPT_LINES = `receipts r join "receiptLines" l on l."receiptId" = r.id`;

function overPending(total: string, condition = 'true'): string {
    return `select l."productId", r."warehouseId", ${total} as total from ${RECEIPT_LINES}
        join "stockLevels" level on level."productId" = l."productId" and level."warehouseId" = r."warehouseId"
        where r.status = 'pending' and ${condition}`;
}

function dayAsNumber(day: string): string {
    return `cast(replace(${day}, '-', '') as bigint)`;
}

function overLines(each: string): string {
    return `select sum(${each}) from "orderLines" l where l."orderId" = o.id`;
}

function remainder(unit: string): string {
    return overLines(`case when ${OPEN} and l.unit = '${unit}' then l.quantity - l."dispatchedQty" else 0 end`);
}

function ordered(unit: string): string {
    return overLines(`case when l.unit = '${unit}' then l.quantity else 0 end`);
}

/** Sets a figure of each line against the nearest that lies from 0 to `most`. */
function within(kept: string, most: string): string {
    return `select ${ORDER}, ${kept} as kept, case when ${kept} < 0 then 0 else ${most} end as derived
        from "orderLines" l join orders o on o.id = l."orderId" where ${kept} not between 0 and ${most}`;
}

const SENT_LINES = `"dispatchLines" g join "orderLines" l on l."orderId" = g."orderId" and l.id = g."orderLineId"`;

/** `derived` is worked out over a dispatch's lines. */
function ofDispatch(kept: string, derived: string): string {
    return `select d.id, ${named(`'dispatch ' || d.serial || ' of ' || d.year`)}, ${kept} as kept,
        coalesce((select ${derived} from ${SENT_LINES} where g."dispatchId" = d.id), 0) as derived from dispatches d`;
}

/** Sets what documents say was moved against the movements, for each document and product. */
function movedBy(type: string, documented: string): string {
    return `select id, ${named(`'${type} of ' || (select name from products p where p.id = "productId")`)},
        sum(moved) as kept, sum(documented) as derived from (
            select "refId" as id, "productId", quantity as moved, 0 as documented from "stockMovements" where type = '${type}'
            union all ${documented}
        ) entries group by id, "productId"`;
}

export const GOODS_COMPARISONS: Comparison[] = [
    {
        figure: 'on-hand',
        source: 'the movements',
        query: ofStock('s."onHand"', 'select "productId", "warehouseId", sum(quantity) as total from "stockMovements"'),
    },
    {
        figure: 'reserved',
        source: 'the open orders',
        query: ofStock(
            's.reserved',
            `select l."productId", o."warehouseId", sum(l.quantity - l."dispatchedQty") as total
                from orders o join "orderLines" l on l."orderId" = o.id where ${OPEN}`,
        ),
    },
    {
        figure: 'incoming',
        source: 'the pending receipts',
        query: ofStock('s.incoming', overPending('sum(l."expectedQty")')),
    },
    {
        figure: 'the first day of what is incoming',
        source: 'the pending receipts',
        query: ofStock(
            `coalesce(${dayAsNumber('s."incomingOn"')}, 0)`,
            overPending(dayAsNumber('min(r."expectedOn")')),
        ),
        whole: true,
    },
    {
        figure: 'what is incoming on the first day',
        source: 'the pending receipts',
        query: ofStock('s."incomingThen"', overPending('sum(l."expectedQty")', 'r."expectedOn" = level."incomingOn"')),
    },
    {
        figure: 'the stock moved',
        source: 'its lines',
        // What was sent leaves the sender and no other warehouse, and all of it goes back if it is rejected.
        query: `select e.id, ${named(`'transfer of ' || p.name || ' at ' || w.name`)},
            sum(moved) as kept, sum(documented) as derived from (
                select "refId" as id, "productId", "warehouseId", quantity as moved, 0 as documented
                from "stockMovements" where type = 'adjustment' and "refId" in (select id from receipts)
                union all select r.id, l."productId", r."fromWarehouseId", 0, -l."expectedQty"
                from ${RECEIPT_LINES} where r."fromWarehouseId" is not null and r.status <> 'rejected'
            ) e join products p on p.id = e."productId" join warehouses w on w.id = e."warehouseId"
            group by e.id, p.id, w.id`,
    },
    {
        figure: 'the quantity received beyond what was sent',
        source: 'its lines',
        query: `select r.id, ${named(`'transfer from ' || r.supplier`)},
            l."receivedQty" - l."expectedQty" as kept, 0 as derived
            from ${RECEIPT_LINES} where r."fromWarehouseId" is not null and l."receivedQty" > l."expectedQty"`,
    },
    {
        figure: "a line's dispatched quantity",
        source: 'the dispatches',
        query: `select ${ORDER}, l."dispatchedQty" as kept, -l."returnedQty" + coalesce((
                select sum(g.quantity) from dispatches d join "dispatchLines" g on g."dispatchId" = d.id
                where d."orderId" = o.id and g."orderLineId" = l.id and d."undoneAt" is null
            ), 0) as derived from orders o join "orderLines" l on l."orderId" = o.id`,
    },
    {
        figure: 'the stock moved',
        source: 'its lines',
        // An undone dispatch's movements cancel out, and a return's refer to its order.
        query: movedBy(
            'dispatch',
            `select g."dispatchId", l."productId", 0, -g.quantity
                from ${SENT_LINES} join dispatches d on d.id = g."dispatchId" where d."undoneAt" is null
                union all select "orderId", "productId", 0, "returnedQty" from "orderLines" where "returnedQty" <> 0`,
        ),
    },
    {
        figure: 'the quantity written off beyond what came back',
        source: 'its returns',
        query: `select ${ORDER}, t.excess as kept, 0 as derived from orders o join (
                select m."orderId", -sum(m.quantity) - coalesce((
                    select sum(l."returnedQty") from "orderLines" l
                    where l."orderId" = m."orderId" and l."productId" = m."productId"
                ), 0) as excess from "stockMovements" m
                where m.type = 'adjustment' and m."orderId" is not null group by m."orderId", m."productId"
            ) t on t."orderId" = o.id where t.excess > 0`,
    },
    {
        figure: 'the number of bags',
        source: 'its lines',
        query: ofDispatch('d.bags', `sum(case when l.unit = 'bag' then g.quantity else 0 end)`),
    },
    {
        figure: 'the number of kg',
        source: 'its lines',
        query: ofDispatch('d.kg', `sum(case when l.unit = 'kg' then g.quantity else 0 end)`),
    },
    {
        figure: 'the weight',
        source: 'its lines',
        // An unknown weight counts as 0 on both sides.
        query: ofDispatch(
            'coalesce(d."weightKg", 0)',
            `case when count(*) = count(case when l.unit = 'kg' then 1 else l."bagWeightKg" end) then
                sum(case when l.unit = 'kg' then g.quantity else (g.quantity * l."bagWeightKg" + 50) / 100 end) end`,
        ),
    },
    {
        figure: 'the stock moved',
        source: 'its confirmed lines',
        query: movedBy(
            'receipt',
            `select r.id, l."productId", 0, coalesce(l."receivedQty", 0)
                from ${RECEIPT_LINES} where r.status = 'confirmed'`,
        ),
    },
    {
        figure: 'the subtotal',
        source: 'the lines',
        // Each line rounds half up. The limit on a subtotal keeps the product within a bigint.
        query: ofOrder(
            'o.subtotal',
            overLines('((l.quantity - l."freeQty") * (l."unitPrice" - l."unitDiscount") + 50) / 100'),
        ),
    },
    {
        figure: 'the total',
        source: 'the subtotal, discount and freight',
        query: ofOrder('o.total', 'o.subtotal - o.discount + o.freight'),
    },
    {figure: "a line's unit discount", source: 'its limits', query: within('l."unitDiscount"', 'l."unitPrice"')},
    {figure: "a line's free quantity", source: 'its limits', query: within('l."freeQty"', 'l.quantity')},
    {
        figure: "a line's agreed free quantity",
        source: 'its limits',
        query: within('l."agreedFreeQty"', 'l."agreedQty"'),
    },
    {
        figure: 'the count of products',
        source: 'its lines',
        query: `select p.id, ${named('p.name')}, p."productCount" as kept,
            (select count(*) from "priceListLines" l where l."priceListId" = p.id) as derived from "priceLists" p`,
        whole: true,
    },
    {figure: 'the number of bags ordered', source: 'the lines', query: ofOrder('o."orderedBags"', ordered('bag'))},
    {figure: 'the number of kg ordered', source: 'the lines', query: ofOrder('o."orderedKg"', ordered('kg'))},
    {figure: 'the number of bags left', source: 'the lines', query: ofOrder('o."remainingBags"', remainder('bag'))},
    {figure: 'the number of kg left', source: 'the lines', query: ofOrder('o."remainingKg"', remainder('kg'))},
    {
        figure: 'the stage of dispatch (0 none, 1 part, 2 all) in its status',
        source: 'the lines',
        query: ofOrder(
            `case o.status when 'dispatched' then 2 when 'partially_dispatched' then 1 else 0 end`,
            `select case when sum(quantity - "dispatchedQty") = 0 then 2 when sum("dispatchedQty") > 0 then 1 else 0 end
                from "orderLines" where "orderId" = o.id`,
        ),
        whole: true,
    },
    {
        figure: 'the revision',
        source: 'the timeline entries',
        query: ofOrder(
            'o.revision',
            `select 1 + count(*) from "timelineEntries" t where t."orderId" = o.id and t.revision > 1`,
        ),
        whole: true,
    },
    {
        figure: 'the last dispatch number',
        source: 'the dispatches, counted,',
        query: `select c.id, ${named(`c.name || ' in ' || d.year`)}, max(d.serial) as kept, count(*) as derived
            from dispatches d join companies c on c.id = d."companyId" group by c.id, c.name, d.year`,
        whole: true,
    },
    {
        figure: 'the count of open orders',
        source: 'the orders',
        query: overWarehouseOrders('openOrders', `case when ${OPEN} then 1 else 0 end`),
        whole: true,
    },
    // Numbers are unique, so they have no gaps when their count and the highest of them both equal the counter.
    ...['count(*)', 'max(serial)'].map((measure): Comparison => ({
        figure: 'the last order number',
        source: measure === 'count(*)' ? 'the orders, counted,' : 'the numbers in use',
        query: `select c.id, ${named(`c.name || ' in ' || t.year`)}, sum(t.kept) as kept, sum(t.derived) as derived from (
                select "companyId", year, serial as kept, 0 as derived from "orderCounters"
                union all select "companyId", year, 0, ${measure} from orders group by "companyId", year
            ) t join companies c on c.id = t."companyId" group by c.id, c.name, t.year`,
        whole: true,
    })),
];
