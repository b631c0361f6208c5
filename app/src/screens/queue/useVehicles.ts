import type {Vehicle} from '@feed-erp/domain';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {useOffline, useWorkspace} from '../../hooks/useWorkspace';
import {useInFront} from '../../navigation/InFront';

/**
 * The recent vehicles, read when the screen comes to the front. Unlike other reads they follow no event, so a
 * colleague's booking costs nothing here, and their dispatch moves no chip under the thumb.
 */
export function useVehicles(warehouseId: string | undefined): Vehicle[] {
    const {call, reads} = useWorkspace();
    const [inFront, offline] = [useInFront(), useOffline()];
    const query = useMemo(
        () => ({queryKey: ['listVehicles', {warehouseId}], queryFn: () => call('listVehicles', {warehouseId})}),
        [warehouseId, call],
    );
    useEffect(() => {
        if (warehouseId && inFront && !offline) {
            void reads.prefetchQuery(query);
        }
    }, [warehouseId, inFront, offline, reads, query]);
    return useQuery({...query, enabled: false}).data?.items ?? [];
}
