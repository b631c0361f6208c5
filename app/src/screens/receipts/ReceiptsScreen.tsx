import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {usePages} from '../../hooks/useRead';
import {useGo} from '../../navigation/routes';
import {ReceiptList} from './ReceiptParts';

export function ReceiptsScreen(): ReactElement {
    const go = useGo();
    const read = usePages('listReceipts', {});
    return (
        <Screen
            title="Receipts"
            read={read}
            footer={
                <Button label="New receipt" icon="plus" onPress={() => go.navigate('NewReceipt', {unplanned: false})} />
            }>
            <ReceiptList
                read={read}
                empty={{
                    title: 'No receipts yet',
                    hint: 'Record the stock that you expect, and the warehouse confirms it when it comes.',
                }}
                onOpen={({id}) => go.navigate('Receipt', {id})}
            />
        </Screen>
    );
}
