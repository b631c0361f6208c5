import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Screen} from '../../containers/Screen';
import {usePages} from '../../hooks/useRead';
import {useAppNavigation} from '../../navigation/routes';
import {ReceiptList} from './ReceiptParts';

export function ReceiptsScreen(): ReactElement {
    const navigation = useAppNavigation();
    const read = usePages('listReceipts', {});
    return (
        <Screen
            title="Receipts"
            read={read}
            footer={
                <Button
                    label="New receipt"
                    icon="plus"
                    onPress={() => navigation.navigate('NewReceipt', {unplanned: false})}
                />
            }>
            <ReceiptList
                read={read}
                empty={{
                    title: 'No receipts yet',
                    hint: 'Record the stock that you expect, and the warehouse confirms it when it comes.',
                }}
                onOpen={({id}) => navigation.navigate('Receipt', {id})}
            />
        </Screen>
    );
}
