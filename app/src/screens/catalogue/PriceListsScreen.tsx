import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Row} from '../../components/Row';
import {ItemList} from '../../containers/ItemList';
import {Screen} from '../../containers/Screen';
import {usePriceLists} from '../../hooks/usePriceLists';
import {useAppNavigation} from '../../navigation/routes';
import {counted} from '../../utils/formats';

const EMPTY = {
    title: 'No price lists yet',
    hint: "Add one for dealers who pay less than the price, then choose it on each customer's form.",
};

export function PriceListsScreen(): ReactElement {
    const {navigate} = useAppNavigation();
    const read = usePriceLists();
    return (
        <Screen
            title="Price lists"
            read={read}
            footer={<Button label="Add price list" icon="plus" onPress={() => navigate('PriceListForm')} />}>
            <ItemList read={read} empty={EMPTY}>
                {({id, name, productCount}) => (
                    <Row
                        title={name}
                        subtitle={counted(productCount, 'product')}
                        onPress={() => navigate('PriceListForm', {id})}
                    />
                )}
            </ItemList>
        </Screen>
    );
}
