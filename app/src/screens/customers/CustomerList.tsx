import {absolute, type DirectoryEntry, type Figure, isNegative, ZERO} from '@feed-erp/domain';
import type {ReactElement, ReactNode} from 'react';
import {Row, type RowProps} from '../../components/Row';
import {ItemList} from '../../containers/ItemList';
import type {Read} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {KeptCustomer} from '../../services/directory';
import {dotted, type Formats} from '../../utils/formats';

export {useCustomers} from './useCustomers';

function balanceOf(owed: Figure, {money}: Formats): Pick<RowProps, 'figure' | 'figureTone' | 'caption'> {
    if (isNegative(owed)) {
        return {figure: money(absolute(owed)), figureTone: 'good', caption: 'in credit'};
    }
    return owed === ZERO ? {caption: 'nothing owed'} : {figure: money(owed), caption: 'owed'};
}

interface RowOptions {
    customer: KeptCustomer;
    detail?: string;
    onChoose(customer: DirectoryEntry): void;
}

export function CustomerRow({customer, detail, onChoose}: RowOptions): ReactElement {
    const {formats} = useWorkspace();
    const {id, name, phone, locality, owed} = customer;
    return (
        <Row
            title={name}
            subtitle={dotted(locality, phone)}
            detail={detail}
            {...(owed && balanceOf(owed, formats))}
            onPress={() => onChoose({id, name, phone, locality})}
        />
    );
}

interface Props {
    read: Read<KeptCustomer[]>;
    searching: boolean;
    /** The button for an empty list. */
    add?: ReactNode;
    onChoose(customer: DirectoryEntry): void;
}

export function CustomerList({read, searching, add, onChoose}: Props): ReactElement {
    const empty = searching
        ? {title: 'No customer matches', hint: 'Try part of the name, the town or the phone number.'}
        : {title: 'No customers yet', hint: 'Add a dealer or a farm to book their first order.'};
    return (
        // Rows are keyed by place, so that each letter typed updates them rather than building new ones.
        <ItemList read={read} empty={{...empty, action: add}} keyOf={(_, index) => String(index)}>
            {customer => <CustomerRow customer={customer} onChoose={onChoose} />}
        </ItemList>
    );
}
