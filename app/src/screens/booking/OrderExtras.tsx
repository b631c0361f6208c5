import {isPositive} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {FieldPair} from '../../components/FieldPair';
import {TextBox} from '../../components/Fields';
import {Block} from '../../components/Layout';
import {Row} from '../../components/Row';
import {DayChoices} from '../../containers/DayChoices';
import {useFold} from '../../hooks/useFold';
import {useWorkspace} from '../../hooks/useWorkspace';
import {dotted} from '../../utils/formats';
import type {OrderForm} from './useOrderForm';

/** What most orders never use, folded into a row that shows whatever is set. */
export function OrderExtras({form, billOnly}: {form: OrderForm; billOnly?: boolean}): ReactElement {
    const {draft, totals, change, errorAt} = form;
    const {money, date, symbol} = useWorkspace().formats;
    const fold = useFold(['discount', 'freight', 'deliverOn', 'note'].some(errorAt));
    const amountBox = (field: 'discount' | 'freight', label: string): ReactElement => (
        <TextBox
            label={`${label} (${symbol})`}
            keypad="number"
            value={draft[field] ?? ''}
            error={errorAt(field)}
            onChange={typed => change({[field]: typed})}
        />
    );
    return (
        <>
            <Row
                title={billOnly ? 'Discount, freight, note' : 'Discount, freight, day, note'}
                subtitle={dotted(
                    isPositive(totals.discount) && `${money(totals.discount)} off`,
                    isPositive(totals.freight) && `${money(totals.freight)} freight`,
                    !billOnly && draft.deliverOn && `Deliver ${date(draft.deliverOn)}`,
                    draft.note.trim(),
                )}
                cue={fold.cue}
                onPress={fold.toggle}
            />
            {fold.open && (
                <Block>
                    {(!!form.order || draft.lines.length > 0) && (
                        <FieldPair>
                            {amountBox('discount', 'Discount')}
                            {amountBox('freight', 'Freight')}
                        </FieldPair>
                    )}
                    {!billOnly && (
                        <DayChoices
                            wrap
                            label="Delivery day"
                            none="Any day"
                            value={draft.deliverOn}
                            error={errorAt('deliverOn')}
                            onChange={deliverOn => change({deliverOn})}
                        />
                    )}
                    <TextBox
                        label="Note for the warehouse"
                        keypad="sentence"
                        value={draft.note}
                        error={errorAt('note')}
                        onChange={note => change({note})}
                    />
                </Block>
            )}
        </>
    );
}
