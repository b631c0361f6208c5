import {expect, test} from './support/fixtures';
import {NARROW} from './support/layout';

test('an arrow leads to the filters that run off the edge, and a row that fits has none', async ({
    company,
    phoneOf,
}) => {
    const sales = await phoneOf(company.sales, NARROW);
    const chip = name => sales.page.getByRole('radio', {name, exact: true});
    await sales.open('Orders');
    await expect(chip('Booked')).not.toBeInViewport();
    await sales.tap('More choices of Filter');
    await expect(chip('Booked')).toBeInViewport();
    await sales.choose('Cancelled');
    await sales.tap('First choices of Filter');
    await expect(chip('All')).toBeInViewport();
    await sales.open('Payments');
    await expect(sales.page.getByRole('radiogroup', {name: 'Collected by'})).toBeVisible();
    await expect(sales.button(/choices of/)).toHaveCount(0);
});
