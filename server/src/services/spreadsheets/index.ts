export {downloadExport, downloadSample, getDownloadToken} from './downloads';
export {importCustomers, importProducts} from './imports';
