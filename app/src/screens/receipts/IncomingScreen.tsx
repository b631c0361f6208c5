import type {Receipt} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {Choices} from '../../components/Choices';
import {Screen} from '../../containers/Screen';
import {usePages} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';
import {ReceiptList} from './ReceiptParts';

const VIEWS = [
    {value: 'pending', label: 'Pending'},
    {value: 'confirmed,rejected', label: 'Finished'},
] as const;

export function IncomingScreen(): ReactElement {
    const {today, date} = useWorkspace().formats;
    const navigation = useAppNavigation();
    const [status, setStatus] = useState<(typeof VIEWS)[number]['value']>('pending');
    const pending = status === 'pending';
    const read = usePages('listReceipts', pending ? {status, byDay: 'true'} : {status});
    const title = pending ? 'No deliveries expected' : 'No deliveries finished yet';

    function dayDue({expectedOn}: Receipt): string {
        if (!expectedOn) {
            return 'No day set';
        }
        return expectedOn < today ? 'Overdue' : date(expectedOn);
    }

    return (
        <Screen
            title="Incoming"
            read={read}
            footer={
                <Button
                    label="Unplanned receipt"
                    icon="plus"
                    look="outlined"
                    onPress={() => navigation.navigate('NewReceipt', {unplanned: true})}
                />
            }>
            <Choices label="Receipts" choices={VIEWS} value={status} onChange={setStatus} />
            <ReceiptList
                read={read}
                groupOf={pending ? dayDue : undefined}
                empty={{title, hint: 'If stock comes without notice, tap Unplanned receipt.'}}
                onOpen={receipt =>
                    navigation.navigate(receipt.status === 'pending' ? 'Receive' : 'Receipt', {id: receipt.id})
                }
            />
        </Screen>
    );
}
