import {fill, launchAs, tap} from '../support/phone';
import {company} from '../support/world';

export async function launchIntoNewCustomer() {
    await launchAs(company.sales);
    await tap('Add customer');
    await fill({Name: 'Hill Poultry', Phone: '90000 11111', 'Village or town': 'Hilltop'});
}
