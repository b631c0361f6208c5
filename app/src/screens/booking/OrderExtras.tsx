import {isPositive} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {TextBox} from '../../components/Fields';
import {Block} from '../../components/Layout';
import {Row} from '../../components/Row';
import {DayChoices} from '../../containers/DayChoices';
import {useWorkspace} from '../../hooks/useWorkspace';
import {dotted} from '../../utils/formats';
import {useFold} from './useFold';
import type {OrderForm} from './useOrderForm';

/** What most orders never use, folded into a row that shows whatever is set. */
export function OrderExtras({form}: {form: OrderForm}): ReactElement {
    const {draft, totals, change, errorAt} = form;
    const {money, date, symbol} = useWorkspace().formats;
    const fold = useFold(['discount', 'deliverOn', 'note'].some(errorAt));
    return (
        <>
            <Row
                title="Discount, freight, day, note"
                subtitle={dotted(
                    isPositive(totals.discount) && `${money(totals.discount)} off`,
                    draft.deliverOn && `Deliver ${date(draft.deliverOn)}`,
                    draft.note.trim(),
                )}
                cue={fold.cue}
                onPress={fold.toggle}
            />
            {fold.open && (
                <Block>
                    {draft.lines.length > 0 && (
                        <TextBox
                            label={`Discount (${symbol})`}
                            keypad="number"
                            value={draft.discount}
                            error={errorAt('discount')}
                            onChange={discount => change({discount})}
                        />
                    )}
                    <DayChoices
                        wrap
                        label="Delivery day"
                        none="Any day"
                        value={draft.deliverOn}
                        error={errorAt('deliverOn')}
                        onChange={deliverOn => change({deliverOn})}
                    />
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
