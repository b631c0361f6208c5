import {productNote, type Receipt, type ReceiptLine} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {ItemList} from '../../containers/ItemList';
import {type EmptyProps, Heading} from '../../components/Layout';
import {Row} from '../../components/Row';
import type {Read} from '../../hooks/useRead';
import {useWarehouses} from '../../hooks/useWarehouses';
import {useWorkspace} from '../../hooks/useWorkspace';
import {counted, dotted} from '../../utils/formats';
import {receiptTags} from './receiptTags';
import {originOf} from './transfers';

/** When it came or was turned away, or until then when it was recorded. */
function dateOf({decidedAt, createdAt}: Receipt): string {
    return decidedAt ?? createdAt;
}

export function ReceiptHeading({receipt}: {receipt: Receipt}): ReactElement {
    const {formats} = useWorkspace();
    const reference = dotted(
        receipt.reference,
        useWarehouses().nameOf(receipt.warehouseId),
        formats.day(dateOf(receipt)),
    );
    return <Heading name={originOf(receipt)} reference={reference} tags={receiptTags(receipt, formats)} />;
}

export function ReceiptLineRow({line}: {line: ReceiptLine}): ReactElement {
    const {productName, unit, expectedQty, receivedQty} = line;
    const {quantity, measure} = useWorkspace().formats;
    const differs = receivedQty !== null && receivedQty !== expectedQty;
    return (
        <Row
            title={productName}
            detail={productNote(line)}
            figure={measure(receivedQty ?? expectedQty, unit)}
            expected={differs ? quantity(expectedQty) : undefined}
            figureTone={differs ? 'attention' : undefined}
            caption={receivedQty === null ? 'expected' : 'received'}
        />
    );
}

interface ListProps {
    read: Read<Receipt[]>;
    empty: EmptyProps;
    groupOf?(receipt: Receipt): string;
    onOpen(receipt: Receipt): void;
}

export function ReceiptList({onOpen, ...list}: ListProps): ReactElement {
    const {formats} = useWorkspace();
    const {choices, nameOf} = useWarehouses();
    return (
        <ItemList {...list} dateOf={dateOf}>
            {receipt => (
                <Row
                    title={originOf(receipt)}
                    subtitle={dotted(
                        receipt.reference,
                        choices.length > 1 && nameOf(receipt.warehouseId),
                        counted(receipt.lines.length, 'product'),
                    )}
                    tags={receiptTags(receipt, formats)}
                    onPress={() => onOpen(receipt)}
                />
            )}
        </ItemList>
    );
}
