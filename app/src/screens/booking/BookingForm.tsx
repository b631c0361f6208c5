import {type DirectoryEntry, isPositive, totalWeight} from '@feed-erp/domain';
import type {ReactElement, ReactNode} from 'react';
import {Choices} from '../../components/Choices';
import {Block, Facts} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {WriteFrame} from '../../containers/FormScreen';
import {useWorkspace} from '../../hooks/useWorkspace';
import {isStarted} from '../../services/draft';
import {countLine, describeTotal} from '../drafts/pricing';
import {BookingCustomer} from './BookingCustomer';
import {BookingLines} from './BookingLines';
import {DispatchedLines} from './DispatchedLines';
import {OrderExtras} from './OrderExtras';
import type {OrderForm} from './useOrderForm';

interface Props {
    form: OrderForm;
    title: string;
    submitLabel: string;
    disabled?: boolean;
    actions?: ReactNode;
    /** Above the fields. */
    notice?: ReactNode;
    /** The product whose quantity is ready for typing over. */
    focusedId?: string;
    /** The goods have all gone, so the quantities and the day stay as they are. */
    billOnly?: boolean;
    onChooseCustomer?(customer: DirectoryEntry): void;
}

function Fault({text}: {text?: string}): ReactElement | null {
    return text ? <Notice strip tone="wrong" text={text} /> : null;
}

function Warehouses({form: {offer, mayMove, change}}: {form: OrderForm}): ReactElement | null {
    const {warehouseId, warehouses} = offer;
    return mayMove && warehouses.choices.some(({value}) => value !== warehouseId) ? (
        <Choices
            wrap
            label="Warehouse"
            choices={warehouses.choices}
            value={warehouseId}
            onChange={id => change({warehouseId: id})}
        />
    ) : null;
}

/** The one form of an order, for booking it and for changing it. */
export function BookingForm(props: Props): ReactElement {
    const {form, title, submitLabel, disabled, actions, notice, focusedId, billOnly, onChooseCustomer} = props;
    const {draft, offer, totals, errorAt} = form;
    const {formats} = useWorkspace();
    const weight = totalWeight(draft.lines.map(countLine));
    return (
        <WriteFrame
            title={title}
            read={offer.stock}
            actions={actions}
            write={form.write}
            failure={form.failure}
            footer={<Facts facts={[{label: 'Total', value: describeTotal(totals, formats), strong: true}]} />}
            button={{label: submitLabel, disabled, onPress: form.submit}}>
            {notice}
            <BookingCustomer customer={draft.customer} detail={offer.customer} onChoose={onChooseCustomer} />
            <Fault text={offer.customerDeleted ? errorAt('customerId') : undefined} />
            <Warehouses form={form} />
            <Fault text={offer.warehouseDeactivated ? errorAt('warehouseId') : undefined} />
            {billOnly ? <DispatchedLines form={form} /> : <BookingLines form={form} focusedId={focusedId} />}
            {(!!form.order || isStarted(draft)) && <OrderExtras form={form} billOnly={billOnly} />}
            {draft.lines.length > 0 && (
                <Block>
                    <Facts
                        facts={[
                            weight !== null &&
                                isPositive(weight) && {label: 'Weight', value: formats.measure(weight, 'kg')},
                            totals.subtotal !== totals.total && {
                                label: 'Subtotal',
                                value: formats.money(totals.subtotal),
                            },
                        ]}
                    />
                </Block>
            )}
        </WriteFrame>
    );
}
