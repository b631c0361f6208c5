import {newPriceList, type PriceList, type Product} from '@feed-erp/domain';
import {type ReactElement, useMemo, useState} from 'react';
import {useController} from 'react-hook-form';
import {Button} from '../../components/Button';
import {TextField} from '../../components/Fields';
import {Block, EmptyBox} from '../../components/Layout';
import {SearchBox} from '../../components/SearchBox';
import {SpellingNotice} from '../../components/SpellingNotice';
import {ActionButton} from '../../containers/ActionButton';
import {FormScreen} from '../../containers/FormScreen';
import {Loaded} from '../../containers/Loaded';
import {productWords} from '../../containers/ProductPicker';
import {useAll, useRead} from '../../hooks/useRead';
import {useSearch} from '../../hooks/useSearch';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';
import type {RouteProps} from '../../navigation/routes';
import {ListedProduct} from './ListedProduct';
import {linesOf, listedRates, type TypedRates} from './listedRates';

const PRODUCTS_AT_A_TIME = 15;
const named = newPriceList.pick({name: true});

function Form({title, products, list}: {title: string; products: Product[]; list?: PriceList}): ReactElement {
    const {formats} = useWorkspace();
    const [text, setText] = useState('');
    const [count, setCount] = useState(PRODUCTS_AT_A_TIME);
    const form = useWriteForm({
        endpoint: list ? 'changePriceList' : 'createPriceList',
        subject: list?.id,
        values: {name: list?.name ?? '', lines: {} as TypedRates},
        schema: named,
        extraInput: (): object => ({lines: linesOf(rates), expectedRevision: list?.revision}),
        label: ({name}) => (list ? `changes to ${name}` : `new price list ${name}`),
    });
    const {value: typed, onChange} = useController({control: form.form.control, name: 'lines'}).field;
    const rates = listedRates(list, products, typed, formats);

    const listedFirst = useMemo(() => {
        const listed = new Set(list?.lines.map(line => line.productId));
        return [...new Set([...products.filter(({id}) => listed.has(id)), ...products.filter(each => !each.archived)])];
    }, [list, products]);
    const found = useSearch(listedFirst, productWords, text);
    const faulty = products.filter(({id}) => rates.get(id)?.fault);
    const shown = [...new Set([...(found?.slice(0, count) ?? []), ...faulty])];

    return (
        <FormScreen
            title={title}
            form={faulty[0] ? {...form, fault: `Check the rate of ${faulty[0].name}.`} : form}
            submitLabel="Save price list">
            <Block>
                <TextField name="name" label="Name" autoFocus={!list} />
            </Block>
            <SearchBox label="Search products" onChange={setText} />
            <SpellingNotice correctedFrom={found?.correctedFrom} />
            {shown.length === 0 && !!text && <EmptyBox title="No product matches" hint="Try fewer letters." />}
            {shown.map(product => (
                <ListedProduct
                    key={product.id}
                    product={product}
                    listed={rates.get(product.id)}
                    typed={typed[product.id]}
                    onChange={rate => onChange({...typed, [product.id]: rate})}
                />
            ))}
            <Block>
                {found && found.length > count && (
                    <Button
                        label="Show more products"
                        look="bare"
                        onPress={() => setCount(count + PRODUCTS_AT_A_TIME)}
                    />
                )}
                {list && (
                    <ActionButton
                        label="Delete price list"
                        endpoint="deletePriceList"
                        input={{id: list.id}}
                        describes={`deletion of ${list.name}`}
                        warning={{title: `Delete ${list.name}?`, text: 'This cannot be undone.'}}
                        onSaved={form.close}
                    />
                )}
            </Block>
        </FormScreen>
    );
}

export function PriceListFormScreen({route: {params}}: RouteProps<'PriceListForm'>): ReactElement {
    const title = params ? 'Edit price list' : 'Add price list';
    const products = useAll('listProducts', {});
    const list = useRead('getPriceList', params ?? null);
    return (
        <Loaded title={title} modal reads={[products, ...(params ? [list] : [])]}>
            {() => <Form title={title} products={products.data ?? []} list={list.data} />}
        </Loaded>
    );
}
