/** A figure that is kept, beside the same figure worked out from the records that make it up. */
export interface Comparison {
    figure: string;
    source: string;
    /** Gives `kept`, `derived` and the columns that name the record. */
    query: string;
    /** A plain count, rather than hundredths. */
    whole?: true;
}

export const named = (label: string): string => `${label} as label, null as year, null as serial`;
export const ORDER = 'o.id, null as label, o.year, o.serial';

export function ofOrder(kept: string, derived: string): string {
    return `select ${ORDER}, ${kept} as kept, coalesce((${derived}), 0) as derived from orders o`;
}

export function overWarehouseOrders(kept: string, each: string): string {
    return `select r.id, ${named('r.name')}, r."${kept}" as kept,
        coalesce((select sum(${each}) from orders o where o."warehouseId" = r.id), 0) as derived from warehouses r`;
}
