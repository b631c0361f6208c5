export interface RequestTables {
    requests: {memberId: string; clientRequestId: string; target: string; madeId: string};
}

export const REQUEST_TABLES = ['requests'] as const;
