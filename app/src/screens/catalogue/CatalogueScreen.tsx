import {productNote} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {Spread} from '../../components/Layout';
import {ItemList} from '../../containers/ItemList';
import {productWords} from '../../containers/ProductPicker';
import {Row} from '../../components/Row';
import {Screen} from '../../containers/Screen';
import {SearchBox} from '../../components/SearchBox';
import {useAll} from '../../hooks/useRead';
import {useSearch} from '../../hooks/useSearch';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {ARCHIVED_TAG} from '../../utils/labels';

export function CatalogueScreen(): ReactElement {
    const {formats} = useWorkspace();
    const navigation = useAppNavigation();
    const [text, setText] = useState('');
    const read = useAll('listProducts', {});
    const data = useSearch(read.data, productWords, text);
    const empty = text
        ? {title: 'No product matches', hint: 'Try fewer letters.'}
        : {title: 'No products in catalogue', hint: 'Add each feed that you sell, with its price.'};
    return (
        <Screen
            title="Catalogue"
            read={read}
            footer={
                <Spread>
                    <Button
                        label="Price lists"
                        look="outlined"
                        grow
                        onPress={() => navigation.navigate('PriceLists')}
                    />
                    <Button label="Add product" icon="plus" grow onPress={() => navigation.navigate('ProductForm')} />
                </Spread>
            }>
            <SearchBox label="Search name or SKU" onChange={setText} />
            <ItemList read={{...read, data, correctedFrom: data?.correctedFrom, key: text}} empty={empty}>
                {product => (
                    <Row
                        title={product.name}
                        subtitle={productNote(product)}
                        tags={[product.archived && ARCHIVED_TAG]}
                        figure={formats.money(product.price)}
                        caption={`a ${product.unit}`}
                        onPress={() => navigation.navigate('ProductForm', {product})}
                    />
                )}
            </ItemList>
        </Screen>
    );
}
