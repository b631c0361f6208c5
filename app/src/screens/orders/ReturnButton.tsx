import {canReturn, type OrderDetail} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppNavigation} from '../../navigation/routes';

/** Draws nothing unless the member may take goods back on this order now. */
export function ReturnButton({order}: {order: OrderDetail}): ReactElement | null {
    const {member} = useWorkspace();
    const navigation = useAppNavigation();
    return canReturn(member, order, new Date()) ? (
        <Button
            label="Return goods"
            icon="keyboard-return"
            look="outlined"
            onPress={() => navigation.navigate('ReturnGoods', {id: order.id})}
        />
    ) : null;
}
