export interface RequestTables {
    requests: {memberId: string; clientRequestId: string; target: string; recordId: string};
}

export const REQUEST_TABLES = ['requests'] as const;
