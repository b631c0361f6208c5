import {type Customer, type DirectoryEntry, isPositive} from '@feed-erp/domain';
import {type ReactElement, type ReactNode, useMemo} from 'react';
import {useStore} from 'zustand';
import {ItemList} from '../../containers/ItemList';
import {Row} from '../../components/Row';
import {type Read, useAll, useCached, usePages} from '../../hooks/useRead';
import {useDebounced} from '../../hooks/useDebounced';
import {useWorkspace} from '../../hooks/useWorkspace';
import {dotted} from '../../utils/formats';

type Listed = DirectoryEntry & Partial<Pick<Customer, 'outstanding'>>;

const MATCHES_SHOWN = 20;

/** Every customer by name, or the best matches for `text`: found on the device at once, with balances to follow. */
export function useCustomers(text: string): Read<Listed[]> {
    const {directory} = useWorkspace();
    const everyone = usePages('listCustomers', {});
    const synced = useCached('syncDirectory', {}, directory.sync);
    const search = useStore(directory.state, state => state.search);
    const wanted = text.trim();
    const matches = useMemo(() => (wanted ? search?.(wanted).slice(0, MATCHES_SHOWN) : undefined), [search, wanted]);
    const ids = useDebounced(matches?.map(({id}) => id).join());
    const balances = useAll('listCustomers', ids ? {ids} : null).data;
    const data = useMemo(
        () => matches?.map(match => balances?.find(({id}) => id === match.id) ?? match),
        [matches, balances],
    );
    return wanted ? {...synced, data} : everyone;
}

interface Props {
    read: Read<Listed[]>;
    searching: boolean;
    /** The button for an empty list. */
    add?: ReactNode;
    onChoose(customer: DirectoryEntry): void;
}

export function CustomerList({read, searching, add, onChoose}: Props): ReactElement {
    const {formats} = useWorkspace();
    const empty = searching
        ? {title: 'No customer matches', hint: 'Try part of the name, the town or the phone number.'}
        : {title: 'No customers yet', hint: 'Add a dealer or a farm to book their first order.'};
    return (
        // Rows are keyed by place, so that each letter typed updates them rather than building new ones.
        <ItemList read={read} empty={{...empty, action: add}} keyOf={(_, index) => String(index)}>
            {({id, name, phone, locality, outstanding}) => (
                <Row
                    title={name}
                    subtitle={dotted(locality, phone)}
                    {...(outstanding &&
                        (isPositive(outstanding)
                            ? {figure: formats.money(outstanding), caption: 'outstanding'}
                            : {caption: 'nothing owed'}))}
                    onPress={() => onChoose({id, name, phone, locality})}
                />
            )}
        </ItemList>
    );
}
