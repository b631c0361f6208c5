import {exceeds, type Figure, isPositive} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {useAll} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {DraftLine} from '../../services/draft';
import type {OrderForm} from './useOrderForm';

interface Props {
    form: OrderForm;
    line: DraftLine;
    /** The most that the line can have where it is. */
    ceiling: Figure;
}

/** What the other warehouses have of a short line's product. It is read only then, to spare a weak signal. */
export function OtherWarehouses({form, line, ceiling}: Props): ReactElement | null {
    const {measure} = useWorkspace().formats;
    const {warehouseId, warehouses} = form.offer;
    const others = warehouses.choices.filter(({value}) => value !== warehouseId);
    const rows = useAll('listStock', others.length > 0 ? {productId: line.productId} : null).data;
    if (!rows) {
        return null;
    }
    const stocked = others.flatMap(({value, label}) => {
        const available = rows.find(row => row.warehouseId === value)?.available;
        return available && isPositive(available) ? [{id: value, name: label, available}] : [];
    });
    return (
        <>
            {stocked.length === 0 && <Text color="muted">No other warehouse has any.</Text>}
            {stocked.map(({id, name, available}) => (
                <Notice key={id} tone="info" title={`${name} has ${measure(available, line.unit)}`}>
                    {form.mayMove && exceeds(available, ceiling) && (
                        <Button
                            label="Switch"
                            spoken={`Switch to ${name} for ${line.productName}`}
                            look="outlined"
                            onPress={() => form.change({warehouseId: id})}
                        />
                    )}
                </Notice>
            ))}
        </>
    );
}
