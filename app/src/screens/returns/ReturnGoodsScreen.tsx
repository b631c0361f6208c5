import {
    canReturn,
    exceeds,
    hasGoodsOut,
    isPositive,
    type OrderDetail,
    type OrderLine,
    productNote,
    readTypedNumber,
    RETURN_DAYS,
    unitName,
    ZERO,
} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {Button} from '../../components/Button';
import {TextField} from '../../components/Fields';
import {FooterScroll} from '../../components/FooterScroll';
import {Block, SectionHeader} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {FormScreen} from '../../containers/FormScreen';
import {Loaded} from '../../containers/Loaded';
import {OrderHeading} from '../../containers/OrderHeading';
import {QuantityField} from '../../containers/QuantityField';
import {useBeforeWrite} from '../../hooks/useBeforeWrite';
import {useOrder} from '../../hooks/useOpenOrders';
import {useToldApart} from '../../hooks/useToldApart';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm} from '../../hooks/useWriteForm';
import type {RouteProps} from '../../navigation/routes';
import {dotted} from '../../utils/formats';
import {OrderChanges} from '../orders/OrderChanges';
import {returnSummary} from './returnSummary';

const TITLE = 'Return goods';

type LineValues = Record<'orderLineId' | 'quantity' | 'damagedQty', string>;

/** A line for each product that is out, keeping what was typed for it. */
function linesOut(order: OrderDetail, typed: LineValues[] = []): LineValues[] {
    return order.lines
        .filter(line => isPositive(line.dispatchedQty))
        .map(({id}) => typed.find(each => each.orderLineId === id) ?? {orderLineId: id, quantity: '0', damagedQty: ''});
}

function Line({line, typed, name}: {line: OrderLine; typed: LineValues; name: string}): ReactElement {
    const {productName, unit, dispatchedQty: out} = line;
    const {quantity, measure} = useWorkspace().formats;
    return (
        <QuantityField
            name={`${name}.quantity`}
            productName={productName}
            unit={unit}
            detail={dotted(`${measure(out, unit)} went out`, productNote(line))}>
            {(back = ZERO, fill) => (
                <>
                    {exceeds(back, out) && <Notice tone="wrong" text={`Only ${measure(out, unit)} went out`} />}
                    {back !== out && (
                        <Button
                            label={`All ${quantity(out)}`}
                            spoken={`All ${quantity(out)} of ${productName}`}
                            look="outlined"
                            onPress={() => fill(out)}
                        />
                    )}
                    {(isPositive(back) || typed.damagedQty !== '') && (
                        <TextField
                            name={`${name}.damagedQty`}
                            label={`Damaged ${unitName(unit)} of ${productName}`}
                            keypad="number"
                            hint="How much of it cannot be sold. That part is written off."
                        />
                    )}
                </>
            )}
        </QuantityField>
    );
}

function Form({current}: {current: OrderDetail}): ReactElement {
    const tellApart = useToldApart();
    const order = useBeforeWrite(tellApart(current), 'returnGoods', current.id);
    const {member, formats} = useWorkspace();
    const [seenRevision, setSeenRevision] = useState(order.revision);
    const changed = order.revision > seenRevision;
    const allowed = canReturn(member, order, new Date());
    const form = useWriteForm({
        endpoint: 'returnGoods',
        subject: order.id,
        values: {lines: linesOut(order), reason: ''},
        extraInput: () => ({expectedRevision: seenRevision}),
        label: () => `return on ${order.number}`,
        review: input => returnSummary(order, input, formats),
        blocked: changed || !allowed,
    });
    const {control, getValues, reset} = form.form;
    const lines = useWatch({control, name: 'lines'}).flatMap((typed, index) => {
        const line = order.lines.find(({id}) => id === typed.orderLineId);
        return line ? [{line, typed, name: `lines.${index}`}] : [];
    });
    const tooMuch = lines.some(({line, typed}) =>
        exceeds(readTypedNumber(typed.quantity).value ?? ZERO, line.dispatchedQty),
    );

    function carryOn(): void {
        form.write.clearProblem();
        reset({...getValues(), lines: linesOut(order, getValues('lines'))}, {keepDefaultValues: true});
        setSeenRevision(order.revision);
    }

    const refusal = hasGoodsOut(order.lines)
        ? `After ${RETURN_DAYS} days, only an Administrator can record a return.`
        : 'Nothing is out on this order.';
    return (
        <FormScreen
            title={TITLE}
            form={tooMuch && !form.blocked ? {...form, blocked: true, fault: 'More is entered than went out.'} : form}
            submitLabel="Review return"
            footer={
                (changed || !allowed) && (
                    <>
                        <FooterScroll>
                            <OrderChanges order={order} seenRevision={seenRevision} />
                        </FooterScroll>
                        {allowed ? (
                            <Button label="Carry on" look="outlined" onPress={carryOn} />
                        ) : (
                            <Notice tone="wrong" text={refusal} />
                        )}
                    </>
                )
            }>
            <OrderHeading order={order} />
            <SectionHeader title="How much came back?" />
            {lines.map(each => (
                <Line key={each.name + each.line.id} {...each} />
            ))}
            <Block>
                <TextField name="reason" label="Reason" keypad="sentence" />
            </Block>
        </FormScreen>
    );
}

export function ReturnGoodsScreen({route: {params}}: RouteProps<'ReturnGoods'>): ReactElement {
    return (
        <Loaded title={TITLE} modal reads={[useOrder(params.id)]}>
            {order => <Form current={order} />}
        </Loaded>
    );
}
