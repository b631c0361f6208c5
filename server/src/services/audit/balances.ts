import {type Comparison, named, ofOrder, overWarehouseOrders} from './comparison';

const BILL = `case when o.status = 'cancelled' then 0 else o.total end`;
const aboveZero = (figure: string): string => `case when ${figure} > 0 then ${figure} else 0 end`;
const BALANCE_DUE = aboveZero(`${BILL} - o."paidAmount"`);
const REFUND_DUE = aboveZero(`o."paidAmount" - ${BILL}`);

const total = (each: string, rows: string): string => `coalesce((select sum(${each}) from ${rows}), 0)`;
const overTheirOrders = (each: string): string => total(each, 'orders o where o."customerId" = c.id');
const overTheirPayments = (each: string): string =>
    total(each, 'payments p where p."customerId" = c.id and p."reversedAt" is null');
const allocated = (side: string, id: string): string => total('a.amount', `allocations a where a."${side}" = ${id}`);

/** What is due on a customer's opening balance and refunds. */
const OTHER_DUES = `${aboveZero('c."openingUnallocated"')} + ${overTheirPayments(aboveZero('-p.unallocated'))}`;
const ADVANCES = `${aboveZero('-c."openingUnallocated"')} + ${overTheirPayments(aboveZero('p.unallocated'))}`;
const OWED = 'c.outstanding - c.credit';

function ofCustomer(kept: string, derived: string): string {
    return `select c.id, ${named('c.name')}, ${kept} as kept, ${derived} as derived from customers c`;
}

function ofCompany(kept: string, each: string): string {
    return `select r.id, ${named('r.name')}, coalesce(t."${kept}", 0) as kept,
        ${total(each, 'customers c where c."companyId" = r.id')} as derived
        from companies r left join "accountTotals" t on t."companyId" = r.id`;
}

export const BALANCE_COMPARISONS: Comparison[] = [
    {
        figure: 'the paid amount',
        source: 'the payments',
        query: ofOrder('o."paidAmount"', allocated('debtId', 'o.id')),
    },
    {
        figure: 'the unallocated part of a payment',
        source: 'its allocations',
        query: `select p.id, ${named('c.name')}, p.unallocated as kept,
            case when p."reversedAt" is null then p.amount else 0 end
                - ${allocated('moneyId', 'p.id')} + ${allocated('debtId', 'p.id')} as derived
            from payments p join customers c on c.id = p."customerId"`,
    },
    {
        figure: 'what is left of the opening balance',
        source: 'its allocations',
        query: ofCustomer(
            'c."openingUnallocated"',
            `c."openingBalance" - ${allocated('debtId', 'c.id')} + ${allocated('moneyId', 'c.id')}`,
        ),
    },
    {
        figure: 'the unpaid mark',
        source: 'the total and payments',
        query: ofOrder('o.owing', `case when ${BALANCE_DUE} > 0 then 1 else 0 end`),
        whole: true,
    },
    {
        figure: 'the outstanding balance',
        source: 'the dues',
        query: ofCustomer('c.outstanding', `${overTheirOrders(BALANCE_DUE)} + ${OTHER_DUES}`),
    },
    {
        figure: 'the credit',
        source: 'the overpaid orders and advances',
        query: ofCustomer('c.credit', `${overTheirOrders(REFUND_DUE)} + ${ADVANCES}`),
    },
    {
        figure: 'what is owed',
        source: 'the opening balance, orders, refunds and payments',
        query: ofCustomer(OWED, `c."openingBalance" + ${overTheirOrders(BILL)} - ${overTheirPayments('p.amount')}`),
    },
    {
        figure: 'what is owed',
        source: "the statement's rows",
        query: ofCustomer(OWED, total('s.amount', '"statementEntries" s where s."customerId" = c.id')),
    },
    {
        figure: 'the length of the statement',
        source: 'its rows',
        query: ofCustomer(
            'c."statementLength"',
            '(select count(*) from "statementEntries" s where s."customerId" = c.id)',
        ),
        whole: true,
    },
    {
        figure: 'a balance on the statement',
        source: 'the rows up to it',
        query: `select c.id, ${named('c.name')}, s.balance as kept, s.amount + coalesce(earlier.balance, 0) as derived
            from "statementEntries" s join customers c on c.id = s."customerId"
            left join "statementEntries" earlier on earlier."customerId" = s."customerId" and earlier.serial = s.serial - 1`,
    },
    {figure: 'what is due apart from orders', source: 'the customers', query: ofCompany('otherDues', OTHER_DUES)},
    {figure: 'the total credit', source: 'the customers', query: ofCompany('credit', 'c.credit')},
    {
        figure: 'the unpaid balance',
        source: 'the orders',
        query: overWarehouseOrders('unpaidBalance', BALANCE_DUE),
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
