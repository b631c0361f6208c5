import {fireEvent, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {launchAs, meanwhile, openTab} from '../support/phone';
import {bookedOrder, fake, company, inNewWorld, starter} from '../support/world';

inNewWorld();

test("a list's end that is reached during a refetch still brings the next page", async () => {
    for (let count = 0; count < 30; count += 1) {
        await bookedOrder([starter, 1]);
    }
    await launchAs(company.sales);
    await openTab('Orders');
    const list = () => screen.UNSAFE_getAllByType(FlatList).at(-1);
    const refetch = fake.holdReply('listOrders');
    await meanwhile(() => bookedOrder([starter, 1]));
    await meanwhile(() => fireEvent(list(), 'endReached'));
    expect(list().props.data).toHaveLength(25);
    await meanwhile(refetch);
    expect(list().props.data).toHaveLength(31);
});
