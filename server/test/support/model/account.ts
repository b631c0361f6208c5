import {type Order, sumOf, totalOf} from './records';

/** Money of the customer's: a payment, or an opening balance below 0. */
export interface Fund {
    id: string;
    amount: number;
    reversed: boolean;
}

export interface Refund extends Fund {
    refund: true;
}

type Debt = Order | Refund | 'opening';

/** A customer's account. Each list is kept oldest first. */
export class Account {
    opening = 0;
    readonly orders: Order[] = [];
    readonly payments: (Fund | Refund)[] = [];
    private readonly openingAdvance: Fund = {id: 'opening', amount: 0, reversed: false};
    private readonly funds = [this.openingAdvance];
    private readonly debts: Debt[] = ['opening'];
    private readonly sourcesOfCredit: (Fund | Order)[] = [this.openingAdvance];
    /** What each fund pays of each debt. */
    private parts: {fund: Fund; debt: Debt; amount: number}[] = [];

    /** The identity that the rules give, which does not depend on what pays for what. */
    owed() {
        const standing = this.payments.filter(payment => !payment.reversed);
        return (
            this.opening +
            sumOf(this.orders, order => (order.cancelled ? 0 : totalOf(order))) +
            sumOf(standing, payment => ('refund' in payment ? payment.amount : -payment.amount))
        );
    }

    paid = (debt: Debt) => sumOf(this.parts, part => (part.debt === debt ? part.amount : 0));
    due = (debt: Debt) => Math.max(0, this.billed(debt) - this.paid(debt));
    overpaid = (debt: Debt) => Math.max(0, this.paid(debt) - this.billed(debt));
    outstanding = () => sumOf(this.debts, this.due);
    dues = () => this.debts.map(this.due).filter(due => due > 0);
    credit = () => sumOf(this.debts, this.overpaid) + sumOf(this.funds, fund => this.advance(fund));

    book(order: Order) {
        this.orders.push(order);
        this.debts.push(order);
        this.sourcesOfCredit.push(order);
    }

    /** On an order, or with none from the customer. */
    pay(id: string, amount: number, order?: Order) {
        const fund = {id, amount, reversed: false};
        [this.payments, this.funds, this.sourcesOfCredit].forEach(list => list.push(fund));
        if (order) {
            this.parts.push({fund, debt: order, amount});
        } else {
            this.useCredit();
        }
    }

    useCredit() {
        this.debts.forEach(debt => this.payFromCredit(debt));
    }

    refund(id: string, amount: number) {
        const refund: Refund = {id, amount, reversed: false, refund: true};
        this.payments.push(refund);
        this.debts.push(refund);
        this.payFromCredit(refund);
    }

    reverse(payment: Fund) {
        payment.reversed = true;
        this.parts = this.parts.filter(part => part.fund !== payment && part.debt !== payment);
    }

    /** What was paid beyond a lower balance is an advance, and a lower advance comes off the newest that it paid. */
    setOpening(balance: number) {
        this.opening = balance;
        this.openingAdvance.amount = Math.max(0, -balance);
        this.excessOn('opening').forEach(({part, amount}) => (part.amount -= amount));
        for (const debt of this.debts.toReversed()) {
            for (const part of this.parts.filter(each => each.debt === debt && each.fund === this.openingAdvance)) {
                part.amount -= Math.min(part.amount, Math.max(0, -this.advance(this.openingAdvance)));
            }
        }
    }

    private billed(debt: Debt) {
        if (debt === 'opening') {
            return Math.max(0, this.opening);
        }
        if ('refund' in debt) {
            return debt.reversed ? 0 : debt.amount;
        }
        return debt.cancelled ? 0 : totalOf(debt);
    }

    private advance(fund: Fund) {
        return fund.reversed ? 0 : fund.amount - sumOf(this.parts, part => (part.fund === fund ? part.amount : 0));
    }

    /** An overpaid debt gives up its newest payment first. */
    private excessOn(debt: Debt) {
        let left = this.overpaid(debt);
        const parts = left ? this.parts.filter(part => part.debt === debt) : [];
        return parts
            .sort((a, b) => this.funds.indexOf(b.fund) - this.funds.indexOf(a.fund))
            .map(part => {
                const amount = Math.min(left, part.amount);
                left -= amount;
                return {part, amount};
            });
    }

    /** The oldest credit goes first, and what is over on an order is as old as the order. */
    private payFromCredit(debt: Debt) {
        let left = this.due(debt);
        const take = (fund: Fund, most: number) => {
            const amount = Math.min(left, most);
            left -= amount;
            if (amount) {
                this.parts.push({fund, debt, amount});
            }
            return amount;
        };
        for (const source of left ? this.sourcesOfCredit : []) {
            if ('lines' in source) {
                this.excessOn(source).forEach(({part, amount}) => (part.amount -= take(part.fund, amount)));
            } else {
                take(source, this.advance(source));
            }
        }
    }
}
