import type {Warehouse} from '@feed-erp/domain';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import {type Read, useAll} from './useRead';
import {useWorkspace} from './useWorkspace';

export interface Warehouses {
    read: Read<Warehouse[]>;
    /** The active warehouses that this member works with: for a manager, only their own. */
    choices: {value: string; label: string}[];
    /** The one that the last order on this device was for. */
    lastId: string | null;
    /** The last one, or else the likely one, or else the first. */
    currentId: string | undefined;
    nameOf(id: string | null | undefined): string | undefined;
}

export function useWarehouses(likelyId?: string): Warehouses {
    const {member, draft} = useWorkspace();
    const read = useAll('listWarehouses', {});
    const lastId = useStore(draft, state => state.lastWarehouseId);
    const ownId = member.role === 'warehouse' ? member.warehouseId : null;
    const all = read.data;
    return {
        read,
        lastId,
        ...useMemo(() => {
            const choices = (all ?? [])
                .filter(({id, active}) => active && (!ownId || id === ownId))
                .map(({id, name}) => ({value: id, label: name}));
            const isActive = (id: unknown): boolean => choices.some(({value}) => value === id);
            return {
                choices,
                currentId: ownId ?? [lastId, likelyId].find(isActive) ?? choices[0]?.value,
                nameOf: id => all?.find(warehouse => warehouse.id === id)?.name,
            } satisfies Omit<Warehouses, 'read' | 'lastId'>;
        }, [all, ownId, lastId, likelyId]),
    };
}
