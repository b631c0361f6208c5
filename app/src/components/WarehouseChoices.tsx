import type {ReactElement} from 'react';
import {useWarehouses} from '../hooks/useWarehouses';
import {Choices} from './Choices';

interface Props {
    value: string | undefined;
    /** Offers every warehouse together, as the value ''. */
    withAll?: boolean;
    onChange(id: string): void;
}

/** Shows only when there is more than one warehouse to choose from. */
export function WarehouseChoices({value, withAll, onChange}: Props): ReactElement | null {
    const {choices} = useWarehouses();
    const all = withAll ? [{value: '', label: 'All warehouses'}] : [];
    return choices.length > 1 ? (
        <Choices label="Warehouse" choices={[...all, ...choices]} value={value} onChange={onChange} />
    ) : null;
}
