import {type Comparison, named, ofOrder, overOrders} from './comparison';

const BALANCE_DUE = `case when o.status <> 'cancelled' and o.total > o."paidAmount" then o.total - o."paidAmount" else 0 end`;

export const ACCOUNT_COMPARISONS: Comparison[] = [
    {
        figure: 'the paid amount',
        source: 'the payments',
        query: ofOrder('o."paidAmount"', 'select sum(amount) from payments where "orderId" = o.id'),
    },
    {
        figure: 'the unpaid mark',
        source: 'the total and payments',
        query: ofOrder('o.owing', `case when ${BALANCE_DUE} > 0 then 1 else 0 end`),
        whole: true,
    },
    {
        figure: 'the outstanding balance',
        source: 'the orders',
        query: overOrders('customers', 'customerId', 'outstanding', BALANCE_DUE),
    },
    {
        figure: 'the unpaid balance',
        source: 'the orders',
        query: overOrders('warehouses', 'warehouseId', 'unpaidBalance', BALANCE_DUE),
    },
    {
        figure: 'the directory revision',
        source: 'the logged changes',
        query: `select c.id, ${named('c.name')}, c.revision as kept, coalesce(t.latest, 0) as derived from customers c
            left join (select "customerId", max(revision) as latest from "customerChanges" group by 1) t
            on t."customerId" = c.id`,
        whole: true,
    },
];
