import type {Vehicle} from '@feed-erp/domain';
import {useEffect} from 'react';
import {useRead} from '../../hooks/useRead';
import {useOffline, useWorkspace} from '../../hooks/useWorkspace';
import {useInFront} from '../../navigation/InFront';

export function useVehicles(warehouseId: string): Vehicle[] {
    return useRead('listVehicles', {warehouseId}).data?.items ?? [];
}

/** Reads them whenever the screen comes to the front, so that the sheet opens with them, but not for every booking. */
export function useVehiclesAhead(warehouseId: string | undefined): void {
    const {reads, call} = useWorkspace();
    const [inFront, offline] = [useInFront(), useOffline()];
    useEffect(() => {
        if (warehouseId && inFront && !offline) {
            const input = {warehouseId};
            void reads.prefetchQuery({queryKey: ['listVehicles', input], queryFn: () => call('listVehicles', input)});
        }
    }, [warehouseId, inFront, offline, reads, call]);
}
