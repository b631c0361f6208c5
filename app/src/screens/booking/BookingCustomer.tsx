import {amountOwed, type DirectoryEntry, isNegative, isPositive, negate} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {PickerPanel} from '../../components/PickerPanel';
import {Row} from '../../components/Row';
import {useWorkspace} from '../../hooks/useWorkspace';
import {dotted} from '../../utils/formats';
import {CustomerList, useCustomers} from '../customers/CustomerList';
import type {Offer} from './useOffer';

interface Props {
    customer: DirectoryEntry | null;
    /** The customer as the server has them now. */
    detail: Offer['customer'];
    /** Left out, the customer cannot be changed. */
    onChoose?(customer: DirectoryEntry): void;
}

function Matches({text, onChoose}: Required<Pick<Props, 'onChoose'>> & {text: string}): ReactElement {
    return <CustomerList read={useCustomers(text)} searching={text !== ''} onChoose={onChoose} />;
}

/** Who the order is for, and what they owe. */
export function BookingCustomer({customer, detail, onChoose}: Props): ReactElement {
    const {money} = useWorkspace().formats;
    const [picking, setPicking] = useState(false);
    const shown = detail ?? customer;
    const owed = detail && amountOwed(detail);
    return (
        <>
            <Row
                icon="storefront-outline"
                title={shown?.name ?? 'Choose customer'}
                subtitle={dotted(
                    shown?.locality,
                    owed && isPositive(owed) && `owes ${money(owed)}`,
                    owed && isNegative(owed) && `${money(negate(owed))} in credit`,
                    detail?.creditLimit && `limit ${money(detail.creditLimit)}`,
                )}
                onPress={onChoose && (() => setPicking(true))}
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
                                onChoose?.(chosen);
                            }}
                        />
                    )}
                </PickerPanel>
            )}
        </>
    );
}
