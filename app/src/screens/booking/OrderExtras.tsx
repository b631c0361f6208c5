import {isPositive} from '@feed-erp/domain';
import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {Choices} from '../../components/Choices';
import {FieldFrame, TextBox} from '../../components/Fields';
import {Block} from '../../components/Layout';
import {Row} from '../../components/Row';
import {useToday} from '../../hooks/useToday';
import {useWorkspace} from '../../hooks/useWorkspace';
import {dotted} from '../../utils/formats';
import {useFold} from './useFold';
import type {OrderForm} from './useOrderForm';

/** Today and a week beyond it, so that every weekday is a tap away. */
const DAYS_OFFERED = 8;

function DeliveryDay({form: {draft, change, errorAt}}: {form: OrderForm}): ReactElement {
    const {formats} = useWorkspace();
    const today = DateTime.fromISO(useToday(), {zone: 'utc'});
    const coming = Array.from({length: DAYS_OFFERED}, (_, days) => today.plus({days}).toFormat('yyyy-MM-dd'));
    const days = [...new Set([...coming, draft.deliverOn ?? []].flat())].sort();
    return (
        <FieldFrame label="Delivery day" error={errorAt('deliverOn')}>
            <Choices
                flush
                wrap
                label="Delivery day"
                choices={[{value: '', label: 'Any day'}, ...days.map(day => ({value: day, label: formats.date(day)}))]}
                value={draft.deliverOn ?? ''}
                onChange={day => change({deliverOn: day || null})}
            />
        </FieldFrame>
    );
}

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
                    <DeliveryDay form={form} />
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
