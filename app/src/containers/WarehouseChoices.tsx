import type {ReactElement} from 'react';
import {useWarehouses} from '../hooks/useWarehouses';
import {Choices} from '../components/Choices';

interface Props {
    value: string | undefined;
    /** Offers every warehouse together, as the value ''. */
    withAll?: boolean;
    onChange(id: string): void;
}

/** Shows only when there is more than one to choose from. Where one must be chosen, it is never scrolled out of sight. */
export function WarehouseChoices({value, withAll, onChange}: Props): ReactElement | null {
    const {choices} = useWarehouses();
    const all = withAll ? [{value: '', label: 'All warehouses'}] : [];
    return choices.length > 1 ? (
        <Choices wrap={!withAll} label="Warehouse" choices={[...all, ...choices]} value={value} onChange={onChange} />
    ) : null;
}
