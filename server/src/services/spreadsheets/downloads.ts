import {tokensOf} from '../accounts/tokens';
import type {Download, Query} from '../core/call';

export const getDownloadToken: Query<'getDownloadToken'> = async ({store, company, member, now}) => ({
    token: (await tokensOf(store)).issueDownload({companyId: company.id, memberId: member.id}, now),
});

export const downloadSample: Download<'downloadSample'> = async (_call, {of}) =>
    (await import('./exporting/samples')).sampleOf(of);

export const downloadExport: Download<'downloadExport'> = async (call, days) =>
    (await import('./exporting/export')).exportDays(call, days);
