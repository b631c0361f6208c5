import {
    formatAmountForTyping,
    formatForTyping,
    isPositive,
    lineTotal,
    rateOf,
    unitName,
    weightOf,
} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FieldPair} from '../../components/FieldPair';
import {TextBox} from '../../components/Fields';
import {Glyph} from '../../components/Glyph';
import {Spread} from '../../components/Layout';
import {Tappable} from '../../components/Tappable';
import {Text} from '../../components/Text';
import {useFold} from '../../hooks/useFold';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {DraftLine} from '../../services/draft';
import {RADIUS, useColors} from '../../styles/theme';
import {countLine} from '../drafts/pricing';
import type {OrderForm} from './useOrderForm';

interface Props {
    form: OrderForm;
    line: DraftLine;
    onChange(line: DraftLine): void;
}

/** A line's rate, amount and weight. A tap on the rate opens it and the free quantity for typing. */
export function LineTerms({form, line, onChange}: Props): ReactElement {
    const {productName, unit, unitPrice} = line;
    const {money, measure, symbol} = useWorkspace().formats;
    const {primary} = useColors();
    const path = `lines.${form.draft.lines.indexOf(line)}`;
    const [rateError, freeError] = [form.errorAt(`${path}.unitDiscount`), form.errorAt(`${path}.freeQty`)];
    const faulty = !!(rateError ?? freeError);
    const fold = useFold(faulty);
    const counted = countLine(line);
    const weight = unit === 'bag' && weightOf(counted);
    const rate = `${money(rateOf(counted))} a ${unit}`;
    const price = isPositive(counted.unitDiscount) && money(unitPrice);
    const free = `Free ${unitName(unit)}`;
    return (
        <>
            <Spread>
                <Tappable
                    label={`Price of ${productName}: ${rate}${price ? `, in place of ${price}` : ''}`}
                    style={styles.price}
                    onPress={fold.toggle}>
                    {!!price && (
                        <Text color="muted" struck>
                            {price}
                        </Text>
                    )}
                    <Text kind="action" color="primary">
                        {rate}
                    </Text>
                    <Glyph name={fold.cue} size={20} color={primary} />
                </Tappable>
                <View style={styles.amount}>
                    <Text kind="strong">{money(lineTotal(counted))}</Text>
                    {!!weight && isPositive(weight) && (
                        <Text kind="note" color="muted">
                            {measure(weight, 'kg')}
                        </Text>
                    )}
                </View>
            </Spread>
            {fold.open && (
                <FieldPair>
                    <TextBox
                        label={`Rate (${symbol})`}
                        spoken={`Rate for ${productName}`}
                        keypad="number"
                        autoFocus={!faulty}
                        value={line.rate ?? formatAmountForTyping(rateOf(counted))}
                        error={rateError}
                        onChange={typed => onChange({...line, rate: typed})}
                    />
                    <TextBox
                        label={free}
                        spoken={`${free} of ${productName}`}
                        keypad="number"
                        value={line.free ?? formatForTyping(counted.freeQty)}
                        error={freeError}
                        onChange={typed => onChange({...line, free: typed})}
                    />
                </FieldPair>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    amount: {flexGrow: 1, alignItems: 'flex-end'},
    price: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        columnGap: 6,
        maxWidth: '100%',
        marginLeft: -8,
        marginVertical: -4,
        paddingHorizontal: 8,
        borderRadius: RADIUS,
    },
});
