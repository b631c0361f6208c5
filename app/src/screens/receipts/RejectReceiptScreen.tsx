import type {ReactElement} from 'react';
import {Loaded} from '../../containers/Loaded';
import {ReasonForm} from '../../containers/ReasonForm';
import {Text} from '../../components/Text';
import {useRead} from '../../hooks/useRead';
import type {RouteProps} from '../../navigation/routes';
import {ReceiptHeading} from './ReceiptParts';
import {nameOfReceipt} from './transfers';

const ACTION = 'Reject receipt';

export function RejectReceiptScreen({route: {params}}: RouteProps<'RejectReceipt'>): ReactElement {
    return (
        <Loaded title={ACTION} form reads={[useRead('getReceipt', {id: params.id})]}>
            {receipt => (
                <ReasonForm
                    action={ACTION}
                    endpoint="rejectReceipt"
                    id={receipt.id}
                    label={`rejection of ${nameOfReceipt(receipt)}`}
                    heading={<ReceiptHeading receipt={receipt} />}>
                    <Text>Nothing is added to stock. A rejected receipt is final.</Text>
                    {!!receipt.fromWarehouseId && <Text>{`The goods go back to ${receipt.supplier}.`}</Text>}
                </ReasonForm>
            )}
        </Loaded>
    );
}
