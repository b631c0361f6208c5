import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyBox} from '../../components/Layout';
import {useRead} from '../../hooks/useRead';
import {useAppNavigation} from '../../navigation/routes';

/** For a company that has booked nothing yet: the first thing still missing on the way to an order. */
export function NextStep(): ReactElement | null {
    const navigation = useAppNavigation();
    const isNew = useRead('listOrders', {limit: 1}).data?.items.length === 0;
    const first = isNew ? {limit: 1} : null;
    const steps = [
        {
            found: useRead('listProducts', first).data,
            title: 'Next: add your products',
            hint: 'Each feed that you sell, with its price.',
            label: 'Add product',
            onPress: () => navigation.navigate('ProductForm'),
            imports: 'products' as const,
        },
        {
            found: useRead('listReceipts', first && {...first, status: 'confirmed'}).data,
            title: 'Next: enter your stock',
            hint: 'What is in the warehouse now goes in as an unplanned receipt.',
            label: 'Enter stock',
            onPress: () => navigation.navigate('NewReceipt', {unplanned: true}),
            imports: 'products' as const,
        },
        {
            found: useRead('listCustomers', first).data,
            title: 'Next: add a customer',
            hint: 'Or invite a Sales Executive from Team, who adds their own.',
            label: 'Add customer',
            onPress: () => navigation.navigate('NewCustomer'),
            imports: 'customers' as const,
        },
        {
            found: undefined,
            title: 'Next: book the first order',
            hint: 'Your staff join with a code that you make in Team.',
            label: 'New order',
            onPress: () => navigation.navigate('NewOrder'),
        },
    ];
    const step = steps.find(({found}) => !found?.items.length);
    const known = step && (step.found || step === steps.at(-1));
    const kind = step?.imports;
    return isNew && known ? (
        <EmptyBox
            title={step.title}
            hint={step.hint}
            action={
                <>
                    <Button label={step.label} onPress={step.onPress} />
                    {kind && (
                        <Button
                            label="Import from a spreadsheet"
                            look="outlined"
                            onPress={() => navigation.navigate('Import', {kind})}
                        />
                    )}
                </>
            }
        />
    ) : null;
}
