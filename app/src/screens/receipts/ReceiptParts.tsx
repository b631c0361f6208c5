import type {Receipt} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {ItemList} from '../../containers/ItemList';
import {type EmptyProps, Heading} from '../../components/Layout';
import {Row} from '../../components/Row';
import type {Read} from '../../hooks/useRead';
import {useWarehouses} from '../../hooks/useWarehouses';
import {useWorkspace} from '../../hooks/useWorkspace';
import {counted, dotted} from '../../utils/formats';
import {RECEIPT_TAGS} from './receiptTags';

export function ReceiptHeading({receipt}: {receipt: Receipt}): ReactElement {
    const {formats} = useWorkspace();
    const reference = dotted(
        receipt.reference,
        useWarehouses().nameOf(receipt.warehouseId),
        formats.day(receipt.createdAt),
    );
    return <Heading name={receipt.supplier} reference={reference} tags={[RECEIPT_TAGS[receipt.status]]} />;
}

interface ListProps {
    read: Read<Receipt[]>;
    empty: EmptyProps;
    onOpen(receipt: Receipt): void;
}

export function ReceiptList({onOpen, ...list}: ListProps): ReactElement {
    const {choices, nameOf} = useWarehouses();
    return (
        <ItemList {...list} dateOf={receipt => receipt.createdAt}>
            {receipt => (
                <Row
                    title={receipt.supplier}
                    subtitle={dotted(
                        receipt.reference,
                        choices.length > 1 && nameOf(receipt.warehouseId),
                        counted(receipt.lines.length, 'product'),
                    )}
                    tags={[RECEIPT_TAGS[receipt.status]]}
                    onPress={() => onOpen(receipt)}
                />
            )}
        </ItemList>
    );
}
