import type {Receipt, ReceiptStatus} from '@feed-erp/domain';
import type {Question} from '../../components/Questions';
import {useWarehouses} from '../../hooks/useWarehouses';
import {useWorkspace} from '../../hooks/useWorkspace';
import {dateOf} from './ReceiptParts';
import {statusTag} from './receiptTags';

type FindTwin = (
    delivery: Pick<Receipt, 'supplier' | 'reference'>,
    among: ReceiptStatus[],
) => Promise<Question | undefined>;

/** Looks for a receipt with the same supplier and reference, and gives the question to ask if there is one. */
export function useTwinReceipt(): FindTwin {
    const {call, formats} = useWorkspace();
    const {nameOf} = useWarehouses();
    return async ({supplier, reference}, among) => {
        const [twin] = (await call('listReceipts', {supplier, reference, status: among.join(), limit: 1})).items;
        if (!twin) {
            return undefined;
        }
        const pending = twin.status === 'pending';
        return {
            title: `${twin.reference} from ${twin.supplier} is already ${pending ? 'expected' : 'received'}`,
            text: 'If this is the same delivery, its stock would be counted twice.',
            facts: [
                {label: statusTag(twin.status).label, value: formats.moment(dateOf(twin))},
                !!twin.decidedByName && {label: 'By', value: twin.decidedByName},
                {label: 'Warehouse', value: nameOf(twin.warehouseId) ?? ''},
                ...twin.lines.map(({productName, unit, expectedQty, receivedQty}) => ({
                    label: productName,
                    value: formats.measure(receivedQty ?? expectedQty, unit),
                    strong: true,
                })),
            ],
            confirm: 'It is another delivery',
        };
    };
}
