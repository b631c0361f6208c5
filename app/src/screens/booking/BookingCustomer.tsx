import {type CustomerDetail, type DirectoryEntry, isPositive} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {PickerPanel} from '../../components/PickerPanel';
import {Row} from '../../components/Row';
import {useWorkspace} from '../../hooks/useWorkspace';
import {dotted} from '../../utils/formats';
import {CustomerList, useCustomers} from '../customers/CustomerList';

interface Props {
    customer: DirectoryEntry | null;
    detail?: CustomerDetail;
    onChoose(customer: DirectoryEntry): void;
}

function Matches({text, onChoose}: Pick<Props, 'onChoose'> & {text: string}): ReactElement {
    return <CustomerList read={useCustomers(text)} searching={text !== ''} onChoose={onChoose} />;
}

/** Who the order is for, and what they owe. */
export function BookingCustomer({customer, detail, onChoose}: Props): ReactElement {
    const {money} = useWorkspace().formats;
    const [picking, setPicking] = useState(false);
    const owes = detail && isPositive(detail.outstanding) && `owes ${money(detail.outstanding)}`;
    const limit = detail?.creditLimit && `limit ${money(detail.creditLimit)}`;
    return (
        <>
            <Row
                icon="storefront-outline"
                title={customer?.name ?? 'Choose customer'}
                subtitle={dotted(customer?.locality, owes, limit)}
                onPress={() => setPicking(true)}
            />
            {picking && (
                <PickerPanel
                    title="Choose customer"
                    searchLabel="Search name, town or phone"
                    onClose={() => setPicking(false)}>
                    {text => (
                        <Matches
                            text={text}
                            onChoose={chosen => {
                                setPicking(false);
                                onChoose(chosen);
                            }}
                        />
                    )}
                </PickerPanel>
            )}
        </>
    );
}
