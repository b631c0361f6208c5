import {formatAmountForTyping, isPositive, least, type Product, productNote, subtract, ZERO} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {FieldPair} from '../../components/FieldPair';
import {TextBox} from '../../components/Fields';
import {Block} from '../../components/Layout';
import {Row} from '../../components/Row';
import {useFold} from '../../hooks/useFold';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {ListedRate, TypedRate} from './listedRates';

interface Props {
    product: Product;
    listed?: ListedRate;
    typed?: TypedRate;
    onChange(typed: TypedRate): void;
}

/** A product on a price list. A tap opens its rate and its amount off, and typing either fills in the other. */
export function ListedProduct({product, listed, typed, onChange}: Props): ReactElement {
    const {name, price} = product;
    const {money, symbol} = useWorkspace().formats;
    const fold = useFold(!!listed?.fault);
    const off = least(listed?.unitDiscount ?? ZERO, price);
    const figures = {off, rate: subtract(price, off)};

    function box(field: TypedRate['field'], label: string): ReactElement {
        const own = typed?.field === field;
        return (
            <TextBox
                label={`${label} (${symbol})`}
                spoken={`${label} for ${name}`}
                keypad="number"
                autoFocus={field === 'rate' && !listed?.fault}
                value={own ? typed.text : formatAmountForTyping(figures[field])}
                error={own ? listed?.fault : undefined}
                onChange={text => onChange({field, text})}
            />
        );
    }

    return (
        <>
            <Row
                title={name}
                subtitle={productNote(product)}
                figure={money(figures.rate)}
                {...(isPositive(off) && {expected: money(price), caption: `${money(off)} off`})}
                cue={fold.cue}
                onPress={fold.toggle}
            />
            {fold.open && (
                <Block>
                    <FieldPair>
                        {box('rate', 'Rate')}
                        {box('off', 'Amount off')}
                    </FieldPair>
                </Block>
            )}
        </>
    );
}
