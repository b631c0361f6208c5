import {type FieldError, isPositive, totalWeight} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {IconButton} from '../../components/Button';
import {TextBox} from '../../components/Fields';
import {WriteFrame} from '../../containers/FormScreen';
import {Block, Facts} from '../../components/Layout';
import {useAsk} from '../../components/Questions';
import {WarehouseChoices} from '../../containers/WarehouseChoices';
import {useRead} from '../../hooks/useRead';
import {useWarehouses} from '../../hooks/useWarehouses';
import {useWorkspace} from '../../hooks/useWorkspace';
import {BLANK_DRAFT, type Draft} from '../../services/draft';
import {BookingCustomer} from './BookingCustomer';
import {BookingLines} from './BookingLines';
import {countLine, draftTotals} from './pricing';
import {useBooking} from './useBooking';
import {useOffer} from './useOffer';

function summarise({path, message}: FieldError, {lines}: Draft): string {
    const [field, index] = path.split('.');
    const line = lines[Number(index)];
    const unchosen = {customerId: 'Choose the customer.', warehouseId: 'Choose the warehouse.'}[field as string];
    return unchosen ?? (line ? `Quantity of ${line.productName}: ${message}` : message);
}

export function BookingForm(): ReactElement {
    const {draft, formats} = useWorkspace();
    const {money, measure} = formats;
    const current = useStore(draft);
    const {customer, lines, discount} = current;
    const ask = useAsk();
    // A device that has booked nothing yet starts from the warehouse that last served this customer.
    const lastOrder = useRead(
        'listOrders',
        customer && !current.warehouseId ? {customerId: customer.id, limit: 1} : null,
    );
    const warehouseId = useWarehouses(lastOrder.data?.items[0]?.warehouseId).currentId;
    const detail = useRead('getCustomer', customer && {id: customer.id}).data;
    const {write, errors, book} = useBooking(warehouseId);
    const offer = useOffer(warehouseId, detail, write.problem);
    const totals = draftTotals(current);
    const weight = totalWeight(lines.map(countLine));

    function change(changes: Partial<Draft>): void {
        // A keyboard can still reach a held form, and the draft must stay what was sent.
        if (!write.pending) {
            write.clearProblem();
            draft.setState(changes);
        }
    }

    async function discard(): Promise<void> {
        if (await ask({title: 'Discard this order?', confirm: 'Discard', dismiss: 'Keep editing', danger: true})) {
            change(BLANK_DRAFT);
        }
    }

    return (
        <WriteFrame
            title="New order"
            read={offer.stock}
            actions={
                lines.length > 0 &&
                !write.pending && <IconButton label="Discard this order" icon="trash-can-outline" onPress={discard} />
            }
            write={write}
            failure={errors[0] && summarise(errors[0], current)}
            footer={<Facts facts={[{label: 'Total', value: money(totals.total), strong: true}]} />}
            button={{label: 'Book order', onPress: book}}>
            <BookingCustomer customer={customer} detail={detail} onChoose={chosen => change({customer: chosen})} />
            <WarehouseChoices value={warehouseId} onChange={id => change({warehouseId: id})} />
            <BookingLines
                offer={offer}
                errors={errors}
                onChange={changed => change({lines: changed, warehouseId: warehouseId ?? null})}
            />
            {lines.length > 0 && (
                <Block flush>
                    <TextBox
                        label={`Discount (${formats.symbol})`}
                        keypad="number"
                        value={discount}
                        error={errors.find(({path}) => path === 'discount')?.message}
                        onChange={typed => change({discount: typed})}
                    />
                    <Facts
                        facts={[
                            weight !== null && isPositive(weight) && {label: 'Weight', value: measure(weight, 'kg')},
                            {label: 'Subtotal', value: money(totals.subtotal)},
                            {label: 'Less discount', value: money(totals.discount)},
                        ]}
                    />
                </Block>
            )}
        </WriteFrame>
    );
}
