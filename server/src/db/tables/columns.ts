/** Money or a quantity times 100. Both drivers read every whole number as a bigint, so sums stay exact. */
export type Hundredths = bigint;
/** 1 or 0, as SQLite has no booleans. */
export type Flag = bigint;
/** ISO 8601 in UTC, which sorts as text. */
export type Instant = string;

export interface CompanyRecord {
    id: string;
    companyId: string;
}

export interface Named extends CompanyRecord {
    name: string;
    sortKey: string;
}

export interface Authored {
    byMemberId: string;
    at: Instant;
}

/** A line refers to its stock level rather than its product, so deleting a product never has to search the lines. */
export interface Stocked {
    productId: string;
    warehouseId: string;
}
