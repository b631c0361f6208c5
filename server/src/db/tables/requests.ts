export interface RequestTables {
    requests: {memberId: string; clientRequestId: string; target: string; recordId: string};
    /** What each import answered, as JSON, for a repeat of it. */
    imports: {id: string; companyId: string; result: string};
}

export const REQUEST_TABLES = ['requests', 'imports'] as const;
